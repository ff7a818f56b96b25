import { createDraft, listOpenSources } from '../../../../test/support/sessionFixtures';
import { advanceToSync, openEditor } from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
