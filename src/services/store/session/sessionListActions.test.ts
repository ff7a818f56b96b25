import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import {
  createDraft,
  launchStore,
  listOpenSources,
  listTitles,
} from '../../../../test/support/sessionFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Stores a session for each title, a second apart, and relaunches with none of them open. */
async function launchWithSessions(...titles: string[]) {
  const storage = createMemoryStorage();
  const firstLaunch = (await launchStore(storage)).getState();
  const ids = titles.map((title) => {
    const id = firstLaunch.createSession({ title, drafts: [createDraft(title.toLowerCase())] });
    jest.advanceTimersByTime(1000);
    return id;
  });
  await firstLaunch.flushWrites();
  const store = await launchStore(storage);
  return { storage, store, actions: store.getState(), ids };
}

it('starts a session with the step "0", labelled "Start"', async () => {
  const store = await launchStore();

  store.getState().createSession();

  expect(store.getState().open?.steps).toMatchObject([{ index: 0, source: '0', label: 'Start' }]);
});

it('gives new sessions distinct titles', async () => {
  const store = await launchStore();

  store.getState().createSession();
  store.getState().createSession();

  expect(listTitles(store)).toEqual(['Session 2', 'Session 1']);
});

it('lists the most recently edited session first', async () => {
  const { store, actions, ids } = await launchWithSessions('A', 'B', 'C');
  await actions.openSession(ids[0]!);

  actions.commitSteps([createDraft('x')]);

  expect(listTitles(store)).toEqual(['A', 'C', 'B']);
});

it('keeps a session that is created while the list loads', async () => {
  const { store, actions } = await launchWithSessions('A');

  const loading = actions.loadSessions();
  actions.createSession();
  await loading;

  expect(listTitles(store)).toEqual(['Session 1', 'A']);
});

it('opens the session that was requested last', async () => {
  const { store, actions, ids } = await launchWithSessions('A', 'B');

  await Promise.all(ids.map((id) => actions.openSession(id)));

  expect(store.getState().open?.session.title).toBe('B');
});

it('reports a session that does not exist', async () => {
  const store = await launchStore();

  await store.getState().openSession('missing');

  expect(store.getState().openError).toBe('This session no longer exists.');
});

it('renames a session that is not open', async () => {
  const { storage, actions, ids } = await launchWithSessions('A');

  await actions.renameSession(ids[0]!, '  Week 3\nhomework ');
  await actions.flushWrites();

  expect(listTitles(await launchStore(storage))).toEqual(['Week 3 homework']);
});

it('refuses an empty title', async () => {
  const { store, actions, ids } = await launchWithSessions('A');

  expect(await actions.renameSession(ids[0]!, ' ')).toBe('Enter a title');
  expect(listTitles(store)).toEqual(['A']);
});

it('makes a duplicate that is independent of the original', async () => {
  const { store, actions, ids } = await launchWithSessions('A');
  await actions.duplicateSession(ids[0]!);

  actions.deleteSession(ids[0]!);
  await actions.flushWrites();
  await actions.openSession(store.getState().summaries[0]!.id);

  expect(listTitles(store)).toEqual(['A copy']);
  expect(listOpenSources(store)).toEqual(['0', 'a']);
});

it('closes a session when it is deleted', async () => {
  const store = await launchStore();

  store.getState().deleteSession(store.getState().createSession());

  expect(store.getState()).toMatchObject({ open: null, summaries: [] });
});
