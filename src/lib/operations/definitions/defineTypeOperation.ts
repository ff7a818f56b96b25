import { createCall } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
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
  readonly getArguments?: (input: OperationInput) => Record<string, Expression>;
  /** The call that Unevaluated writes in place of the result. */
  readonly unevaluatedName?: string;
}

export type TargetPredicate = (target: OperationTarget) => boolean;

/** An operation whose Python function is registered as `id`. */
export function defineTypeOperation(
  id: string,
  label: string,
  isApplicable: TargetPredicate,
  {
    parameters = [],
    claimsEquivalence = false,
    getArguments,
    unevaluatedName,
  }: TypeOperationOptions = {},
): OperationDefinition {
  return {
    id,
    label,
    section: 'type',
    parameters,
    isApplicable,
    createPlan(input) {
      const description = { label, selection: getSelection(input.target), claimsEquivalence };
      if (input.evaluate || unevaluatedName === undefined) {
        return {
          ...description,
          kind: 'transform',
          transform: id,
          parameters: getArguments?.(input),
        };
      }
      const replacement = createCall(unevaluatedName, [getOperand(input.target)]);
      return { ...description, kind: 'written', replacement, isUnevaluated: true };
    },
  };
}
