import { restartApp } from '../../../../test/support/testApp';
import { advanceToSync, enterEditor, openEditor } from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves at once for the background and goes on with the run', () => {
  const { dispatch, changeSource, getState, listSources } = openEditor();
  changeSource('x + 1');
  dispatch({ type: 'saveTyping' });
  expect(listSources()).toEqual(['0', 'x + 1']);
  expect(getState().mode).toBe('source');
});

it('saves at once when the user leaves the page', () => {
  const { dispatch, changeSource, listSources } = openEditor();
  changeSource('x + 1');
  dispatch({ type: 'leavePage' });
  expect(listSources()).toEqual(['0', 'x + 1']);
});

it('restores no run that had ended', async () => {
  const editor = openEditor();
  editor.changeSource('x + 1');
  editor.submit();
  expect(enterEditor(await restartApp(editor)).getState().typing).toBeNull();
});

describe.each([
  ['an edit', 'startSourceTyping', ['0', 'a', '3*x + 57']],
  ['the next line', 'nextLine', ['0', 'a', '3*x + 57']],
  ['a correction', 'correctLine', ['0', '3*x + 57']],
] as const)('%s that a restart interrupted', (_description, type, expectedSources) => {
  async function restartWhileTyping() {
    const editor = openEditor('a');
    editor.dispatch({ type });
    editor.changeSource('3x + 5');
    advanceToSync();
    return enterEditor(await restartApp(editor));
  }

  it('is amended by further typing', async () => {
    const { typeText, submit, listSources } = await restartWhileTyping();
    typeText('7');
    submit();
    expect(listSources()).toEqual(expectedSources);
  });

  it('is removed by Discard', async () => {
    const { dispatch, listSources } = await restartWhileTyping();
    dispatch({ type: 'discardTyping' });
    expect(listSources()).toEqual(['0', 'a']);
  });

  it('is taken back by Undo', async () => {
    const { dispatch, listSources } = await restartWhileTyping();
    dispatch({ type: 'undo' });
    expect(listSources()).toEqual(['0', 'a']);
  });
});
