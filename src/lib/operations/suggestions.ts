import type { Expression } from '../expression/expression';
import { hasNode, listPaths } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { listBinderNames } from '../expression/binders';
import { getOperation } from './catalog';
import { findSquaredBase } from './definitions/bothSidesPowers';
import { convertDifferentialForm } from './differentialForm';
import { findFunctionProblem } from './functionProblem';
import { listFunctionVariables } from './functionVariables';
import { getLiteralValue, hasCallOf } from './nodes';
import {
  getOperand,
  type ChangedOutcome,
  type OperationCall,
  type OperationTarget,
} from './operation';
import { getInitialTexts } from './parameters';
import { isReordering } from './reordering';
import { findSquareCompletingTerm } from './squareCompletion';
import { isEquation, listRelations } from './statements';

const MAX_SUGGESTION_COUNT = 3;

/** A result with more than this many times the formula's nodes is not worth suggesting. */
const MAX_GROWTH_FACTOR = 8;

/** Most useful first. Of two that give the same result, the earlier one names it. */
const GENERAL_OPERATION_IDS = [
  ...['showEntries', 'determinant', 'inverse', 'eigenvalues', 'simplifyRoot', 'simplify'],
  ...['factor', 'expand', 'solve', 'partialFractions', 'commonDenominator', 'completeSquare'],
  ...['rationalize', 'trigExpand', 'combineLogarithms', 'expandLogarithms', 'combinePowers'],
  ...['primeFactors', 'toFraction', 'numericValue'],
];

/** Quick on a formula of any kind, unlike Simplify. */
const QUICK_OPERATION_IDS = ['factor', 'expand'];

/** True for a function or a symbolic exponent, on which Simplify tries every kind of rewrite. */
function isSlowToSimplify(operand: Expression): boolean {
  return hasNode(
    operand,
    (node) =>
      node.kind === 'call' || (node.kind === 'power' && getLiteralValue(node.children[1]) === null),
  );
}

function listGeneralIds(operand: Expression): string[] {
  if (!isSlowToSimplify(operand)) return GENERAL_OPERATION_IDS;
  return GENERAL_OPERATION_IDS.filter((id) => !QUICK_OPERATION_IDS.includes(id)).flatMap((id) =>
    id === 'simplify' ? [...QUICK_OPERATION_IDS, id] : [id],
  );
}

/** True for `x = 1 or x = 2`, which Solve would only write in another form. */
function isSolutionList(operand: Expression): boolean {
  return (
    operand.kind === 'disjunction' &&
    listRelations(operand).every(({ children: [left] }) => left?.kind === 'symbol')
  );
}

function findLeftSide(operand: Expression): Expression | undefined {
  return operand.kind === 'relation' && isEquation(operand) ? operand.children[0] : undefined;
}

function isLagrangian(operand: Expression): boolean {
  const left = findLeftSide(operand);
  return left?.kind === 'symbol' && left.name === 'L' && listFunctionVariables(operand).length > 0;
}

/** The operations that the shape of `operand` calls for. */
function listIndicatedIds(operand: Expression): string[] {
  const left = findLeftSide(operand);
  if (isLagrangian(operand)) return ['eulerLagrange'];
  if (findFunctionProblem(convertDifferentialForm(operand) ?? operand)) return ['solve'];
  const isComputable =
    listFreeSymbols(operand).length === 0 ||
    hasCallOf(operand, ['Determinant', 'det']) ||
    hasNode(operand, (node) => listBinderNames(node).length > 0);
  return [
    ...(isComputable ? ['evaluate'] : []),
    ...(left && findSquaredBase(left) ? ['squareRootOfBothSides'] : []),
    ...(left && findSquareCompletingTerm(left) ? ['addToBothSides'] : []),
  ];
}

/**
 * The operations for the suggestion row. They are previewed and shown in this order, so a later
 * result never moves an earlier one.
 */
export function listSuggestionCandidates(target: OperationTarget): OperationCall[] {
  const operand = getOperand(target);
  const isExcluded = (id: string): boolean =>
    (id === 'solve' &&
      (!isRelational(operand) || isSolutionList(operand) || isLagrangian(operand))) ||
    (id === 'numericValue' && !isRelational(operand) && listFreeSymbols(operand).length > 0);
  const generalIds = listGeneralIds(operand).filter((id) => !isExcluded(id));
  return [...new Set([...listIndicatedIds(operand), ...generalIds])]
    .map(getOperation)
    .filter((operation) => operation.isApplicable(target))
    .map(({ id, label, parameters }) => ({
      label,
      operationId: id,
      parameters: getInitialTexts(parameters, target),
    }));
}

/** Chooses the previews to show. `previews` are in the order of `listSuggestionCandidates`. */
export function rankSuggestions<Preview extends { readonly outcome: ChangedOutcome }>(
  target: OperationTarget,
  previews: readonly Preview[],
): Preview[] {
  const maxNodeCount = MAX_GROWTH_FACTOR * listPaths(target.root).length;
  const getResult = ({ outcome }: Preview): Expression => outcome.draft.expression;
  const haveSameResult = (first: Preview, second: Preview): boolean =>
    isReordering(getResult(first), getResult(second));
  // An operation that the formula's shape indicates has the index -1, and so comes first.
  const getNamingRank = ({ outcome }: Preview): number =>
    GENERAL_OPERATION_IDS.indexOf(outcome.draft.operation.name);
  const namingOrder = [...previews].sort(
    (first, second) => getNamingRank(first) - getNamingRank(second),
  );
  return previews
    .filter((preview) => listPaths(getResult(preview)).length <= maxNodeCount)
    .filter((preview, index, all) =>
      all.slice(0, index).every((earlier) => !haveSameResult(earlier, preview)),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((preview) => namingOrder.find((other) => haveSameResult(other, preview)) ?? preview);
}
