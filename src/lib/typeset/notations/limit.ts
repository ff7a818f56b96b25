import {
  createElement,
  createFunctionName,
  createOperator,
  createRow,
  withPath,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  isKeyword,
  isSignedTerm,
  Precedence,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';

/** The superscript of each `dir` value. A two-sided limit has none. */
const DIRECTION_SIGNS: ReadonlyMap<string, string> = new Map([
  ['+', '+'],
  ['-', '−'],
  ['+-', ''],
]);

/** Reads `dir="+"` or `"+"`. Returns null for any other argument. */
function readDirectionSign({ expression }: Operand): string | null {
  const isDirectionKeyword = expression.kind === 'keyword' && expression.name === 'dir';
  const value = isDirectionKeyword ? expression.children[0] : expression;
  return value.kind === 'string' ? (DIRECTION_SIGNS.get(value.value) ?? null) : null;
}

function buildApproach(point: Operand, direction: Operand | undefined): MathmlNode {
  const sign = direction && readDirectionSign(direction);
  if (!direction || !sign) return buildOperand(point, Precedence.sum);
  return createElement('msup', [
    buildOperand(point, isSignedTerm(point) ? Precedence.sum : Precedence.factor),
    withPath(createOperator(sign, 'ORD'), direction.path),
  ]);
}

function buildLimit({ children }: Operand): Notation | null {
  const [body, variable, point, direction, ...otherArguments] = children;
  if (!body || !variable || !point || isKeyword(point) || otherArguments.length > 0) return null;
  if (direction && readDirectionSign(direction) === null) return null;

  const approach = createRow(
    buildOperand(variable, Precedence.sum),
    createOperator('→', 'REL'),
    buildApproach(point, direction),
  );
  const mathml = createRow(
    createElement('munder', [createFunctionName('lim'), approach]),
    buildOperand(body, Precedence.product),
  );
  return { mathml, precedence: Precedence.prefixOperator };
}

export const LIMIT_NOTATIONS: CallNotations = { Limit: buildLimit };
