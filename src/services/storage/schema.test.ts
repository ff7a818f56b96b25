import {
  countRows,
  createFixtureDatabase,
  createStorage,
  openFixture,
} from '../../../test/support/databaseFixtures';
import { createNodeDatabase, type NodeDatabase } from '../../../test/support/nodeDatabase';
import { createScalar } from '../../../test/support/symbolFixtures';
import { launchTestApp } from '../../../test/support/testApp';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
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
