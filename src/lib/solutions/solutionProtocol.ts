/** Each `expression` is `printPython` text. */
export type SolutionArguments =
  | {
      readonly method: 'integral';
      readonly expression: string;
      /** Names that a substitution variable must avoid. */
      readonly usedNames: readonly string[];
    }
  | { readonly method: 'simplification'; readonly expression: string };

export interface SolutionStep {
  /** Text for the user, in which canonical source stands between dollar signs. */
  readonly label: string;
  /** Canonical source of the whole problem after this step. It may have redundant brackets. */
  readonly source: string;
  /** Canonical source of every condition that the solution needs at this step. */
  readonly conditions: readonly string[];
}

export interface SolutionResult {
  /** Null if the problem needs a method that has no steps. */
  readonly steps: readonly SolutionStep[] | null;
}
