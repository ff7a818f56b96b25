import { blankListMarkers, blankProse, blankText, isMentionedName } from './sentences';

/** Reads as a line break once translated, while LaTeX's own line breaks are only spaces. */
const FORMULA_SEPARATOR = '\u2028';

/** A row break with its optional spacing, an escaped dollar sign, or a math delimiter. */
const DELIMITER_PATTERN = /(\\\\(?:\[[\d.]+[a-z]{2}\])?|\\\$|\$\$?|\\[[\]()])/;
/** `\text{if $x > 0$}`, in which the dollar signs return to mathematics. */
const NESTED_MATH_PATTERN = /(\\(?:text[a-z]*|mbox) ?\{[^{}$]*)\$([^$]*)\$([ .,]*)\}/g;

export function hasLatex(text: string): boolean {
  return /[\\$]|\d\{,\}\d/.test(text);
}

function isDelimiter(part: string): boolean {
  return /^(\$\$?|\\[[\]()])$/.test(part);
}

/**
 * Blanks out `$`, `\[` and the like, and the sentence around them, keeping every offset.
 * A `%` after a digit becomes a percent sign, since it would otherwise start a comment.
 */
export function extractMath(text: string): string {
  const parts = text
    .replace(NESTED_MATH_PATTERN, '$1}$2 $3 ')
    .replace(/(\d ?)%/g, '$1％')
    .split(DELIMITER_PATTERN);
  const formulaCount = Math.floor(parts.filter(isDelimiter).length / 2);
  let isInMath = false;
  return parts
    .map((part, index) => {
      if (part.startsWith('\\\\')) return '\\\\'.padEnd(part.length);
      if (isDelimiter(part)) {
        isInMath = !isInMath;
        return isInMath ? blankText(part) : FORMULA_SEPARATOR.padEnd(part.length);
      }
      if (formulaCount === 0) return part;
      if (isInMath)
        return formulaCount > 1 && isMentionedName(parts, index) ? blankText(part) : part;
      const sentence = blankListMarkers(part, index === 0);
      return hasLatex(sentence)
        ? sentence
        : blankProse(sentence, index > 0 && index < parts.length - 1);
    })
    .join('');
}
