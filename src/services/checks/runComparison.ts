import { createCheckArguments } from '../../lib/checks/checkArguments';
import type { LineComparison } from '../../lib/checks/comparison';
import { createSolutionArguments } from '../../lib/checks/solutionArguments';
import { hasVectorAsNumber } from '../../lib/expression/namedVectors';
import { parseStoredSource } from '../../lib/derivation/stepExpression';
import { convertIntegerConditions } from '../../lib/document/conditions';
import { OperationError } from '../../lib/operations/operationError';
import { TIMED_OUT, type ComparisonRequest } from '../../lib/page/line';
import type { MathEngine } from '../engine/mathEngine';
import {
  BACKGROUND_DEADLINE_MS,
  createRequestId,
  MAX_BACKGROUND_ATTEMPT_COUNT,
} from '../engine/protocol';

async function requestComparison(
  engine: MathEngine,
  request: ComparisonRequest,
  deadlineMs: number,
): Promise<LineComparison | null> {
  const previous = parseStoredSource(request.previousSource);
  const next = parseStoredSource(request.nextSource);
  const { conditions, symbols } = convertIntegerConditions(request);
  if (!previous || !next) return { status: 'none' };
  const solutionArguments = createSolutionArguments(previous, next, symbols);
  const args =
    solutionArguments ??
    createCheckArguments(previous, next, conditions, {
      symbols,
      angleUnit: request.angleUnit,
      comparesRows: request.comparesRows,
    });
  if (!args) return { status: 'none' };
  if ([previous, next].some((line) => hasVectorAsNumber(line, symbols))) {
    return { status: 'undecided' };
  }

  for (let attemptCount = 0; attemptCount < MAX_BACKGROUND_ATTEMPT_COUNT; attemptCount += 1) {
    const id = createRequestId();
    const response = await engine.request({
      id,
      op: solutionArguments ? 'checkSolution' : 'checkStep',
      args,
      symbols,
      evaluate: true,
      deadlineMs,
    });
    if (response.ok) return response.result;
    if (response.reason === 'unavailable') return null;
    if (response.reason === 'refused') return { status: 'undecided' };
    if (response.reason !== 'deadline') break;
  }
  return TIMED_OUT;
}

/**
 * Compares two formulas as background work of `engine`, in short attempts, each of which gets
 * further than the one before. Resolves to null if the engine is unavailable. It never rejects,
 * because that would end the checks of all other lines.
 */
export async function runComparison(
  engine: MathEngine,
  request: ComparisonRequest,
  deadlineMs = BACKGROUND_DEADLINE_MS,
): Promise<LineComparison | null> {
  try {
    return await requestComparison(engine, request, deadlineMs);
  } catch (error) {
    // An OperationError is a refused substitution, and any other error is a bug.
    if (!(error instanceof OperationError)) console.error('requestComparison threw', error);
    return { status: 'undecided' };
  }
}
