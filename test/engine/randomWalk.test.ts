import fc from 'fast-check';
import type { Step } from '../../src/lib/derivation/model';
import { startStepChecks } from '../../src/services/checks/startStepChecks';
import { createSqliteStorage } from '../../src/services/storage/sqliteStorage';
import { createNodeDatabase } from '../support/nodeDatabase';
import { createNodeEngine } from '../support/nodeEngine';
import { launchStore } from '../support/sessionFixtures';
import { createTestApp } from '../support/testApp';
import { applyOperation, EDITOR_ACTIONS, getTarget, type Picker } from '../support/userActions';

const SEED = 20270110;
const ACTION_COUNT = 2000;
const MAX_PICKS_PER_ACTION = 8;
const ACTIONS_PER_SESSION = 125;
const TEST_TIMEOUT_MS = 600_000;

function createPicker(seed: number): Picker {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: MAX_PICKS_PER_ACTION });
  return (items) => items[values.pop()! % items.length]!;
}

const nodeEngine = createNodeEngine();
const database = createNodeDatabase();
const openStorage = () => createSqliteStorage(async () => database);
const { stores } = createTestApp({ engine: nodeEngine.engine, storage: openStorage() });
const { sessions, algebra } = stores;

/** The last state that the user saw of each session, by its id. */
const expectedSteps = new Map<string, readonly Step[]>();
const lostSteps: Step[] = [];
const loggedErrors: unknown[] = [];
const faultCounts = { cancel: 0, crash: 0, failedWrite: 0 };

function setWritesFailing(isFailing: boolean): void {
  database.onStatement = (sql) => {
    if (!isFailing || !/^\s*INSERT/i.test(sql)) return;
    faultCounts.failedWrite += 1;
    throw new Error('database or disk is full');
  };
}

async function runAction(actionIndex: number, pick: Picker): Promise<void> {
  const isCancelled = actionIndex % 151 === 150;
  const isCrashed = actionIndex % 263 === 262;
  const action = isCancelled || isCrashed ? applyOperation : pick(EDITOR_ACTIONS);
  const result = action(stores, pick, getTarget(stores)!);
  if (isCancelled) {
    faultCounts.cancel += 1;
    algebra.getState().cancelTask();
  }
  if (isCrashed) {
    faultCounts.crash += 1;
    nodeEngine.terminatePage();
  }
  await result;
}

/** Returns true if the user agreed to drop the later steps. */
function answerConfirmation(pick: Picker): boolean {
  const { pendingCommit, confirmTruncation, cancelPendingCommit } = sessions.getState();
  if (!pendingCommit) return false;
  const isConfirmed = pick([true, true, false]);
  if (isConfirmed) confirmTruncation({ keepsCopy: pick([true, false]) });
  else cancelPendingCommit();
  stores.typing.getState().discardText();
  return isConfirmed;
}

async function runWalk(): Promise<void> {
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    if (actionIndex % ACTIONS_PER_SESSION === 0) sessions.getState().createSession();
    setWritesFailing(actionIndex % 100 >= 85);
    const before = sessions.getState().open!;

    const pick = createPicker(SEED + actionIndex);
    await runAction(actionIndex, pick);
    const isTruncated = answerConfirmation(pick);

    const { steps } = sessions.getState().open!;
    const keptCount = isTruncated ? before.session.currentStepIndex + 1 : before.steps.length;
    lostSteps.push(
      ...before.steps.slice(0, keptCount).filter((step) => steps[step.index]?.id !== step.id),
    );
  }
}

describe(`a seeded walk of ${ACTION_COUNT} actions on the real engine and SQLite`, () => {
  beforeAll(async () => {
    jest.spyOn(console, 'error').mockImplementation((...details) => loggedErrors.push(details));
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    sessions.subscribe(({ open }) => open && expectedSteps.set(open.session.id, open.steps));
    await sessions.getState().loadSessions();
    const stopChecks = startStepChecks({ engine: nodeEngine.engine, sessionStore: sessions });
    await runWalk();
    stopChecks();
    setWritesFailing(false);
    // The first call can join an attempt that has already failed.
    await sessions.getState().flushWrites();
    await sessions.getState().flushWrites();
  }, TEST_TIMEOUT_MS);

  afterAll(() => nodeEngine.dispose());

  it('meets cancels, crashes and failed writes', () => {
    expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(0);
  });

  it('logs no exception', () => {
    expect(loggedErrors).toEqual([]);
  });

  it('drops no step without a confirmation', () => {
    expect(lostSteps).toEqual([]);
  });

  it('reloads to the same list of sessions', async () => {
    const reloaded = await launchStore(openStorage());

    expect(new Set(reloaded.getState().summaries)).toEqual(new Set(sessions.getState().summaries));
  });

  it('reloads to the same steps', async () => {
    const storage = openStorage();

    for (const [sessionId, steps] of expectedSteps) {
      expect((await storage.readSession(sessionId))?.steps).toEqual(steps);
    }
  });
});
