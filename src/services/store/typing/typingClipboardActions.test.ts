import { listOpenSources } from '../../../../test/support/sessionFixtures';
import { createScalar } from '../../../../test/support/symbolFixtures';
import { openEditor } from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('copies the source of the selection', async () => {
  const { clipboard, getEditor, getTyping } = openEditor('x**2 + 1');
  getEditor().select({ path: '0' });
  await getTyping().copySelection();
  expect(await clipboard.getText()).toBe('x**2');
});

it('copies the whole formula if nothing is selected', async () => {
  const { clipboard, getTyping } = openEditor('x**2 + 1');
  await getTyping().copySelection();
  expect(await clipboard.getText()).toBe('x**2 + 1');
});

it('pastes over the selection as one labelled step, in brackets where needed', async () => {
  const { clipboard, getEditor, getTyping, getLastStep } = openEditor('x*y');
  await clipboard.setText('a+b');
  getEditor().select({ path: '1' });
  await getTyping().paste();
  expect(getLastStep()).toMatchObject({ index: 2, source: 'x*(a + b)', label: 'Paste a + b' });
});

it('reads pasted LaTeX', async () => {
  const { clipboard, getTyping, getLastStep } = openEditor();
  await clipboard.setText('\\frac{x+1}{2}');
  await getTyping().paste();
  expect(getLastStep()?.source).toBe('(x + 1)/2');
});

it('pastes at the cursor while the user types', async () => {
  const { clipboard, getTyping } = openEditor();
  await clipboard.setText('y^2');
  getTyping().changeSourceText('x + ');
  await getTyping().paste();
  expect(getTyping().run?.buffer.text).toBe('x + y^2');
});

it('reports text that is not a formula and adds no step', async () => {
  const { sessionStore, clipboard, getEditor, getTyping } = openEditor('x');
  await clipboard.setText('x + 1)');
  await getTyping().paste();
  expect(getEditor().notice).toEqual({
    tone: 'error',
    message: expect.stringContaining('closing bracket'),
  });
  expect(listOpenSources(sessionStore)).toEqual(['0', 'x']);
});

it('reports an empty clipboard', async () => {
  const { getEditor, getTyping } = openEditor('x');
  await getTyping().paste();
  expect(getEditor().notice?.message).toMatch(/^Nothing to paste/);
});

it('pastes the in-memory item if the system clipboard cannot be read', async () => {
  const { clipboard, getEditor, getTyping, getLastStep } = openEditor('x + y');
  await getTyping().copySelection();
  jest.spyOn(clipboard, 'getText').mockRejectedValue(new Error('permission denied'));
  getEditor().select({ path: '0' });
  await getTyping().paste();
  expect(getLastStep()?.source).toBe('x + y + y');
});

it('keeps a copied imaginary unit apart from the index of a sum', async () => {
  const { getEditor, getTyping, getLastStep } = openEditor('i + Sum(n, (i, 1, 3))');
  getEditor().select({ path: '0' });
  await getTyping().copySelection();
  getEditor().select({ path: '1.0' });
  await getTyping().paste();
  expect(getLastStep()?.source).toBe('i + Sum(sqrt(-1), (i, 1, 3))');
});

describe('pasting into another session', () => {
  async function copyIntoNewSession(source: string) {
    const editor = openEditor(source);
    editor.getSession().saveSymbol(createScalar('x', 'positive'));
    await editor.getTyping().copySelection();
    editor.getSession().createSession();
    return editor;
  }

  it('keeps a two-letter name as one symbol', async () => {
    const { getTyping, getLastStep } = await copyIntoNewSession('ax + 1');
    await getTyping().paste();
    expect(getLastStep()?.source).toBe('ax + 1');
  });

  it('brings the definitions of its symbols', async () => {
    const { getTyping, getLastStep } = await copyIntoNewSession('sqrt(x**2)');
    await getTyping().paste();
    expect(getLastStep()?.symbols).toEqual([createScalar('x', 'positive')]);
  });

  it('keeps a definition that the session already has, and says so', async () => {
    const { getSession, getEditor, getTyping, getLastStep } = await copyIntoNewSession('x + 1');
    getSession().saveSymbol(createScalar('x', 'negative'));
    await getTyping().paste();
    expect(getLastStep()?.symbols).toEqual([createScalar('x', 'negative')]);
    expect(getEditor().notice?.message).toBe('Pasted with this session’s meaning of x');
  });
});
