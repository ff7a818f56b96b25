/** Entry point of the Web Worker that runs Python. */
import type { RunCommand } from '../transport';
import { type Interpreter, restoreInterpreter } from './interpreter';
import type { WorkerCommand, WorkerEvent, WorkerResources } from './messages';

let interpreter: Interpreter | null = null;

function postEvent(event: WorkerEvent): void {
  self.postMessage(event);
}

async function startInterpreter(resources: WorkerResources): Promise<void> {
  try {
    interpreter = await restoreInterpreter(resources);
    postEvent({ type: 'ready' });
  } catch (error) {
    postEvent({ type: 'startFailed', cause: String(error) });
  }
}

function runRequest({ id, request, deadlineMs }: RunCommand): void {
  if (!interpreter) throw new Error(`runRequest: request ${id} arrived before the ready event`);
  const response = interpreter.runRequest(request, deadlineMs);
  postEvent(response ? { type: 'responded', id, response } : { type: 'interrupted', id });
}

self.onmessage = ({ data: command }: MessageEvent<WorkerCommand>) => {
  if (command.type === 'start') void startInterpreter(command.resources);
  else runRequest(command);
};
