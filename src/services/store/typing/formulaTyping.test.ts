import { listOpenSources } from '../../../../test/support/sessionFixtures';
import {
  advanceToSync,
  getPreviewSource,
  openEditor,
} from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
