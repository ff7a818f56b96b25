import { createDraft, listOpenSources } from '../../../../test/support/sessionFixtures';
import { createTestApp } from '../../../../test/support/testApp';
import { advanceToSync, openEditor } from '../../../../test/support/typingFixtures';
import type { AppStores } from '../appStores';
import type { TypingState } from '../typingStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens the session of `editor` in new stores on the same storage. */
async function relaunchStores(editor: ReturnType<typeof openEditor>): Promise<AppStores> {
  await editor.getSession().flushWrites();
  const { stores } = createTestApp({ storage: editor.storage });
  await stores.sessions.getState().openSession(editor.getSession().open!.session.id);
  stores.typing.getState().enterEditor();
  return stores;
}

async function relaunchEditor(editor: ReturnType<typeof openEditor>): Promise<TypingState> {
  return (await relaunchStores(editor)).typing.getState();
}

describe('invalid text', () => {
  function typeInvalidText() {
    const editor = openEditor('x');
    editor.getTyping().changeSourceText('x + 1)');
    advanceToSync();
    return editor;
  }

  it('gives a positioned error and no step', () => {
    const { sessionStore, getTyping } = typeInvalidText();
    expect(getTyping().error).toMatchObject({ text: 'x + 1)', start: 5, end: 6 });
    expect(listOpenSources(sessionStore)).toEqual(['0', 'x']);
  });

  it('keeps the keyboard open on Enter', () => {
    const { getTyping } = typeInvalidText();
    getTyping().submitTyping();
    expect(getTyping().mode).toBe('source');
  });

  it('stays in the field after the keyboard closes', () => {
    const { getTyping } = typeInvalidText();
    getTyping().closeKeyboard();
    expect(getTyping()).toMatchObject({ mode: 'off', run: { buffer: { text: 'x + 1)' } } });
  });

  it('stops another action and says why', () => {
    const { getTyping, getEditor } = typeInvalidText();
    expect(getTyping().finishTyping()).toBe(false);
    expect(getEditor().notice?.message).toBe('Correct or discard what you typed first');
  });

  it('survives a step that something else adds', () => {
    const { getSession, getTyping } = typeInvalidText();
    getSession().commitSteps([createDraft('y')]);
    expect(getTyping().run?.buffer.text).toBe('x + 1)');
  });

  it('is cancelled without undoing a step that something else added', () => {
    const { sessionStore, getSession, getTyping } = typeInvalidText();
    getSession().commitSteps([createDraft('y')]);
    getTyping().cancelTyping();
    expect(listOpenSources(sessionStore)).toEqual(['0', 'x', 'y']);
  });

  it('is back when the Editor is opened again', () => {
    const { getTyping } = typeInvalidText();
    getTyping().leaveEditor();
    getTyping().enterEditor();
    expect(getTyping().error?.text).toBe('x + 1)');
  });

  it('is back after the app has been ended', async () => {
    const typingState = await relaunchEditor(typeInvalidText());
    expect(typingState).toMatchObject({ mode: 'off', error: { text: 'x + 1)' } });
  });

  it('stays stored after the user leaves the Editor', async () => {
    const editor = typeInvalidText();
    editor.getTyping().leaveEditor();
    expect((await relaunchEditor(editor)).error?.text).toBe('x + 1)');
  });

  it('does not return once it is discarded', async () => {
    const editor = typeInvalidText();
    editor.getTyping().discardText();
    expect((await relaunchEditor(editor)).error).toBeNull();
  });

  it('does not return once it is corrected', async () => {
    const editor = typeInvalidText();
    editor.getTyping().changeSourceText('x + 1');
    advanceToSync();
    expect((await relaunchEditor(editor)).error).toBeNull();
  });

  it('is back after the app has been ended if it was typed over the whole formula', async () => {
    const editor = openEditor();
    editor.typeText('x + 1)');
    advanceToSync();
    expect((await relaunchEditor(editor)).error?.text).toBe('x + 1)');
  });

  it('is applied only once if it parses when it is restored', () => {
    const { sessionStore, getSession, getTyping } = openEditor('x');
    getTyping().leaveEditor();
    getSession().setInvalidText('x + 1');
    getTyping().enterEditor();
    getSession().commitSteps([createDraft('y')]);
    getTyping().leaveEditor();
    getTyping().enterEditor();
    expect(listOpenSources(sessionStore)).toEqual(['0', 'x', 'x + 1', 'y']);
  });

  it('leaves no unsaved run if it parses when it is restored', () => {
    const { getSession, getTyping } = openEditor('x');
    getTyping().leaveEditor();
    getSession().setInvalidText('x + 1');
    getTyping().enterEditor();
    expect(getTyping()).toMatchObject({ mode: 'off', run: null });
  });

  it('does not follow the user into another session', () => {
    const { getSession, getTyping } = typeInvalidText();
    getSession().createSession();
    getTyping().leaveEditor();
    getTyping().enterEditor();
    expect(getTyping()).toMatchObject({ error: null, run: { buffer: { text: '0' } } });
  });

  it('is discarded without the step that the run saved before it', () => {
    const { sessionStore, getTyping } = openEditor();
    for (const text of ['x + 1', 'x + 1)']) {
      getTyping().changeSourceText(text);
      advanceToSync();
    }
    getTyping().discardText();
    expect(listOpenSources(sessionStore)).toEqual(['0', 'x + 1']);
  });
});

describe('invalid text in one part of a formula, after the app has been ended', () => {
  function typeOverPart(source: string, text: string) {
    const editor = openEditor(source);
    editor.getEditor().select({ path: '1' });
    editor.typeText(text);
    advanceToSync();
    return editor;
  }

  function correctText({ typing, sessions }: AppStores, text: string) {
    typing.getState().changeSourceText(text);
    typing.getState().submitTyping();
    return listOpenSources(sessions)?.at(-1);
  }

  it('is back with its error', async () => {
    const typingState = await relaunchEditor(typeOverPart('x*y', 'a + b)'));
    expect(typingState).toMatchObject({ mode: 'off', error: { text: 'a + b)' } });
  });

  it('marks its part', async () => {
    const typingState = await relaunchEditor(typeOverPart('x*y', 'a + b)'));
    expect(typingState.preview?.selection).toEqual({ path: '1' });
  });

  it('adds no step', async () => {
    const { sessions } = await relaunchStores(typeOverPart('x = 2', '1,5'));
    expect(listOpenSources(sessions)).toEqual(['0', 'x = 2']);
  });

  it('replaces its part once it is corrected', async () => {
    const stores = await relaunchStores(typeOverPart('x*y', 't#'));
    expect(correctText(stores, 't')).toBe('x*t');
  });

  it('is inserted at its caret once it is corrected', async () => {
    const editor = openEditor('x + y');
    editor.getEditor().setCaret({ path: '', index: 1 });
    editor.typeText('2');
    advanceToSync();
    editor.typeText('#');
    advanceToSync();
    expect(correctText(await relaunchStores(editor), '23')).toBe('x + 23 + y');
  });
});
