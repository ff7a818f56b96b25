/** What combining equations and combining the rows of a matrix have in common. */
import { formatLabelText } from '../edits/labelText';
import { getFactors, getSignedTerms, isSingleTermSum } from '../edits/operands';
import { createNegation, createProduct, createQuotient, createSum } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { getChildren } from '../expression/path';
import { printSource } from '../expression/printSource';
import { listFreeSymbols } from '../expression/symbols';
import { getGreatestCommonDivisor } from './greatestCommonDivisor';
import { getLiteralValue, removeGroups } from './nodes';
import type { OperationTarget } from './operation';
import { OperationError } from './operationError';
import type { ParameterValues } from './parameters';
import { isNoncommutative } from './valueType';

interface Multiple {
  readonly factor: Expression;
  readonly name: string;
}

/** Reads a field that holds a scalar other than the literal 0. */
export function readFactor(
  values: ParameterValues,
  name: string,
  { symbols }: OperationTarget,
): Expression {
  const factor = removeGroups(values.getExpression(name));
  if (isNoncommutative(factor, symbols)) {
    throw new OperationError('Enter a number or an expression', name);
  }
  if (getLiteralValue(factor) === 0) throw new OperationError('Enter a value other than 0', name);
  return factor;
}

/** Reads a field that counts from 1, and returns an index from 0. */
export function readIndex(values: ParameterValues, name: string, count: number): number {
  return Number(printSource(values.getInteger(name, 1, count))) - 1;
}

export function addMultiple(base: Expression, factor: Expression, addend: Expression): Expression {
  return createSum(['+', '+'], [base, createProduct([factor, addend])]);
}

function splitSign(factor: Expression): { isNegative: boolean; magnitude: Expression } {
  const [term] = isSingleTermSum(factor) ? getSignedTerms(factor) : [];
  return term?.sign === '-'
    ? { isNegative: true, magnitude: term.term }
    : { isNegative: false, magnitude: factor };
}

/** `R₂ − 3R₁`. `timesSign` stands between a factor and its name. */
export function formatCombination(multiples: readonly Multiple[], timesSign: string): string {
  const terms = multiples.map(({ factor, name }, index) => {
    const { isNegative, magnitude } = splitSign(factor);
    const text = formatLabelText(magnitude);
    const needsBrackets = magnitude.kind === 'sum' || (timesSign === '' && text.includes('/'));
    const prefix = text === '1' ? '' : `${needsBrackets ? `(${text})` : text}${timesSign}`;
    const [minus, plus] = index === 0 ? ['−', ''] : [' − ', ' + '];
    return `${isNegative ? minus : plus}${prefix}${name}`;
  });
  return terms.join('');
}

/** The numerator and denominator of a whole number or a fraction of whole numbers. */
function readFraction(node: Expression): [number, number] | null {
  const value = getLiteralValue(node);
  const body = removeGroups(splitSign(removeGroups(node)).magnitude);
  const divisor = body.kind === 'quotient' ? getLiteralValue(body.children[1]) : 1;
  if (value === null || divisor === null || !Number.isSafeInteger(divisor)) return null;
  const numerator = Math.round(value * divisor);
  return numerator / divisor === value ? [numerator, divisor] : null;
}

/** `dividend/divisor` in lowest terms with a positive denominator, if both are rational literals. */
export function divideLiterals(dividend: Expression, divisor: Expression): [number, number] | null {
  const [first, second] = [readFraction(dividend), readFraction(divisor)];
  if (!first || !second || second[0] === 0) return null;
  const [numerator, denominator] = [first[0] * second[1], first[1] * second[0]];
  const scale = getGreatestCommonDivisor(numerator, denominator) * Math.sign(denominator);
  return [numerator / scale, denominator / scale];
}

/** The source of `dividend/divisor`, for a field. */
export function printRatio(dividend: Expression, divisor: Expression): string {
  const ratio = divideLiterals(dividend, divisor);
  if (ratio) return ratio[1] === 1 ? String(ratio[0]) : ratio.join('/');
  const [top, bottom] = [splitSign(dividend), splitSign(divisor)];
  const isWhole = getLiteralValue(bottom.magnitude) === 1;
  const size = isWhole ? top.magnitude : createQuotient(top.magnitude, bottom.magnitude);
  return printSource(top.isNegative === bottom.isNegative ? size : createNegation(size));
}

export function negateFactor(factor: Expression): Expression {
  const { isNegative, magnitude } = splitSign(factor);
  return isNegative ? magnitude : createNegation(factor);
}

function findTermCoefficient(term: Expression, name: string): Expression | null {
  if (term.kind === 'quotient') {
    const coefficient = findTermCoefficient(term.children[0], name);
    return coefficient && createQuotient(coefficient, term.children[1]);
  }
  const factors = getFactors(term);
  const others = factors.filter((factor) => factor.kind !== 'symbol' || factor.name !== name);
  const coefficient = createProduct(others);
  const isLinear =
    others.length === factors.length - 1 && !listFreeSymbols(coefficient).includes(name);
  return isLinear ? coefficient : null;
}

/** The coefficient of `name` with every term moved left. Null unless it is in one, linear term. */
export function findCoefficient(equation: Expression, name: string): Expression | null {
  const [found, other] = getChildren(equation)
    .flatMap((side, sideIndex) => getSignedTerms(side).map((term) => ({ ...term, sideIndex })))
    .filter(({ term }) => listFreeSymbols(term).includes(name));
  const coefficient = found && !other ? findTermCoefficient(found.term, name) : null;
  if (!found || !coefficient) return null;
  const isNegative = (found.sign === '-') !== (found.sideIndex === 1);
  return isNegative ? negateFactor(coefficient) : coefficient;
}
