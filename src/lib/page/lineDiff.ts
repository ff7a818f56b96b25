import { diffTrees } from '../diff/diffTrees';
import { getStepExpression } from '../derivation/stepExpression';
import type { Line } from './line';

interface LineDiff {
  /** Diff marks (see `DiffMark`) in the tree of the line above. */
  readonly removed: readonly string[];
  /** Diff marks in the line's own tree. */
  readonly added: readonly string[];
}

const diffsByLine = new WeakMap<Line, LineDiff>();

function computeDiff({ step, above, index }: Line): LineDiff {
  const expression = getStepExpression(step);
  const previous = above && getStepExpression(above.step);
  if (index === 0 || !expression) return { removed: [], added: [] };
  return previous ? diffTrees(previous, expression) : { removed: [], added: [''] };
}

/** What `line` removed from the line above, and added. The first line of a problem is all added. */
export function getLineDiff(line: Line): LineDiff {
  const diff = diffsByLine.get(line) ?? computeDiff(line);
  diffsByLine.set(line, diff);
  return diff;
}
