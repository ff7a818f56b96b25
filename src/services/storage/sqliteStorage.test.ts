import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeDatabase, type NodeDatabase } from '../../../test/support/nodeDatabase';
import { createDraft, createSeed } from '../../../test/support/sessionFixtures';
import { createMatrixSymbol, createScalar } from '../../../test/support/symbolFixtures';
import { launchTestApp } from '../../../test/support/testApp';
import { enterEditor } from '../../../test/support/typingFixtures';
import { collectComparisons, createComparison } from '../../../test/support/verdictFixtures';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import { createPage } from '../../lib/page/page';
import { getRecord } from '../store/editor/reduceAction';
import { createSqliteStorage } from './sqliteStorage';

/** The fixture of version 2 builds on that of version 1. */
const FIXTURE_NUMBERS = { 1: [1], 2: [1, 2], 3: [3] };

const createStorage = (database: NodeDatabase) => createSqliteStorage(async () => database);

function createFixtureDatabase(version: 1 | 2 | 3, extraSql = '') {
  const database = createNodeDatabase();
  for (const number of FIXTURE_NUMBERS[version]) {
    database.sqlite.exec(readFileSync(`test/fixtures/databaseVersion${number}.sql`, 'utf8'));
  }
  database.sqlite.exec(extraSql);
  return database;
}

async function openFixture(database: NodeDatabase) {
  const app = await launchTestApp(createStorage(database));
  await app.stores.sessions.getState().openSession('session-1');
  return enterEditor(app);
}

function countRows(database: NodeDatabase, table: string) {
  return database.sqlite.all(`SELECT * FROM ${table}`).length;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a new database', () => {
  it('returns a session unchanged after the file is reopened', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'termwise-'));
    const database = createNodeDatabase(join(directory, 'termwise.db'));
    const app = await launchTestApp(createStorage(database));
    const actions = app.stores.sessions.getState();
    const text = `O'Brien"); DROP TABLE steps; -- 🙂`;
    const first = createDraft('x ± 1', { addedConditions: ['x != 0'], label: '{"a": "\\"}' });
    const second = createDraft('Integral(x, x)', { unevaluated: true, remark: text });
    const id = actions.createSession(createSeed(text, [first], [second]));
    const { dispatch, getState, getStepId, changeSource, submit } = enterEditor(app);
    dispatch({ type: 'saveSymbol', symbol: createScalar('x', 'real') });
    dispatch({ type: 'saveSymbol', symbol: createMatrixSymbol('A', 2, 3) });
    dispatch({ type: 'setNote', stepId: getStepId(1), text: `${text}\n\0$x$` });
    dispatch({ type: 'setLabel', stepId: getStepId(2), text: '' });
    dispatch({ type: 'setProblemTitle', stepId: getStepId(2), text });
    dispatch({ type: 'setAngleUnit', angleUnit: 'degrees' });
    dispatch({ type: 'setPractice', isPractice: true });
    dispatch({ type: 'addComparison', key: `x\n${text}`, result: createComparison('differs') });
    dispatch({ type: 'updateSession', fields: { slideshowSecondsPerStep: 0.5 } });
    changeSource('x +* 1');
    submit();
    await actions.flushWrites();
    database.sqlite.close();

    const reopenedDatabase = createNodeDatabase(join(directory, 'termwise.db'));
    const storage = createStorage(reopenedDatabase);
    const [record, summaries] = [await storage.readSession(id), await storage.listSessions()];
    reopenedDatabase.sqlite.close();
    rmSync(directory, { recursive: true });

    expect(record).toEqual(getRecord(getState()));
    expect(summaries).toEqual(app.stores.sessions.getState().summaries);
  });

  it('removes the rows of a deleted session, and no others', async () => {
    const database = createFixtureDatabase(3);
    const actions = (await launchTestApp(createStorage(database))).stores.sessions.getState();
    actions.createSession();

    actions.deleteSession('session-1');
    await actions.flushWrites();

    const tables = ['sessions', 'steps', 'symbols', 'comparisons'];
    expect(tables.map((table) => countRows(database, table))).toEqual([1, 1, 0, 0]);
  });

  it('stores a preference', async () => {
    const storage = createStorage(createNodeDatabase());
    const actions = (await launchTestApp(storage)).stores.sessions.getState();
    actions.setPreference('tip', 'shown');
    actions.setPreference('tip', 'dismissed');
    await actions.flushWrites();

    expect(await storage.readPreferences()).toEqual({ tip: 'dismissed' });
  });
});

describe.each([1, 2] as const)('a version %i database', (version) => {
  const REAL_X = createScalar('x', 'real');
  const readRecord = async (sql?: string) =>
    (await createStorage(createFixtureDatabase(version, sql)).readSession('session-1'))!;

  it('lists its session without counting "Start"', async () => {
    expect(await createStorage(createFixtureDatabase(version)).listSessions()).toEqual([
      {
        id: 'session-1',
        title: 'Roots & “powers”',
        updatedAt: '2027-01-04T09:03:00.000Z',
        lineCount: 3,
        questionSource: 'x**2/x',
      },
    ]);
  });

  it('keeps the current step, the settings and the unfinished text', async () => {
    expect(await readRecord()).toMatchObject({
      session: { createdAt: '2027-01-04T09:00:00.000Z', slideshowSecondsPerStep: 1.5 },
      document: { angleUnit: 'radians', isPractice: false },
      currentIndex: 2,
      typing: { text: 'x + (' },
    });
  });

  it('keeps every field of a step', async () => {
    expect((await readRecord()).document.steps[3]).toMatchObject({
      id: 'step-3',
      source: 'Integral(x, x)',
      label: 'Edit',
      createdAt: '2027-01-04T09:03:00.000Z',
      unevaluated: true,
      operation: { name: 'type', claimsEquivalence: true },
    });
  });

  it('keeps its symbols in order', async () => {
    expect((await readRecord()).document.symbols).toEqual([
      REAL_X,
      { name: 'A', kind: 'matrix', assumptions: [], rows: 2, cols: 3 },
    ]);
  });

  it.each(['checked', 'differs'] as const)(
    'keeps its conditions if the lines are %s',
    async (status) => {
      const { document } = await readRecord();
      const page = createPage(
        document,
        collectComparisons(document, () => status),
      );

      expect([1, 2, 3].map((index) => page.getLine(index).conditions)).toEqual([
        [],
        ['x != 0'],
        ['x != 0'],
      ]);
    },
  );

  it('keeps an assumption away from the steps that predate it', async () => {
    const { document } = await readRecord("UPDATE steps SET symbols = '[]' WHERE step_index = 1");
    const page = createPage(document, new Map());

    expect(page.getLine(1).symbols).not.toContainEqual(REAL_X);
    expect(page.getLine(2).symbols).toContainEqual(REAL_X);
  });

  it('makes an unrelated typed step a change on purpose, in the same problem', async () => {
    const { document } = await readRecord(
      `UPDATE steps SET verdict = '{"status":"unrelated"}' WHERE step_index = 3`,
    );
    const page = createPage(
      document,
      collectComparisons(document, () => 'checked'),
    );

    expect(page.problems).toHaveLength(1);
    expect(page.getLine(3).verdict?.status).toBe('changed');
  });

  it('keeps its preferences', async () => {
    expect(await createStorage(createFixtureDatabase(version)).readPreferences()).toEqual({
      exampleKey: 'example value',
    });
  });

  it('keeps a step with damaged JSON as an unreadable one', async () => {
    const { document } = await readRecord(
      `UPDATE steps SET conditions = '["x' WHERE step_index = 3`,
    );

    expect(document.steps.map(({ source }) => source)).toEqual([
      '0',
      'x**2/x',
      'x',
      '# Integral(x, x)',
    ]);
  });

  it('is migrated by the next call, wherever a migration fails', async () => {
    const expected = await readRecord();
    for (let failingPoint = 1, hasFailed = true; hasFailed; failingPoint += 1) {
      const database = createFixtureDatabase(version);
      const storage = createStorage(database);
      let point = 0;
      database.onStatement = () => {
        if ((point += 1) === failingPoint) throw new Error('disk I/O error');
      };
      hasFailed = await storage.listSessions().then(
        () => false,
        () => true,
      );
      database.onStatement = () => {};

      expect(await storage.readSession('session-1')).toEqual(expected);
    }
  });
});

describe('the unfinished text of a version 2 database', () => {
  it('is typed at its location', async () => {
    const { changeSource, getState } = await openFixture(createFixtureDatabase(2));

    changeSource('y');
    jest.runOnlyPendingTimers();

    expect(getState().typing?.stored?.text).toBe('y + c');
  });

  it('is kept if its location is damaged', async () => {
    const database = createFixtureDatabase(2, "UPDATE sessions SET invalid_text_location = '{'");

    const record = await createStorage(database).readSession('session-1');

    expect(record?.typing).toMatchObject({ text: 'x + (', location: null });
  });
});

describe('a version 3 database', () => {
  it('has the tables that the migrations make', async () => {
    const [fixture, migrated] = [createFixtureDatabase(3), createNodeDatabase()];
    await Promise.all(
      [fixture, migrated].map((database) => createStorage(database).listSessions()),
    );
    const listColumns = ({ sqlite }: NodeDatabase) =>
      sqlite.all(
        `SELECT t.name AS owner, c.* FROM sqlite_schema t, pragma_table_xinfo(t.name) c ORDER BY 1, 2`,
      );

    expect(listColumns(fixture)).toEqual(listColumns(migrated));
  });

  it('opens with its settings and problems', async () => {
    const { document, page } = (await openFixture(createFixtureDatabase(3))).getState();

    expect(document).toMatchObject({
      angleUnit: 'degrees',
      isPractice: true,
      symbols: [{ name: 'A' }],
    });
    expect(page.problems).toMatchObject([
      { kind: 'problem', title: 'Reduce', startIndex: 1 },
      { kind: 'problem', title: null, startIndex: 4 },
    ]);
  });

  it('opens with every detail of a step', async () => {
    const { document } = (await openFixture(createFixtureDatabase(3))).getState();

    expect(document.steps.slice(2, 4)).toMatchObject([
      {
        addedConditions: ['x != 0'],
        note: 'Cancel $x$.',
        customLabel: 'Cancel',
        remark: 'x = 0 is excluded',
      },
      {
        unevaluated: true,
        removedConditions: ['x != 0'],
        resetsConditions: true,
        addedSymbols: [createScalar('x', 'real')],
        removedSymbolNames: ['A'],
        isIntentionalChange: true,
      },
    ]);
  });

  it('opens with its verdicts', async () => {
    const { page } = (await openFixture(createFixtureDatabase(3))).getState();

    expect(page.getLine(2).verdict?.status).toBe('checked');
  });

  it('opens with its unfinished typing, which Discard takes back', async () => {
    const { getState, dispatch, listSources } = await openFixture(createFixtureDatabase(3));
    expect(getState().typing?.error?.text).toBe('y + 1 +* 2');

    dispatch({ type: 'discardTyping' });

    expect(listSources().slice(4)).toEqual(['y']);
  });
});

describe('a database from a newer version', () => {
  const createNewerDatabase = () => createFixtureDatabase(1, 'PRAGMA user_version = 99');

  it('gives a message that says to update', async () => {
    const { stores } = await launchTestApp(createStorage(createNewerDatabase()));

    expect(stores.sessions.getState().listError).toMatch(
      /newer version of Termwise\. Update the app/,
    );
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
  ['truncated JSON', `details = '{"note'`],
  ['JSON of the wrong shape', `details = '{"addedSymbols":[7]}'`],
])('a step with %s', (_description, assignment) => {
  const createDamagedDatabase = () =>
    createFixtureDatabase(3, `UPDATE steps SET ${assignment} WHERE step_index = 3`);

  it('is unreadable, while the other steps open', async () => {
    const { steps } = (await openFixture(createDamagedDatabase())).getState().document;

    expect(steps.filter((step) => !getStepExpression(step))).toEqual([steps[3]]);
  });

  it('is not rewritten by changes to other steps', async () => {
    const database = createDamagedDatabase();
    const { dispatch, stores } = await openFixture(database);
    const readRow = () => database.sqlite.get('SELECT * FROM steps WHERE step_index = 3');
    const damagedRow = readRow();

    dispatch({ type: 'discardTyping' });
    dispatch({ type: 'commitDrafts', drafts: [createDraft('z')] });
    await stores.sessions.getState().flushWrites();

    expect(readRow()).toEqual(damagedRow);
  });
});

it.each([1, 3] as const)(
  'refuses to open a version %i session with a missing step',
  async (version) => {
    jest.spyOn(console, 'warn').mockImplementation();

    const { stores } = await openFixture(
      createFixtureDatabase(version, 'DELETE FROM steps WHERE step_index = 1'),
    );

    expect(stores.sessions.getState().openError).toBe(
      'This device’s storage couldn’t be read. Nothing has been changed.',
    );
  },
);
