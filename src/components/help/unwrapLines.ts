/** A line break between two lines of text, unless the second starts a list item such as `b.`. */
const SOFT_LINE_BREAK = /(\S)[ \r]*\n[ \t]*(?![*•-] |\(?\w\) |\w\. )(?=\S)/g;

/** Joins hard-wrapped lines, so that paragraphs wrap to the screen's width. */
export function unwrapLines(text: string): string {
  return text.replace(SOFT_LINE_BREAK, '$1 ').replace(/^[ \t]+/gm, '');
}
