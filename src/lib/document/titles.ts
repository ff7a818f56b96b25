const MAX_TITLE_LENGTH = 80;

/** Turns pasted line breaks, tabs and control characters into single spaces, and trims. */
export function normalizeTitle(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Returns why `text` cannot be a title, in the user's words, or null if it can. */
export function findTitleError(text: string): string | null {
  const length = [...normalizeTitle(text)].length;
  if (length === 0) return 'Enter a title';
  if (length > MAX_TITLE_LENGTH) {
    return `Use up to ${MAX_TITLE_LENGTH} characters; this has ${length}`;
  }
  return null;
}

/** Returns "Session N", numbered after the highest such title in `existingTitles`. */
export function createDefaultTitle(existingTitles: readonly string[]): string {
  const numbers = existingTitles.map((title) =>
    Number(/^Session (\d{1,9})$/.exec(title)?.[1] ?? 0),
  );
  return `Session ${Math.max(0, ...numbers) + 1}`;
}

/** Appends `suffix`, and a number if that title exists, shortening `baseTitle` to fit. */
export function createUniqueTitle(
  baseTitle: string,
  suffix: string,
  existingTitles: readonly string[],
): string {
  const usedTitles = new Set(existingTitles);
  for (let count = 1; ; count += 1) {
    const ending = count === 1 ? suffix : `${suffix} ${count}`;
    const beginning = [...baseTitle].slice(0, MAX_TITLE_LENGTH - ending.length).join('');
    const title = beginning.trimEnd() + ending;
    if (!usedTitles.has(title)) return title;
  }
}
