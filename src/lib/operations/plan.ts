import type { SymbolDefinition } from '../derivation/model';
import { getSelectedExpression, type Selection } from '../edits/selection';
import type { Expression } from '../expression/expression';
import type { ValueChange } from './changedValue';
import type { FunctionProblem } from './functionProblem';
import { listSides } from './sides';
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
  /** Canonical source of the inherited conditions that `requiredConditions` replace. */
  readonly removedConditions?: readonly string[];
  readonly isUnevaluated?: boolean;
  readonly note?: string;
  /** Unlike `note`, it stays under the line. */
  readonly remark?: string;
  readonly addedSymbols?: readonly SymbolDefinition[];
  /** Set if the result does not equal the selection, so that it cannot replace it in a relation. */
  readonly valueChange?: ValueChange;
  /** True if `x**(1/3)` is read as `cbrt(x)`. */
  readonly usesRealRoots?: boolean;
  /** Adjusts how the computed replacement is written. */
  formatResult?(result: Expression): Expression;
}

/** A step that is written out, with nothing computed. */
export interface WrittenPlan extends StepDescription {
  readonly kind: 'written';
  readonly replacement: Expression;
  /** A parameter that is refused if it is infinite or undefined. */
  readonly finiteValue?: Expression;
}

/** A written step that depends on the signs of some values. */
export interface SignDependentPlan {
  readonly kind: 'signDependent';
  readonly operands: readonly Expression[];
  readonly finiteValue?: Expression;
  createWrittenPlan(getSign: (operand: Expression) => ValueSign): WrittenPlan;
}

/** What becomes of one side: the engine transforms `operand`, or `written` is used as it is. */
export type SideTask = { readonly operand: Expression } | { readonly written: Expression };

/** A Python transform, applied to the selection or to each side of its relations. */
export interface TransformPlan extends StepDescription {
  readonly kind: 'transform';
  readonly transform: string;
  readonly parameters?: Readonly<Record<string, Expression>>;
  /** True if an angle in degrees gives a result in radians. */
  readonly convertsDegrees?: boolean;
  /** True if an augmented matrix keeps its bar, although the plan has a `valueChange`. */
  readonly keepsBar?: boolean;
  /** By default, every side is an operand. */
  getSideTask?(side: Expression, index: number): SideTask;
}

/** Solves `statement`, and replaces the selection with the answer. */
export interface SolvePlan extends StepDescription {
  readonly kind: 'solve';
  readonly transform: 'solve' | 'solveNumerically';
  readonly statement: Expression;
  readonly variables: readonly string[];
  readonly isComplex: boolean;
  /** The compound term that the only variable stands for. */
  readonly isolatedTerm?: Expression;
}

/** Solves the differential equation or recurrence `statement` for its unknown functions. */
export interface FunctionSolvePlan extends StepDescription {
  readonly kind: 'solveForFunctions';
  readonly statement: Expression;
  readonly problem: FunctionProblem;
}

export type OperationPlan =
  WrittenPlan | SignDependentPlan | TransformPlan | SolvePlan | FunctionSolvePlan;

/** One task for each side of the selection. */
export function listSideTasks(
  root: Expression,
  plan: Pick<TransformPlan, 'selection' | 'getSideTask'>,
): SideTask[] {
  const sides = listSides(getSelectedExpression(root, plan.selection));
  return sides.map((side, index) => plan.getSideTask?.(side, index) ?? { operand: side });
}

/** The expressions whose value the engine computes for `plan`. */
export function listEngineOperands(root: Expression, plan: OperationPlan): Expression[] {
  if (plan.kind === 'solve' || plan.kind === 'solveForFunctions') return [plan.statement];
  if (plan.kind !== 'transform') return [];
  return listSideTasks(root, plan).flatMap((task) => ('operand' in task ? [task.operand] : []));
}
