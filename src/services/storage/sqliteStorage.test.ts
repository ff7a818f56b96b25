import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeDatabase, type NodeDatabase } from '../../../test/support/nodeDatabase';
import { createDraft, launchStore, listOpenSources } from '../../../test/support/sessionFixtures';
import { createScalar } from '../../../test/support/symbolFixtures';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import { createSqliteStorage } from './sqliteStorage';

const VERSION_1_SQL = readFileSync('test/fixtures/databaseVersion1.sql', 'utf8');
const VERSION_2_SQL = readFileSync('test/fixtures/databaseVersion2.sql', 'utf8');

const createStorage = (database: NodeDatabase) => createSqliteStorage(async () => database);

function createVersion1Database() {
  const database = createNodeDatabase();
  database.sqlite.exec(VERSION_1_SQL);
  return database;
}

function countRows(database: NodeDatabase, table: string) {
  return database.sqlite.all(`SELECT * FROM ${table}`).length;
}

afterEach(() => jest.restoreAllMocks());

describe('a new database', () => {
  it('returns a session unchanged after the file is reopened', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'termwise-'));
    const database = createNodeDatabase(join(directory, 'termwise.db'));
    const store = await launchStore(createStorage(database));
    const actions = store.getState();
    const id = actions.createSession({
      title: `O'Brien"); DROP TABLE steps; -- 🙂`,
      drafts: [createDraft('x ± 1', { addedConditions: ['x != 0'], label: '{"a": "\\"}' })],
    });
    actions.saveSymbol(createScalar('x', 'real'));
    actions.saveSymbol({ name: 'A', kind: 'matrix', assumptions: [], rows: 2, cols: 3 });
    actions.commitSteps([createDraft('Integral(x, x)', { unevaluated: true })]);
    actions.setStepVerdict(store.getState().open!.steps[3]!.id, { status: 'checked' });
    actions.setSlideshowSpeed(0.5);
    actions.undo();
    await actions.flushWrites();
    database.sqlite.close();

    const reopenedDatabase = createNodeDatabase(join(directory, 'termwise.db'));
    const relaunched = await launchStore(createStorage(reopenedDatabase));
    await relaunched.getState().openSession(id);
    reopenedDatabase.sqlite.close();
    rmSync(directory, { recursive: true });

    expect(relaunched.getState().open).toEqual(store.getState().open);
    expect(relaunched.getState().summaries).toEqual(store.getState().summaries);
  });

  it('removes the steps and symbols of a deleted session, and no others', async () => {
    const database = createNodeDatabase();
    const actions = (await launchStore(createStorage(database))).getState();
    const deletedId = actions.createSession({ title: 'A', drafts: [createDraft('x')] });
    actions.saveSymbol(createScalar('y', 'real'));
    actions.createSession();
    await actions.flushWrites();

    actions.deleteSession(deletedId);
    await actions.flushWrites();

    const rowCounts = ['sessions', 'steps', 'symbols'].map((table) => countRows(database, table));
    expect(rowCounts).toEqual([1, 1, 0]);
  });

  it('stores a preference', async () => {
    const storage = createStorage(createNodeDatabase());
    const actions = (await launchStore(storage)).getState();
    actions.setPreference('tip', 'shown');
    actions.setPreference('tip', 'dismissed');
    await actions.flushWrites();

    expect((await launchStore(storage)).getState().preferences).toEqual({ tip: 'dismissed' });
  });

  it('is created by the next call after a failed migration', async () => {
    const database = createNodeDatabase();
    const storage = createStorage(database);
    database.onStatement = (sql) => {
      if (sql.startsWith('PRAGMA user_version =')) throw new Error('disk I/O error');
    };
    await expect(storage.listSessions()).rejects.toThrow('disk I/O error');

    database.onStatement = () => {};

    expect(await storage.listSessions()).toEqual([]);
  });
});

describe('a version 1 database', () => {
  it('lists its session', async () => {
    expect(await createStorage(createVersion1Database()).listSessions()).toEqual([
      {
        id: 'session-1',
        title: 'Roots & “powers”',
        createdAt: '2027-01-04T09:00:00.000Z',
        updatedAt: '2027-01-04T09:03:00.000Z',
        currentStepIndex: 2,
        slideshowSecondsPerStep: 1.5,
        invalidText: 'x + (',
        invalidTextLocation: null,
        stepCount: 4,
        currentSource: 'x',
      },
    ]);
  });

  it('reads every field of a step', async () => {
    const record = await createStorage(createVersion1Database()).readSession('session-1');

    expect(record?.steps[3]).toEqual({
      id: 'step-3',
      sessionId: 'session-1',
      index: 3,
      source: 'Integral(x, x)',
      label: 'Edit',
      createdAt: '2027-01-04T09:03:00.000Z',
      diffRemoved: [],
      diffAdded: [''],
      unevaluated: true,
      operation: { name: 'type', claimsEquivalence: true },
      conditions: ['x != 0'],
      symbols: [createScalar('x', 'real')],
      verdict: { status: 'differs', counterexample: 'x = 1' },
    });
  });

  it('reads its symbols in order', async () => {
    const record = await createStorage(createVersion1Database()).readSession('session-1');

    expect(record?.declaredSymbols).toEqual([
      createScalar('x', 'real'),
      { name: 'A', kind: 'matrix', assumptions: [], rows: 2, cols: 3 },
    ]);
  });

  it('reads its preferences', async () => {
    expect(await createStorage(createVersion1Database()).readPreferences()).toEqual({
      exampleKey: 'example value',
    });
  });

  it('accepts a new step', async () => {
    const storage = createStorage(createVersion1Database());
    const actions = (await launchStore(storage)).getState();
    await actions.openSession('session-1');
    actions.redo();
    actions.commitSteps([createDraft('x**2/2')]);
    await actions.flushWrites();

    expect((await storage.readSession('session-1'))?.steps[4]?.source).toBe('x**2/2');
  });

  it('stores the location of invalid text', async () => {
    const storage = createStorage(createVersion1Database());
    const actions = (await launchStore(storage)).getState();
    const location = {
      source: 'x',
      target: { kind: 'caret', caret: { path: '', index: 1 } },
    } as const;
    await actions.openSession('session-1');
    actions.setInvalidText('2#', location);
    await actions.flushWrites();

    expect((await storage.readSession('session-1'))?.session.invalidTextLocation).toEqual(location);
  });

  it('is migrated by the next call after a failed migration', async () => {
    const database = createVersion1Database();
    const storage = createStorage(database);
    database.onStatement = (sql) => {
      if (sql.startsWith('PRAGMA user_version =')) throw new Error('disk I/O error');
    };
    await expect(storage.listSessions()).rejects.toThrow('disk I/O error');

    database.onStatement = () => {};

    expect((await storage.readSession('session-1'))?.steps).toHaveLength(4);
  });
});

describe('a version 2 database', () => {
  function createVersion2Database() {
    const database = createVersion1Database();
    database.sqlite.exec(VERSION_2_SQL);
    return database;
  }

  it('reads the location of its invalid text', async () => {
    const record = await createStorage(createVersion2Database()).readSession('session-1');

    expect(record?.session.invalidTextLocation).toEqual({
      source: 'a + b + c',
      target: { kind: 'selection', selection: { path: '', range: { start: 0, end: 2 } } },
    });
  });

  it('keeps invalid text whose location is damaged', async () => {
    const database = createVersion2Database();
    database.sqlite.exec("UPDATE sessions SET invalid_text_location = '{'");

    const record = await createStorage(database).readSession('session-1');

    expect(record?.session).toMatchObject({ invalidText: 'x + (', invalidTextLocation: null });
  });
});

describe('a database from a newer version', () => {
  function createNewerDatabase() {
    const database = createVersion1Database();
    database.sqlite.exec('PRAGMA user_version = 99');
    return database;
  }

  it('gives a message that says to update', async () => {
    const store = await launchStore(createStorage(createNewerDatabase()));

    expect(store.getState().listError).toMatch(/newer version of Termwise\. Update the app/);
  });

  it('is never written to', async () => {
    const database = createNewerDatabase();

    await expect(
      createStorage(database).applyWrites([{ kind: 'deleteSession', sessionId: 'session-1' }]),
    ).rejects.toThrow('user_version must be at most');
    expect(countRows(database, 'steps')).toBe(4);
  });
});

describe.each([
  ['source that does not parse', `source = 'x +* ?'`],
  ['truncated JSON', `conditions = '["x'`],
  ['JSON of the wrong shape', `symbols = '[7]'`],
])('a step with %s', (_description, assignment) => {
  async function openDamagedSession() {
    const database = createVersion1Database();
    database.sqlite.exec(`UPDATE steps SET ${assignment} WHERE step_index = 3`);
    const store = await launchStore(createStorage(database));
    await store.getState().openSession('session-1');
    return { database, store };
  }

  it('is unreadable, while the other steps open', async () => {
    const { store } = await openDamagedSession();

    const isReadable = store.getState().open?.steps.map((step) => getStepExpression(step) !== null);
    expect(isReadable).toEqual([true, true, true, false]);
  });

  it('is not rewritten by changes to its session', async () => {
    const { database, store } = await openDamagedSession();
    const readRow = () => database.sqlite.get('SELECT * FROM steps WHERE step_index = 3');
    const damagedRow = readRow();
    const actions = store.getState();

    actions.redo();
    actions.setStepVerdict('step-3', { status: 'checked' });
    actions.commitSteps([createDraft('y')]);
    await actions.renameSession('session-1', 'Renamed');
    await actions.flushWrites();

    expect(listOpenSources(store)?.[4]).toBe('y');
    expect(readRow()).toEqual(damagedRow);
  });
});

it('refuses to open a session with a missing step', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const database = createVersion1Database();
  database.sqlite.exec('DELETE FROM steps WHERE step_index = 1');
  const store = await launchStore(createStorage(database));

  await store.getState().openSession('session-1');

  expect(store.getState().openError).toBe(
    'This device’s storage couldn’t be read. Nothing has been changed.',
  );
});
