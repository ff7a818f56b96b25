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

describe('a name of several letters', () => {
  it('stays one name in the line that a restart interrupted', async () => {
    const editor = openEditor('x');
    editor.dispatch({ type: 'nextLine' });
    editor.changeSource(String.raw`\text{vel} t`);
    advanceToSync();
    const { submit, listSources } = enterEditor(await restartApp(editor));
    submit();
    expect(listSources()).toEqual(['0', 'x', 'vel*t']);
  });

  it('stays one name in an edit that awaited its confirmation at a restart', async () => {
    const editor = openEditor('x', 'y');
    editor.goToStep(1);
    editor.changeSource('Symbol("ab") + 1');
    editor.submit();
    const { submit, dispatch, listSources } = enterEditor(await restartApp(editor));
    submit();
    dispatch({ type: 'answerEarlierLine', answer: 'insertBelow' });
    expect(listSources()).toEqual(['0', 'x', 'ab + 1', 'y']);
  });
});

it('keeps an angle in radians in a session in degrees across a restart', async () => {
  const editor = openEditor('sin(2)');
  editor.dispatch({ type: 'setAngleUnit', angleUnit: 'degrees' });
  editor.dispatch({ type: 'startTyping' });
  editor.typeText('+1');
  advanceToSync();
  const { submit, listSources } = enterEditor(await restartApp(editor));
  submit();
  expect(listSources()).toEqual(['0', 'sin(2)', 'sin(2) + 1']);
});
