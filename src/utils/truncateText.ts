/**
 * What reads as one character: a flag, or a code point with its marks, skin tone and tags, joined
 * by zero-width joiners to more of the same. Hermes has no `Intl.Segmenter`.
 */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

/** Shortens `text` to `maxLength` code points, the last of which is "…". No emoji is split. */
export function truncateText(text: string, maxLength: number): string {
  if ([...text].length <= maxLength) return text;
  let beginning = '';
  for (const [character] of text.matchAll(CHARACTER_PATTERN)) {
    if ([...(beginning + character)].length >= maxLength) break;
    beginning += character;
  }
  return `${beginning.trimEnd()}…`;
}
