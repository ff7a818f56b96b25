import { DefinitionError } from '../../lib/definitions/expandDefinitions';
import { createIntegerCondition } from '../../lib/document/conditions';
import {
  getSelectedExpression,
  replaceSelection,
  type Replacement,
} from '../../lib/edits/selection';
import { areExpressionsEqual } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import { hasVectorAsNumber, VECTOR_AS_NUMBER_MESSAGE } from '../../lib/expression/namedVectors';
import { ParseError } from '../../lib/expression/parseError';
import { printSource } from '../../lib/expression/printSource';
import { findTreeError, isRelational } from '../../lib/expression/validation';
import { placeChangedValue } from '../../lib/operations/changedValue';
import { restoreDerivativeNotation } from '../../lib/operations/derivativeNotation';
import type {
  ChangedOutcome,
  OperationCall,
  OperationTarget,
} from '../../lib/operations/operation';
import { OperationError } from '../../lib/operations/operationError';
import type { StepDescription } from '../../lib/operations/plan';
import {
  countAlternatives,
  flattenStatement,
  isNestedStatement,
  MAX_ALTERNATIVE_COUNT,
} from '../../lib/operations/statements';
import type { FailureReason } from '../engine/protocol';
import { EngineFailureError, type AlgebraClient } from './algebraClient';
import { findStepConditions } from './stepConditions';

export type OperationOutcome =
  | ChangedOutcome
  | { readonly status: 'unchanged'; readonly note: string }
  | {
      readonly status: 'failed';
      readonly message: string;
      readonly reason: FailureReason;
      readonly parameterName?: string;
      /** What the user can try instead. */
      readonly followUp?: OperationCall;
    };

/** A computed or written result, before it is placed in the formula. */
export interface StepResult extends StepDescription {
  readonly replacement: Expression;
  /** True if restrictions that the step removes or adds become conditions. */
  readonly tracksDomain?: boolean;
  /** The integer parameters that a periodic answer introduces. */
  readonly integerNames?: readonly string[];
  readonly followUp?: OperationCall;
}

function finishResult(target: OperationTarget, computed: StepResult): StepResult {
  const { replacement, formatResult, valueChange } = computed;
  const result = { ...computed, replacement: formatResult?.(replacement) ?? replacement };
  return valueChange ? { ...result, ...placeChangedValue(target, result, valueChange) } : result;
}

function insertResult(
  { root }: OperationTarget,
  { selection, replacement }: StepResult,
): Replacement {
  const placed = replaceSelection(root, selection, replacement);
  const isCompound = ['system', 'disjunction'].includes(placed.expression.kind);
  const hasEmptyPart = replacement.kind === 'constant';
  // A statement that the user nested stays as written.
  if (!isCompound || (isNestedStatement(root) && !hasEmptyPart)) return placed;
  if (countAlternatives(placed.expression) > MAX_ALTERNATIVE_COUNT) return placed;
  // The answer to one equation of a system may itself be a disjunction, or no solution.
  const expression = flattenStatement(placed.expression);
  return areExpressionsEqual(expression, placed.expression)
    ? placed
    : { expression, selection: { path: '' } };
}

/** Places `computed` in the formula, leaving the rest as written, and works out the conditions. */
export async function createOutcome(
  client: AlgebraClient,
  target: OperationTarget,
  operationName: string,
  computed: StepResult,
): Promise<OperationOutcome> {
  const result = finishResult(target, computed);
  const { expression, selection } = insertResult(target, result);
  if (areExpressionsEqual(expression, target.root)) {
    return { status: 'unchanged', note: result.note ?? 'Nothing changed' };
  }
  const treeError = findTreeError(expression);
  if (treeError !== null) throw new OperationError(treeError);
  const original = getSelectedExpression(target.root, computed.selection);
  const claimed = computed.claimsEquivalence
    ? [original, result.replacement]
    : [result.replacement];
  if (claimed.some((part) => hasVectorAsNumber(part, target.symbols))) {
    throw new OperationError(VECTOR_AS_NUMBER_MESSAGE);
  }

  const conditions = await findStepConditions(client, target, result, expression);
  const keepsSelection = target.selection !== null && !isRelational(result.replacement);
  return {
    status: 'changed',
    draft: {
      expression,
      label: result.label,
      operation: { name: operationName, claimsEquivalence: result.claimsEquivalence },
      addedConditions: [
        ...conditions.map((condition) =>
          printSource(restoreDerivativeNotation(condition, [target.root, expression])),
        ),
        ...(result.integerNames ?? []).map(createIntegerCondition),
      ],
      removedConditions: result.removedConditions,
      remark: result.remark,
      addedSymbols: result.addedSymbols,
      unevaluated: result.isUnevaluated,
    },
    replacement: result.replacement,
    selection: keepsSelection ? selection : null,
    note: result.note,
    followUp: result.followUp,
  };
}

export const UNREADABLE_RESULT_MESSAGE = 'The result can’t be shown as a formula';

/** Converts a refusal into an outcome. Any other `error` is a bug, and is rethrown. */
export function createFailedOutcome(
  error: unknown,
): Extract<OperationOutcome, { status: 'failed' }> {
  if (error instanceof EngineFailureError) {
    return { status: 'failed', message: error.failure.error, reason: error.failure.reason };
  }
  if (error instanceof OperationError) {
    const { message, parameterName } = error;
    return { status: 'failed', message, reason: 'refused', parameterName };
  }
  if (error instanceof DefinitionError) {
    return { status: 'failed', message: error.message, reason: 'refused' };
  }
  if (error instanceof ParseError) {
    const message = `${UNREADABLE_RESULT_MESSAGE}. ${error.message}`;
    return { status: 'failed', message, reason: 'refused' };
  }
  throw error;
}
