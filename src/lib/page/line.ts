import type { LineComparison } from '../checks/comparison';
import type { Definitions } from '../definitions/definition';
import type { SymbolDefinition } from '../derivation/model';
import type { AngleUnit, Step } from '../document/document';

/** Everything that the result of comparing two formulas depends on. */
export interface ComparisonRequest {
  /** Equal for two requests exactly if their other fields are. */
  readonly key: string;
  readonly previousSource: string;
  readonly nextSource: string;
  readonly conditions: readonly string[];
  readonly symbols: readonly SymbolDefinition[];
  readonly angleUnit: AngleUnit;
  /** True if two matrices need only be row-equivalent. */
  readonly comparesRows?: boolean;
}

/** The results so far, by `ComparisonRequest.key`. */
export type Comparisons = ReadonlyMap<string, LineComparison>;

/** Stands in for a result that did not come in time. It is replaced if one does, and never stored. */
export const TIMED_OUT: LineComparison = { status: 'undecided' };

export type VerdictStatus =
  'checked' | 'implied' | 'differs' | 'followsMistake' | 'changed' | 'undecided' | 'none';

export interface Verdict {
  readonly status: VerdictStatus;
  /** The comparison that decided `status`, with its provisos and evidence. */
  readonly result: LineComparison | null;
  /** The index of the step that `result` compares this one with. */
  readonly referenceIndex: number | null;
}

/** A step with what follows from the steps above it. It keeps its identity while it is unchanged. */
export interface Line {
  readonly step: Step;
  readonly index: number;
  /** The nearest line above in the same problem that holds a formula, and is no side working. */
  readonly above: Line | null;
  /** The nearest line above that does not rest on a mistake. */
  readonly lastCorrectLine: Line | null;
  /** The first line above, or else the last one above that changed the problem or made a new one. */
  readonly origin: Line | null;
  /** Canonical source of every condition that holds here. */
  readonly conditions: readonly string[];
  /** Conditions from above that hold only if a typed line follows, which is not known. */
  readonly unconfirmedConditions: readonly string[];
  /** The substitutions, such as `u = x**2`, written beside an integral since `origin`. */
  readonly substitutions: readonly string[];
  /** True for a line such as `u = x**2` beside an integral. No line below is compared with it. */
  readonly isSideWorking: boolean;
  /** True if its matrix need only be row-equivalent to the lines above. */
  readonly comparesRows: boolean;
  /** The declared symbols in force here. */
  readonly symbols: readonly SymbolDefinition[];
  /** The definitions from above that are in force here. */
  readonly definitions: Definitions;
  /** `definitions`, with this line's own. */
  readonly definitionsBelow: Definitions;
  /** Why `definitions` cannot be applied to this line, or why it cannot be one, in the user's words. */
  readonly definitionError: string | null;
  /** Null until the comparisons of this line, and of the lines above it, have run. */
  readonly verdict: Verdict | null;
  /** Whether this line differs, or was made from a line that does. */
  readonly restsOnMistake: boolean;
  /** The keys of the comparisons that `verdict` was made from. */
  readonly comparisonKeys: readonly string[];
  /** The comparison that `verdict` needs next. */
  readonly missingComparison: ComparisonRequest | null;
}
