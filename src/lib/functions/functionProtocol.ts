export interface FunctionArguments {
  /** The function's name in the catalog. */
  readonly name: string;
  /** Calls of that function as `printPython` text. The result has one entry for each. */
  readonly calls: readonly string[];
}
