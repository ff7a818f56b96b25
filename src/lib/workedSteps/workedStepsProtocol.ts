/** Every formula is canonical source. Text for the user has source between dollar signs. */
export interface StepsArguments {
  /** The line to go on from. */
  readonly line: string;
  /** The first line, which chooses the method and tells false roots from true ones. */
  readonly problem: string;
  readonly conditions: readonly string[];
  /** Names that a new variable must avoid. */
  readonly usedNames: readonly string[];
  readonly unknown: string | null;
  readonly methodId: string | null;
  readonly angleUnit: 'radians' | 'degrees';
}

export interface EngineStep {
  readonly source: string;
  readonly title: string;
  readonly hint: string;
  /** A side calculation, such as a sign table. It may have several lines. */
  readonly working: string;
  /** Every condition that holds at this step, including those of the request. */
  readonly conditions: readonly string[];
  readonly isEquivalent: boolean;
}

/** One way to work the problem, or one task that it can stand for. */
export interface StepsMethod {
  readonly id: string;
  readonly label: string;
}

export interface StepsResult {
  /** Null if no method has verified steps, and empty if the line is finished. */
  readonly steps: readonly EngineStep[] | null;
  readonly methods: readonly StepsMethod[];
  readonly methodId: string | null;
  readonly unknown: string | null;
}
