import { isSeries } from '../expression/binders';
import type { Expression } from '../expression/expression';
import { getChildren } from '../expression/path';
import { getLiteralValue } from '../operations/nodes';
import type { Curve } from './plotDefinition';

/** A curve is evaluated several hundred times in each frame. */
const MAX_OPERATION_COUNT = 2000;
/** An implicit curve is evaluated at about 15,000 points. */
const MAX_IMPLICIT_OPERATION_COUNT = 200;
/** The largest value of a slider, which stands for a limit that is not a number. */
const SYMBOLIC_TERM_COUNT = 20;

function getTermCount(series: Expression): number {
  const limits = getChildren(series).slice(1).flatMap(getChildren);
  const [, lower = null, upper = null] = limits.map(getLiteralValue);
  return upper === null ? SYMBOLIC_TERM_COUNT : Math.abs(upper - (lower ?? 0)) + 1;
}

function countOperations(node: Expression): number {
  const count = getChildren(node).reduce((total, child) => total + countOperations(child), 1);
  return isSeries(node) ? count * getTermCount(node) : count;
}

/** Whether drawing the curve would block the screen. */
export function isTooCostly({ body, isImplicit }: Curve): boolean {
  return countOperations(body) > (isImplicit ? MAX_IMPLICIT_OPERATION_COUNT : MAX_OPERATION_COUNT);
}
