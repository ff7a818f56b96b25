import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  countRows,
  createFixtureDatabase,
  createStorage,
} from '../../../test/support/databaseFixtures';
import { createNodeDatabase } from '../../../test/support/nodeDatabase';
import { encodeText, readVersion1Text } from '../../../test/support/sessionFiles';
import { createDraft, createSeed } from '../../../test/support/sessionFixtures';
import { createMatrixSymbol, createScalar } from '../../../test/support/symbolFixtures';
import { launchTestApp } from '../../../test/support/testApp';
import { enterEditor } from '../../../test/support/typingFixtures';
import { createComparison } from '../../../test/support/verdictFixtures';
import { listSearchableSteps } from '../../lib/document/sessionSearch';
import { readSessionFile } from '../../lib/sessionFile/readSessionFile';
import { getRecord } from '../store/editor/reduceAction';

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

  it('gives search the steps that the session has', async () => {
    const storage = createStorage(createFixtureDatabase(3));
    const { document } = (await storage.readSession('session-1'))!;

    expect(await storage.readSearchableSteps()).toEqual(
      new Map([['session-1', listSearchableSteps(document.steps)]]),
    );
  });

  it('remembers that a session is untitled', async () => {
    const storage = createStorage(createNodeDatabase());
    const actions = (await launchTestApp(storage)).stores.sessions.getState();
    const id = actions.createSession();
    await actions.flushWrites();

    expect((await storage.readSession(id))?.session.isUntitled).toBe(true);
  });

  it('returns sessions unchanged that were added together', async () => {
    const storage = createStorage(createNodeDatabase());
    const records = readSessionFile(encodeText(readVersion1Text()));

    await storage.addSessions(records);

    expect(await storage.readSessions(['session-1', 'session-2'])).toEqual(records);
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
