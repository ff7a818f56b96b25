import type { RelationOperator } from '../expression/expression';
import type { Path } from '../expression/path';
import type { LineComparison, Precision, Proviso } from './comparison';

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

/** One way to understand the two lines, and what a check mark that relies on it must say. */
export type Reading = StepPair & { readonly proviso: Proviso | null };

/** A decimal of the next line that may be rounded. The readings have the symbol `name` for it. */
export interface Decimal {
  readonly name: string;
  readonly text: string;
  readonly precision: Precision;
}

/** A part of the next line that may be the cause of a difference. */
export interface Part {
  readonly path: Path;
  readonly size: number;
  /** Whether the previous line has the same part. */
  readonly isCopied: boolean;
  /** Whether the previous line has the whole side of the relation that the part is in. */
  readonly isSideCopied: boolean;
  readonly original: string;
  /** The value, or the difference of the relation's sides, with the hole in place of the part. */
  readonly template: string;
  /** The whole line with the hole, of the same kind as the first reading. */
  readonly next: StepPair['next'];
}

export interface CheckArguments {
  /** The line is right if any reading is. Otherwise the first one gives the result. */
  readonly readings: readonly Reading[];
  readonly decimals: readonly Decimal[];
  readonly parts: readonly Part[];
  readonly holeName: string;
  /** The conditions of both steps. */
  readonly conditions: readonly Statement[];
  /** Otherwise a variable is real, unless it is declared complex. */
  readonly hasComplexVariables: boolean;
  readonly usesDegrees: boolean;
  /** True if two matrices need only be row-equivalent. */
  readonly comparesRows: boolean;
}

export type CheckResult = LineComparison;
