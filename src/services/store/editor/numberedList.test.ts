import { openEditor, type TestEditor } from '../../../../test/support/typingFixtures';

const LIST = '1. 2x = 4\n2. x + 1 = 3\n3. 5x = 10';
const SOURCES = ['2*x = 4', 'x + 1 = 3', '5*x = 10'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function pressPaste({ services, getState }: TestEditor) {
  await services.clipboard.setText(LIST);
  await getState().paste();
}

describe.each([
  ['with the Paste button', pressPaste],
  ['into the source field', ({ changeSource }: TestEditor) => changeSource(LIST)],
])('a numbered list that is pasted %s', (_description, pasteList) => {
  it('makes no step while its question is open', async () => {
    const editor = openEditor();
    await pasteList(editor);
    jest.runAllTimers();
    expect(editor.getState().question?.kind).toBe('numberedList');
    expect(editor.listSources()).toEqual(['0']);
  });

  it.each([[[]], [['a']]])('becomes a problem for each item after the lines %j', async (lines) => {
    const editor = openEditor(...lines);
    await pasteList(editor);
    editor.dispatch({ type: 'answerNumberedList' });
    expect(editor.listSources()).toEqual(['0', ...lines, ...SOURCES]);
    expect(editor.getState().page.problems).toHaveLength(lines.length + 3);
  });

  it('is taken back by one Undo', async () => {
    const editor = openEditor('a');
    await pasteList(editor);
    editor.dispatch({ type: 'answerNumberedList' });
    editor.dispatch({ type: 'undo' });
    expect(editor.listSources()).toEqual(['0', 'a']);
  });

  it('can stay one formula', async () => {
    const editor = openEditor();
    await pasteList(editor);
    editor.dispatch({ type: 'cancelQuestion' });
    editor.submit();
    expect(editor.listSources()).toEqual(['0', SOURCES.join(', ')]);
  });
});
