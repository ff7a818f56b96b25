import type { StepCall, StepOperation, SymbolDefinition } from '../derivation/model';
import type { AngleUnit } from '../input/parseInput';

export type { AngleUnit };

/** Marks the first step of a problem, or of the Definitions section that can precede them. */
export interface Heading {
  readonly kind: 'problem' | 'definitions';
  readonly title: string | null;
}

/** Holds nothing that depends on another step. `src/lib/page` derives the rest. */
export interface Step {
  readonly id: string;
  /** Canonical source. */
  readonly source: string;
  readonly label: string;
  readonly createdAt: string;
  readonly unevaluated: boolean;
  readonly operation: StepOperation;
  /** Canonical source of the conditions that this step introduces. */
  readonly addedConditions: readonly string[];
  readonly removedConditions: readonly string[];
  /** True if the step inherits no condition. */
  readonly resetsConditions: boolean;
  /** Definitions that hold from this step to the end of its problem. */
  readonly addedSymbols: readonly SymbolDefinition[];
  readonly removedSymbolNames: readonly string[];
  /** What the operation said about its result, such as a solution that a condition excluded. */
  readonly remark: string | null;
  /** The formula that the operation ran on, if it used a definition or claims no equivalence. */
  readonly operandSource: string | null;
  /** Canonical source of the definitions that the operation used. */
  readonly definitionSources: readonly string[];
  /** Set only beside `operandSource`. */
  readonly call: StepCall | null;
  /** The user's text above the formula. `$…$` in it is typeset. */
  readonly note: string | null;
  /** What the user wrote in place of `label`. If it is empty, the page shows no label. */
  readonly customLabel: string | null;
  /** True if the user said that the step is meant to differ from the one above. */
  readonly isIntentionalChange: boolean;
  /** Step 1 starts the first problem even if this is null. */
  readonly heading: Heading | null;
}

/** Everything that Undo restores. */
export interface Document {
  /** Never empty: `steps[0]` is the "Start" step. */
  readonly steps: readonly Step[];
  /** Declared before any step used their names. They reach every problem. */
  readonly symbols: readonly SymbolDefinition[];
  readonly angleUnit: AngleUnit;
  readonly isPractice: boolean;
}

/** A document with the index of its current step. Changes map one snapshot to the next. */
export interface Snapshot {
  readonly document: Document;
  readonly currentIndex: number;
}

export const MAX_STEP_COUNT = 1000;
