import {
  createFactorRequest,
  createLongRunningRequest,
  createTransformRequest,
  FACTOR_RESPONSE,
} from '../../../test/support/engineRequests';
import {
  type CannedRequest,
  createFakeEngine,
  createTransformResponse,
  type FakeEngine,
} from '../../../test/support/fakeEngine';

const cannedRequests: CannedRequest[] = [
  { op: 'applyTransform', args: { transform: 'expand' }, response: 'never' },
  {
    op: 'applyTransform',
    args: { transform: 'simplify' },
    response: createTransformResponse('1'),
    delayMs: 5000,
  },
  {
    op: 'applyTransform',
    args: { transform: 'inverse' },
    response: { ok: false, error: 'This matrix has no inverse' },
  },
];

const createReadyEngine = () => createFakeEngine({ cannedRequests });
const createLoadingEngine = () => createFakeEngine({ cannedRequests, startsAutomatically: false });

/** The ID of each request that reached the worker, and the type of each other command. */
function listCommands({ commands }: FakeEngine) {
  return commands.map((command) => (command.type === 'run' ? command.id : command.type));
}

function trackResponse(promise: Promise<unknown>) {
  const onResponse = jest.fn();
  void promise.then(onResponse);
  return onResponse;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('responses', () => {
  it('resolves with the result and the ID of the request', async () => {
    const request = createFactorRequest();
    const response = await createReadyEngine().engine.request(request);
    expect(response).toMatchObject({ ...FACTOR_RESPONSE, id: request.id });
  });

  it('resolves a refusal with its message', async () => {
    const { engine } = createReadyEngine();
    expect(await engine.request(createTransformRequest('inverse', '0'))).toMatchObject({
      ok: false,
      reason: 'refused',
      error: 'This matrix has no inverse',
    });
  });

  it('ignores a late response to a cancelled request', async () => {
    const { engine } = createReadyEngine();
    const slowRequest = createTransformRequest('simplify', '1');
    void engine.request(slowRequest);
    engine.cancel(slowRequest.id);
    const onResponse = trackResponse(engine.request(createLongRunningRequest()));
    await jest.advanceTimersByTimeAsync(5000);
    expect(onResponse).not.toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  it('holds a request until the engine is ready', async () => {
    const fake = createLoadingEngine();
    const response = fake.engine.request(createFactorRequest());
    expect(fake.commands).toEqual([]);
    fake.emitEvent({ type: 'ready' });
    expect(await response).toMatchObject(FACTOR_RESPONSE);
  });

  it('runs a user request before background requests that were queued earlier', async () => {
    const fake = createLoadingEngine();
    const [background, user] = [createFactorRequest(100), createFactorRequest()];
    const responses = [fake.engine.request(background), fake.engine.request(user)];
    fake.emitEvent({ type: 'ready' });
    await Promise.all(responses);
    expect(listCommands(fake)).toEqual([user.id, background.id]);
  });

  it('makes a user request wait for one background deadline at most', async () => {
    const { engine } = createReadyEngine();
    for (let index = 0; index < 5; index += 1) void engine.request(createLongRunningRequest(100));
    const onResponse = trackResponse(engine.request(createFactorRequest()));
    await jest.advanceTimersByTimeAsync(100);
    expect(onResponse).toHaveBeenCalledWith(expect.objectContaining({ ok: true }));
  });

  it('ends a background request at its deadline without a restart', async () => {
    const fake = createReadyEngine();
    const request = createLongRunningRequest(100);
    const response = fake.engine.request(request);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await response).toMatchObject({ reason: 'deadline' });
    expect(listCommands(fake)).toEqual([request.id]);
  });
});

describe('cancel', () => {
  it('resolves a running user request as cancelled', async () => {
    const { engine } = createReadyEngine();
    const request = createLongRunningRequest();
    const response = engine.request(request);
    engine.cancel(request.id);
    expect(await response).toMatchObject({ ok: false, reason: 'cancelled' });
  });

  it('restarts the worker before the next request after a running user request', async () => {
    const fake = createReadyEngine();
    const [longRunning, next] = [createLongRunningRequest(), createFactorRequest()];
    void fake.engine.request(longRunning);
    const response = fake.engine.request(next);
    fake.engine.cancel(longRunning.id);
    await response;
    expect(listCommands(fake)).toEqual([longRunning.id, 'restartWorker', next.id]);
  });

  it('removes a queued request without a restart', async () => {
    const fake = createReadyEngine();
    const [running, queued] = [createFactorRequest(), createFactorRequest()];
    const responses = Promise.all([fake.engine.request(running), fake.engine.request(queued)]);
    fake.engine.cancel(queued.id);
    expect(await responses).toMatchObject([{ ok: true }, { reason: 'cancelled' }]);
    expect(listCommands(fake)).toEqual([running.id]);
  });

  it('resolves a running background request at once without a restart', async () => {
    const fake = createReadyEngine();
    const request = createLongRunningRequest(100);
    const response = fake.engine.request(request);
    fake.engine.cancel(request.id);
    expect(await response).toMatchObject({ reason: 'cancelled' });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listCommands(fake)).toEqual([request.id]);
  });

  it('does nothing for a request that has ended', async () => {
    const fake = createReadyEngine();
    const request = createFactorRequest();
    await fake.engine.request(request);
    fake.engine.cancel(request.id);
    expect(listCommands(fake)).toEqual([request.id]);
  });
});

describe('timeout', () => {
  async function expectTimeoutAfter(delayMs: number, onResponse: jest.Mock) {
    await jest.advanceTimersByTimeAsync(delayMs - 1);
    expect(onResponse).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResponse).toHaveBeenCalledWith(
      expect.objectContaining({
        reason: 'timeout',
        error: 'Computation took too long; try a smaller step',
      }),
    );
  }

  it('ends a user request after 30 s', async () => {
    const { engine } = createReadyEngine();
    await expectTimeoutAfter(30_000, trackResponse(engine.request(createLongRunningRequest())));
  });

  it('restarts the worker', async () => {
    const fake = createReadyEngine();
    void fake.engine.request(createLongRunningRequest());
    await jest.advanceTimersByTimeAsync(30_000);
    expect(listCommands(fake)).toContain('restartWorker');
  });

  it('does not count loading time', async () => {
    const { engine, emitEvent } = createLoadingEngine();
    const onResponse = trackResponse(engine.request(createLongRunningRequest()));
    await jest.advanceTimersByTimeAsync(20_000);
    emitEvent({ type: 'ready' });
    await expectTimeoutAfter(30_000, onResponse);
  });

  it('does not count time in the background', async () => {
    const { engine, emitEvent } = createReadyEngine();
    const onResponse = trackResponse(engine.request(createLongRunningRequest()));
    await jest.advanceTimersByTimeAsync(10_000);
    emitEvent({ type: 'appStateChanged', isInBackground: true });
    await jest.advanceTimersByTimeAsync(600_000);
    emitEvent({ type: 'appStateChanged', isInBackground: false });
    await expectTimeoutAfter(20_000, onResponse);
  });
});

describe('crashes', () => {
  it('fails the running request and answers the next one', async () => {
    const { engine, emitEvent } = createReadyEngine();
    const request = createLongRunningRequest();
    const responses = Promise.all([engine.request(request), engine.request(createFactorRequest())]);
    emitEvent({ type: 'crashed', id: request.id });
    expect(await responses).toMatchObject([{ reason: 'crashed' }, FACTOR_RESPONSE]);
  });

  it('sends the running request again to a page that has reloaded itself', () => {
    const fake = createReadyEngine();
    const request = createLongRunningRequest();
    void fake.engine.request(request);
    fake.emitEvent({ type: 'ready' });
    expect(listCommands(fake)).toEqual([request.id, request.id]);
  });

  it('stops reloading a page that is terminated three times while loading', () => {
    const fake = createLoadingEngine();
    for (let index = 0; index < 3; index += 1) fake.emitEvent({ type: 'pageTerminated' });
    expect(listCommands(fake)).toEqual(['reloadPage', 'reloadPage']);
    expect(fake.engine.status.getState().state).toBe('failed');
  });

  it('keeps reloading a page that became ready between terminations', () => {
    const { engine, emitEvent } = createLoadingEngine();
    for (let index = 0; index < 5; index += 1) {
      emitEvent({ type: 'ready' });
      emitEvent({ type: 'pageTerminated' });
    }
    expect(engine.status.getState().state).toBe('loading');
  });
});

describe('failure to start', () => {
  const startFailure = { type: 'startFailed', cause: 'WebAssembly is turned off.' } as const;

  it('reports the cause in the status', () => {
    const { engine, emitEvent } = createLoadingEngine();
    emitEvent(startFailure);
    expect(engine.status.getState()).toEqual({ state: 'failed', cause: startFailure.cause });
  });

  it('resolves queued and later requests as unavailable', async () => {
    const { engine, emitEvent } = createLoadingEngine();
    const queuedResponse = engine.request(createFactorRequest());
    emitEvent(startFailure);
    const responses = await Promise.all([queuedResponse, engine.request(createFactorRequest())]);
    expect(responses).toMatchObject([{ reason: 'unavailable' }, { reason: 'unavailable' }]);
  });

  it('fails when the page sends nothing for 60 s', () => {
    const { engine } = createLoadingEngine();
    jest.advanceTimersByTime(60_000);
    expect(engine.status.getState().state).toBe('failed');
  });

  it('answers requests after a retry', async () => {
    const { engine, emitEvent } = createReadyEngine();
    emitEvent(startFailure);
    engine.retry();
    expect(await engine.request(createFactorRequest())).toMatchObject(FACTOR_RESPONSE);
  });
});
