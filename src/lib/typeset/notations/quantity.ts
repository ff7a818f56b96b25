import type { Expression } from '../../expression/expression';
import { listUnitFactors, splitAtSlash, type UnitFactor } from '../../expression/units/unitText';
import {
  createElement,
  createIdentifier,
  createJoinedRow,
  createNumeral,
  createOperator,
  createParenthesized,
  createRow,
  createThinSpace,
  createUprightIdentifier,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  getChildOperand,
  isSignedTerm,
  Precedence,
  type Notation,
  type Operand,
} from '../notation';

const NO_BREAK = { linebreak: 'nobreak' };

/** Latin letters, or one sign that has a LaTeX command of its own. */
const SYMBOL_PART_PATTERN = /[A-Za-z]+|./g;

function buildSymbolPart(part: string): MathmlNode {
  // The math font has no upright μ.
  if (part === 'μ') return createIdentifier(part);
  return part === '°'
    ? createElement('msup', [createRow(), createOperator('∘', 'ORD')])
    : createUprightIdentifier(part);
}

function buildFactor({ symbol, exponent }: UnitFactor): MathmlNode {
  const base = createRow(...(symbol.match(SYMBOL_PART_PATTERN) ?? []).map(buildSymbolPart));
  if (exponent === 1) return base;
  const digits = createNumeral(String(Math.abs(exponent)));
  const script = exponent < 0 ? createRow(createOperator('−', 'ORD'), digits) : digits;
  return createElement('msup', [base, script]);
}

function buildFactors(factors: readonly UnitFactor[]): MathmlNode {
  return createJoinedRow(factors.map(buildFactor), createOperator('⋅', 'ORD', NO_BREAK));
}

function buildUnit(unit: string): MathmlNode {
  const [numerator, denominator] = splitAtSlash(listUnitFactors(unit));
  if (denominator.length === 0) return buildFactors(numerator);
  const divisor = buildFactors(denominator);
  return createRow(
    buildFactors(numerator),
    createOperator('/', 'ORD', NO_BREAK),
    denominator.length > 1 ? createParenthesized(divisor) : divisor,
  );
}

/** Whether a unit after `node` can't be taken for part of a function's argument: 2√3 m. */
function endsClosed(node: Expression): boolean {
  if (node.kind === 'product') return node.children.every(endsClosed);
  return node.kind !== 'call' || node.name === 'sqrt';
}

/** `9.81 m/s²`, with the unit upright. A temperature's sign needs no brackets: −5 °C. */
export function buildQuantity(quantity: Operand, unit: string): Notation {
  const magnitude = getChildOperand(quantity, 0);
  const isSigned = isSignedTerm(magnitude);
  const unsignedPrecedence = endsClosed(magnitude.expression)
    ? Precedence.product
    : Precedence.factor;
  const mathml = createRow(
    buildOperand(magnitude, isSigned ? Precedence.sum : unsignedPrecedence),
    createThinSpace(),
    buildUnit(unit),
  );
  return { mathml, precedence: isSigned ? Precedence.sum : Precedence.factor };
}
