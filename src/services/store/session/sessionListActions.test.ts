import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { createDraft, createSeed } from '../../../../test/support/sessionFixtures';
import {
  launchTestApp,
  listSources,
  listTitles,
  restartApp,
  type TestApp,
} from '../../../../test/support/testApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Stores a session for each title, a second apart, and relaunches with none of them open. */
async function launchWithSessions(...titles: string[]) {
  const storage = createMemoryStorage();
  const firstLaunch = (await launchTestApp(storage)).stores.sessions.getState();
  const ids = titles.map((title) => {
    const id = firstLaunch.createSession(createSeed(title, [title.toLowerCase()]));
    jest.advanceTimersByTime(1000);
    return id;
  });
  await firstLaunch.flushWrites();
  const app = await launchTestApp(storage);
  const { sessions, editor } = app.stores;
  return { app, sessions, editor, actions: sessions.getState(), ids };
}

it('starts a session with the step "0", labelled "Start"', async () => {
  const { actions, editor } = await launchWithSessions();

  actions.createSession();

  expect(editor.getState().document.steps).toMatchObject([{ source: '0', label: 'Start' }]);
});

it('gives new sessions distinct titles', async () => {
  const { app, actions } = await launchWithSessions();

  actions.createSession();
  actions.createSession();

  expect(listTitles(app)).toEqual(['Session 2', 'Session 1']);
});

describe('an untitled session', () => {
  async function startSession(question: string) {
    const launch = await launchWithSessions();
    const id = launch.actions.createSession();
    const { dispatch } = launch.editor.getState();
    dispatch({ type: 'changeSourceText', text: question });
    dispatch({ type: 'submitTyping' });
    return { ...launch, id };
  }

  function correctLine({ stores }: TestApp, text: string) {
    const { dispatch } = stores.editor.getState();
    dispatch({ type: 'correctLine' });
    dispatch({ type: 'changeSourceText', text });
    dispatch({ type: 'submitTyping' });
  }

  it('is named from its question, not from a later line', async () => {
    const { app, editor } = await startSession('x^2 = 4');

    editor.getState().dispatch({ type: 'commitDrafts', drafts: [createDraft('x = 2')] });

    expect(listTitles(await restartApp(app))).toEqual(['x² = 4']);
  });

  it('keeps its title while the question is being typed', async () => {
    const { app, actions, editor } = await launchWithSessions();
    actions.createSession();

    editor.getState().dispatch({ type: 'changeSourceText', text: 'x^2' });
    jest.runOnlyPendingTimers();

    expect(listTitles(app)).toEqual(['Session 1']);
  });

  it('follows a correction of its question', async () => {
    const app = await restartApp((await startSession('x^2 = 4')).app);

    correctLine(app, 'x^2 = 9');

    expect(listTitles(app)).toEqual(['x² = 9']);
  });

  it('keeps the title that the user gives it', async () => {
    const { app, actions, id } = await startSession('x^2 = 4');
    await actions.renameSession(id, 'Session 2');

    correctLine(app, 'x^2 = 9');

    expect(listTitles(app)).toEqual(['Session 2']);
  });
});

it('starts a new session in Practice if the last switch turned it on', async () => {
  const { app, actions, editor } = await launchWithSessions();
  actions.createSession();
  editor.getState().dispatch({ type: 'setPractice', isPractice: true });
  const { stores } = await restartApp(app);

  stores.sessions.getState().createSession();

  expect(stores.editor.getState().document.isPractice).toBe(true);
});

it('lists the most recently edited session first', async () => {
  const { app, actions, editor, ids } = await launchWithSessions('A', 'B', 'C');
  await actions.openSession(ids[0]!);

  editor.getState().dispatch({ type: 'commitDrafts', drafts: [createDraft('x')] });

  expect(listTitles(app)).toEqual(['A', 'C', 'B']);
});

it('counts neither "Start" nor an empty line', async () => {
  const { sessions, actions, editor, ids } = await launchWithSessions('A');
  await actions.openSession(ids[0]!);

  editor.getState().dispatch({ type: 'newProblem' });

  expect(sessions.getState().summaries).toMatchObject([{ lineCount: 1, questionSource: 'a' }]);
});

it('keeps a session that is created while the list loads', async () => {
  const { app, actions } = await launchWithSessions('A');

  const loading = actions.loadSessions();
  actions.createSession();
  await loading;

  expect(listTitles(app)).toEqual(['Session 1', 'A']);
});

it('opens the session that was requested last', async () => {
  const { editor, actions, ids } = await launchWithSessions('A', 'B');

  await Promise.all(ids.map((id) => actions.openSession(id)));

  expect(editor.getState().session?.title).toBe('B');
});

it('reports a session that does not exist', async () => {
  const { sessions, actions } = await launchWithSessions();

  await actions.openSession('missing');

  expect(sessions.getState().openError).toBe('This session no longer exists.');
});

it.each([false, true])('renames a session whose being open is %s', async (isOpen) => {
  const { app, actions, ids } = await launchWithSessions('A');
  if (isOpen) await actions.openSession(ids[0]!);

  await actions.renameSession(ids[0]!, '  Week 3\nhomework ');

  expect(listTitles(await restartApp(app))).toEqual(['Week 3 homework']);
});

it('refuses an empty title', async () => {
  const { app, actions, ids } = await launchWithSessions('A');

  expect(await actions.renameSession(ids[0]!, ' ')).toBe('Enter a title');
  expect(listTitles(app)).toEqual(['A']);
});

it('makes a duplicate that is independent of the original', async () => {
  const { app, sessions, actions, ids } = await launchWithSessions('A');
  await actions.duplicateSession(ids[0]!);

  actions.deleteSession(ids[0]!);
  await actions.flushWrites();
  await actions.openSession(sessions.getState().summaries[0]!.id);

  expect(listTitles(app)).toEqual(['Copy of A']);
  expect(listSources(app)).toEqual(['0', 'a']);
});

it('closes a session when it is deleted', async () => {
  const { app, editor, actions } = await launchWithSessions();

  actions.deleteSession(actions.createSession());

  expect(editor.getState().session).toBeNull();
  expect(listTitles(app)).toEqual([]);
});
