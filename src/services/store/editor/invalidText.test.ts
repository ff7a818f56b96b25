import { restartApp } from '../../../../test/support/testApp';
import {
  advanceToSync,
  enterEditor,
  openEditor,
  type TestEditor,
} from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function relaunchEditor(editor: TestEditor): Promise<TestEditor> {
  return enterEditor(await restartApp(editor));
}

async function getRestoredTyping(editor: TestEditor) {
  return (await relaunchEditor(editor)).getState().typing;
}

describe('invalid text', () => {
  function typeInvalidText() {
    const editor = openEditor('x');
    editor.changeSource('x + 1)');
    advanceToSync();
    return editor;
  }

  it('gives a positioned error and no step', () => {
    const { getState, listSources } = typeInvalidText();
    expect(getState().typing?.error).toMatchObject({ text: 'x + 1)', start: 5, end: 6 });
    expect(listSources()).toEqual(['0', 'x']);
  });

  it('keeps the keyboard open on Enter', () => {
    const { getState, submit } = typeInvalidText();
    submit();
    expect(getState().mode).toBe('source');
  });

  it('stays in the field after the keyboard closes', () => {
    const { getState, dispatch } = typeInvalidText();
    dispatch({ type: 'closeKeyboard' });
    expect(getState()).toMatchObject({
      mode: 'off',
      typing: { run: { buffer: { text: 'x + 1)' } } },
    });
  });

  it('stops another action and says why', () => {
    const { getState, dispatch } = typeInvalidText();
    expect(dispatch({ type: 'nextLine' })).toBe(false);
    expect(getState().notice?.message).toBe('Correct or discard what you typed first');
  });

  it('is back when the Editor is opened again', () => {
    const { getState, dispatch } = typeInvalidText();
    dispatch({ type: 'leavePage' });
    dispatch({ type: 'enterPage' });
    expect(getState().typing?.error?.text).toBe('x + 1)');
  });

  it('is back after the app has been ended', async () => {
    const { getState } = await relaunchEditor(typeInvalidText());
    expect(getState()).toMatchObject({ mode: 'off', typing: { error: { text: 'x + 1)' } } });
  });

  it('stays stored after the user leaves the Editor', async () => {
    const editor = typeInvalidText();
    editor.dispatch({ type: 'leavePage' });
    expect((await getRestoredTyping(editor))?.error?.text).toBe('x + 1)');
  });

  it('does not return once it is discarded', async () => {
    const editor = typeInvalidText();
    editor.dispatch({ type: 'discardTyping' });
    expect((await getRestoredTyping(editor))?.error ?? null).toBeNull();
  });

  it('does not return once it is corrected', async () => {
    const editor = typeInvalidText();
    editor.changeSource('x + 1');
    advanceToSync();
    expect((await getRestoredTyping(editor))?.error ?? null).toBeNull();
  });

  it('is back after the app has been ended if it was typed over the whole formula', async () => {
    const editor = openEditor();
    editor.typeText('x + 1)');
    advanceToSync();
    expect((await getRestoredTyping(editor))?.error?.text).toBe('x + 1)');
  });

  it('does not follow the user into another session', () => {
    const { stores, getState, dispatch } = typeInvalidText();
    stores.sessions.getState().createSession();
    dispatch({ type: 'enterPage' });
    expect(getState().typing).toMatchObject({ error: null, run: { buffer: { text: '0' } } });
  });

  it('is discarded together with the fragment that a pause saved', () => {
    const { dispatch, listSources, changeSource } = openEditor();
    for (const text of ['3x + 5', '3x + 5 * / 2 = 7']) {
      changeSource(text);
      advanceToSync();
    }
    dispatch({ type: 'discardTyping' });
    expect(listSources()).toEqual(['0']);
  });
});

describe('invalid text in one part of a formula, after the app has been ended', () => {
  function typeOverPart(source: string, text: string) {
    const editor = openEditor(source);
    editor.select('1');
    editor.typeText(text);
    advanceToSync();
    return editor;
  }

  function correctText({ changeSource, submit, getLastStep }: TestEditor, text: string) {
    changeSource(text);
    submit();
    return getLastStep()?.source;
  }

  it('is back with its error', async () => {
    const typing = await getRestoredTyping(typeOverPart('x*y', 'a + b)'));
    expect(typing?.error?.text).toBe('a + b)');
  });

  it('marks its part', async () => {
    const typing = await getRestoredTyping(typeOverPart('x*y', 'a + b)'));
    expect(typing?.preview?.selection).toEqual({ path: '1' });
  });

  it('adds no step', async () => {
    const { listSources } = await relaunchEditor(typeOverPart('x = 2', '1,5'));
    expect(listSources()).toEqual(['0', 'x = 2']);
  });

  it('replaces its part once it is corrected', async () => {
    const editor = await relaunchEditor(typeOverPart('x*y', 't#'));
    expect(correctText(editor, 't')).toBe('x*t');
  });

  it('is inserted at its caret once it is corrected', async () => {
    const editor = openEditor('x + y');
    editor.dispatch({ type: 'setCaret', caret: { path: '', index: 1 } });
    editor.typeText('2');
    advanceToSync();
    editor.typeText('#');
    advanceToSync();
    expect(correctText(await relaunchEditor(editor), '23')).toBe('x + 23 + y');
  });
});

describe('a fault that is typed on the keypad', () => {
  function typeExtraBracket() {
    const editor = openEditor();
    editor.pressKeys('1 / 2 → x Squared )');
    return editor;
  }

  it('is marked at once, with the cursor after it', () => {
    const preview = typeExtraBracket().getState().typing?.preview;
    expect([preview?.fault, preview?.cursor]).toEqual([
      { path: '2' },
      { path: '2', side: 'after' },
    ]);
  });

  it('is restored as readable text', async () => {
    const editor = typeExtraBracket();
    advanceToSync();
    expect((await getRestoredTyping(editor))?.run.buffer.text).toBe('1/2 x**2)');
  });
});
