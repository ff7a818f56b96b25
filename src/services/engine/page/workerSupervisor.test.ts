import type { PageEvent, RunCommand } from '../transport';
import { createWorkerSupervisor, type WorkerCallbacks } from './workerSupervisor';

const USER_COMMAND: RunCommand = {
  type: 'run',
  id: 'request',
  request: { op: 'applyTransform', args: {}, symbols: [], evaluate: true },
};

function createSupervisor() {
  const workers: (WorkerCallbacks & { run: jest.Mock; terminate: jest.Mock })[] = [];
  const events: PageEvent[] = [];
  const { handleCommand } = createWorkerSupervisor(
    (callbacks) => {
      const worker = { ...callbacks, run: jest.fn(), terminate: jest.fn() };
      workers.push(worker);
      return worker;
    },
    (event) => events.push(event),
  );
  return { handleCommand, workers, events };
}

/** The first worker is ready and has been running `command` for 1 s. */
function createBusySupervisor(command = USER_COMMAND) {
  const supervisor = createSupervisor();
  supervisor.workers[0]!.onEvent({ type: 'ready' });
  supervisor.handleCommand(command);
  jest.advanceTimersByTime(1000);
  supervisor.events.length = 0;
  return supervisor;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports an error before the ready event as a failure to start', () => {
  const { workers, events } = createSupervisor();
  workers[0]!.onError('SyntaxError');
  expect(events).toEqual([{ type: 'startFailed', cause: 'SyntaxError' }]);
});

it('reports an error during a request as a crash of that request', () => {
  const { workers, events } = createBusySupervisor();
  workers[0]!.onError('RangeError');
  expect(events).toEqual([{ type: 'crashed', id: USER_COMMAND.id }]);
});

it('does not report that the standby worker is ready', () => {
  const { workers, events } = createBusySupervisor();
  workers[1]!.onEvent({ type: 'ready' });
  expect(events).toEqual([]);
});

it('is ready at once after a restart if the standby worker is ready', () => {
  const { handleCommand, workers, events } = createBusySupervisor();
  workers[1]!.onEvent({ type: 'ready' });
  handleCommand({ type: 'restartWorker' });
  expect(events).toEqual([{ type: 'ready' }]);
});

it('waits after a restart for a standby worker that is still starting', () => {
  const { handleCommand, workers, events } = createBusySupervisor();
  handleCommand({ type: 'restartWorker' });
  expect(events).toEqual([]);
  workers[1]!.onEvent({ type: 'ready' });
  expect(events).toEqual([{ type: 'ready' }]);
});

it('terminates the replaced worker on a restart', () => {
  const { handleCommand, workers } = createBusySupervisor();
  handleCommand({ type: 'restartWorker' });
  expect(workers.map((worker) => worker.terminate.mock.calls.length)).toEqual([1, 0]);
});

it('ignores the events of a replaced worker', () => {
  const { handleCommand, workers, events } = createBusySupervisor();
  handleCommand({ type: 'restartWorker' });
  workers[0]!.onEvent({ type: 'interrupted', id: USER_COMMAND.id });
  expect(events).toEqual([]);
});

it('terminates the standby worker when the slow request ends', () => {
  const { workers } = createBusySupervisor();
  workers[0]!.onEvent({
    type: 'responded',
    id: USER_COMMAND.id,
    response: { ok: true, result: 1 },
  });
  expect(workers.map((worker) => worker.terminate.mock.calls.length)).toEqual([0, 1]);
});

it('starts no standby worker for a background request', () => {
  expect(createBusySupervisor({ ...USER_COMMAND, deadlineMs: 1500 }).workers).toHaveLength(1);
});
