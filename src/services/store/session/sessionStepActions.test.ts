import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import {
  createDraft,
  launchStore,
  listOpenSources,
} from '../../../../test/support/sessionFixtures';
import { createScalar } from '../../../../test/support/symbolFixtures';
import { getStepExpression } from '../../../lib/derivation/stepExpression';
import { getCurrentStep } from '../sessionStore';

async function openSession(...sources: string[]) {
  const storage = createMemoryStorage();
  const store = await launchStore(storage);
  const actions = store.getState();
  actions.createSession({ title: 'Test', drafts: sources.map((source) => createDraft(source)) });
  const getStep = () => getCurrentStep(store.getState())!;
  const getSymbols = () => store.getState().open?.symbols;
  return { storage, store, actions, getStep, getSymbols };
}

describe('commitSteps', () => {
  it('adds a step and makes it current', async () => {
    const { actions, getStep } = await openSession();

    const result = actions.commitSteps([createDraft('x + 1')]);

    expect(result).toEqual({ status: 'committed', stepId: getStep().id });
    expect(getStep()).toMatchObject({ index: 1, source: 'x + 1', label: 'Edit' });
  });

  it('stores the diff against the previous step', async () => {
    const { getStep } = await openSession('a + b', 'a + c + b');

    expect(getStep()).toMatchObject({ diffRemoved: [], diffAdded: ['#1', '1'] });
  });

  it('adds no step for a draft that changes nothing', async () => {
    const { store, actions } = await openSession('x');

    expect(actions.commitSteps([createDraft('x')])).toEqual({ status: 'unchanged' });
    expect(listOpenSources(store)).toEqual(['0', 'x']);
  });

  it('writes only the new step', async () => {
    const { storage, actions } = await openSession('a', 'b', 'c');
    await actions.flushWrites();
    const applyWrites = jest.spyOn(storage, 'applyWrites');

    actions.commitSteps([createDraft('d')]);
    await actions.flushWrites();

    expect(applyWrites.mock.calls).toMatchObject([
      [[{ changedSteps: [{ source: 'd' }], declaredSymbols: null }]],
    ]);
  });
});

describe('amending', () => {
  it('replaces the step', async () => {
    const { store, actions, getStep } = await openSession('x', 'x + 1');

    actions.commitSteps([createDraft('x + 12')], { amendStepId: getStep().id });

    expect(listOpenSources(store)).toEqual(['0', 'x', 'x + 12']);
  });

  it('removes the step if the previous formula is restored', async () => {
    const { store, actions, getStep } = await openSession('x', 'x + 1');

    const result = actions.commitSteps([createDraft('x')], { amendStepId: getStep().id });

    expect(result).toEqual({ status: 'unchanged' });
    expect(listOpenSources(store)).toEqual(['0', 'x']);
  });

  it('adds a step if the amended one is no longer the last', async () => {
    const { store, actions, getStep } = await openSession('x');
    const amendStepId = getStep().id;
    actions.commitSteps([createDraft('y')]);

    actions.commitSteps([createDraft('z')], { amendStepId });

    expect(listOpenSources(store)).toEqual(['0', 'x', 'y', 'z']);
  });

  it('ignores a verdict for the replaced formula', async () => {
    const { actions, getStep } = await openSession('x', 'x + 1');
    const amendStepId = getStep().id;
    actions.commitSteps([createDraft('x + 2')], { amendStepId });

    actions.setStepVerdict(amendStepId, { status: 'checked' });

    expect(getStep().verdict).toBeNull();
  });
});

describe('undo and redo', () => {
  it('move the current step and keep every step', async () => {
    const { store, actions, getStep } = await openSession('a', 'b', 'c');

    actions.undo();
    actions.undo();
    actions.redo();

    expect(getStep().source).toBe('b');
    expect(listOpenSources(store)).toEqual(['0', 'a', 'b', 'c']);
  });

  it.each(['undo', 'redo'] as const)('%s does nothing at the end of the steps', async (name) => {
    const { actions, getStep } = await openSession();

    actions[name]();

    expect(getStep().index).toBe(0);
  });
});

describe('conditions', () => {
  async function openSessionWithCondition() {
    const context = await openSession('x**2/x');
    context.actions.commitSteps([createDraft('x', { addedConditions: ['x != 0'] })]);
    return context;
  }

  it.each([
    ['stay while the formula has their symbol', createDraft('x + y'), ['x != 0']],
    ['end when the formula loses their symbol', createDraft('y'), []],
    ['end when their symbol is only bound', createDraft('Integral(x, (x, 0, 1))'), []],
    ['end when the draft resets them', createDraft('x + y', { resetsConditions: true }), []],
    ['stay when the formula is retyped', createDraft('x', { resetsConditions: true }), ['x != 0']],
    ['are not repeated', createDraft('2*x', { addedConditions: ['x != 0'] }), ['x != 0']],
  ])('%s', async (_description, draft, expectedConditions) => {
    const { actions, getStep } = await openSessionWithCondition();

    actions.commitSteps([draft]);

    expect(getStep().conditions).toEqual(expectedConditions);
  });

  it('are removed by a new step', async () => {
    const { actions, getStep } = await openSessionWithCondition();

    actions.removeCondition('x != 0');

    expect(getStep()).toMatchObject({ index: 3, source: 'x', conditions: [] });
  });
});

describe('symbols', () => {
  const positiveX = createScalar('x', 'positive');

  it('adds no step for a symbol that the formula does not use', async () => {
    const { actions, getStep, getSymbols } = await openSession('y');

    actions.saveSymbol(positiveX);

    expect(getStep().index).toBe(1);
    expect(getSymbols()).toEqual([positiveX]);
  });

  it.each([
    [positiveX, 'Assume x is positive'],
    [createScalar('x', 'integer'), 'Assume x is an integer'],
    [createScalar('x', 'real', 'nonzero'), 'Assume x is real and nonzero'],
    [{ ...positiveX, assumptions: [] }, 'Assume x is noncommutative'],
    [{ ...positiveX, kind: 'matrix' as const, rows: 2, cols: 3 }, 'Declare x as a 2×3 matrix'],
  ])('adds a step for a symbol in use: %#', async (definition, label) => {
    const { actions, getStep } = await openSession('x + 1');

    actions.saveSymbol(definition);

    expect(getStep()).toMatchObject({ index: 2, label, symbols: [definition] });
  });

  it('adds no step for declaring a symbol in use with no assumption', async () => {
    const { actions, getStep, getSymbols } = await openSession('x + 1');

    actions.saveSymbol(createScalar('x'));

    expect(getStep().index).toBe(1);
    expect(getSymbols()).toEqual([createScalar('x')]);
  });

  it('stores only the definitions that the step uses', async () => {
    const { actions, getStep } = await openSession();
    actions.saveSymbol(positiveX);
    actions.saveSymbol(createScalar('y', 'real'));

    actions.commitSteps([createDraft('x')]);

    expect(getStep().symbols).toEqual([positiveX]);
  });

  it('undoes an assumption together with its step', async () => {
    const { actions, getSymbols } = await openSession('x');
    actions.saveSymbol(positiveX);

    actions.undo();

    expect(getSymbols()).toEqual([]);
  });

  it('keeps a later declaration after visiting a step that predates it', async () => {
    const { actions, getSymbols } = await openSession('x', 'y');
    actions.saveSymbol(positiveX);

    actions.undo();
    actions.redo();

    expect(getSymbols()).toEqual([positiveX]);
  });

  it('keeps a deleted symbol in the formula as a plain one', async () => {
    const { actions, getStep } = await openSession('x');
    actions.saveSymbol(positiveX);

    actions.deleteSymbol('x');

    expect(getStep()).toMatchObject({ source: 'x', label: 'Make x a plain symbol', symbols: [] });
  });

  it('declares the symbols that a draft adds', async () => {
    const { actions, getSymbols } = await openSession();
    const integerN = createScalar('n', 'integer');

    actions.commitSteps([createDraft('x = pi*n', { addedSymbols: [integerN] })]);

    expect(getSymbols()).toEqual([integerN]);
  });
});

it('keeps the identity of the tree when a verdict arrives', async () => {
  const { actions, getStep } = await openSession('x + 1');
  const expression = getStepExpression(getStep());

  actions.setStepVerdict(getStep().id, { status: 'checked' });

  expect(getStep().verdict).toEqual({ status: 'checked' });
  expect(getStepExpression(getStep())).toBe(expression);
});
