/** Reads as a line break once translated, while LaTeX's own line breaks are only spaces. */
const FORMULA_SEPARATOR = '\u2028';

/** A row break with its optional spacing, an escaped dollar sign, or a math delimiter. */
const DELIMITER_PATTERN = /(\\\\(?:\[[\d.]+[a-z]{2}\])?|\\\$|\$\$?|\\[[\]()])/;
const PROSE_PATTERN = /\b(?!or\b|and\b)[A-Za-z]{2,}|[:.?!`]|\*\*/g;

function blankText(text: string): string {
  return ' '.repeat(text.length);
}

export function hasLatex(text: string): boolean {
  return /[\\$]/.test(text);
}

/** Text copied from Wikipedia has the rendered formula first, then its LaTeX. */
function blankRenderedCopy(text: string): string {
  const start = text.search(/\{\\(?:display|text)style/);
  const prefix = text.slice(0, Math.max(0, start));
  return hasLatex(prefix) || !/\s$/.test(prefix)
    ? text
    : blankText(prefix) + text.slice(prefix.length);
}

/**
 * Blanks out `$`, `\[` and the like, and the sentence around them, keeping every offset.
 * A `%` after a digit becomes a percent sign, since it would otherwise start a comment.
 */
export function extractMath(text: string): string {
  const parts = blankRenderedCopy(text)
    .replace(/(\d ?)%/g, '$1％')
    .split(DELIMITER_PATTERN);
  const isDelimiter = (part: string): boolean => /^(\$\$?|\\[[\]()])$/.test(part);
  const hasDelimiters = parts.filter(isDelimiter).length >= 2;
  let isInMath = false;
  return parts
    .map((part) => {
      if (part.startsWith('\\\\')) return '\\\\'.padEnd(part.length);
      if (!isDelimiter(part)) {
        const isProse = hasDelimiters && !isInMath && !hasLatex(part);
        return isProse ? part.replace(PROSE_PATTERN, blankText) : part;
      }
      isInMath = !isInMath;
      return isInMath ? blankText(part) : FORMULA_SEPARATOR.padEnd(part.length);
    })
    .join('');
}
