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

/** The first worker is ready and is running a request. */
function createBusySupervisor() {
  const supervisor = createSupervisor();
  supervisor.workers[0]!.onEvent({ type: 'ready' });
  supervisor.handleCommand(USER_COMMAND);
  supervisor.events.length = 0;
  return supervisor;
}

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

it('reports an error of the replacement worker as a failure to start', () => {
  const { handleCommand, workers, events } = createBusySupervisor();
  handleCommand({ type: 'restartWorker' });
  workers[1]!.onError('Out of memory');
  expect(events).toEqual([{ type: 'startFailed', cause: 'Out of memory' }]);
});
