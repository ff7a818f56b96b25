import type { Statement } from '../checks/checkProtocol';
import type { RelationOperator } from '../expression/expression';

/** A term in the user's own order: `coefficient` (`printPython` text) times its brackets. */
export interface WrittenTerm {
  readonly coefficient: string;
  readonly brackets: readonly WrittenBracket[];
}

export interface WrittenBracket {
  readonly terms: readonly WrittenTerm[];
  readonly exponent: number;
}

export interface WrittenEquation {
  readonly left: readonly WrittenTerm[];
  readonly operator: RelationOperator;
  readonly right: readonly WrittenTerm[];
  readonly unknown: string;
}

/** Each `expression` is `printPython` text. */
export type SolutionArguments =
  | ({ readonly method: 'equation'; readonly conditions: readonly Statement[] } & WrittenEquation)
  | {
      readonly method: 'integral';
      readonly expression: string;
      /** Names that a substitution variable must avoid. */
      readonly usedNames: readonly string[];
    }
  | { readonly method: 'rowReduction'; readonly expression: string }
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
