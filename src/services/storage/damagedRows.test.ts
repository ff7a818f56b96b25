import {
  createFixtureDatabase,
  createStorage,
  openFixture,
} from '../../../test/support/databaseFixtures';
import { CHANGE_CONTEXT, createDraft, createSnapshot } from '../../../test/support/sessionFixtures';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import { createRecord } from '../../lib/document/sessionRecord';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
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

  it('leaves the other steps searchable', async () => {
    const stepsById = await createStorage(createDamagedDatabase()).readSearchableSteps();

    expect(stepsById.get('session-1')?.[2]).toEqual(['x', 'Cancel · Cancel $x$.']);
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

it('leaves a session with a missing step out of several that are read together', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = createStorage(createFixtureDatabase(3, 'DELETE FROM steps WHERE step_index = 1'));
  const record = createRecord('Whole', createSnapshot(['x']), CHANGE_CONTEXT);
  await storage.addSessions([record]);

  expect(await storage.readSessions(['session-1', record.session.id])).toEqual([record]);
});
