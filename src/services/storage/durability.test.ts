import { createNodeDatabase, type NodeDatabase } from '../../../test/support/nodeDatabase';
import {
  createDraft,
  createEquationDrafts,
  launchStore,
  listOpenSources,
} from '../../../test/support/sessionFixtures';
import { createScalar } from '../../../test/support/symbolFixtures';
import type { SessionState, SessionStore } from '../store/sessionStore';
import { createSqliteStorage } from './sqliteStorage';
import { RETRY_DELAY_MS } from './writeQueue';

const SAVE_ERROR = 'Could not save; free some space';

async function createStoredSession() {
  const database = createNodeDatabase();
  const storage = createSqliteStorage(async () => database);
  const store = await launchStore(storage);
  const actions = store.getState();
  const id = actions.createSession({ title: 'Stored', drafts: createEquationDrafts(3) });
  actions.saveSymbol(createScalar('z', 'real'));
  actions.undo();
  await actions.flushWrites();
  return { database, storage, store, actions, id };
}

function dumpTables(database: NodeDatabase) {
  return ['sessions', 'steps', 'symbols'].map((table) =>
    database.sqlite.all(`SELECT * FROM ${table} ORDER BY 1`),
  );
}

/** Opening a session also verifies that its step indexes are contiguous. */
async function expectStoredState(database: NodeDatabase, store: SessionStore) {
  const relaunched = await launchStore(createSqliteStorage(async () => database));
  expect(new Set(relaunched.getState().summaries)).toEqual(new Set(store.getState().summaries));
  for (const { id } of store.getState().summaries) {
    await relaunched.getState().openSession(id);
    expect(relaunched.getState().openError).toBeNull();
    if (id === store.getState().open?.session.id) {
      expect(relaunched.getState().open).toEqual(store.getState().open);
    }
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a full disk', () => {
  async function createSessionOnFullDisk() {
    const context = await createStoredSession();
    const { database, actions } = context;
    actions.redo();
    await actions.flushWrites();
    // SQLite raises a limit below the current size to the current size.
    database.sqlite.exec('PRAGMA max_page_count = 1');
    const tablesBefore = dumpTables(database);
    actions.commitSteps(createEquationDrafts(100));
    await actions.flushWrites();
    const removeSizeLimit = () => database.sqlite.exec('PRAGMA max_page_count = 100000');
    return { ...context, tablesBefore, removeSizeLimit };
  }

  it('shows the save error and logs its cause', async () => {
    const { store } = await createSessionOnFullDisk();

    expect(store.getState().saveError).toBe(SAVE_ERROR);
    expect(String(jest.mocked(console.warn).mock.calls[0]?.[1])).toMatch(/disk is full/);
  });

  it('stores no part of the change', async () => {
    const { database, tablesBefore } = await createSessionOnFullDisk();

    expect(dumpTables(database)).toEqual(tablesBefore);
  });

  it('shows the unsaved steps when the session is reopened', async () => {
    const { store, actions, id } = await createSessionOnFullDisk();

    actions.createSession();
    await actions.openSession(id);

    expect(listOpenSources(store)).toHaveLength(104);
  });

  it('shows the unsaved steps when the list is reloaded', async () => {
    const { store, actions } = await createSessionOnFullDisk();

    await actions.loadSessions();

    expect(store.getState().summaries[0]?.stepCount).toBe(104);
  });

  it('stores every change in order once there is space, after leaving the session', async () => {
    const { database, store, actions, id, removeSizeLimit } = await createSessionOnFullDisk();
    actions.goToStep(50);
    actions.commitSteps([createDraft('a + b')]);
    actions.confirmTruncation({ keepsCopy: true });
    actions.createSession();
    await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);

    removeSizeLimit();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(store.getState().saveError).toBeNull();
    await actions.openSession(id);
    expect(listOpenSources(store)?.slice(51)).toEqual(['a + b']);
    await expectStoredState(database, store);
  });

  it('uses the space that deleting another session frees', async () => {
    const { database, store, actions } = await createStoredSession();
    const largeId = actions.createSession({ title: 'Large', drafts: createEquationDrafts(300) });
    await actions.flushWrites();
    database.sqlite.exec('PRAGMA max_page_count = 1');
    actions.createSession({ title: 'Unsaved', drafts: createEquationDrafts(100) });
    await actions.flushWrites();
    expect(store.getState().saveError).toBe(SAVE_ERROR);

    actions.deleteSession(largeId);
    await actions.flushWrites();

    expect(store.getState().saveError).toBeNull();
    await expectStoredState(database, store);
  });
});

describe.each<[string, (actions: SessionState, sessionId: string) => unknown]>([
  ['creating a session', (actions) => actions.createSession()],
  [
    'adding a step',
    (actions) => {
      actions.redo();
      actions.commitSteps([createDraft('a + b')]);
    },
  ],
  [
    'truncating with a copy',
    (actions) => {
      actions.commitSteps([createDraft('a + b')]);
      actions.confirmTruncation({ keepsCopy: true });
    },
  ],
  ['declaring a symbol', (actions) => actions.saveSymbol(createScalar('w', 'integer'))],
  ['renaming', (actions, sessionId) => actions.renameSession(sessionId, 'Renamed')],
  ['duplicating', (actions, sessionId) => actions.duplicateSession(sessionId)],
  ['deleting', (actions, sessionId) => actions.deleteSession(sessionId)],
])('%s', (_description, applyChange) => {
  async function countFailurePoints() {
    const { database, actions, id } = await createStoredSession();
    let pointCount = 0;
    database.onStatement = () => (pointCount += 1);
    await applyChange(actions, id);
    await actions.flushWrites();
    return pointCount;
  }

  it.each([
    ['one statement fails', (point: number, failingPoint: number) => point === failingPoint],
    ['ROLLBACK fails too', (point: number, failingPoint: number) => point >= failingPoint],
  ])('is atomic and loses nothing wherever %s', async (_failure, isFailing) => {
    const pointCount = await countFailurePoints();
    expect(pointCount).toBeGreaterThanOrEqual(6);

    for (let failingPoint = 1; failingPoint <= pointCount; failingPoint += 1) {
      const { database, storage, store, actions, id } = await createStoredSession();
      const tablesBefore = dumpTables(database);
      const saveErrors = new Set<string | null>();
      store.subscribe((state) => saveErrors.add(state.saveError));
      let point = 0;
      database.onStatement = () => {
        point += 1;
        if (isFailing(point, failingPoint)) throw new Error('disk I/O error');
      };

      await applyChange(actions, id);
      await jest.advanceTimersByTimeAsync(0);
      database.onStatement = () => {};
      await storage.listSessions();
      const tablesAfterFailure = dumpTables(database);
      await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

      expect(saveErrors).toContain(SAVE_ERROR);
      expect([tablesBefore, dumpTables(database)]).toContainEqual(tablesAfterFailure);
      expect(store.getState().saveError).toBeNull();
      await expectStoredState(database, store);
    }
  });
});
