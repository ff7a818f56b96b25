import type { Expression } from '../expression/expression';
import { hasNode, listPaths } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { listBinderNames } from '../expression/binders';
import { getOperation } from './catalog';
import { findSquaredBase } from './definitions/bothSidesPowers';
import { hasCallOf } from './nodes';
import {
  getOperand,
  type ChangedOutcome,
  type OperationCall,
  type OperationTarget,
} from './operation';
import { getInitialTexts } from './parameters';
import { isReordering } from './reordering';
import { findSquareCompletingTerm } from './squareCompletion';
import { listRelations } from './statements';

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

/** True for `x = 1 or x = 2`, which Solve would only write in another form. */
function isSolutionList(operand: Expression): boolean {
  return (
    operand.kind === 'disjunction' &&
    listRelations(operand).every(({ children: [left] }) => left?.kind === 'symbol')
  );
}

/** The operations that the shape of `operand` calls for. */
function listIndicatedIds(operand: Expression): string[] {
  const [left] =
    operand.kind === 'relation' && operand.operators.join() === '=' ? operand.children : [];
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
 * The operations to preview for the suggestion row, best first. Previewing can stop once
 * `rankSuggestions` returns `MAX_SUGGESTION_COUNT` of them.
 */
export function listSuggestionCandidates(target: OperationTarget): OperationCall[] {
  const operand = getOperand(target);
  const isExcluded = (id: string): boolean =>
    (id === 'solve' && (!isRelational(operand) || isSolutionList(operand))) ||
    (id === 'numericValue' && !isRelational(operand) && listFreeSymbols(operand).length > 0);
  return [...listIndicatedIds(operand), ...GENERAL_OPERATION_IDS.filter((id) => !isExcluded(id))]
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
  return previews
    .filter((preview) => listPaths(getResult(preview)).length <= maxNodeCount)
    .filter((preview, index, all) =>
      all.slice(0, index).every((earlier) => !isReordering(getResult(earlier), getResult(preview))),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
