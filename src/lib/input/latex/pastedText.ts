import { hasLatex } from './delimiters';
import { blankText } from './sentences';

/** Takes up an offset, and is dropped when the text is normalized. */
const ZERO_WIDTH_SPACE = '\u200b';

/** A Markdown code fence, or the tags of Wikipedia's source. */
const WRAPPER_PATTERN = /```[a-z]*(?=\s|$)|<\/?math(?: display="?[a-z]+"?)?>/g;
const ESCAPED_COMMAND_PATTERN =
  /\\\\(?:[dt]?frac|sqrt|left|begin|int|sum|lim|sin|cos|pi|cdot|times)/;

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

/** `1{,}000` is one number. Any other `{,}` is a comma, so `3{,}14` is refused like `3,14`. */
function resolveBracedCommas(text: string): string {
  return text.replace(/\{,\}(?=(\d*))/g, (_match, digits: string, offset: number) => {
    const before = text.slice(Math.max(0, offset - 2), offset);
    const isThousands = digits.length === 3 && /[1-9]$|\d0$/.test(before);
    return isThousands ? ZERO_WIDTH_SPACE.repeat(3) : `${ZERO_WIDTH_SPACE},${ZERO_WIDTH_SPACE}`;
  });
}

/** Undoes what the source of a paste did to its LaTeX, keeping every offset. */
export function cleanPastedText(text: string): string {
  const latex = unescapeBackslashes(blankRenderedCopy(text).replace(WRAPPER_PATTERN, blankText));
  return resolveBracedCommas(blankBareDelimiters(latex));
}
