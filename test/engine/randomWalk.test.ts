import type { Document, Step } from '../../src/lib/document/document';
import { isEmptyStep } from '../../src/lib/document/step';
import { startStepChecks } from '../../src/services/checks/startStepChecks';
import { createSqliteStorage } from '../../src/services/storage/sqliteStorage';
import { createNodeDatabase } from '../support/nodeDatabase';
import { createNodeEngine } from '../support/nodeEngine';
import { createTestApp, launchTestApp } from '../support/testApp';
import {
  answerQuestion,
  applyOperation,
  createPicker,
  EDITOR_ACTIONS,
  getTarget,
  REMOVING_ACTIONS,
  type Picker,
} from '../support/userActions';

const SEED = 20270110;
const ACTION_COUNT = 2000;
const ACTIONS_PER_SESSION = 125;
const TEST_TIMEOUT_MS = 600_000;

const nodeEngine = createNodeEngine();
const database = createNodeDatabase();
const openStorage = () => createSqliteStorage(async () => database);
const { stores } = createTestApp({ engine: nodeEngine.engine, storage: openStorage() });
const { sessions, editor, algebra } = stores;

/** The last state that the user saw of each session, by its id. */
const expectedDocuments = new Map<string, Document>();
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

/** Returns true if the user asked for lines to go. */
async function runAction(actionIndex: number, pick: Picker): Promise<boolean> {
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
  return answerQuestion(stores, pick) || REMOVING_ACTIONS.includes(action);
}

async function runWalk(): Promise<void> {
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    if (actionIndex % ACTIONS_PER_SESSION === 0) sessions.getState().createSession();
    setWritesFailing(actionIndex % 100 >= 85);
    const before = editor.getState().document.steps.filter((step) => !isEmptyStep(step));

    if (await runAction(actionIndex, createPicker(SEED + actionIndex))) continue;

    const ids = new Set(editor.getState().document.steps.map(({ id }) => id));
    lostSteps.push(...before.filter(({ id }) => !ids.has(id)));
  }
}

describe(`a seeded walk of ${ACTION_COUNT} actions on the real engine and SQLite`, () => {
  beforeAll(async () => {
    jest.spyOn(console, 'error').mockImplementation((...details) => loggedErrors.push(details));
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    editor.subscribe(
      ({ session, document }) => session && expectedDocuments.set(session.id, document),
    );
    await sessions.getState().loadSessions();
    const stopChecks = startStepChecks({ engine: nodeEngine.engine, editorStore: editor });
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

  it('drops no step that the user did not remove', () => {
    expect(lostSteps).toEqual([]);
  });

  it('reloads to the same list of sessions', async () => {
    const reloaded = (await launchTestApp(openStorage())).stores.sessions;

    expect(new Set(reloaded.getState().summaries)).toEqual(new Set(sessions.getState().summaries));
  });

  it('reloads to the same documents', async () => {
    const storage = openStorage();

    for (const [sessionId, document] of expectedDocuments) {
      expect((await storage.readSession(sessionId))?.document).toEqual(document);
    }
  });
});
