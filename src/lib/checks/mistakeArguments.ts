import type { Expression } from '../expression/expression';
import { printSource } from '../expression/printSource';
import { listClaims } from './claims';

/** Two expressions or two statements, as canonical source without notation nodes. */
export interface MistakeArguments {
  readonly previous: string;
  readonly next: string;
}

/** The likeliest reading of the two lines, which is the one that a difference is reported for. */
export function createMistakeArguments(
  previous: Expression,
  next: Expression,
): MistakeArguments | null {
  const [claim] = listClaims(previous, next);
  return claim ? { previous: printSource(claim[0]), next: printSource(claim[1]) } : null;
}
