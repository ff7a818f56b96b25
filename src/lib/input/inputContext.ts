import type { DeclaredSymbol } from './matrixShape';
import type { HintCollector } from './readingHints';

/** What every stage of reading one input shares. */
export interface InputContext {
  readonly text: string;
  /** Declared symbols and those of the current formula. They are never split into letters. */
  readonly knownNames: ReadonlySet<string>;
  readonly symbols: readonly DeclaredSymbol[];
  /** Whether a missing operand is a placeholder instead of an error. */
  readonly isPartial: boolean;
  /** Whether the text was translated from LaTeX, where `y(x)` is a function. */
  readonly isLatex: boolean;
  readonly hints: HintCollector;
}
