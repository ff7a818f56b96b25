import type { RelationOperator } from '../expression/expression';
import type { LineComparison } from './comparison';

/** `left` and `right` are `printPython` texts. */
export interface Comparison {
  readonly left: string;
  readonly operator: RelationOperator;
  readonly right: string;
}

/** Comparisons that hold together, wherever the `restrictions` (their domain) hold. */
interface Alternative {
  readonly comparisons: readonly Comparison[];
  readonly restrictions: readonly Comparison[];
}

/** Holds where at least one alternative holds. The empty list never holds. */
export type Statement = readonly Alternative[];

/** An expression as `printPython` text, with its domain. */
export interface Value {
  readonly expression: string;
  readonly restrictions: readonly Comparison[];
}

/** Two consecutive steps. An expression has two values if it contains ±, and otherwise one. */
export type StepPair =
  | {
      readonly kind: 'values';
      readonly previous: readonly Value[];
      readonly next: readonly Value[];
    }
  | { readonly kind: 'statements'; readonly previous: Statement; readonly next: Statement };

export type CheckArguments = StepPair & {
  /** The conditions of both steps. */
  readonly conditions: readonly Statement[];
  /** Otherwise a variable is real, unless it is declared complex. */
  readonly hasComplexVariables: boolean;
};

export type CheckResult = LineComparison;
