import { truncateText } from '../../utils/truncateText';

const MAX_TITLE_LENGTH = 80;

/** A mark leads its title, where a card or a header cannot cut it off. `#` stands for its number. */
const TITLE_MARKS = {
  copy: 'Copy# of ',
  fileCopy: 'Copy# from a file: ',
  continuation: 'Continued#: ',
} as const;

const MARK_PATTERN = new RegExp(
  `^(?:${Object.values(TITLE_MARKS).join('|').replaceAll('#', '(?: \\d+)?')})(?=.)`,
);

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

export function shortenTitle(text: string): string {
  return truncateText(text, MAX_TITLE_LENGTH);
}

/** Returns "Session N", numbered after the highest such title in `existingTitles`. */
export function createDefaultTitle(existingTitles: readonly string[]): string {
  const numbers = existingTitles.map((title) =>
    Number(/^Session (\d{1,9})$/.exec(title)?.[1] ?? 0),
  );
  return `Session ${Math.max(0, ...numbers) + 1}`;
}

/** A title that is not in `existingTitles`, such as "Copy 2 of Limits". It replaces an older mark. */
export function createMarkedTitle(
  title: string,
  mark: keyof typeof TITLE_MARKS,
  existingTitles: readonly string[],
): string {
  const baseTitle = title.replace(MARK_PATTERN, '');
  for (let count = 1; ; count += 1) {
    const prefix = TITLE_MARKS[mark].replace('#', count === 1 ? '' : ` ${count}`);
    const markedTitle = shortenTitle(prefix + baseTitle);
    if (!existingTitles.includes(markedTitle)) return markedTitle;
  }
}
