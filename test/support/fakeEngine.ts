import { isDeepStrictEqual } from 'node:util';
import { createMathEngine, type MathEngine } from '../../src/services/engine/mathEngine';
import type {
  EngineTransport,
  PageCommand,
  PythonRequest,
  PythonResponse,
  RunCommand,
  TransportEvent,
} from '../../src/services/engine/transport';
import { FACTORED_QUADRATIC, QUADRATIC } from './engineRequests';

export interface CannedRequest {
  readonly op: string;
  /** The row matches a request whose arguments include these. */
  readonly args?: Readonly<Record<string, unknown>>;
  readonly response: PythonResponse | 'never';
  readonly delayMs?: number;
}

export interface FakeEngine {
  readonly engine: MathEngine;
  /** Every command that the client sent, and `reloadPage` for each reload, in order. */
  readonly commands: readonly (PageCommand | { readonly type: 'reloadPage' })[];
  /** Delivers `event` as if the page or its host had sent it. */
  emitEvent(event: TransportEvent): void;
}

interface FakeEngineOptions {
  readonly cannedRequests?: readonly CannedRequest[];
  /** If false, the engine is loading, after every start, until the test emits `ready`. */
  readonly startsAutomatically?: boolean;
}

/** The response of `applyTransform` for one operand whose result is `source`. */
export function createTransformResponse(source: string): PythonResponse {
  const result = {
    source,
    conditions: [],
    note: null,
    integerNames: [],
    hasComplexSolutions: false,
  };
  return { ok: true, result: { results: [result] } };
}

const DEFAULT_CANNED_REQUESTS: readonly CannedRequest[] = [
  {
    op: 'applyTransform',
    args: { transform: 'factor', operands: [QUADRATIC] },
    response: createTransformResponse(FACTORED_QUADRATIC),
  },
];

function matchesRequest({ op, args = {} }: CannedRequest, request: PythonRequest): boolean {
  const actualArgs = request.args as Record<string, unknown>;
  return (
    op === request.op &&
    Object.entries(args).every(([name, value]) => isDeepStrictEqual(actualArgs[name], value))
  );
}

/**
 * Creates a MathEngine whose worker answers from a table, and refuses any other request. The
 * client is the real one, so its queue, timeouts and in-process ops (parse errors too) all work.
 */
export function createFakeEngine({
  cannedRequests = [],
  startsAutomatically = true,
}: FakeEngineOptions = {}): FakeEngine {
  const table = [...cannedRequests, ...DEFAULT_CANNED_REQUESTS];
  const commands: FakeEngine['commands'][number][] = [];
  let emitEvent: (event: TransportEvent) => void;

  function emitAfter(delayMs: number, event: TransportEvent): void {
    if (delayMs === 0) void Promise.resolve().then(() => emitEvent(event));
    else setTimeout(() => emitEvent(event), delayMs);
  }

  function startWorker(): void {
    if (startsAutomatically) emitAfter(0, { type: 'ready' });
  }

  function runRequest({ id, request, deadlineMs }: RunCommand): void {
    const refusal = { ok: false, error: `No canned response for ${request.op}` } as const;
    const row = table.find((candidate) => matchesRequest(candidate, request));
    const { response = refusal, delayMs = 0 } = row ?? {};
    if (deadlineMs !== undefined && (response === 'never' || delayMs > deadlineMs)) {
      emitAfter(deadlineMs, { type: 'interrupted', id });
    } else if (response !== 'never') {
      emitAfter(delayMs, { type: 'responded', id, response });
    }
  }

  const transport: EngineTransport = {
    setListener(listener) {
      emitEvent = listener;
      if (startsAutomatically) emitEvent({ type: 'ready' });
    },
    send(command) {
      commands.push(command);
      if (command.type === 'run') runRequest(command);
      else startWorker();
    },
    reloadPage() {
      commands.push({ type: 'reloadPage' });
      startWorker();
    },
  };

  return { engine: createMathEngine(transport), commands, emitEvent: (event) => emitEvent(event) };
}
