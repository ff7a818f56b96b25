import { PHRASES } from '../../expression/vocabulary';
import { FORMULA_BREAK } from '../lexer/normalizeText';

/** A row break with its optional star and spacing, an escaped dollar sign, or a math delimiter. */
const DELIMITER_PATTERN = /(\\\\\*?(?:\[[\d.]+[a-z]{2}\])?|\\\$|\$\$?|\\[[\]()])/;
/** `\text{if $x > 0$}`, in which the dollar signs return to mathematics. */
const NESTED_MATH_PATTERN = /(\\(?:text[a-z]*|mbox) ?\{[^{}$]*)\$([^$]*)\$([ .,]*)\}/g;

/** A word or a mark that only a sentence has. */
const PROSE_PATTERN = /\b(?!or\b|and\b)[A-Za-z]{2,}|[:?!`#]|\.(?!\d)|\*\*/g;

/** A list's bullet or number, or the `\item` line of a LaTeX list. */
const LIST_MARKER = String.raw`[ \t]*(?:(?:[-*•]|\d+[.)]|\(?[a-h]\))[ \t]|\\item\b.*)`;
const FIRST_ITEM_PATTERN = new RegExp(`^${LIST_MARKER}`, 'gm');
const LATER_ITEM_PATTERN = new RegExp(`\\n${LIST_MARKER}`, 'g');

const NAME_PATTERN = /^\s*(?:[A-Za-z]|\\[A-Za-z]+|\\math[a-z]+\{\w+\})(?:_\w|_\{\w+\})?\s*$/;

export function blankText(text: string): string {
  return ' '.repeat(text.length);
}

/** A marker starts a line, so only the first part of the text can start with one. */
function blankListMarkers(text: string, isFirstPart: boolean): string {
  return text.replace(isFirstPart ? FIRST_ITEM_PATTERN : LATER_ITEM_PATTERN, blankText);
}

/**
 * Blanks the sentence outside the delimiters. What stays is a formula's other side, as in
 * `so y = $x^2$`, and the `or` or `and` between two formulas.
 */
function blankProse(text: string, isBetweenFormulas: boolean): string {
  const marks = [...text.matchAll(PROSE_PATTERN)];
  const [firstMark, lastMark] = [marks[0], marks.at(-1)];
  if (!firstMark || !lastMark) return text;
  const [start, end] = [firstMark.index, lastMark.index + lastMark[0].length];
  const blankUnless = (pattern: RegExp, part: string): string =>
    pattern.test(part) ? part : blankText(part);
  const blankedText =
    blankUnless(/^\s*[=<>]/, text.slice(0, start)) +
    blankText(text.slice(start, end)) +
    blankUnless(/[=<>]\s*$/, text.slice(end).replace(/^[\s,;]+/, blankText));
  const alternative = isBetweenFormulas && /\bor\b/.exec(text);
  if (!alternative) return blankedText;
  return `${blankedText.slice(0, alternative.index)}or${blankedText.slice(alternative.index + 2)}`;
}

/** Whether the formula `parts[index]` is a variable that the sentence mentions: `solve for $x$`. */
function isMentionedName(parts: readonly string[], index: number): boolean {
  const [before = '', after = ''] = [parts[index - 2], parts[index + 2]];
  const isOperand = /[-+=<>]\s*$/.test(before) || /^\s*[-+=<>]/.test(after);
  const isBesideWord = /[a-z]{2} $/.test(before) || /^ [a-z]{2}/.test(after);
  // In `$2x$ times $y$`, the y is part of the mathematics.
  const isSpokenOperand = [before, after].some((text) =>
    PHRASES.get(text.trim().split(' ')[0] ?? '')?.some(
      ({ spelling }) => !/^[\\\n∈]/.test(spelling),
    ),
  );
  return NAME_PATTERN.test(parts[index] ?? '') && isBesideWord && !isOperand && !isSpokenOperand;
}

export function hasLatex(text: string): boolean {
  return /[\\$]|\d\{,\}\d|\{\}[_^]/.test(text);
}

function isDelimiter(part: string): boolean {
  return /^(\$\$?|\\[[\]()])$/.test(part);
}

/** Blanks out `$`, `\[` and the like, and the sentence around them, keeping every offset. */
export function blankSentences(text: string): string {
  const parts = text.replace(NESTED_MATH_PATTERN, '$1}$2 $3 ').split(DELIMITER_PATTERN);
  const formulaCount = Math.floor(parts.filter(isDelimiter).length / 2);
  let isInMath = false;
  return parts
    .map((part, index) => {
      if (part.startsWith('\\\\')) return '\\\\'.padEnd(part.length);
      if (isDelimiter(part)) {
        isInMath = !isInMath;
        return isInMath ? blankText(part) : FORMULA_BREAK.padEnd(part.length);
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
