import type { Document } from '../document/document';
import type { Problem } from '../document/problems';
import type { Line } from './line';

/** What is derived from a document and its comparisons. Lines are derived when first asked for. */
export interface Page {
  readonly document: Document;
  readonly problems: readonly Problem[];
  getLine(index: number): Line;
  isSolved(problem: Problem): boolean;
}
