import { formatLabelText } from '../../lib/edits/labelText';
import { getSelectedExpression } from '../../lib/edits/selection';
import { listBinderNames } from '../../lib/expression/binders';
import { areExpressionsEqual } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import { parseSource } from '../../lib/expression/parseSource';
import { hasNode } from '../../lib/expression/path';
import { hasPlusMinus } from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { hasPlaceholder, listFreeSymbols } from '../../lib/expression/symbols';
import { listRangeVariablesAt } from '../../lib/operations/boundVariables';
import { isKnownTrue } from '../../lib/operations/knownSign';
import type { OperationTarget } from '../../lib/operations/operation';
import { OperationError, PLACEHOLDER_MESSAGE } from '../../lib/operations/operationError';
import { listPieces, listRestrictions, removeDuplicates } from '../../lib/operations/restrictions';
import { writeRealRoots } from '../../lib/operations/rootReadings';
import type { AlgebraClient } from './algebraClient';
import type { StepResult } from './outcome';

const CONTRADICTION_MESSAGE = 'This step needs a condition that can never hold here';

export function parseConditions({ conditions }: OperationTarget): Expression[] {
  return conditions.map((source) => parseSource(source));
}

/** The restrictions that hold whichever alternative of `formula` is true. */
export function listCertainRestrictions(formula: Expression): Expression[] {
  if (formula.kind === 'system') return formula.children.flatMap(listCertainRestrictions);
  return formula.kind === 'disjunction' ? [] : listRestrictions(formula);
}

/** Returns the `required` relations that `known` does not imply, or null if one cannot hold. */
async function reduceConditions(
  client: AlgebraClient,
  required: readonly Expression[],
  known: readonly Expression[],
): Promise<Expression[] | null> {
  const undecided = required.filter(
    (relation) =>
      !isKnownTrue(relation, client.symbols) &&
      !known.some((fact) => areExpressionsEqual(fact, relation)),
  );
  if (undecided.length === 0) return [];
  if (undecided.some(hasPlaceholder)) throw new OperationError(PLACEHOLDER_MESSAGE);
  if (undecided.some(hasPlusMinus)) {
    throw new OperationError('This step needs a different condition for each sign of ±');
  }
  const { conditions, isSatisfiable } = await client.request('findConditions', {
    required: undecided.map((relation) => printPython(relation)),
    known: known.map((relation) => printPython(relation)),
  });
  return isSatisfiable ? conditions.map((source) => parseSource(source)) : null;
}

/** The restrictions that the cases of a `Piecewise` lose, unless their own regions imply them. */
async function findLostPieceRestrictions(
  client: AlgebraClient,
  operand: Expression,
  replacement: Expression,
  facts: readonly Expression[],
): Promise<Expression[]> {
  const newPieces = listPieces(replacement);
  const lost: Expression[] = [];
  for (const [index, { region, restrictions }] of listPieces(operand).entries()) {
    const known = [...facts, ...region, ...(newPieces[index]?.restrictions ?? [])];
    lost.push(...((await reduceConditions(client, restrictions, known)) ?? restrictions));
  }
  return lost;
}

/**
 * The conditions that a step adds: those that it requires and, if it tracks the domain, the
 * restrictions that appear on only one of its two lines.
 */
export async function findStepConditions(
  client: AlgebraClient,
  target: OperationTarget,
  result: StepResult,
  newRoot: Expression,
): Promise<Expression[]> {
  const readRoots = (node: Expression): Expression =>
    result.usesRealRoots ? writeRealRoots(node, client.symbols) : node;
  const operand = readRoots(getSelectedExpression(target.root, result.selection));
  const rangeVariables = listRangeVariablesAt(target.root, result.selection.path);
  const isOnRangeVariable = (condition: Expression): boolean =>
    rangeVariables.some(({ definition }) => listFreeSymbols(condition).includes(definition.name));
  const inherited = target.conditions
    .filter((source) => !result.removedConditions?.includes(source))
    .map((source) => parseSource(source));
  const facts = [
    ...inherited.filter((condition) => !isOnRangeVariable(condition)),
    ...rangeVariables.flatMap(({ bounds }) => bounds),
  ];

  // The domain of an evaluated integral or sum is no restriction that the step chose to add.
  const hasBinder = hasNode(operand, (node) => listBinderNames(node).length > 0);
  const oldRestrictions = result.tracksDomain ? listRestrictions(operand) : [];
  const newRestrictions = result.tracksDomain
    ? listRestrictions(readRoots(result.replacement))
    : [];
  const added = await reduceConditions(
    client,
    [...(result.requiredConditions ?? []).map(readRoots), ...(hasBinder ? [] : newRestrictions)],
    [...facts, ...oldRestrictions],
  );
  if (added === null)
    throw new OperationError(result.contradictionMessage ?? CONTRADICTION_MESSAGE);

  // An isolated point does not change an integral, but a part of its range does.
  const localCondition = added
    .filter(isOnRangeVariable)
    .find((condition) => condition.kind !== 'relation' || condition.operators[0] !== '!=');
  if (localCondition) {
    throw new OperationError(
      `This holds only where ${formatLabelText(localCondition)}, which the limits don’t guarantee`,
    );
  }

  const removed = await reduceConditions(
    client,
    oldRestrictions.filter((restriction) => !isOnRangeVariable(restriction)),
    [...facts, ...added, ...newRestrictions, ...listCertainRestrictions(readRoots(newRoot))],
  );
  if (removed === null) throw new OperationError('This is undefined for every real value');
  const lostInPieces =
    result.tracksDomain && !hasBinder
      ? await findLostPieceRestrictions(client, operand, result.replacement, [...facts, ...added])
      : [];
  return removeDuplicates([...added, ...removed, ...lostInPieces]).filter(
    (item) => !isOnRangeVariable(item),
  );
}
