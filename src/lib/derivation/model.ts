import type { Expression } from '../expression/expression';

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

/** What it takes to run the operation of a step again. */
export interface StepCall {
  readonly operationId: string;
  readonly parameters: Readonly<Record<string, string>>;
  /** The selection in the operand. Null stands for the whole formula. */
  readonly selection: {
    readonly path: string;
    readonly range?: { readonly start: number; readonly end: number };
  } | null;
}

/** What an edit or an operation provides. `createStep` makes a step of it. */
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
  /** Symbols that this step declares, for the rest of its problem. */
  readonly addedSymbols?: readonly SymbolDefinition[];
  /** Names that are plain symbols from this step on. */
  readonly removedSymbolNames?: readonly string[];
  readonly unevaluated?: boolean;
  /** Stays under the line, as when a condition excluded a solution. */
  readonly remark?: string;
  /** Canonical source of the definitions that the operation's parameters used. */
  readonly definitionSources?: readonly string[];
  readonly call?: StepCall;
}
