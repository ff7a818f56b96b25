import { createScalar } from '../../../../test/support/symbolFixtures';
import { openEditor } from '../../../../test/support/typingFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('copies the source of the selection', async () => {
  const { services, getState, select } = openEditor('x**2 + 1');
  select('0');
  await getState().copySelection();
  expect(await services.clipboard.getText()).toBe('x**2');
});

it('copies the whole formula if nothing is selected', async () => {
  const { services, getState } = openEditor('x**2 + 1');
  await getState().copySelection();
  expect(await services.clipboard.getText()).toBe('x**2 + 1');
});

it('pastes over the selection as one labelled step, in brackets where needed', async () => {
  const { services, getState, getLastStep, select } = openEditor('x*y');
  await services.clipboard.setText('a+b');
  select('1');
  await getState().paste();
  expect(getLastStep()).toMatchObject({ source: 'x*(a + b)', label: 'Paste a + b' });
});

it('reads pasted LaTeX', async () => {
  const { services, getState, getLastStep } = openEditor();
  await services.clipboard.setText('\\frac{x+1}{2}');
  await getState().paste();
  expect(getLastStep()?.source).toBe('(x + 1)/2');
});

it('pastes at the cursor while the user types', async () => {
  const { services, getState, changeSource } = openEditor();
  await services.clipboard.setText('y^2');
  changeSource('x + ');
  await getState().paste();
  expect(getState().typing?.run?.buffer.text).toBe('x + y^2');
});

it('reports text that is not a formula and adds no step', async () => {
  const { services, getState, listSources } = openEditor('x');
  await services.clipboard.setText('x + 1)');
  await getState().paste();
  expect(getState().notice).toEqual({
    tone: 'error',
    message: expect.stringContaining('closing bracket'),
  });
  expect(listSources()).toEqual(['0', 'x']);
});

it('reports an empty clipboard', async () => {
  const { getState } = openEditor('x');
  await getState().paste();
  expect(getState().notice?.message).toMatch(/^Nothing to paste/);
});

it('pastes the in-memory item if the system clipboard cannot be read', async () => {
  const { services, getState, getLastStep, select } = openEditor('x + y');
  await getState().copySelection();
  jest.spyOn(services.clipboard, 'getText').mockRejectedValue(new Error('permission denied'));
  select('0');
  await getState().paste();
  expect(getLastStep()?.source).toBe('x + y + y');
});

it('keeps a copied imaginary unit apart from the index of a sum', async () => {
  const { getState, getLastStep, select } = openEditor('i + Sum(n, (i, 1, 3))');
  select('0');
  await getState().copySelection();
  select('1.0');
  await getState().paste();
  expect(getLastStep()?.source).toBe('i + Sum(sqrt(-1), (i, 1, 3))');
});

describe('pasting into another session', () => {
  async function copyIntoNewSession(source: string) {
    const editor = openEditor(source);
    editor.dispatch({ type: 'saveSymbol', symbol: createScalar('x', 'positive') });
    await editor.getState().copySelection();
    editor.stores.sessions.getState().createSession();
    return editor;
  }

  it('keeps a two-letter name as one symbol', async () => {
    const { getState, getLastStep } = await copyIntoNewSession('ax + 1');
    await getState().paste();
    expect(getLastStep()?.source).toBe('ax + 1');
  });

  it('brings the definitions of its symbols', async () => {
    const { getState } = await copyIntoNewSession('sqrt(x**2)');
    await getState().paste();
    expect(getState().line.symbols).toEqual([createScalar('x', 'positive')]);
  });

  it('keeps a definition that the session already has, and says so', async () => {
    const { getState, dispatch } = await copyIntoNewSession('x + 1');
    dispatch({ type: 'saveSymbol', symbol: createScalar('x', 'negative') });
    await getState().paste();
    expect(getState().line.symbols).toEqual([createScalar('x', 'negative')]);
    expect(getState().notice?.message).toBe('Pasted with this session’s meaning of x');
  });
});
