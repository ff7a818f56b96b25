import { FORMULA_BREAK } from '../lexer/normalizeText';
import { matchBraces } from './latexScanner';
import { blankSentences, blankText, hasLatex } from './sentences';

/** Takes up an offset, and is dropped when the text is normalized. */
const ZERO_WIDTH_SPACE = '\u200b';

/** A Markdown code fence, or the tags of Wikipedia's source. */
const WRAPPER_PATTERN = /```[a-z]*(?=\s|$)|<\/?math(?: display="?[a-z]+"?)?>/g;
const DIGIT_SEPARATOR_PATTERN = /([^]?\d)(\{,\}|,\\! ?|\\,)(?=(\d+))/g;
const ESCAPED_COMMAND_PATTERN =
  /\\\\(?:[dt]?frac|sqrt|left|begin|int|sum|lim|sin|cos|pi|cdot|times)/;

/** A row break, which starts no command, or the start of a row's label or of text between rows. */
const ANNOTATION_PATTERN = /\\\\|\\(tag\*|intertext) *\{/g;

/** Blanks each `\tag*{…}` and `\intertext{…}`, which can hold sentences and formulas of their own. */
export function blankAnnotations(text: string): string {
  const groupEnds = matchBraces(text);
  let result = '';
  for (const { 0: opening, 1: command, index } of text.matchAll(ANNOTATION_PATTERN)) {
    const closingIndex = groupEnds.get(index + opening.length - 1);
    if (!command || closingIndex === undefined || index < result.length) continue;
    const rowEnd = command === 'intertext' ? FORMULA_BREAK : '';
    result = (result + text.slice(result.length, index) + rowEnd).padEnd(closingIndex + 1);
  }
  return result + text.slice(result.length);
}

/** Text copied from Wikipedia has the rendered formula first, then its LaTeX. */
function blankRenderedCopy(text: string): string {
  const start = text.search(/\{\\(?:display|text)style/);
  const prefix = text.slice(0, Math.max(0, start));
  return hasLatex(prefix) || !/\s$/.test(prefix)
    ? text
    : blankText(prefix) + text.slice(prefix.length);
}

/** Text from a string in code has every backslash doubled: `\\frac{1}{2}`. */
function unescapeBackslashes(text: string): string {
  if (!ESCAPED_COMMAND_PATTERN.test(text) || text.replaceAll('\\\\', '').includes('\\'))
    return text;
  return text.replace(/\\+/g, (run) => run.slice(run.length / 2).padStart(run.length));
}

/** Markdown drops the backslashes of `\[ … \]`, which would leave a list of one formula. */
function blankBareDelimiters(text: string): string {
  const content = /^\[\s([^]*)\s\]$/.exec(text.trim())?.[1];
  // A separator makes it a list or a matrix, and an early `]` closes the first bracket.
  if (content === undefined || /\s\]|[^\\{][,;]|^[^[]*\]/.test(content)) return text;
  return text.replace('[', ' ').replace(/\](\s*)$/, ' $1');
}

/** `1{,}000` and `1,\!000` are one number, and `1\,000` is `1 000`. `3{,}14` is refused like `3,14`. */
function joinDigitGroups(text: string): string {
  return text.replace(
    DIGIT_SEPARATOR_PATTERN,
    (_match, before: string, separator: string, after: string) => {
      const isThousands = after.length === 3 && !/^\D?0$/.test(before);
      const replacement = separator === '\\,' ? ' ' : isThousands ? '' : ',';
      return before + replacement.padEnd(separator.length, ZERO_WIDTH_SPACE);
    },
  );
}

/** Blanks all but the formulas, and undoes what the source of a paste did to them, keeping every offset. */
export function extractMath(text: string): string {
  const latex = unescapeBackslashes(blankRenderedCopy(text).replace(WRAPPER_PATTERN, blankText));
  return blankSentences(joinDigitGroups(blankBareDelimiters(latex)));
}
