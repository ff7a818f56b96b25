/** The engine knows nothing of notation, so its results are written again as the user wrote. */
import { createSumOfTerms, getSignedTerms } from '../edits/operands';
import { listBinderNames } from '../expression/binders';
import { createNumber, createPercent } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { getChildren, hasNode } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import {
  convertDecimalRadians,
  convertPiMultiples,
  hasDegrees,
  hasInverseFunction,
  hasPi,
  listAngleNames,
} from './angles';
import { findShownDigitCount, markApproximations } from './approximations';
import { restoreDerivativeNotation } from './derivativeNotation';
import { getLiteralValue } from './nodes';
import type { OperationTarget } from './operation';
import { mapSides } from './sides';
import { mapRelations } from './statements';

/** Where `operand` has no π, each π in its result comes from an angle. */
function givesDegrees(operand: Expression, { angleUnit }: OperationTarget): boolean {
  if (hasPi(operand) || hasNode(operand, (node) => listBinderNames(node).length > 0)) return false;
  return hasDegrees(operand) || (angleUnit === 'degrees' && hasInverseFunction(operand));
}

function findMixedNumber(term: Expression): Expression | null {
  const parts = term.kind === 'quotient' ? term.children.map(getLiteralValue) : [];
  const [numerator, denominator] = parts.filter(Number.isSafeInteger);
  if (!numerator || !denominator || numerator < denominator) return null;
  return {
    kind: 'mixedNumber',
    whole: String(Math.floor(numerator / denominator)),
    numerator: String(numerator % denominator),
    denominator: String(denominator),
  };
}

function findPercentage(term: Expression): Expression | null {
  const text = String(Number(((getLiteralValue(term) ?? NaN) * 100).toPrecision(15)));
  return /^\d{1,9}(\.\d{1,4})?$/.test(text) ? createPercent(createNumber(text)) : null;
}

/** Arithmetic on mixed numbers gives a mixed number, and a sum of percentages a percentage. */
function restoreNumberNotation(result: Expression, operand: Expression): Expression {
  const [only, ...others] = getSignedTerms(result);
  if (!only || others.length > 0 || getChildren(operand).length < 2) return result;
  const isPercentage = getSignedTerms(operand).every(({ term }) => term.kind === 'percent');
  const isMixed = hasNode(operand, ({ kind }) => kind === 'mixedNumber');
  const term = isPercentage ? findPercentage(only.term) : isMixed && findMixedNumber(only.term);
  return term ? createSumOfTerms([{ sign: only.sign, term }]) : result;
}

function restoreApproximations(result: Expression, operand: Expression): Expression {
  const digitCount = findShownDigitCount(operand);
  return digitCount === null ? result : markApproximations(result, operand, digitCount);
}

/** Writes `result`, which the engine computed from `operand`, in the notation of the formula. */
export function restoreNotation(
  result: Expression,
  operand: Expression,
  target: OperationTarget,
  keepsDegrees = true,
): Expression {
  const marked = restoreDerivativeNotation(result, [target.root, operand]);
  const converted =
    keepsDegrees && givesDegrees(operand, target) ? convertPiMultiples(marked) : marked;
  return restoreApproximations(restoreNumberNotation(converted, operand), operand);
}

/** Like `restoreNotation`, for the solutions of `statement`. */
export function restoreAnswerNotation(
  answer: Expression,
  statement: Expression,
  target: OperationTarget,
): Expression {
  const angleNames = listAngleNames(statement);
  const isInDegrees =
    givesDegrees(statement, target) ||
    (target.angleUnit === 'degrees' && !hasPi(statement) && angleNames.length > 0);
  const marked = restoreDerivativeNotation(answer, [target.root]);
  const converted = mapRelations(marked, (relation) => {
    if (!isInDegrees) return relation;
    const isAngleValue = relation.children.some(
      (side) => side.kind === 'symbol' && angleNames.includes(side.name),
    );
    return mapSides(relation, (side) =>
      convertPiMultiples(
        isAngleValue ? convertDecimalRadians(side, listFreeSymbols(statement)) : side,
      ),
    );
  });
  return restoreApproximations(converted, statement);
}
