/** Recognizes the lines of homework that look like the next form of the line above, and are not. */
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { getChildren, hasNode } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { getLiteralValue, isCallOf } from '../operations/nodes';
import { listAlternatives } from '../operations/statements';
import { hasPendingCall } from './isSimplified';
import { hasTooManyAlternatives } from './setNotation';
import { isConstantValue, listEquationSides } from './sides';

/** Partial fractions number their unknown numerators from these. `C` alone ends an integral. */
const COEFFICIENT_NAMES = ['A', 'B'];

/** The sides of an equation that has exactly two, and an empty list for any other formula. */
function listTwoSides(node: Expression): readonly Expression[] {
  const sides = listEquationSides(node);
  return sides.length === 2 ? sides : [];
}

/** The two sides of `y = x**2 - 1` or `f′(x) = 2*x`, and an empty list for any other line. */
function listFormulaSides(line: Expression): readonly Expression[] {
  const [subject, formula] = listTwoSides(expandNotation(line));
  if (!subject || !formula || isConstantValue(formula) || hasPendingCall(formula)) return [];
  const name = (isCallOf(subject, ['Derivative']) && getChildren(subject)[0]) || subject;
  const isName = name.kind === 'symbol' || name.kind === 'undefinedCall';
  return isName && !hasNode(formula, (node) => areExpressionsEqual(node, name))
    ? [subject, formula]
    : [];
}

/** `y = x**2 - 1`, then `x**2 - 1 = 0`. */
function setsFormulaToNumber(previous: Expression, next: Expression): boolean {
  const [, formula] = listFormulaSides(previous);
  const sides = next.kind === 'relation' ? next.children.map(expandNotation) : [];
  return (
    !!formula &&
    sides.some((side) => areExpressionsEqual(side, formula)) &&
    sides.some(isConstantValue)
  );
}

/** `y′ = 2*x - 4`, then `y′ = 0`. */
function setsDerivativeToZero(previous: Expression, next: Expression): boolean {
  const [subject] = listFormulaSides(previous);
  const [left, right] = listTwoSides(expandNotation(next));
  if (!subject || !left || !right) return false;
  return (
    isCallOf(subject, ['Derivative']) &&
    areExpressionsEqual(left, subject) &&
    getLiteralValue(right) === 0
  );
}

/** `x = 5`, then `3*5 - 7 = 8`. */
function testsAnswer(previous: Expression, next: Expression): boolean {
  if (hasTooManyAlternatives(previous)) return false;
  const parts = listAlternatives(previous).flat().map(listTwoSides);
  const isAnswer =
    parts.length > 0 &&
    parts.every(([name, value]) => name?.kind === 'symbol' && !!value && isConstantValue(value));
  return isAnswer && next.kind === 'relation' && isConstantValue(next);
}

/** A fraction, then `A/(x - 1) + B/(x + 2)` or an equation for `A` and `B`. */
function introducesCoefficients(previous: Expression, next: Expression): boolean {
  const isFraction = (node: Expression): boolean =>
    node.kind === 'quotient' && !isConstantValue(node.children[1]);
  if (isRelational(previous) || !hasNode(previous, isFraction)) return false;
  const [oldNames, names] = [listFreeSymbols(previous), listFreeSymbols(next)];
  const isNew = (name: string): boolean => names.includes(name) && !oldNames.includes(name);
  return isRelational(next) ? COEFFICIENT_NAMES.some(isNew) : COEFFICIENT_NAMES.every(isNew);
}

/** Whether `next` is a remark beside `previous`, which the line after it still continues. */
export function isAside(previous: Expression, next: Expression): boolean {
  return [setsDerivativeToZero, testsAnswer, introducesCoefficients].some((matches) =>
    matches(previous, next),
  );
}

/** Whether `next` does not claim to be equivalent to `previous`, and so has no verdict. */
export function isNewWork(previous: Expression, next: Expression): boolean {
  return isAside(previous, next) || setsFormulaToNumber(previous, next);
}
