import {
  createFixtureDatabase,
  createStorage,
  openFixture,
} from '../../../test/support/databaseFixtures';
import { encodeText, writeRecords } from '../../../test/support/sessionFiles';
import { createScalar } from '../../../test/support/symbolFixtures';
import { collectComparisons } from '../../../test/support/verdictFixtures';
import { createPage } from '../../lib/page/page';
import { readSessionFile } from '../../lib/sessionFile/readSessionFile';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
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

  it('can be backed up and opened again', async () => {
    const record = await readRecord();

    expect(readSessionFile(encodeText(writeRecords([record])))).toEqual([
      { ...record, typing: null },
    ]);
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
