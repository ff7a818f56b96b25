import type { SymbolDefinition } from '../derivation/model';
import { parseStoredSource } from '../derivation/stepExpression';
import type { TextLocation } from '../document/sessionRecord';
import { printSource } from '../expression/printSource';
import type { AngleUnit } from '../input/parseInput';
import { createBufferWithCursor } from './textBuffer';
import { createRun, type TypingRun } from './typingRun';
import { isWholeFormula } from './typingTarget';

/** Where the run's text goes, or null if it replaces the whole formula. */
export function getRunLocation({ base, target }: TypingRun): TextLocation | null {
  return isWholeFormula(target) ? null : { source: printSource(base), target };
}

/** A run in the source field with `text` at `location`. Null if its source is unreadable. */
export function restoreRun(
  text: string,
  { source, target }: TextLocation,
  symbols: readonly SymbolDefinition[],
  angleUnit?: AngleUnit,
): TypingRun | null {
  const base = parseStoredSource(source);
  const buffer = createBufferWithCursor(text, text.length);
  return base && { ...createRun(base, target, symbols, angleUnit), display: 'text', buffer };
}
