import { createDraft } from '../../../test/support/sessionFixtures';
import { openEditor } from '../../../test/support/typingFixtures';
import { createEditResult, refuseEdit } from '../../lib/edits/editResult';
import { parseSource } from '../../lib/expression/parseSource';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createEdit(source: string) {
  const edit = { expression: parseSource(source), selection: { path: '1' } };
  return { type: 'applyEdit', result: createEditResult(edit, 'Edit') } as const;
}

it('selects the 0 of a new session', () => {
  expect(openEditor().getState().selection).toEqual({ path: '' });
});

it('commits an edit as one step and selects its result', () => {
  const { dispatch, getState, listSources } = openEditor('x + y');
  dispatch(createEdit('x + z'));
  expect(listSources()).toEqual(['0', 'x + y', 'x + z']);
  expect(getState().selection).toEqual({ path: '1' });
});

it('shows the reason for a refused edit', () => {
  const { dispatch, getState } = openEditor('x + y');
  expect(dispatch({ type: 'applyEdit', result: refuseEdit('Not allowed') })).toBe(false);
  expect(getState().notice).toEqual({ tone: 'error', message: 'Not allowed' });
});

it('keeps the selection while an edit awaits its confirmation', () => {
  const { dispatch, getState, goToStep, select } = openEditor('x', 'y');
  goToStep(1);
  select('');
  dispatch(createEdit('x + z'));
  expect(getState().selection).toEqual({ path: '' });
});

it('clears the selection when another step becomes current', () => {
  const { getState, goToStep, select } = openEditor('x', 'x + y');
  select('1');
  goToStep(1);
  expect(getState()).toMatchObject({ expression: parseSource('x'), selection: null });
});

it('keeps the selection and the tree when the current step gets its verdict', () => {
  const { dispatch, getState, select } = openEditor('y + x', 'x + y');
  select('1');
  const { expression, line } = getState();
  const result = { status: 'undecided' } as const;
  dispatch({ type: 'addComparison', key: line.missingComparison!.key, result });
  expect(getState()).toMatchObject({ selection: { path: '1' }, line: { verdict: result } });
  expect(getState().expression).toBe(expression);
});

it('replaces the selection by a caret', () => {
  const { dispatch, getState, select } = openEditor('x + y');
  select('1');
  dispatch({ type: 'setCaret', caret: { path: '', index: 1 } });
  expect(getState()).toMatchObject({ selection: null, caret: { path: '', index: 1 } });
});

it('does not animate a direct edit', () => {
  const { dispatch, getState } = openEditor('x + y');
  dispatch(createEdit('x + z'));
  expect(getState().isChangeAnimated).toBe(false);
});

it('animates the redo of a direct edit', () => {
  const { dispatch, getState } = openEditor('x + y');
  dispatch(createEdit('x + z'));
  dispatch({ type: 'undo' });
  dispatch({ type: 'redo' });
  expect(getState().isChangeAnimated).toBe(true);
});

it('animates a transform', () => {
  const { dispatch, getState } = openEditor('x + x');
  const operation = { name: 'simplify', claimsEquivalence: true };
  dispatch({ type: 'commitDrafts', drafts: [createDraft('2*x', { operation })] });
  expect(getState().isChangeAnimated).toBe(true);
});

it('deletes the selection', () => {
  const { dispatch, getLastStep, select } = openEditor('x + y');
  select('1');
  dispatch({ type: 'deleteSelection' });
  expect(getLastStep()?.source).toBe('x');
});

it('ends the typing run before any other action', () => {
  const { dispatch, getState, listSources, typeText } = openEditor();
  typeText('x+1');
  dispatch({ type: 'openSheet', sheet: 'transform' });
  expect(listSources()).toEqual(['0', 'x + 1']);
  expect(getState()).toMatchObject({ typing: null, mode: 'off', sheet: 'transform' });
});
