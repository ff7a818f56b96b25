import { createFakeEngine, type CannedRequest } from '../../../test/support/fakeEngine';
import { createDraft, launchStore } from '../../../test/support/sessionFixtures';
import { BACKGROUND_DEADLINE_MS, MAX_BACKGROUND_ATTEMPT_COUNT } from '../engine/protocol';
import { IDLE_DELAY_MS, startStepChecks } from './startStepChecks';

const CHECKED = { status: 'checked' };
const CHECK_DURATION_MS = 100;
const SOURCES = ['x + x', '2*x', 'x*2', 'x*(1 + 1)'];

async function startChecks(row: Partial<CannedRequest> = {}, startsAutomatically = true) {
  const response = { ok: true, result: CHECKED } as const;
  const cannedRequests = [{ op: 'checkStep', response, delayMs: CHECK_DURATION_MS, ...row }];
  const fake = createFakeEngine({ cannedRequests, startsAutomatically });
  const sessionStore = await launchStore();
  sessionStore.getState().createSession();
  sessionStore.getState().commitSteps(SOURCES.map((source) => createDraft(source)));
  const stopChecks = startStepChecks({ engine: fake.engine, sessionStore });
  const listSteps = () => sessionStore.getState().open?.steps ?? [];
  const listStatuses = () =>
    listSteps()
      .slice(1)
      .map(({ verdict }) => verdict?.status ?? null);
  return { ...fake, actions: sessionStore.getState(), stopChecks, listSteps, listStatuses };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('checks every step except the first formula', async () => {
  const { listStatuses } = await startChecks();
  await jest.runAllTimersAsync();
  expect(listStatuses()).toEqual(['unrelated', 'checked', 'checked', 'checked']);
});

it('checks the current step first', async () => {
  const { actions, listStatuses } = await startChecks();
  actions.goToStep(3);
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS + CHECK_DURATION_MS);
  expect(listStatuses()).toEqual([null, null, 'checked', null]);
});

it('sends no request while steps keep arriving', async () => {
  const { actions, commands } = await startChecks();
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS - 1);
  actions.commitSteps([createDraft('x + 1*x')]);
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS - 1);
  expect(commands).toEqual([]);
});

it('discards the verdict on a step that was amended during its check', async () => {
  const { actions, listSteps, listStatuses } = await startChecks();
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS + 1);
  actions.commitSteps([createDraft('3*x')], { amendStepId: listSteps().at(-1)?.id });
  await jest.advanceTimersByTimeAsync(CHECK_DURATION_MS);
  expect(listStatuses().at(-1)).toBeNull();
});

it('tries a slow step again, each time with the same short deadline', async () => {
  const { commands } = await startChecks({ delayMs: BACKGROUND_DEADLINE_MS + 1 });
  await jest.runAllTimersAsync();
  const attemptCount = (SOURCES.length - 1) * MAX_BACKGROUND_ATTEMPT_COUNT;
  expect(commands).toMatchObject(Array(attemptCount).fill({ deadlineMs: BACKGROUND_DEADLINE_MS }));
});

it('leaves a step undecided after the last attempt', async () => {
  const { listStatuses } = await startChecks({ delayMs: BACKGROUND_DEADLINE_MS + 1 });
  await jest.runAllTimersAsync();
  expect(listStatuses().at(-1)).toBe('undecided');
});

it('gives no verdict on a step that claims no equivalence', async () => {
  const { actions, listStatuses } = await startChecks();
  const operation = { name: 'differentiate', claimsEquivalence: false };
  actions.commitSteps([createDraft('2', { operation })]);
  await jest.runAllTimersAsync();
  expect(listStatuses().at(-1)).toBe('unrelated');
});

it('starts when the engine becomes ready', async () => {
  const { emitEvent, listStatuses } = await startChecks({}, false);
  await jest.advanceTimersByTimeAsync(2 * IDLE_DELAY_MS);
  emitEvent({ type: 'ready' });
  await jest.runAllTimersAsync();
  expect(listStatuses().at(-1)).toBe('checked');
});

it('stores no verdict after it is stopped', async () => {
  const { stopChecks, listStatuses } = await startChecks();
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS + 1);
  stopChecks();
  await jest.runAllTimersAsync();
  expect(listStatuses()).toEqual([null, null, null, null]);
});
