import { createCall } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { isMatrixOrName, type ValueChange } from '../changedValue';
import { removeGroups } from '../nodes';
import {
  getOperand,
  getSelection,
  type OperationDefinition,
  type OperationInput,
  type OperationTarget,
} from '../operation';
import type { ParameterDefinition } from '../parameters';

export interface TypeOperationOptions {
  readonly parameters?: readonly ParameterDefinition[];
  readonly claimsEquivalence?: boolean;
  /** True if the result equals the operand, although the step claims no equivalence. */
  readonly keepsValue?: boolean;
  readonly keepsBar?: boolean;
  readonly getArguments?: (input: OperationInput) => Record<string, Expression>;
  /** The call that Unevaluated writes in place of the result. */
  readonly unevaluatedName?: string;
  /** The call that writes the operation on the other side of an equation. */
  readonly notationName?: string;
}

export type TargetPredicate = (target: OperationTarget) => boolean;

function describeValueChange(target: OperationTarget, notationName?: string): ValueChange {
  if (notationName === undefined) return {};
  return {
    writeOperation: (operand) => createCall(notationName, [removeGroups(operand)]),
    acceptsEqualSide: (side) => isMatrixOrName(side, target),
  };
}

/** An operation whose Python function is registered as `id`. */
export function defineTypeOperation(
  id: string,
  label: string,
  isApplicable: TargetPredicate,
  {
    parameters = [],
    claimsEquivalence = false,
    keepsValue = claimsEquivalence,
    keepsBar,
    getArguments,
    unevaluatedName,
    notationName = unevaluatedName,
  }: TypeOperationOptions = {},
): OperationDefinition {
  return {
    id,
    label,
    section: 'type',
    parameters,
    isApplicable,
    createPlan(input) {
      const description = {
        label,
        selection: getSelection(input.target),
        claimsEquivalence,
        valueChange: keepsValue ? undefined : describeValueChange(input.target, notationName),
      };
      if (input.evaluate || unevaluatedName === undefined) {
        return {
          ...description,
          kind: 'transform',
          transform: id,
          keepsBar,
          parameters: getArguments?.(input),
        };
      }
      const replacement = createCall(unevaluatedName, [getOperand(input.target)]);
      return { ...description, kind: 'written', replacement, isUnevaluated: true };
    },
  };
}
