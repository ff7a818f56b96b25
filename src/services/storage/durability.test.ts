import { createNodeDatabase, type NodeDatabase } from '../../../test/support/nodeDatabase';
import {
  createDraft,
  createEquationDrafts,
  createSeed,
} from '../../../test/support/sessionFixtures';
import { createScalar } from '../../../test/support/symbolFixtures';
import { launchTestApp, listSources, type TestApp } from '../../../test/support/testApp';
import { enterEditor } from '../../../test/support/typingFixtures';
import { createComparison } from '../../../test/support/verdictFixtures';
import { getRecord } from '../store/editor/reduceAction';
import { createSqliteStorage } from './sqliteStorage';
import { RETRY_DELAY_MS } from './writeQueue';

const SAVE_ERROR = 'Could not save; free some space';

/** Two problems, with the second line of the first one current. */
async function createStoredSession() {
  const database = createNodeDatabase();
  const storage = createSqliteStorage(async () => database);
  const app = await launchTestApp(storage);
  const store = app.stores.sessions;
  const actions = store.getState();
  const id = actions.createSession(createSeed('Stored', createEquationDrafts(3), ['a', 'b']));
  const editor = enterEditor(app);
  editor.dispatch({ type: 'saveSymbol', symbol: createScalar('z', 'real') });
  editor.goToStep(2);
  await actions.flushWrites();
  return { database, storage, editor, store, actions, id };
}

type StoredSession = Awaited<ReturnType<typeof createStoredSession>>;

function dumpTables(database: NodeDatabase) {
  return ['sessions', 'steps', 'symbols', 'comparisons'].map((table) =>
    database.sqlite.all(`SELECT * FROM ${table} ORDER BY 1, 2`),
  );
}

/** Reading a session also verifies that its step indexes are contiguous. */
async function expectStoredState(database: NodeDatabase, { stores }: TestApp) {
  const storage = createSqliteStorage(async () => database);
  const { summaries } = stores.sessions.getState();
  const openRecord = getRecord(stores.editor.getState());
  expect(new Set(await storage.listSessions())).toEqual(new Set(summaries));
  for (const { id } of summaries) {
    const record = await storage.readSession(id);
    if (id === openRecord?.session.id) expect(record).toEqual(openRecord);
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
    const { database, actions, editor } = context;
    editor.goToStep(5);
    await actions.flushWrites();
    // SQLite raises a limit below the current size to the current size.
    database.sqlite.exec('PRAGMA max_page_count = 1');
    const tablesBefore = dumpTables(database);
    editor.dispatch({ type: 'commitDrafts', drafts: createEquationDrafts(100) });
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
    const { editor, actions, id } = await createSessionOnFullDisk();

    actions.createSession();
    await actions.openSession(id);

    expect(listSources(editor)).toHaveLength(106);
  });

  it('shows the unsaved steps when the list is reloaded', async () => {
    const { store, actions } = await createSessionOnFullDisk();

    await actions.loadSessions();

    expect(store.getState().summaries[0]?.lineCount).toBe(105);
  });

  it('stores every change in order once there is space, after leaving the session', async () => {
    const { database, editor, store, actions, id, removeSizeLimit } =
      await createSessionOnFullDisk();
    editor.goToStep(50);
    editor.dispatch({ type: 'commitDrafts', drafts: [createDraft('a + b')] });
    editor.dispatch({ type: 'answerEarlierLine', answer: 'discardRest' });
    actions.createSession();
    await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);

    removeSizeLimit();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(store.getState().saveError).toBeNull();
    await actions.openSession(id);
    expect(listSources(editor).slice(51)).toEqual(['a + b']);
    await expectStoredState(database, editor);
  });

  it('uses the space that deleting another session frees', async () => {
    const { database, editor, store, actions } = await createStoredSession();
    const largeId = actions.createSession(createSeed('Large', createEquationDrafts(300)));
    await actions.flushWrites();
    database.sqlite.exec('PRAGMA max_page_count = 1');
    actions.createSession(createSeed('Unsaved', createEquationDrafts(100)));
    await actions.flushWrites();
    expect(store.getState().saveError).toBe(SAVE_ERROR);

    actions.deleteSession(largeId);
    await actions.flushWrites();

    expect(store.getState().saveError).toBeNull();
    await expectStoredState(database, editor);
  });
});

const applyToLine =
  (type: 'deleteLine' | 'deleteProblem' | 'startProblemAt' | 'useInNewProblem') =>
  ({ editor }: StoredSession) =>
    editor.dispatch({ type, stepId: editor.getStepId(2) });

const answerEarlierLine =
  (answer: 'insertBelow' | 'correctLine' | 'discardRest') =>
  ({ editor }: StoredSession) => {
    editor.dispatch({ type: 'commitDrafts', drafts: [createDraft('a + b')] });
    editor.dispatch({ type: 'answerEarlierLine', answer });
  };

describe.each<[string, (session: StoredSession) => unknown]>([
  ['creating a session', ({ actions }) => actions.createSession()],
  [
    'writing the next line',
    ({ editor }) => {
      editor.dispatch({ type: 'nextLine' });
      editor.typeText('a+b');
      editor.submit();
    },
  ],
  [
    'keeping invalid text',
    ({ editor }) => {
      editor.changeSource('a +* b');
      editor.submit();
    },
  ],
  ['inserting a result', answerEarlierLine('insertBelow')],
  ['correcting a line', answerEarlierLine('correctLine')],
  ['discarding later lines', answerEarlierLine('discardRest')],
  ['deleting a line', applyToLine('deleteLine')],
  ['deleting a problem', applyToLine('deleteProblem')],
  ['splitting a problem', applyToLine('startProblemAt')],
  ['copying a line to a new problem', applyToLine('useInNewProblem')],
  [
    'moving a problem',
    ({ editor }) =>
      editor.dispatch({ type: 'moveProblem', stepId: editor.getStepId(2), offset: 1 }),
  ],
  [
    'adding a note',
    ({ editor }) => editor.dispatch({ type: 'setNote', stepId: editor.getStepId(2), text: 'Why?' }),
  ],
  ['undoing', ({ editor }) => editor.dispatch({ type: 'undo' })],
  [
    'storing a verdict',
    ({ editor }) =>
      editor.dispatch({ type: 'addComparison', key: 'a', result: createComparison('differs') }),
  ],
  [
    'declaring a symbol',
    ({ editor }) => editor.dispatch({ type: 'saveSymbol', symbol: createScalar('w', 'integer') }),
  ],
  ['renaming', ({ actions, id }) => actions.renameSession(id, 'Renamed')],
  ['duplicating', ({ actions, id }) => actions.duplicateSession(id)],
  ['deleting', ({ actions, id }) => actions.deleteSession(id)],
])('%s', (_description, applyChange) => {
  async function countFailurePoints() {
    const session = await createStoredSession();
    const { database, actions } = session;
    let pointCount = 0;
    database.onStatement = () => (pointCount += 1);
    await applyChange(session);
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
      const session = await createStoredSession();
      const { database, storage, editor, store } = session;
      const tablesBefore = dumpTables(database);
      const saveErrors = new Set<string | null>();
      store.subscribe((state) => saveErrors.add(state.saveError));
      let point = 0;
      database.onStatement = () => {
        point += 1;
        if (isFailing(point, failingPoint)) throw new Error('disk I/O error');
      };

      await applyChange(session);
      await jest.advanceTimersByTimeAsync(0);
      database.onStatement = () => {};
      await storage.listSessions();
      const tablesAfterFailure = dumpTables(database);
      await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

      expect(saveErrors).toContain(SAVE_ERROR);
      expect([tablesBefore, dumpTables(database)]).toContainEqual(tablesAfterFailure);
      expect(store.getState().saveError).toBeNull();
      await expectStoredState(database, editor);
    }
  });
});
