import type { Expression } from '../expression/expression';
import type { TypingTarget } from '../typing/typingTarget';

export interface Session {
  readonly id: string;
  readonly title: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly currentStepIndex: number;
  readonly slideshowSecondsPerStep: number;
  /** Typed text that cannot be parsed, and so is in no step. */
  readonly invalidText: string | null;
  /** Null unless `invalidText` was typed into one part of a formula. */
  readonly invalidTextLocation: TextLocation | null;
}

/** A position in the formula whose canonical source is `source`. */
export interface TextLocation {
  readonly source: string;
  readonly target: TypingTarget;
}

export const ASSUMPTIONS = [
  'positive',
  'negative',
  'real',
  'integer',
  'nonzero',
  'complex',
  'rational',
  'finite',
  'commutative',
] as const;

export type Assumption = (typeof ASSUMPTIONS)[number];

/** A name with no definition is a scalar whose only assumption is `commutative`. */
export interface SymbolDefinition {
  readonly name: string;
  readonly kind: 'scalar' | 'matrix';
  /** A scalar that omits `commutative` is noncommutative. */
  readonly assumptions: readonly Assumption[];
  readonly rows: number | null;
  readonly cols: number | null;
}

export interface StepOperation {
  /** Stable identifier of what produced the step: `start`, `type`, `factor`, `function:diff`. */
  readonly name: string;
  /** Whether the step should have the previous step's value or solution set. */
  readonly claimsEquivalence: boolean;
}

/** The result of comparing a step with the previous one. */
export type StepVerdict =
  | { readonly status: 'checked' }
  /** `counterexample` is canonical source (`x = -1`), or null if the steps have no variable. */
  | { readonly status: 'differs'; readonly counterexample: string | null }
  | { readonly status: 'undecided' }
  | { readonly status: 'unrelated' };

export interface Step {
  readonly id: string;
  readonly sessionId: string;
  readonly index: number;
  /** Canonical source. */
  readonly source: string;
  readonly label: string;
  readonly createdAt: string;
  /** Diff marks (node paths, see `DiffMark`) in the previous step's tree. */
  readonly diffRemoved: readonly string[];
  /** Diff marks in this step's tree. */
  readonly diffAdded: readonly string[];
  readonly unevaluated: boolean;
  readonly operation: StepOperation;
  /** Canonical source of every condition that holds at this step, inherited ones included. */
  readonly conditions: readonly string[];
  /** The definitions of the declared symbols that this step uses, as of its creation. */
  readonly symbols: readonly SymbolDefinition[];
  /** Null until the background check has run. */
  readonly verdict: StepVerdict | null;
}

/** What an edit or an operation provides. The session store derives the other fields of a step. */
export interface StepDraft {
  readonly expression: Expression;
  readonly label: string;
  readonly operation: StepOperation;
  /** Canonical source of the conditions that this step introduces. */
  readonly addedConditions?: readonly string[];
  /** True if the previous step's conditions do not apply to this step. */
  readonly resetsConditions?: boolean;
  /** Inherited conditions that this step drops. */
  readonly removedConditions?: readonly string[];
  /** Symbols that this step declares, such as the integer parameter of a periodic solution. */
  readonly addedSymbols?: readonly SymbolDefinition[];
  /** Names that are plain symbols from this step on. */
  readonly removedSymbolNames?: readonly string[];
  readonly unevaluated?: boolean;
}

/** Everything that is stored for one session. `steps` is never empty, and `steps[i].index` is `i`. */
export interface SessionRecord {
  readonly session: Session;
  readonly steps: readonly Step[];
  readonly declaredSymbols: readonly SymbolDefinition[];
}

/** A row of the Sessions list. */
export interface SessionSummary extends Session {
  readonly stepCount: number;
  readonly currentSource: string;
}

/** The input of every export. */
export interface Derivation {
  readonly title: string;
  readonly steps: readonly Step[];
}
