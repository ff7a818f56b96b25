import type { DeclaredSymbol } from '../expression/matrixShape';
import type { HintCollector } from './readingHints';

export type AngleUnit = 'radians' | 'degrees';

/** What the session and the text's destination add to the text. */
export interface InputOptions {
  /** Variables of the sums and integrals around the destination. `i` or `e` can be among them. */
  readonly boundNames?: ReadonlySet<string>;
  /** The unit of a plain number inside a trigonometric function. The default is radians. */
  readonly angleUnit?: AngleUnit;
  /** The session's symbols. Bars and `^T` read differently beside a matrix. */
  readonly symbols?: readonly DeclaredSymbol[];
  /** Whether the formula or the line above has a unit. A lone letter after a number is then one too. */
  readonly hasUnits?: boolean;
  /** The functions that the formula shows without arguments, with their variables: y⟨x⟩ is y to [x]. */
  readonly dependentVariables?: ReadonlyMap<string, readonly string[]>;
}

/** What every stage of reading one input shares. */
export interface InputContext extends Required<InputOptions> {
  readonly text: string;
  /** Declared symbols and those of the current formula. They are never split into letters. */
  readonly knownNames: ReadonlySet<string>;
  /** Whether a missing operand is a placeholder instead of an error. */
  readonly isPartial: boolean;
  readonly isLatex: boolean;
  readonly hints: HintCollector;
}
