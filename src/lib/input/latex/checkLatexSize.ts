import { MAX_NODE_COUNT, TOO_MANY_NODES_MESSAGE } from '../../expression/limits';
import { ParseError } from '../../expression/parseError';
import { MAX_TOKEN_COUNT } from '../tokens/sizeGuard';

/** The letters of a subscript, an environment's name or a word in a font command. */
const WORD_PATTERN = /_\{?\w+|\\(?:begin|end|text[a-z]*|math[a-z]+|operatorname) *\{[\w ]+/g;
/** A number, a letter, a power or a command. */
const PART_PATTERN = /[\d.]+|[A-Za-zα-ω^]|\\[A-Za-z]+/g;
const NODE_COMMAND_PATTERN = /^\\(?:[dt]?frac|sqrt|sin|cos|tan|ln|log|pi|theta|alpha|beta)$/;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Refuses LaTeX that plainly has too many nodes or tokens, much sooner than translating it would. */
export function checkLatexSize(latex: string): void {
  if (latex.length <= MAX_NODE_COUNT) return;
  const parts = latex.replace(WORD_PATTERN, ' ').match(PART_PATTERN) ?? [];
  const nodes = parts.filter((part) => part[0] !== '\\' || NODE_COMMAND_PATTERN.test(part));
  const signCount = countMatches(latex, /[-+]|__/g);
  const subscriptCount = countMatches(latex, /_\{?[A-Za-z\d]/g);
  if (
    nodes.length > MAX_NODE_COUNT ||
    nodes.length + signCount + subscriptCount > MAX_TOKEN_COUNT
  ) {
    throw new ParseError(TOO_MANY_NODES_MESSAGE, { start: 0, end: latex.length });
  }
}
