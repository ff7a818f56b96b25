import {
  createSourceDerivation,
  WORKSHEET_OPTIONS,
} from '../../../test/support/derivationFixtures';
import { createFakeEngine } from '../../../test/support/fakeEngine';
import { parseSource } from '../../lib/expression/parseSource';
import { createRequestId, type EngineOp, type EngineRequest } from './protocol';

function createRequest<Op extends EngineOp>(op: Op, args: EngineRequest<Op>['args']) {
  return { id: createRequestId(), op, args, symbols: [], evaluate: true };
}

const derivation = createSourceDerivation('Sums', ['x + 1', 'x + 2', 'x + 3']);

/** Makes every chunk of an export outlast its time slice. */
function mockSlowClock() {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
}

const createLoadingEngine = () => createFakeEngine({ startsAutomatically: false }).engine;

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('while Python is loading', () => {
  it('parses input', async () => {
    const request = createRequest('parseInput', { text: '2x', knownNames: new Set() });
    expect(await createLoadingEngine().request(request)).toMatchObject({
      result: { expression: parseSource('2*x') },
    });
  });

  it('diffs trees', async () => {
    const args = { previous: parseSource('x + y'), next: parseSource('x + z') };
    expect(await createLoadingEngine().request(createRequest('diffTrees', args))).toMatchObject({
      result: { removed: ['1'], added: ['1'] },
    });
  });

  it('exports a derivation', async () => {
    const request = createRequest('exportDerivation', {
      derivation,
      format: 'python',
      options: WORKSHEET_OPTIONS,
    });
    expect(await createLoadingEngine().request(request)).toMatchObject({
      result: expect.stringContaining('x + 3'),
    });
  });
});

it('reports the progress of a slow export', async () => {
  mockSlowClock();
  const onProgress = jest.fn();
  const request = createRequest('exportDerivation', {
    derivation,
    format: 'python',
    options: WORKSHEET_OPTIONS,
    onProgress,
  });
  await createLoadingEngine().request(request);
  expect(onProgress.mock.calls.flat().slice(0, 4)).toEqual([0.25, 0.5, 0.75, 1]);
});

it('stops an export that is cancelled', async () => {
  mockSlowClock();
  const engine = createLoadingEngine();
  const onProgress = jest.fn();
  const request = createRequest('exportDerivation', {
    derivation,
    format: 'python',
    options: WORKSHEET_OPTIONS,
    onProgress,
  });
  const response = engine.request(request);
  engine.cancel(request.id);
  expect(await response).toMatchObject({ reason: 'cancelled' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});
