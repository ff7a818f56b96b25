import type { Selection } from '../edits/selection';
import type { Expression } from '../expression/expression';
import type { ValueSign } from './transformProtocol';

/** What a plan says about the step that it produces. */
export interface StepDescription {
  readonly label: string;
  /** The part of the formula that is replaced. */
  readonly selection: Selection;
  readonly claimsEquivalence: boolean;
  /** Relations that the step relies on. The ones that are not already known become conditions. */
  readonly requiredConditions?: readonly Expression[];
  /** The refusal for when `requiredConditions` cannot hold. */
  readonly contradictionMessage?: string;
  /** True if `requiredConditions` replace the previous step's conditions. */
  readonly resetsConditions?: boolean;
  readonly isUnevaluated?: boolean;
  readonly note?: string;
}

/** A step that is written out, with nothing computed. */
export interface WrittenPlan extends StepDescription {
  readonly kind: 'written';
  readonly replacement: Expression;
}

/** A written step that depends on the signs of some values. */
export interface SignDependentPlan {
  readonly kind: 'signDependent';
  readonly operands: readonly Expression[];
  createWrittenPlan(getSign: (operand: Expression) => ValueSign): WrittenPlan;
}

/** What becomes of one side: the engine transforms `operand`, or `written` is used as it is. */
export type SideTask = { readonly operand: Expression } | { readonly written: Expression };

/** A Python transform, applied to the selection or to each side of its relations. */
export interface TransformPlan extends StepDescription {
  readonly kind: 'transform';
  readonly transform: string;
  readonly parameters?: Readonly<Record<string, Expression>>;
  /** By default, every side is an operand. */
  getSideTask?(side: Expression): SideTask;
}

/** Solves `statement`, and replaces the selection with the answer. */
export interface SolvePlan extends StepDescription {
  readonly kind: 'solve';
  readonly statement: Expression;
  readonly variables: readonly string[];
  readonly isComplex: boolean;
  /** The compound term that the only variable stands for. */
  readonly isolatedTerm?: Expression;
}

export type OperationPlan = WrittenPlan | SignDependentPlan | TransformPlan | SolvePlan;
