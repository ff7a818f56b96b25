import { advanceToSync, openEditor } from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the source line', () => {
  it('adds a step 400 ms after the last keystroke', () => {
    const { listSources, changeSource } = openEditor();
    changeSource('x');
    jest.advanceTimersByTime(399);
    changeSource('x^2');
    jest.advanceTimersByTime(399);
    expect(listSources()).toEqual(['0']);
    jest.advanceTimersByTime(1);
    expect(listSources()).toEqual(['0', 'x**2']);
  });

  it('amends the step at later pauses of the same run', () => {
    const { listSources, changeSource } = openEditor();
    for (const text of ['x', 'x+1', 'x+12']) {
      changeSource(text);
      advanceToSync();
    }
    expect(listSources()).toEqual(['0', 'x + 12']);
  });

  it('adds another step after the run has ended', () => {
    const { listSources, changeSource, submit } = openEditor();
    for (const text of ['x', 'x+1']) {
      changeSource(text);
      submit();
    }
    expect(listSources()).toEqual(['0', 'x', 'x + 1']);
  });

  it('keeps the text as typed while the run lasts', () => {
    const { getState, changeSource } = openEditor();
    changeSource('2x^2');
    advanceToSync();
    expect(getState().typing?.run?.buffer.text).toBe('2x^2');
  });

  it('leaves no step if the text returns to the formula', () => {
    const { listSources, changeSource } = openEditor('x + 1');
    for (const text of ['x + 12', 'x+1']) {
      changeSource(text);
      advanceToSync();
    }
    expect(listSources()).toEqual(['0', 'x + 1']);
  });

  it('removes the step of a cancelled run', () => {
    const { dispatch, listSources, changeSource } = openEditor('x');
    changeSource('x + 1');
    advanceToSync();
    dispatch({ type: 'discardTyping' });
    expect(listSources()).toEqual(['0', 'x']);
  });

  it('inserts keypad keys at the cursor as plain text', () => {
    const { getState, dispatch, pressKeys } = openEditor('x + 1');
    dispatch({ type: 'startSourceTyping' });
    dispatch({ type: 'changeSourceSelection', selection: { start: 1, end: 1 } });
    pressKeys('^ 2');
    expect(getState().typing?.run?.buffer.text).toBe('x^2 + 1');
    expect(getState().typing?.requestedSelection).toEqual({ start: 3, end: 3 });
  });

  it('amends the step when a hint is applied after the run', () => {
    const { getState, dispatch, listSources, changeSource, submit } = openEditor();
    changeSource('1/2x');
    submit();
    dispatch({ type: 'applyHint', hint: getState().hints[0]! });
    expect(listSources()).toEqual(['0', '1/(2*x)']);
  });
});
