/**
 * Messages between the operation catalog and the Python engine. Formulas travel to the engine as
 * `printPython` text and come back as canonical source.
 */

export interface TransformArguments {
  /** A key of `TRANSFORMS` in `termwise_engine/transforms/registry.py`. */
  readonly transform: string;
  /** The transform runs once for each operand. */
  readonly operands: readonly string[];
  /** Keyword arguments of the Python function. */
  readonly parameters: Readonly<Record<string, string>>;
}

export interface OperandResult {
  /** Null if the transform does not apply to the operand, which then stays as written. */
  readonly source: string | null;
  /** Relations that must hold for `source` to be correct. */
  readonly conditions: readonly string[];
  /** A remark in the user's words. */
  readonly note: string | null;
  /** Names of the integer parameters that `source` introduces. */
  readonly integerNames: readonly string[];
  /** True if solving over the reals omitted complex solutions. */
  readonly hasComplexSolutions: boolean;
}

export interface TransformResult {
  /** One result for each operand. */
  readonly results: readonly OperandResult[];
}

export interface ConditionArguments {
  readonly required: readonly string[];
  readonly known: readonly string[];
}

export interface ConditionResult {
  /** The `required` relations that `known` and the assumptions do not imply, in simplest form. */
  readonly conditions: readonly string[];
  /** False if a `required` relation contradicts `known` or the assumptions. */
  readonly isSatisfiable: boolean;
}

export type ValueSign =
  'positive' | 'negative' | 'zero' | 'nonnegative' | 'nonpositive' | 'unknown';

export interface SignArguments {
  readonly operands: readonly string[];
  readonly known: readonly string[];
}

export interface SignResult {
  readonly signs: readonly ValueSign[];
}
