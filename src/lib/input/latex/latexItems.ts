import type * as LatexParser from '@unified-latex/unified-latex-util-parse';
import {
  MAX_DEPTH,
  MAX_NODE_COUNT,
  TOO_DEEP_MESSAGE,
  TOO_MANY_NODES_MESSAGE,
} from '../../expression/limits';
import { ParseError, type TextSpan } from '../../expression/parseError';

type LatexNode = ReturnType<typeof LatexParser.parseMathMinimal>[number];

/** One unit of LaTeX, which a command can take as an argument. */
export interface LatexItem {
  readonly kind: 'character' | 'command' | 'group' | 'environment';
  /** The character, or the name of the command or environment. */
  readonly name: string;
  readonly children: readonly LatexItem[];
  readonly span: TextSpan;
}

/** A fraction is two groups deep at most, so this admits every formula within the depth limit. */
export const MAX_LATEX_DEPTH = 2 * MAX_DEPTH;

function loadLatexParser(): typeof LatexParser {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loaded on first paste, not at launch.
  return require('@unified-latex/unified-latex-util-parse');
}

/** The count of unclosed braces. Refuses nesting that would overflow the parser's stack. */
function countOpenBraces(latex: string): number {
  let braceCount = 0;
  let environmentCount = 0;
  for (const { 0: token, index } of latex.matchAll(/\\(?:begin|end|[^])|[{}]/g)) {
    if (token === '{') braceCount++;
    else if (token === '}') braceCount = Math.max(0, braceCount - 1);
    else if (token === '\\begin') environmentCount++;
    else if (token === '\\end') environmentCount = Math.max(0, environmentCount - 1);
    if (braceCount + environmentCount > MAX_LATEX_DEPTH) {
      throw new ParseError(TOO_DEEP_MESSAGE, { start: index, end: index + token.length });
    }
  }
  return braceCount;
}

/** A low estimate of the node count: numbers, words, powers, fractions and roots. */
function estimateNodeCount(latex: string): number {
  const body = latex.replace(/_\{?\w+|\\(?:begin|end)\{\w+|\\(?!frac|sqrt)[A-Za-z]+/g, ' ');
  return body.match(/[\d.]+|[A-Za-z]+|\^/g)?.length ?? 0;
}

function convertNodes(nodes: readonly LatexNode[], latex: string): LatexItem[] {
  return nodes.flatMap((node): LatexItem[] => {
    const start = Math.min(node.position?.start.offset ?? 0, latex.length);
    const span = { start, end: Math.min(node.position?.end.offset ?? 0, latex.length) };
    switch (node.type) {
      case 'string':
        return node.content.split('').map((name, index) => {
          const end = Math.min(start + index + 1, span.end);
          return {
            kind: 'character',
            name,
            children: [],
            span: { start: Math.max(0, end - 1), end },
          };
        });
      case 'whitespace':
      case 'parbreak':
        return [{ kind: 'character', name: ' ', children: [], span }];
      case 'comment':
        return [];
      case 'macro': {
        // In math mode, the parser reports `^` and `_` as macros with no backslash.
        const kind = node.escapeToken === '' ? 'character' : 'command';
        return [{ kind, name: node.content, children: [], span }];
      }
      case 'group':
        return [{ kind: 'group', name: '', children: convertNodes(node.content, latex), span }];
      case 'environment':
      case 'mathenv': {
        const name = /\{(.*?)\*?\}/.exec(latex.slice(span.start, span.end))?.[1] ?? '';
        return [{ kind: 'environment', name, children: convertNodes(node.content, latex), span }];
      }
      default:
        throw new ParseError('This part of the LaTeX isn’t mathematics', span);
    }
  });
}

/** Parses math-mode LaTeX. Braces that are still open at the end close there. */
export function parseLatexItems(latex: string): LatexItem[] {
  // The parser takes about a second on the longest text, so refuse before it runs.
  if (estimateNodeCount(latex) > MAX_NODE_COUNT) {
    throw new ParseError(TOO_MANY_NODES_MESSAGE, { start: 0, end: latex.length });
  }
  const closedLatex = latex + '}'.repeat(countOpenBraces(latex));
  const { parseMathMinimal } = loadLatexParser();
  try {
    return convertNodes(parseMathMinimal(closedLatex), latex);
  } catch (error) {
    if (!(error instanceof Error) || error.name !== 'SyntaxError') throw error;
    throw new ParseError('This LaTeX is incomplete', { start: 0, end: latex.length });
  }
}
