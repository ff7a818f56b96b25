import { createFakeEngine, type CannedRequest } from '../../../test/support/fakeEngine';
import { createDraft, createSnapshot } from '../../../test/support/sessionFixtures';
import { openSnapshot } from '../../../test/support/stepChecking';
import { createComparison } from '../../../test/support/verdictFixtures';
import {
  BACKGROUND_DEADLINE_MS,
  createFailure,
  MAX_BACKGROUND_ATTEMPT_COUNT,
} from '../engine/protocol';
import { IDLE_DELAY_MS, startStepChecks } from './startStepChecks';

const CHECKED = { status: 'checked', provisos: [], reminder: null };
const CHECK_DURATION_MS = 100;
const SOURCES = ['x + x', '2*x', 'x*(3 - 1)', 'x*(1 + 1)'];

function startChecks(
  row: Partial<CannedRequest> = {},
  startsAutomatically = true,
  problems = [SOURCES],
) {
  const response = { ok: true, result: CHECKED } as const;
  const cannedRequests = [{ op: 'checkStep', response, delayMs: CHECK_DURATION_MS, ...row }];
  const fake = createFakeEngine({ cannedRequests, startsAutomatically });
  const editorStore = openSnapshot(createSnapshot(...problems));
  const stopChecks = startStepChecks({ engine: fake.engine, editorStore });
  function listStatuses() {
    const { document, page } = editorStore.getState();
    return document.steps.map((_, index) => page.getLine(index).verdict?.status ?? null).slice(1);
  }
  const { dispatch, line } = editorStore.getState();
  return { ...fake, dispatch, stopChecks, lastStepId: line.step.id, listStatuses };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('checks every step except the first formula', async () => {
  const { listStatuses } = startChecks();
  await jest.runAllTimersAsync();
  expect(listStatuses()).toEqual(['none', 'checked', 'checked', 'checked']);
});

it('checks the current problem first', async () => {
  const { listStatuses } = startChecks({}, true, [
    ['a + a', '2*a'],
    ['b + b', '2*b'],
  ]);
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS + CHECK_DURATION_MS);
  expect(listStatuses()).toEqual(['none', null, 'none', 'checked']);
});

it('asks nothing again for lines that Undo brings back', async () => {
  const { dispatch, commands, lastStepId } = startChecks();
  await jest.runAllTimersAsync();
  const requestCount = commands.length;
  dispatch({ type: 'deleteLine', stepId: lastStepId });
  dispatch({ type: 'undo' });
  await jest.runAllTimersAsync();
  expect(commands).toHaveLength(requestCount);
});

it('sends no request while steps keep arriving', async () => {
  const { dispatch, commands } = startChecks();
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS - 1);
  dispatch({ type: 'commitDrafts', drafts: [createDraft('x + 1*x')] });
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS - 1);
  expect(commands).toEqual([]);
});

it('does not give a verdict to a step that was amended during its check', async () => {
  const { dispatch, lastStepId, listStatuses } = startChecks({}, true, [['x + x', '2*x']]);
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS + 1);
  dispatch({ type: 'commitDrafts', drafts: [createDraft('3*x')], amendStepId: lastStepId });
  await jest.advanceTimersByTimeAsync(CHECK_DURATION_MS);
  expect(listStatuses().at(-1)).toBeNull();
});

it('tries a slow step again, each time with the same short deadline', async () => {
  const { commands } = startChecks({ delayMs: BACKGROUND_DEADLINE_MS + 1 }, true, [
    ['x + x', '2*x'],
  ]);
  await jest.runAllTimersAsync();
  expect(commands).toMatchObject(
    Array(2 * MAX_BACKGROUND_ATTEMPT_COUNT).fill({ deadlineMs: BACKGROUND_DEADLINE_MS }),
  );
});

it('leaves a step undecided after the last attempt', async () => {
  const { listStatuses } = startChecks({ delayMs: BACKGROUND_DEADLINE_MS + 1 });
  await jest.runAllTimersAsync();
  expect(listStatuses().at(-1)).toBe('undecided');
});

it('replaces "undecided" if a slow comparison succeeds when it is retried', async () => {
  const { engine, listStatuses } = startChecks({}, true, [['x + x', '2*x']]);
  const request = jest.spyOn(engine, 'request');
  for (let count = 0; count < MAX_BACKGROUND_ATTEMPT_COUNT; count += 1) {
    request.mockResolvedValueOnce(createFailure('slow', 'deadline'));
  }
  await jest.runAllTimersAsync();
  expect(listStatuses()).toEqual(['none', 'checked']);
});

it('gives no verdict on a step that claims no equivalence', async () => {
  const { dispatch, listStatuses } = startChecks();
  const operation = { name: 'differentiate', claimsEquivalence: false };
  dispatch({ type: 'commitDrafts', drafts: [createDraft('2', { operation })] });
  await jest.runAllTimersAsync();
  expect(listStatuses().at(-1)).toBe('none');
});

it('goes on checking after two lines that cannot be compared', async () => {
  const { listStatuses } = startChecks({}, true, [
    ['x + x', '2*x'],
    ['Derivative(x*y, x) = 1', "y⟨x⟩ + x*y'⟨x⟩ = 1"],
  ]);
  await jest.runAllTimersAsync();
  expect(listStatuses()).toEqual(['none', 'checked', 'none', 'undecided']);
});

it('goes on checking after a comparison throws', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { engine, listStatuses } = startChecks({}, true, [
    ['a + a', '2*a'],
    ['b + b', '2*b'],
  ]);
  jest.spyOn(engine, 'request').mockRejectedValueOnce(new TypeError('unexpected failure'));
  await jest.runAllTimersAsync();
  logError.mockRestore();
  expect(listStatuses()).toEqual(['none', 'checked', 'none', 'undecided']);
});

it.each([
  ['alternatives', (name: string) => `(${name} = 1 or ${name} = 2)`],
  ['sets', (name: string) => `Contains(${name}, FiniteSet(1, 2))`],
])('gives no verdict below a system of 40 %s, which has 2**40 solutions', async (_, printPart) => {
  const system = Array.from({ length: 40 }, (_item, index) => printPart(`x_${index}`)).join(', ');
  const { listStatuses } = startChecks({}, true, [[system, 'x_1 = 1']]);
  await jest.runAllTimersAsync();
  expect(listStatuses()).toEqual(['none', 'none']);
});

it('starts when the engine becomes ready', async () => {
  const { emitEvent, listStatuses } = startChecks({}, false);
  await jest.advanceTimersByTimeAsync(2 * IDLE_DELAY_MS);
  emitEvent({ type: 'ready' });
  await jest.runAllTimersAsync();
  expect(listStatuses().at(-1)).toBe('checked');
});

it('starts no check after it is stopped', async () => {
  const { stopChecks, listStatuses } = startChecks();
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS + 1);
  stopChecks();
  await jest.runAllTimersAsync();
  expect(listStatuses()).toEqual(['none', 'checked', null, null]);
});

describe('a line that differs', () => {
  const MISTAKE = { id: 'unlikeTerms', title: 'Title', sentence: 'Sentence.' };

  function startMistakeSearch(response: CannedRequest['response']) {
    const cannedRequests: CannedRequest[] = [
      { op: 'checkStep', response: { ok: true, result: createComparison('differs') } },
      { op: 'findMistake', response, delayMs: CHECK_DURATION_MS },
    ];
    const editorStore = openSnapshot(createSnapshot(['2*x + 3', '5*x']));
    startStepChecks({ engine: createFakeEngine({ cannedRequests }).engine, editorStore });
    return () => editorStore.getState().line.verdict?.result;
  }

  it('has its verdict before its mistake is named', async () => {
    const getResult = startMistakeSearch({ ok: true, result: MISTAKE });
    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS + 1);
    expect(getResult()).toEqual(createComparison('differs'));
  });

  it('gets the name of its mistake', async () => {
    const getResult = startMistakeSearch({ ok: true, result: MISTAKE });
    await jest.runAllTimersAsync();
    expect(getResult()).toMatchObject({ status: 'differs', mistake: MISTAKE });
  });

  it('keeps its verdict if the search for its mistake runs out of time', async () => {
    const getResult = startMistakeSearch('never');
    await jest.runAllTimersAsync();
    expect(getResult()).toEqual(createComparison('differs'));
  });
});
