import type { Mistake } from '../../lib/checks/comparison';
import { createMistakeArguments } from '../../lib/checks/mistakeArguments';
import { parseStoredSource } from '../../lib/derivation/stepExpression';
import type { ComparisonRequest } from '../../lib/page/line';
import type { MathEngine } from '../engine/mathEngine';
import { BACKGROUND_DEADLINE_MS, createRequestId } from '../engine/protocol';

/**
 * Names the mistake between two formulas that differ, as background work of `engine`. Resolves to
 * null if no faulty rule fits, or if the request fails.
 */
export async function findMistake(
  engine: MathEngine,
  { previousSource, nextSource, symbols }: ComparisonRequest,
  deadlineMs = BACKGROUND_DEADLINE_MS,
): Promise<Mistake | null> {
  const [previous, next] = [parseStoredSource(previousSource), parseStoredSource(nextSource)];
  const args = previous && next && createMistakeArguments(previous, next);
  if (!args) return null;
  const response = await engine.request({
    id: createRequestId(),
    op: 'findMistake',
    args,
    symbols,
    evaluate: true,
    deadlineMs,
  });
  return response.ok ? response.result : null;
}
