import { listSources, openTestPage, type TestApp } from '../../../../test/support/testApp';
import { typeLines } from '../../../../test/support/typedLines';
import { getRemark } from '../../../lib/page/lineText';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function listNamesAt({ stores }: TestApp, index: number): string[] {
  const { definitions } = stores.editor.getState().page.getLine(index);
  return definitions.map(({ name }) => name);
}

it('applies a definition to the rest of its problem only', () => {
  const app = openTestPage([['a', 'a := 2', 'a'], ['a']]);
  expect([1, 3, 4].map((index) => listNamesAt(app, index))).toEqual([[], ['a'], []]);
});

it('applies the Definitions section to every problem', () => {
  const app = openTestPage([['a'], ['2*a']]);
  app.stores.editor.getState().dispatch({ type: 'openDefinitions' });
  typeLines(app.stores.editor, ['a := 2']);
  expect(listSources(app)).toEqual(['0', 'a := 2', 'a', '2*a']);
  expect([2, 3].map((index) => listNamesAt(app, index))).toEqual([['a'], ['a']]);
});

it('adds to the Definitions section that the page has', () => {
  const app = openTestPage([['a']]);
  for (const text of ['a := 2', 'b := 3']) {
    app.stores.editor.getState().dispatch({ type: 'openDefinitions' });
    typeLines(app.stores.editor, [text]);
  }
  expect(listSources(app)).toEqual(['0', 'a := 2', 'b := 3', 'a']);
});

it('reads defined names as one name and as a function', () => {
  const app = openTestPage([['1']]);
  typeLines(app.stores.editor, ['KE := 2', 'R(v) := v', 'KE R(x + 1)']);
  expect(listSources(app).at(-1)).toBe('KE*Function("R")(x + 1)');
});

it('refuses a typed definition that is circular', () => {
  const { editor } = openTestPage([['a := b + 1']]).stores;
  expect(typeLines(editor, ['b := 2a'])).toBe(
    'This definition is circular: b needs a, which is defined with b',
  );
});

it('does not apply a stored definition that has become circular', () => {
  const app = openTestPage([['a := b', 'b := a', 'b']]);
  expect(getRemark(app.stores.editor.getState().page.getLine(2))).toContain('circular');
  expect(listNamesAt(app, 3)).toEqual(['a']);
});

it('makes a definition of a typed equation, in place', () => {
  const app = openTestPage([[]]);
  typeLines(app.stores.editor, ['f(x) = x^2']);
  app.stores.editor.getState().dispatch({ type: 'useAsDefinition' });
  expect(listSources(app)).toEqual(['0', 'f(x) := x**2']);
});

it('takes the definitions that a line uses into a new problem', () => {
  const app = openTestPage([['a := 2', 'b := 3', 'a + 1']]);
  const { dispatch, line } = app.stores.editor.getState();
  dispatch({ type: 'useInNewProblem', stepId: line.step.id });
  expect(listSources(app).slice(4)).toEqual(['a := 2', 'a + 1']);
});
