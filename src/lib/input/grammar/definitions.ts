import type { Expression } from '../../expression/expression';
import { isVector } from '../../expression/matrixShape';
import { ParseError } from '../../expression/parseError';
import type { Token } from '../token';
import type { InputParser } from './parser';
import { convertNestedList, convertToColumn } from './reinterpretNode';

/** The text before `:=`, if it is a name with optional parameters. */
const HEAD_PATTERN = /^\s*[A-Za-z]\w*\s*(?:\([^()]*\)\s*)?(?=:=|≔)/;

/** The words that `text` defines or has as parameters. `KE := …` defines one name, not a product. */
export function listHeadWords(text: string): string[] {
  return HEAD_PATTERN.exec(text)?.[0].match(/[A-Za-z]\w+/g) ?? [];
}

/** Whether the session defines `name` as a function or as a value, if it defines it at all. */
export function findDefinedKind(parser: InputParser, name: string): 'function' | 'value' | null {
  const kind = parser.context.symbols.find((symbol) => symbol.name === name)?.kind;
  return kind === 'function' || kind === 'value' ? kind : null;
}

/** Whether the name at the cursor, which a `(` follows, is a function that the user defines. */
export function isAtDefinedFunction(parser: InputParser): boolean {
  return (
    parser.isAt(':=', parser.skipAtom(1)) ||
    findDefinedKind(parser, parser.peek().text) === 'function'
  );
}

export function finishDefinition(
  parser: InputParser,
  [head, value]: Expression[],
  [, secondSign]: Token[],
  first: Token,
): Expression {
  if (secondSign || !head || !value) {
    throw new ParseError('Write each definition on a line of its own', secondSign ?? first);
  }
  const isVectorHead = isVector(head, []);
  const matrix = convertNestedList(value, parser.getSpanFrom(first));
  const children = [head, isVectorHead ? convertToColumn(matrix) : matrix] as const;
  return parser.finishNode({ kind: 'definition', children }, first);
}
