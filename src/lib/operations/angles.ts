/** A formula's angles are in radians unless they have a degree sign, whatever the session's unit. */
import { createSumOfTerms, getFactors, getSignedTerms } from '../edits/operands';
import { createDegrees, createNumber, createProduct, createQuotient } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { getChildren, hasNode, listNodes, mapChildren } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { getGreatestCommonDivisor } from './greatestCommonDivisor';
import { getLiteralValue, isCallOf, ONE } from './nodes';
import { listRelations, mapRelations } from './statements';

export const CIRCULAR_NAMES = ['sin', 'cos', 'tan', 'cot', 'sec', 'csc'];
const INVERSE_NAMES = [...CIRCULAR_NAMES.map((name) => `a${name}`), 'atan2', 'arg'];

/** A double that is converted from radians is accurate to this many digits. */
const CONVERTED_DIGIT_COUNT = 13;

function isPi(node: Expression): boolean {
  return node.kind === 'constant' && node.name === 'pi';
}

export function hasPi(root: Expression): boolean {
  return hasNode(root, isPi);
}

export function hasDegrees(root: Expression): boolean {
  return hasNode(root, ({ kind }) => kind === 'degrees');
}

export function hasInverseFunction(root: Expression): boolean {
  return hasNode(root, (node) => isCallOf(node, INVERSE_NAMES));
}

/** Whether `root` has an angle such as `asin(a)`, which has no numeric value. */
export function hasSymbolicAngle(root: Expression): boolean {
  return hasNode(root, (node) => isCallOf(node, INVERSE_NAMES) && listFreeSymbols(node).length > 0);
}

/** Whether the value of `node` is evidently an angle, as that of `180° - asin(1/3)` is. */
export function isAngle(node: Expression): boolean {
  const children = getChildren(node);
  if (node.kind === 'sum' || node.kind === 'group') return children.every(isAngle);
  if (node.kind === 'product') return !hasPi(node) && children.filter(isAngle).length === 1;
  if (node.kind === 'quotient') return isAngle(node.children[0]) && !isAngle(node.children[1]);
  return node.kind === 'degrees' || isCallOf(node, INVERSE_NAMES);
}

/** The symbols that stand for angles: those in a circular function, or compared with an angle. */
export function listAngleNames(root: Expression): string[] {
  const circularArguments = listNodes(root)
    .filter((node) => isCallOf(node, CIRCULAR_NAMES) && !hasPi(node))
    .flatMap(getChildren);
  const comparedSymbols = listRelations(root)
    .filter(({ children }) => children.some(isAngle))
    .flatMap(({ children }) => children.filter(({ kind }) => kind === 'symbol'));
  return [...new Set([...circularArguments, ...comparedSymbols].flatMap(listFreeSymbols))];
}

function mapTerms(node: Expression, mapTerm: (term: Expression) => Expression): Expression {
  return createSumOfTerms(
    getSignedTerms(node).map(({ sign, term }) => ({ sign, term: mapTerm(term) })),
  );
}

/** Puts the sign on the coefficient of `term`, if it has one: `360°*n`. */
function addDegreeSign(term: Expression): Expression {
  const [first = term, ...others] = getFactors(term);
  return getLiteralValue(first) === null
    ? createDegrees(term)
    : createProduct([createDegrees(first), ...others]);
}

/** Reads `value` as a number of degrees: `60 + 360*n` gives `60° + 360°*n`. */
export function addDegreeSigns(value: Expression): Expression {
  return mapTerms(value, addDegreeSign);
}

/**
 * In a session in degrees, gives the sign to plain numbers that are compared with one of
 * `angleNames`: `x = 60` becomes `x = 60°`. Returns `statement` itself if it has no such number.
 */
export function markAngleNumbers(statement: Expression, angleNames: readonly string[]): Expression {
  const hasAngleName = (node: Expression): boolean =>
    listFreeSymbols(node).some((name) => angleNames.includes(name));
  const isNonlinear = (node: Expression): boolean =>
    (node.kind === 'power' || node.kind === 'call') && hasAngleName(node);
  const isPlainNumber = (term: Expression): boolean =>
    !hasAngleName(term) && !isAngle(term) && Boolean(getLiteralValue(getFactors(term)[0] ?? term));
  const markSide = (side: Expression): Expression =>
    getSignedTerms(side).some(({ term }) => isPlainNumber(term))
      ? mapTerms(side, (term) => (isPlainNumber(term) ? addDegreeSign(term) : term))
      : side;
  return mapRelations(statement, (relation) =>
    hasAngleName(relation) && !hasPi(relation) && !hasNode(relation, isNonlinear)
      ? mapChildren(relation, markSide)
      : relation,
  );
}

/** 22.5 for 45/2, but the fraction itself where its decimals would not end soon. */
function createRatio(numerator: number, denominator: number): Expression {
  const isShortDecimal = Number.isInteger((100 * numerator) / denominator);
  if (isShortDecimal) return createNumber(numerator / denominator);
  const divisor = getGreatestCommonDivisor(numerator, denominator);
  return createQuotient(createNumber(numerator / divisor), createNumber(denominator / divisor));
}

function readInteger(node: Expression): number | null {
  return node.kind === 'number' && /^\d{1,9}$/.test(node.text) ? Number(node.text) : null;
}

/** The digits of a short number, and the power of ten that divides them: 25 and 100 for 0.25. */
function readDecimal(node: Expression): [digits: number, scale: number] | null {
  if (node.kind !== 'number' || !/^[\d.]{1,11}$/.test(node.text)) return null;
  const [whole, decimals = ''] = node.text.split('.');
  return [Number(whole + decimals), 10 ** decimals.length];
}

/** `5*pi*n/6` as `150°*n`. Null unless `term` is a rational multiple of π. */
function convertPiMultiple(term: Expression): Expression | null {
  const [numerator, denominator] = term.kind === 'quotient' ? term.children : [term, ONE];
  const factors = getFactors(numerator);
  const coefficient = readDecimal(factors[0] ?? ONE);
  const others = factors.slice(coefficient === null ? 0 : 1).filter((factor) => !isPi(factor));
  const divisor = readInteger(denominator);
  if (!divisor || factors.filter(isPi).length !== 1 || others.some(hasPi)) return null;
  const [digits, scale] = coefficient ?? [1, 1];
  return createProduct([createDegrees(createRatio(180 * digits, scale * divisor)), ...others]);
}

function convertCircularArguments(node: Expression): Expression {
  return mapChildren(
    node,
    isCallOf(node, CIRCULAR_NAMES) ? convertPiMultiples : convertCircularArguments,
  );
}

/** Writes in degrees the multiples of π that are terms of `angle`, or of an angle inside it. */
export function convertPiMultiples(angle: Expression): Expression {
  return mapTerms(angle, (term) => convertPiMultiple(term) ?? convertCircularArguments(term));
}

/**
 * Writes the terms of an angle that were computed as decimals of a radian in degrees. A decimal
 * that multiplies π, an inverse function or one of `givenNames` scales an angle, and is not one.
 */
export function convertDecimalRadians(
  angle: Expression,
  givenNames: readonly string[],
): Expression {
  return mapTerms(angle, (term) => {
    const [first = term, ...others] = getFactors(term);
    if (first.kind !== 'number' || readInteger(first) !== null) return term;
    const hasGivenName = listFreeSymbols(term).some((name) => givenNames.includes(name));
    if (hasGivenName || hasPi(term) || hasInverseFunction(term)) return term;
    const degrees = ((Number(first.text) * 180) / Math.PI).toPrecision(CONVERTED_DIGIT_COUNT);
    return createProduct([createDegrees(createNumber(degrees.replace('e+', 'e'))), ...others]);
  });
}
