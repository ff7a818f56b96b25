import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPausableTimer } from '../../utils/pausableTimer';
import { createFailure, type EngineRequest, type UntypedResponse } from './protocol';
import type { EngineTransport, TransportEvent } from './transport';

const REQUEST_TIMEOUT_MS = 30_000;
const START_TIMEOUT_MS = 60_000;
/** How long past its deadline a background request may ignore the interrupt. */
const INTERRUPT_TIMEOUT_MS = 2000;
/** A page that is terminated this many times in a row while loading is not loaded again. */
const MAX_START_ATTEMPTS = 3;

export interface EngineStatus {
  readonly state: 'loading' | 'ready' | 'failed';
  /** Why the engine could not start, for the user. Null unless `state` is `failed`. */
  readonly cause: string | null;
}

interface WorkerClient {
  readonly status: StoreApi<EngineStatus>;
  request(request: EngineRequest): Promise<UntypedResponse>;
  cancel(id: string): void;
  retry(): void;
}

interface Job {
  readonly request: EngineRequest;
  readonly resolve: (response: UntypedResponse) => void;
}

function isUserJob(job: Job): boolean {
  return job.request.deadlineMs === undefined;
}

/** Runs requests on the worker one at a time, user requests first, and restarts it when needed. */
export function createWorkerClient(transport: EngineTransport): WorkerClient {
  const status = createStore<EngineStatus>(() => ({ state: 'loading', cause: null }));
  /** Limits whatever the worker is doing: starting, or running `activeJob`. */
  const timer = createPausableTimer();
  let queuedJobs: Job[] = [];
  let activeJob: Job | null = null;
  let terminationCount = 0;

  function takeQueuedJob(job: Job): Job {
    queuedJobs = queuedJobs.filter((candidate) => candidate !== job);
    return job;
  }

  function runNextJob(): void {
    const job = queuedJobs.find(isUserJob) ?? queuedJobs[0];
    if (!job || activeJob || status.getState().state !== 'ready') return;
    activeJob = takeQueuedJob(job);
    const { id, deadlineMs, ...request } = job.request;
    if (deadlineMs === undefined) {
      timer.start(REQUEST_TIMEOUT_MS, () => restartWorker(createFailure(id, 'timeout')));
    } else {
      const timeoutMs = deadlineMs + INTERRUPT_TIMEOUT_MS;
      timer.start(timeoutMs, () => restartWorker(createFailure(id, 'deadline')));
    }
    transport.send({ type: 'run', id, request, deadlineMs });
  }

  /** Returns false for a late response to a job that has already ended. */
  function endActiveJob(response: UntypedResponse): boolean {
    if (activeJob?.request.id !== response.id) return false;
    timer.stop();
    activeJob.resolve(response);
    activeJob = null;
    return true;
  }

  function awaitStart(): void {
    timer.start(START_TIMEOUT_MS, () => failStart('It took too long to load.'));
    status.setState({ state: 'loading', cause: null });
  }

  function failStart(cause: string): void {
    timer.stop();
    const jobs = activeJob ? [activeJob, ...queuedJobs] : queuedJobs;
    activeJob = null;
    queuedJobs = [];
    for (const job of jobs) job.resolve(createFailure(job.request.id, 'unavailable'));
    status.setState({ state: 'failed', cause });
  }

  function restartWorker(response: UntypedResponse): void {
    if (!endActiveJob(response)) return;
    awaitStart();
    transport.send({ type: 'restartWorker' });
  }

  function reloadPage(): void {
    awaitStart();
    transport.reloadPage();
  }

  /** The page that was running `activeJob` is gone, through no fault of that job. */
  function requeueActiveJob(): void {
    if (activeJob) queuedJobs.unshift(activeJob);
    activeJob = null;
  }

  function handlePageTermination(): void {
    if (activeJob) endActiveJob(createFailure(activeJob.request.id, 'crashed'));
    terminationCount += 1;
    if (terminationCount < MAX_START_ATTEMPTS) reloadPage();
    else failStart('The device ran out of memory. Close other apps and try again.');
  }

  function handleEvent(event: TransportEvent): void {
    switch (event.type) {
      case 'ready':
        timer.stop();
        requeueActiveJob();
        terminationCount = 0;
        status.setState({ state: 'ready', cause: null });
        break;
      case 'startFailed':
        failStart(event.cause);
        break;
      case 'responded': {
        const { id, response } = event;
        endActiveJob(response.ok ? { id, ...response } : { id, ...response, reason: 'refused' });
        break;
      }
      case 'interrupted':
        endActiveJob(createFailure(event.id, 'deadline'));
        break;
      case 'crashed':
        restartWorker(createFailure(event.id, 'crashed'));
        break;
      case 'pageTerminated':
        handlePageTermination();
        break;
      case 'pageUnmounted':
        requeueActiveJob();
        reloadPage();
        break;
      case 'appStateChanged':
        timer.setPaused(event.isInBackground);
        break;
    }
    runNextJob();
  }

  awaitStart();
  transport.setListener(handleEvent);

  return {
    status,
    request(request) {
      if (status.getState().state === 'failed') {
        return Promise.resolve(createFailure(request.id, 'unavailable'));
      }
      return new Promise((resolve) => {
        queuedJobs.push({ request, resolve });
        runNextJob();
      });
    },
    cancel(id) {
      const failure = createFailure(id, 'cancelled');
      const queuedJob = queuedJobs.find((job) => job.request.id === id);
      if (queuedJob) {
        takeQueuedJob(queuedJob).resolve(failure);
      } else if (activeJob?.request.id === id) {
        // A background job stays active until its deadline, which is cheaper than a restart.
        if (isUserJob(activeJob)) restartWorker(failure);
        else activeJob.resolve(failure);
      }
    },
    retry() {
      if (status.getState().state !== 'failed') return;
      terminationCount = 0;
      reloadPage();
    },
  };
}
