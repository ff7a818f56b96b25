import type { Expression, NablaOperator } from '../../expression/expression';
import { COORDINATES } from '../../expression/nabla';
import { isAtFactor, parseFactor } from './arithmetic';
import type { InputParser } from './parser';
import { convertToColumn, stripDelimiters } from './reinterpretNode';

function parseNablaOperator(parser: InputParser): NablaOperator {
  if (parser.accept('·')) return 'divergence';
  if (parser.accept('×')) return 'curl';
  if (!parser.isAt('**')) return 'gradient';
  const tokenCount = parser.skipExponent(0);
  const first = parser.peek();
  const isSquare = tokenCount <= 4 && parser.peek(tokenCount / 2).text === '2';
  parser.skip(tokenCount);
  if (!isSquare) throw parser.createError('∇ can only be squared, as in ∇²f', first);
  return 'laplacian';
}

/** Brackets end the operand unless a typed power follows them. Source writes its powers with `**`. */
function parseNablaOperand(parser: InputParser): Expression {
  const first = parser.peek();
  const end = parser.skipAtom(0);
  const hasPower = parser.isAt('**', end) && parser.getText(parser.peek(end)) !== '**';
  if (parser.isAt('(') && !hasPower) return parser.parsePrimary();
  const factors = [parseFactor(parser)];
  while (isAtFactor(parser) && !parser.isAt('∇')) factors.push(parseFactor(parser));
  return parser.finishProduct(factors, first);
}

/** `∇f`, `∇·F`, `∇×F` and `∇²f`. */
export function parseNabla(parser: InputParser): Expression {
  const first = parser.advance();
  const operator = parseNablaOperator(parser);
  const written = parseNablaOperand(parser);
  const operand = convertToColumn(stripDelimiters(written, parser.getSpanFrom(first)));
  // The u of `∂u/∂t = ∇²u` depends on position too.
  parser.dependencies.addDerivative(operand, COORDINATES, { isFunction: false, isPartial: true });
  return parser.finishNode({ kind: 'nabla', operator, children: [operand] }, first);
}
