import { shallow } from 'zustand/vanilla/shallow';
import type { OperationCall, OperationTarget } from '../../lib/operations/operation';
import type { Line } from '../../lib/page/line';
import type { MathEngine } from '../engine/mathEngine';
import { createFailure, createRequestId, type FailureReason } from '../engine/protocol';
import type { WalkthroughPlan } from '../workedSteps/walkthroughPlan';
import type { OperationOutcome } from './outcome';
import { runOperation } from './runOperation';

export type AlgebraOutcome =
  OperationOutcome | { readonly status: 'steps'; readonly plan: WalkthroughPlan };

export type AlgebraFailure = Extract<AlgebraOutcome, { status: 'failed' }>;

export interface TaskRequest {
  readonly target: OperationTarget;
  readonly evaluate: boolean;
  readonly signal: AbortSignal;
  /** The line that holds `target`, and the title of its problem. A preview has neither. */
  readonly line?: Line;
  readonly title?: string | null;
  /** Set for a preview. */
  readonly deadlineMs?: number;
}

/** `run` computes an outcome and changes nothing. */
export interface AlgebraTask {
  readonly label: string;
  /** Makes the task wait until the current line has been checked. */
  readonly needsVerdict?: true;
  run(engine: MathEngine, request: TaskRequest): Promise<AlgebraOutcome>;
}

export function createOperationTask({ label, ...call }: OperationCall): AlgebraTask {
  return { label, run: (engine, request) => runOperation(engine, { ...call, ...request }) };
}

/**
 * Reuses `outcome`, the preview of `call` on `target`. If that preview failed, or the target has
 * changed since it was shown, the operation runs again with no deadline.
 */
export function createPreviewedTask(
  call: OperationCall,
  target: OperationTarget,
  outcome?: AlgebraOutcome,
): AlgebraTask {
  const task = createOperationTask(call);
  if (!outcome || outcome.status === 'failed') return task;
  return {
    label: call.label,
    run: async (engine, request) =>
      shallow(request.target, target) ? outcome : task.run(engine, request),
  };
}

export function createTaskFailure(reason: FailureReason): AlgebraFailure {
  return { status: 'failed', reason, message: createFailure(createRequestId(), reason).error };
}

/** Logs an exception from `task` and returns it as a failure, so that no spinner is left running. */
export async function runTaskSafely(
  task: AlgebraTask,
  engine: MathEngine,
  request: TaskRequest,
): Promise<AlgebraOutcome> {
  try {
    return await task.run(engine, request);
  } catch (error) {
    console.error(`runTaskSafely: task "${task.label}" threw`, error);
    return createTaskFailure('refused');
  }
}
