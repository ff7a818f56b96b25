import { createDraft } from '../../../../test/support/sessionFixtures';
import { createScalar } from '../../../../test/support/symbolFixtures';
import { openEditor, type TestEditor } from '../../../../test/support/typingFixtures';
import type { StepDraft } from '../../../lib/derivation/model';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const SIMPLIFY = { name: 'simplify', claimsEquivalence: true };

function commit({ dispatch }: TestEditor, source: string, fields?: Partial<StepDraft>) {
  dispatch({
    type: 'commitDrafts',
    drafts: [createDraft(source, { operation: SIMPLIFY, ...fields })],
  });
}

describe('commitDrafts', () => {
  it('adds a step and makes it current', () => {
    const editor = openEditor();
    commit(editor, 'x + 1');
    expect(editor.getState().line).toMatchObject({ index: 1, step: { source: 'x + 1' } });
  });

  it('adds no step for a draft that changes nothing', () => {
    const editor = openEditor('x');
    commit(editor, 'x');
    expect(editor.listSources()).toEqual(['0', 'x']);
  });

  it('writes only the new step', async () => {
    const editor = openEditor('a', 'b', 'c');
    const { flushWrites } = editor.stores.sessions.getState();
    await flushWrites();
    const applyWrites = jest.spyOn(editor.services.storage, 'applyWrites');
    commit(editor, 'd');
    await flushWrites();
    expect(applyWrites.mock.calls).toMatchObject([
      [[{ changedSteps: [[4, { source: 'd' }]], symbols: null }]],
    ]);
  });

  it.each([
    ['replaces the amended step if it is current', 2, ['0', 'x', 'z']],
    ['adds a step if the amended one is no longer current', 1, ['0', 'x', 'y', 'z']],
  ])('%s', (_description, index, expectedSources) => {
    const { dispatch, getStepId, listSources } = openEditor('x', 'y');
    dispatch({ type: 'commitDrafts', drafts: [createDraft('z')], amendStepId: getStepId(index) });
    expect(listSources()).toEqual(expectedSources);
  });
});

describe('the conditions of an operation', () => {
  function openWithCondition() {
    const editor = openEditor('x**2/x');
    commit(editor, 'x', { addedConditions: ['x != 0'] });
    return editor;
  }

  it.each([
    ['stay while the formula has their symbol', 'x + y', {}, ['x != 0']],
    ['end when the formula loses their symbol', 'y', {}, []],
    ['end when their symbol is only bound', 'Integral(x, (x, 0, 1))', {}, []],
    ['end when the draft resets them', 'x + y', { resetsConditions: true }, []],
    ['are not repeated', '2*x', { addedConditions: ['x != 0'] }, ['x != 0']],
  ])('%s', (_description, source, fields, expectedConditions) => {
    const editor = openWithCondition();
    commit(editor, source, fields);
    expect(editor.getState().line.conditions).toEqual(expectedConditions);
  });

  it('are removed by a new step', () => {
    const { dispatch, getState } = openWithCondition();
    dispatch({ type: 'removeCondition', condition: 'x != 0' });
    expect(getState().line).toMatchObject({ index: 3, step: { source: 'x' }, conditions: [] });
  });
});

describe('symbols', () => {
  const POSITIVE_X = createScalar('x', 'positive');
  const ASSUME_POSITIVE = { type: 'saveSymbol', symbol: POSITIVE_X } as const;

  it('adds no step for a symbol that the formula does not use', () => {
    const { dispatch, getState } = openEditor('y');
    dispatch(ASSUME_POSITIVE);
    expect(getState().line).toMatchObject({ index: 1, symbols: [POSITIVE_X] });
  });

  it.each([
    [POSITIVE_X, 'Assume x is positive'],
    [createScalar('x', 'integer'), 'Assume x is an integer'],
    [createScalar('x', 'real', 'nonzero'), 'Assume x is real and nonzero'],
    [{ ...POSITIVE_X, assumptions: [] }, 'Assume x is noncommutative'],
    [{ ...POSITIVE_X, kind: 'matrix' as const, rows: 2, cols: 3 }, 'Declare x as a 2×3 matrix'],
  ])('adds a step for a symbol in use: %#', (symbol, label) => {
    const { dispatch, getState } = openEditor('x + 1');
    dispatch({ type: 'saveSymbol', symbol });
    expect(getState().line).toMatchObject({ index: 2, step: { label }, symbols: [symbol] });
  });

  it('adds no step for declaring a symbol in use with no assumption', () => {
    const { dispatch, getState } = openEditor('x + 1');
    dispatch({ type: 'saveSymbol', symbol: createScalar('x') });
    expect(getState().line).toMatchObject({ index: 1, symbols: [createScalar('x')] });
  });

  it.each(['x', 'y'])('undoes an assumption that was made at the formula %s', (source) => {
    const { dispatch, getState } = openEditor(source);
    dispatch(ASSUME_POSITIVE);
    dispatch({ type: 'undo' });
    expect(getState().line.symbols).toEqual([]);
  });

  it('leaves the meaning of an earlier line as it was', () => {
    const { dispatch, getState } = openEditor('x', 'y');
    dispatch(ASSUME_POSITIVE);
    expect(getState().page.getLine(1).symbols).toEqual([]);
  });

  it('keeps an assumption about a formula out of the next problem', () => {
    const { dispatch, getState } = openEditor('x');
    dispatch(ASSUME_POSITIVE);
    dispatch({ type: 'newProblem' });
    expect(getState().line.symbols).toEqual([]);
  });

  it('gives every problem a symbol that was declared before its first use', () => {
    const { dispatch, getState } = openEditor('y');
    dispatch(ASSUME_POSITIVE);
    dispatch({ type: 'newProblem' });
    expect(getState().line.symbols).toEqual([POSITIVE_X]);
  });

  it('keeps a deleted symbol in the formula as a plain one', () => {
    const { dispatch, getState } = openEditor('x');
    dispatch(ASSUME_POSITIVE);
    dispatch({ type: 'deleteSymbol', name: 'x' });
    const step = { source: 'x', label: 'Make x a plain symbol' };
    expect(getState().line).toMatchObject({ step, symbols: [] });
  });

  it('keeps a deleted session symbol only in the lines that relied on it', () => {
    const editor = openEditor();
    editor.dispatch(ASSUME_POSITIVE);
    commit(editor, 'x');
    editor.dispatch({ type: 'deleteSymbol', name: 'x' });
    editor.dispatch({ type: 'newProblem' });
    const { page } = editor.getState();
    expect([1, 2, 3].map((index) => page.getLine(index).symbols)).toEqual([[POSITIVE_X], [], []]);
  });
});
