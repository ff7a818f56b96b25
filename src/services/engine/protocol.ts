import type { CheckArguments, CheckResult } from '../../lib/checks/checkProtocol';
import type { Mistake } from '../../lib/checks/comparison';
import type { MistakeArguments } from '../../lib/checks/mistakeArguments';
import type { SolutionCheckArguments } from '../../lib/checks/solutionArguments';
import type { SymbolDefinition } from '../../lib/derivation/model';
import type { CodeArguments } from '../../lib/export/codeFunction';
import type { FunctionArguments, FunctionResult } from '../../lib/functions/functionProtocol';
import type {
  ConditionArguments,
  ConditionResult,
  SignArguments,
  SignResult,
  TransformArguments,
  TransformResult,
} from '../../lib/operations/transformProtocol';
import type { StepsArguments, StepsResult } from '../../lib/workedSteps/workedStepsProtocol';
import type { InProcessOperations } from './inProcessOperations';

/** The operations that SymPy answers. Each has a handler in `termwise_engine.dispatch`. */
interface WorkerOperations {
  applyTransform: { args: TransformArguments; result: TransformResult };
  runFunction: { args: FunctionArguments; result: FunctionResult };
  findConditions: { args: ConditionArguments; result: ConditionResult };
  findSigns: { args: SignArguments; result: SignResult };
  checkSolution: { args: SolutionCheckArguments; result: CheckResult };
  checkStep: { args: CheckArguments; result: CheckResult };
  findMistake: { args: MistakeArguments; result: Mistake | null };
  printCode: { args: CodeArguments; result: string };
  listWorkedSteps: { args: StepsArguments; result: StepsResult };
}

type EngineOperations = WorkerOperations & InProcessOperations;

export type EngineOp = keyof EngineOperations;

export interface EngineRequest<Op extends EngineOp = EngineOp> {
  readonly id: string;
  readonly op: Op;
  readonly args: EngineOperations[Op]['args'];
  readonly symbols: readonly SymbolDefinition[];
  readonly evaluate: boolean;
  /**
   * Marks background work: it waits behind every user request, and is interrupted after running
   * for this long.
   */
  readonly deadlineMs?: number;
}

/** A user's request waits for the running background request, so this bounds its wait. */
export const BACKGROUND_DEADLINE_MS = 800;

/**
 * How often background work is tried before it is given up. Each attempt gets further than the one
 * before, because SymPy caches its partial results, so a slow phone only needs more of them.
 */
export const MAX_BACKGROUND_ATTEMPT_COUNT = 4;

export type FailureReason =
  'refused' | 'deadline' | 'timeout' | 'cancelled' | 'crashed' | 'unavailable';

export interface EngineFailure {
  readonly id: string;
  readonly ok: false;
  /** A message for the user. */
  readonly error: string;
  readonly reason: FailureReason;
}

export type EngineResponse<Op extends EngineOp = EngineOp> =
  | { readonly id: string; readonly ok: true; readonly result: EngineOperations[Op]['result'] }
  | EngineFailure;

/** A response whose result is not yet associated with the type of its request's op. */
export type UntypedResponse =
  { readonly id: string; readonly ok: true; readonly result: unknown } | EngineFailure;

const TIMEOUT_MESSAGE = 'Computation took too long; try a smaller step';

const FAILURE_MESSAGES: Record<FailureReason, string> = {
  refused: 'Something went wrong, and nothing was changed',
  deadline: TIMEOUT_MESSAGE,
  timeout: TIMEOUT_MESSAGE,
  cancelled: 'Computation cancelled',
  crashed: 'The math engine stopped and was restarted; try a smaller step',
  unavailable: 'The math engine could not start',
};

export function createFailure(id: string, reason: FailureReason): EngineFailure {
  return { id, ok: false, error: FAILURE_MESSAGES[reason], reason };
}

let requestCount = 0;

export function createRequestId(): string {
  requestCount += 1;
  return `request-${requestCount}`;
}
