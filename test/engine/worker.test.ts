import {
  createFactorRequest,
  createLongRunningRequest,
  createTransformRequest,
  FACTOR_RESPONSE,
} from '../support/engineRequests';
import { createNodeEngine, type NodeEngine } from '../support/nodeEngine';

const IPHONE_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148';

/** Too deep for the stack of the parser, which is written in C. */
const STACK_OVERFLOW_OPERAND = `${'2**'.repeat(2500)}2`;

let nodeEngine: NodeEngine;

/** Creates an engine that has already answered a request, and records its later states. */
async function startEngine() {
  nodeEngine = createNodeEngine();
  const { engine } = nodeEngine;
  await engine.request(createFactorRequest());
  const states: string[] = [];
  engine.status.subscribe(({ state }) => states.push(state));
  return { engine, states };
}

afterEach(() => nodeEngine.dispose());

it('restores the snapshot and factors', async () => {
  nodeEngine = createNodeEngine();
  expect(await nodeEngine.engine.request(createFactorRequest())).toMatchObject(FACTOR_RESPONSE);
});

it('restores the snapshot under an iPhone user agent', async () => {
  nodeEngine = createNodeEngine({ userAgent: IPHONE_USER_AGENT });
  expect(await nodeEngine.engine.request(createFactorRequest())).toMatchObject(FACTOR_RESPONSE);
});

it('interrupts a background request at its deadline without a restart', async () => {
  const { engine, states } = await startEngine();
  expect(await engine.request(createLongRunningRequest(100))).toMatchObject({ reason: 'deadline' });
  expect(states).toEqual([]);
});

it('gives correct results after interrupts at many different points', async () => {
  const { engine } = await startEngine();
  const operand = 'Integral(Symbol("x") * exp(Symbol("x")), (Symbol("x"), 0, 1))';
  for (let deadlineMs = 0; deadlineMs < 40; deadlineMs += 1) {
    await engine.request(createTransformRequest('evaluate', operand, deadlineMs));
  }
  expect(await engine.request(createTransformRequest('evaluate', operand))).toMatchObject({
    result: { results: [{ source: '1' }] },
  });
});

it('factors after a long-running computation is cancelled', async () => {
  const { engine } = await startEngine();
  const request = createLongRunningRequest();
  void engine.request(request);
  engine.cancel(request.id);
  expect(await engine.request(createFactorRequest())).toMatchObject(FACTOR_RESPONSE);
});

it('restarts after a fatal interpreter error', async () => {
  const { engine, states } = await startEngine();
  const response = await engine.request(createTransformRequest('expand', STACK_OVERFLOW_OPERAND));
  expect(response).toMatchObject({ reason: 'crashed' });
  expect(await engine.request(createFactorRequest())).toMatchObject(FACTOR_RESPONSE);
  expect(states).toEqual(['loading', 'ready']);
});

it('factors after the page is terminated', async () => {
  const { engine } = await startEngine();
  nodeEngine.terminatePage();
  expect(await engine.request(createFactorRequest())).toMatchObject(FACTOR_RESPONSE);
});
