/** How a function treats an equation or an inequality as its first argument. */
export type FunctionUsage =
  /** Keeps the value, so it applies to each side of any relation. */
  | 'rewrite'
  /** Nearly keeps the value: like `rewrite`, but the step claims no equivalence. */
  | 'approximation'
  /** Depends on the value alone, so it applies to both sides of an equation. */
  | 'value'
  /** Takes a relation whole. */
  | 'statement'
  /** Takes a relation whole, and a system as a list. */
  | 'system'
  /** Takes an equation as its left side minus its right side. */
  | 'zeroForm'
  /** Depends on how its argument is written, as `numer` does, so it takes no relation. */
  | 'expression';

export interface CatalogParameter {
  readonly name: string;
  /**
   * `values` is variadic. `text` is a word, such as the name of a method. `row` and `column` are
   * matrices, and say which way a plain list lies.
   */
  readonly kind:
    'value' | 'values' | 'switch' | 'text' | 'variable' | 'row' | 'column' | 'set' | 'conditions';
  readonly isRequired: boolean;
  readonly isKeyword: boolean;
  /**
   * The default of an optional parameter. For a required one, a suggestion that may contain
   * `$variable`, `$variables` and `$unused_n` (`n`, unless that is in use).
   */
  readonly initialText: string;
}

export interface CatalogFunction {
  readonly name: string;
  /** A few plain words, such as "Cross product". */
  readonly title: string;
  /** One sentence in plain text. */
  readonly summary: string;
  /** What the first argument must be, or null if it need be no matrix or array. */
  readonly receiver: 'matrix' | 'array' | null;
  readonly usage: FunctionUsage;
  /** The first parameter receives the selection. */
  readonly parameters: readonly [CatalogParameter, ...CatalogParameter[]];
}

/** Every function that Search offers, in alphabetical order. */
export function loadFunctionCatalog(): readonly CatalogFunction[] {
  // Unlike an import, this evaluates the file on first use and not at launch.
  return require('../../../generated/functionCatalog.json');
}
