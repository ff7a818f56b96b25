import {
  advanceToSync,
  getPreviewSource,
  openEditor,
  type TestEditor,
} from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('typing in the formula', () => {
  it('opens the keypad in a new session, with its 0 selected', () => {
    const { getState } = openEditor();
    expect(getState()).toMatchObject({
      mode: 'formula',
      typing: { preview: { selection: { path: '' } } },
    });
  });

  it('does not wrap the 0 of a new session in a template', () => {
    const { getState, pressKeys } = openEditor();
    pressKeys('√');
    expect(getPreviewSource(getState())).toBe('sqrt(□)');
  });

  it('leaves no step in a new session if everything typed is deleted', () => {
    const { listSources, pressKeys } = openEditor();
    for (const key of ['7', '⌫']) {
      pressKeys(key);
      advanceToSync();
    }
    expect(listSources()).toEqual(['0']);
  });

  it('previews a key typed over the selection at once', () => {
    const { getState, select, typeText } = openEditor('x + y');
    select('1');
    typeText('z');
    expect(getPreviewSource(getState())).toBe('x + z');
  });

  it('makes one step of a run with pauses', () => {
    const { listSources, getLastStep, select, typeText } = openEditor('x*y');
    select('1');
    for (const text of ['a', '+', 'b']) {
      typeText(text);
      advanceToSync();
    }
    expect(listSources()).toEqual(['0', 'x*y', 'x*(a + b)']);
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
    source.changeSource(text);
    advanceToSync();
    expect(formula.listSources()).toEqual(['0', source.listSources()[1]]);
  });

  it('closes a bracket from the keyboard around a fraction from the keypad', () => {
    const { getState, pressKeys, typeText } = openEditor();
    typeText('2(x+1');
    pressKeys('/');
    typeText('y(y+1))^2');
    expect(getPreviewSource(getState())).toBe('2*(x + 1/(y*(y + 1)))**2');
  });

  it('keeps the selection if nothing was typed', () => {
    const { getState, dispatch, select, submit } = openEditor('x + y');
    select('1');
    dispatch({ type: 'startTyping' });
    submit();
    expect(getState().selection).toEqual({ path: '1' });
  });

  it('moves invalid text to the source field, for the same target', () => {
    const { dispatch, getLastStep, select, changeSource, submit, typeText } = openEditor('x*y');
    select('1');
    typeText('2 3');
    dispatch({ type: 'startSourceTyping' });
    changeSource('2 + 3');
    submit();
    expect(getLastStep()?.source).toBe('x*(2 + 3)');
  });
});

describe('a name that a hint made of several letters', () => {
  function typeName(): TestEditor {
    const editor = openEditor('x + 1');
    editor.select('0');
    editor.typeText('ab');
    advanceToSync();
    editor.dispatch({ type: 'applyHint', hint: editor.getState().hints[0]! });
    return editor;
  }

  it('stays one name when the typing goes on in the source field', () => {
    const { dispatch, submit, listSources } = typeName();
    dispatch({ type: 'startSourceTyping' });
    submit();
    expect(listSources().at(-1)).toBe('ab + 1');
  });

  it('stays one name when the cursor leaves the typed part', () => {
    const { pressKeys, submit, listSources } = typeName();
    pressKeys('→');
    submit();
    expect(listSources().at(-1)).toBe('ab + 1');
  });
});
