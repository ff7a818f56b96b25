import type { Path } from '../expression/path';

/** How far a decimal was rounded. */
export interface Precision {
  readonly kind: 'decimalPlaces' | 'significantFigures';
  readonly count: number;
}

/** What a right line takes for granted. `source` is the canonical source of a relation. */
export type Proviso =
  | { readonly kind: 'condition'; readonly source: string }
  | { readonly kind: 'principalRoots' }
  | Precision;

export type Reminder =
  | 'constantOfIntegration'
  | 'checkSolutions'
  | 'keepEquations'
  | 'applyConditions'
  | 'particularSolution';

export type Change =
  /** Two expressions have different values at the point. */
  | 'value'
  /** The lines, or the parts of the next line, measure different things. */
  | 'dimension'
  /** Two matrices are not row-equivalent. */
  | 'rows'
  /** Two antiderivatives have different derivatives at the point. */
  | 'derivative'
  /** The line gives a value to something that has none, or the reverse. */
  | 'noValue'
  | 'lostSolution'
  | 'gainedSolution'
  /** The real solutions are the same by accident, as when neither equation has any. */
  | 'equation'
  /** A function, put into its differential equation or recurrence, gives different sides. */
  | 'notSolution'
  /** A function solves the equation, but not an initial or boundary condition. */
  | 'unmetCondition';

/** The evidence against a line. Every string is canonical source. */
export interface Difference {
  readonly change: Change;
  /** `x = 1, y = 2`. Null if the lines have no variable, or no point shows the difference. */
  readonly point: string | null;
  /** A line at the point: a number, or a relation between numbers. Null if it has no value. */
  readonly previousValue: string | null;
  readonly nextValue: string | null;
  /** For users: which dimensions or rows differ. */
  readonly message?: string;
  /** The smallest part of the next line whose replacement makes that line right. */
  readonly wrongPart: { readonly path: Path; readonly correction: string } | null;
}

/** A known faulty rule that gives the next line. Both texts are for users, and may hold `$…$`. */
export interface Mistake {
  readonly id: string;
  readonly title: string;
  readonly sentence: string;
}

/** The result of comparing a line with an earlier one. */
export type LineComparison =
  | {
      readonly status: 'checked';
      readonly provisos: readonly Proviso[];
      readonly reminder: Reminder | null;
    }
  | {
      readonly status: 'implied';
      readonly provisos: readonly Proviso[];
      readonly reminder: Reminder;
      /** If the line is an answer, a value in it that does not solve the earlier line. */
      readonly falseRoot: string | null;
    }
  | { readonly status: 'differs'; readonly evidence: Difference; readonly mistake?: Mistake }
  | { readonly status: 'undecided' }
  | { readonly status: 'none' };

/** Given the comparison of an answer with its problem, a value that does not solve the problem. */
export function findFalseRoot(comparison: LineComparison): string | null {
  if (comparison.status === 'implied') return comparison.falseRoot;
  const evidence = comparison.status === 'differs' ? comparison.evidence : null;
  return evidence?.change === 'gainedSolution' ? evidence.point : null;
}
