import { createDraft, listOpenSources, listTitles } from '../../../test/support/sessionFixtures';
import { createTestApp } from '../../../test/support/testApp';
import { openEditor } from '../../../test/support/typingFixtures';
import { printSource } from '../../lib/expression/printSource';
import { SYNC_DELAY_MS } from './typing/typingRunner';
import type { TypingState } from './typingStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceToSync = (): void => jest.advanceTimersByTime(SYNC_DELAY_MS);
const getPreviewSource = ({ preview }: TypingState): string | null =>
  preview && printSource(preview.expression);

/** Opens the session of `editor` in new stores on the same storage. */
async function relaunchEditor(editor: ReturnType<typeof openEditor>): Promise<TypingState> {
  await editor.getSession().flushWrites();
  const { sessions, typing } = createTestApp({ storage: editor.storage }).stores;
  await sessions.getState().openSession(editor.getSession().open!.session.id);
  typing.getState().enterEditor();
  return typing.getState();
}

describe('the source line', () => {
  it('adds a step 400 ms after the last keystroke', () => {
    const { sessionStore, getTyping } = openEditor();
    getTyping().changeSourceText('x');
    jest.advanceTimersByTime(399);
    getTyping().changeSourceText('x^2');
    jest.advanceTimersByTime(399);
    expect(listOpenSources(sessionStore)).toEqual(['0']);
    jest.advanceTimersByTime(1);
    expect(listOpenSources(sessionStore)).toEqual(['0', 'x**2']);
  });

  it('amends the step at later pauses of the same run', () => {
    const { sessionStore, getTyping } = openEditor();
    for (const text of ['x', 'x+1', 'x+12']) {
      getTyping().changeSourceText(text);
      advanceToSync();
    }
    expect(listOpenSources(sessionStore)).toEqual(['0', 'x + 12']);
  });

  it('adds another step after the run has ended', () => {
    const { sessionStore, getTyping } = openEditor();
    for (const text of ['x', 'x+1']) {
      getTyping().changeSourceText(text);
      getTyping().submitTyping();
    }
    expect(listOpenSources(sessionStore)).toEqual(['0', 'x', 'x + 1']);
  });

  it('keeps the text as typed while the run lasts', () => {
    const { getTyping } = openEditor();
    getTyping().changeSourceText('2x^2');
    advanceToSync();
    expect(getTyping().run?.buffer.text).toBe('2x^2');
  });

  it('leaves no step if the text returns to the formula', () => {
    const { sessionStore, getTyping } = openEditor('x + 1');
    for (const text of ['x + 12', 'x+1']) {
      getTyping().changeSourceText(text);
      advanceToSync();
    }
    expect(listOpenSources(sessionStore)).toEqual(['0', 'x + 1']);
  });

  it('removes the step of a cancelled run', () => {
    const { sessionStore, getTyping } = openEditor('x');
    getTyping().changeSourceText('x + 1');
    advanceToSync();
    getTyping().cancelTyping();
    expect(listOpenSources(sessionStore)).toEqual(['0', 'x']);
  });

  it('inserts keypad keys at the cursor as plain text', () => {
    const { getTyping, pressKeys } = openEditor('x + 1');
    getTyping().startSourceTyping();
    getTyping().changeSourceSelection({ start: 1, end: 1 });
    pressKeys('^ 2');
    expect(getTyping().run?.buffer.text).toBe('x^2 + 1');
    expect(getTyping().requestedSelection).toEqual({ start: 3, end: 3 });
  });

  it.each([
    ['x + 2', ['x != 0']],
    ['y + 2', []],
  ])('gives %s typed over x + 1 the conditions %j', (text, expectedConditions) => {
    const { getSession, getTyping, getLastStep } = openEditor();
    getSession().commitSteps([createDraft('x + 1', { addedConditions: ['x != 0'] })]);
    getTyping().changeSourceText(text);
    advanceToSync();
    expect(getLastStep()?.conditions).toEqual(expectedConditions);
  });

  it('amends the step when a hint is applied after the run', () => {
    const { sessionStore, getTyping } = openEditor();
    getTyping().changeSourceText('1/2x');
    getTyping().submitTyping();
    getTyping().applyHint(getTyping().hints[0]!);
    expect(listOpenSources(sessionStore)).toEqual(['0', '1/(2*x)']);
  });
});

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

describe('typing from an earlier step', () => {
  function typeFromEarlierStep() {
    const editor = openEditor('a', 'b');
    editor.getSession().undo();
    editor.getTyping().changeSourceText('a + 1');
    advanceToSync();
    return editor;
  }

  it('only previews until the run ends', () => {
    const { getSession, getTyping } = typeFromEarlierStep();
    expect(getPreviewSource(getTyping())).toBe('a + 1');
    expect(getSession().pendingCommit).toBeNull();
  });

  it('ends the run once the truncation is confirmed', () => {
    const { sessionStore, getSession, getTyping } = typeFromEarlierStep();
    getTyping().submitTyping();
    getSession().confirmTruncation({ keepsCopy: false });
    expect(listOpenSources(sessionStore)).toEqual(['0', 'a', 'a + 1']);
    expect(getTyping()).toMatchObject({ mode: 'off', run: null, preview: null });
  });

  it('carries typing from the formula into the source field without asking', () => {
    const { getSession, getTyping, pressKeys } = openEditor('a', 'b');
    getSession().undo();
    pressKeys('+ 1');
    getTyping().startSourceTyping();
    expect(getTyping().run?.buffer.text).toBe('a + 1');
    expect(getSession().pendingCommit).toBeNull();
  });

  it('keeps the text if the confirmation is cancelled', () => {
    const { getSession, getTyping } = typeFromEarlierStep();
    getTyping().submitTyping();
    getSession().cancelPendingCommit();
    expect(getTyping().run?.buffer.text).toBe('a + 1');
  });

  it('keeps the text if the confirmation is cancelled after the Editor was left', () => {
    const { getSession, getTyping } = typeFromEarlierStep();
    getTyping().leaveEditor();
    getTyping().enterEditor();
    getSession().cancelPendingCommit();
    expect(getTyping().run?.buffer.text).toBe('a + 1');
  });

  it.each(['saveForBackground', 'leaveEditor'] as const)(
    'backs the text up on %s and keeps the later steps',
    (action) => {
      const { sessionStore, getSession, getTyping } = typeFromEarlierStep();
      getTyping()[action]();
      expect(listOpenSources(sessionStore)).toEqual(['0', 'a', 'b']);
      expect(listTitles(sessionStore)).toHaveLength(2);
      expect(getSession().summaries.map(({ currentSource }) => currentSource)).toContain('a + 1');
    },
  );
});

describe('typing in the formula', () => {
  it('opens the keypad in a new session, with its 0 selected', () => {
    const { getTyping } = openEditor();
    expect(getTyping()).toMatchObject({ mode: 'formula', preview: { selection: { path: '' } } });
  });

  it('does not wrap the 0 of a new session in a template', () => {
    const { getTyping, pressKeys } = openEditor();
    pressKeys('√');
    expect(getPreviewSource(getTyping())).toBe('sqrt(□)');
  });

  it('leaves no step in a new session if everything typed is deleted', () => {
    const { sessionStore, pressKeys } = openEditor();
    for (const key of ['7', '⌫']) {
      pressKeys(key);
      advanceToSync();
    }
    expect(listOpenSources(sessionStore)).toEqual(['0']);
  });

  it('previews a key typed over the selection at once', () => {
    const { getEditor, getTyping, typeText } = openEditor('x + y');
    getEditor().select({ path: '1' });
    typeText('z');
    expect(getPreviewSource(getTyping())).toBe('x + z');
  });

  it('makes one step of a run with pauses', () => {
    const { sessionStore, getEditor, getLastStep, typeText } = openEditor('x*y');
    getEditor().select({ path: '1' });
    for (const text of ['a', '+', 'b']) {
      typeText(text);
      advanceToSync();
    }
    expect(listOpenSources(sessionStore)).toEqual(['0', 'x*y', 'x*(a + b)']);
    expect(getLastStep()?.label).toBe('Replace y with a + b');
  });

  it.each([
    'x**2 + 2*x + 1',
    'sin(x)/2 = (a+b)(a-b)',
    'x >= 1/2 + y',
    'Integral(x, (x, 0, 1))',
    'x != 5!',
  ])('reads %s from a keyboard as the source line does', (text) => {
    const [formula, source] = [openEditor(), openEditor()];
    formula.typeText(text);
    source.getTyping().changeSourceText(text);
    advanceToSync();
    expect(formula.getLastStep()).toMatchObject({ index: 1, source: source.getLastStep()?.source });
  });

  it('closes a bracket from the keyboard around a fraction from the keypad', () => {
    const { getTyping, pressKeys, typeText } = openEditor();
    typeText('2(x+1');
    pressKeys('/');
    typeText('y(y+1))^2');
    expect(getPreviewSource(getTyping())).toBe('2*(x + 1/(y*(y + 1)))**2');
  });

  it('keeps the selection if nothing was typed', () => {
    const { getEditor, getTyping } = openEditor('x + y');
    getEditor().select({ path: '1' });
    getTyping().startTyping();
    getTyping().finishTyping();
    expect(getEditor().selection).toEqual({ path: '1' });
  });

  it('moves invalid text to the source field, for the same target', () => {
    const { getEditor, getTyping, getLastStep, typeText } = openEditor('x*y');
    getEditor().select({ path: '1' });
    typeText('2 3');
    getTyping().startSourceTyping();
    getTyping().changeSourceText('2 + 3');
    getTyping().submitTyping();
    expect(getLastStep()?.source).toBe('x*(2 + 3)');
  });
});

it('saves at once for the background and goes on with the run', () => {
  const { sessionStore, getTyping } = openEditor();
  getTyping().changeSourceText('x + 1');
  getTyping().saveForBackground();
  expect(listOpenSources(sessionStore)).toEqual(['0', 'x + 1']);
  expect(getTyping().mode).toBe('source');
});

it('saves at once when the user leaves the Editor', () => {
  const { sessionStore, getTyping } = openEditor();
  getTyping().changeSourceText('x + 1');
  getTyping().leaveEditor();
  expect(listOpenSources(sessionStore)).toEqual(['0', 'x + 1']);
});
