import { QUADRATIC } from '../../../test/support/engineRequests';
import {
  createFakeEngine,
  createTransformResponse,
  type CannedRequest,
} from '../../../test/support/fakeEngine';
import { createDraft } from '../../../test/support/sessionFixtures';
import { openTestSession } from '../../../test/support/testApp';
import { enterEditor } from '../../../test/support/typingFixtures';
import { createOperationTask, createPreviewedTask } from '../algebra/algebraTask';
import { HINT_TASK } from '../workedSteps/walkthroughTasks';
import type { AppStores } from './appStores';
import { getOperationTarget } from './operationTarget';

const SOURCE = 'x**2 + 2*x + 1';
const FACTOR_CALL = { label: 'Factor', operationId: 'factor', parameters: {} } as const;
const FACTOR = createOperationTask(FACTOR_CALL);
const FACTORED = createTransformResponse('(x + 1)**2');

function openSession(canned: Partial<CannedRequest> = {}, source = SOURCE) {
  const args = { transform: 'factor', operands: [QUADRATIC] };
  const { engine } = createFakeEngine({
    cannedRequests: [{ op: 'applyTransform', args, response: FACTORED, ...canned }],
  });
  return openTestSession([source], { engine }).stores;
}

function listSources(editor: AppStores['editor']) {
  return editor.getState().document.steps.map(({ source }) => source);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('runTask', () => {
  it('adds a step that is labelled with the transform', async () => {
    const { algebra, editor } = openSession();

    await algebra.getState().runTask(FACTOR);

    expect(editor.getState().document.steps.at(-1)).toMatchObject({
      source: '(x + 1)**2',
      label: 'Factor',
    });
  });

  it('replaces only the selection', async () => {
    const { algebra, editor } = openSession({}, `${SOURCE} = -5 + 9`);
    editor.getState().dispatch({ type: 'select', selection: { path: '0' } });

    await algebra.getState().runTask(FACTOR);

    expect(listSources(editor).at(-1)).toBe('(x + 1)**2 = -5 + 9');
  });

  it('shows a refusal and adds no step', async () => {
    const { algebra, editor } = openSession({ response: { ok: false, error: 'No' } });

    await algebra.getState().runTask(FACTOR);

    expect(editor.getState().notice).toMatchObject({ tone: 'error', message: 'No' });
    expect(listSources(editor)).toEqual(['0', SOURCE]);
  });

  it('shows the timeout message after 30 seconds', async () => {
    const { algebra, editor } = openSession({ response: 'never' });

    void algebra.getState().runTask(FACTOR);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(editor.getState().notice?.message).toBe('Computation took too long; try a smaller step');
  });

  it('drops a result that arrives after the step has changed', async () => {
    const { algebra, editor } = openSession({ delayMs: 1000 });

    void algebra.getState().runTask(FACTOR);
    editor.getState().dispatch({ type: 'commitDrafts', drafts: [createDraft('y')] });
    await jest.advanceTimersByTimeAsync(1000);

    expect(listSources(editor)).toEqual(['0', SOURCE, 'y']);
  });

  it('turns Unevaluated off after one use', async () => {
    const { algebra } = openSession();
    algebra.getState().toggleUnevaluated();

    await algebra.getState().runTask(FACTOR);

    expect(algebra.getState().isUnevaluated).toBe(false);
  });

  it('ends the task when it throws', async () => {
    const { algebra } = openSession();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    await algebra.getState().runTask({ label: 'Throw', run: () => Promise.reject(new Error()) });

    expect(algebra.getState().runningTask).toBeNull();
  });
});

describe('typing during a task', () => {
  it('cancels the task, so that the typed text cannot overwrite its result', async () => {
    const { algebra, editor } = openSession({ delayMs: 100 });

    void algebra.getState().runTask(FACTOR);
    editor.getState().dispatch({ type: 'changeSourceText', text: `${SOURCE} + y` });
    await jest.advanceTimersByTimeAsync(1000);

    expect(listSources(editor)).toEqual(['0', SOURCE, `${SOURCE} + y`]);
  });

  it('withdraws the follow-up of an earlier task', () => {
    const { editor } = openSession();
    const action = { label: 'Solve over the complex numbers', onPress: jest.fn() };
    editor.getState().dispatch({
      type: 'showNotice',
      notice: { tone: 'info', message: 'No real solution', action },
    });

    editor.getState().dispatch({ type: 'changeSourceText', text: `${SOURCE})` });

    expect(editor.getState().notice).toBeNull();
  });

  it('keeps the task if the keyboard opens and nothing is typed', async () => {
    const { algebra, editor } = openSession({ delayMs: 100 });

    void algebra.getState().runTask(FACTOR);
    editor.getState().dispatch({ type: 'startTyping' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(listSources(editor)).toEqual(['0', SOURCE, '(x + 1)**2']);
  });
});

describe('cancelTask', () => {
  it('ends the task with no notice', async () => {
    const { algebra, editor } = openSession({ response: 'never' });
    const run = algebra.getState().runTask(FACTOR);

    algebra.getState().cancelTask();
    await run;

    expect(algebra.getState().runningTask).toBeNull();
    expect(editor.getState().notice).toBeNull();
  });
});

describe('a previewed task', () => {
  function createPreview({ editor }: AppStores, resultSource: string) {
    const target = getOperationTarget(editor.getState())!;
    const draft = createDraft(resultSource);
    const outcome = {
      status: 'changed',
      draft,
      replacement: draft.expression,
      selection: null,
    } as const;
    return createPreviewedTask(FACTOR_CALL, target, outcome);
  }

  it('commits the previewed result', async () => {
    const stores = openSession({}, 'x**2 + x');

    await stores.algebra.getState().runTask(createPreview(stores, 'x*(x + 1)'));

    expect(listSources(stores.editor).at(-1)).toBe('x*(x + 1)');
  });

  it('runs again if the formula has changed since the preview', async () => {
    const stores = openSession({}, 'x**2 + x');
    const task = createPreview(stores, 'x*(x + 1)');
    stores.editor.getState().dispatch({ type: 'commitDrafts', drafts: [createDraft(SOURCE)] });

    await stores.algebra.getState().runTask(task);

    expect(listSources(stores.editor).at(-1)).toBe('(x + 1)**2');
  });
});

describe('a task on a typed line whose verdict is undecided', () => {
  async function startTask() {
    const response = { ok: true, result: { status: 'undecided' } } as const;
    const { engine } = createFakeEngine({ cannedRequests: [{ op: 'checkStep', response }] });
    const lines = [createDraft('x = 1', { addedConditions: ['x != -1'] }), 'x**2 = 1'];
    const { algebra, editor } = openTestSession(lines, { engine }).stores;
    const run = jest.fn().mockResolvedValue({ status: 'unchanged', note: 'Nothing changed' });
    void algebra.getState().runTask({ label: 'Solve', run });
    await jest.advanceTimersByTimeAsync(100);
    return { editor, run };
  }

  it('asks whether the conditions hold before it runs', async () => {
    const { editor, run } = await startTask();

    expect(editor.getState().question).toEqual({ kind: 'conditions', conditions: ['x != -1'] });
    expect(run).not.toHaveBeenCalled();
  });

  it.each([
    [true, ['x != -1']],
    [false, []],
  ])('runs on the answer %s with the conditions %j', async (doConditionsHold, conditions) => {
    const { editor, run } = await startTask();

    editor.getState().dispatch({ type: 'answerConditions', doConditionsHold });

    expect(run.mock.calls).toMatchObject([[{}, { target: { conditions } }]]);
  });

  it('does not run if the question is cancelled', async () => {
    const { editor, run } = await startTask();

    editor.getState().dispatch({ type: 'cancelQuestion' });

    expect(run).not.toHaveBeenCalled();
  });
});

it('leaves no task running after a hint for a line whose definitions cannot be applied', async () => {
  const { algebra } = openTestSession(['f(t) := t**2', 'f(1, 2)']).stores;
  await algebra.getState().runTask(HINT_TASK);
  expect(algebra.getState().runningTask).toBeNull();
});

it('replaces an outdated line with the follow-up that its recomputation offers', async () => {
  const { engine } = createFakeEngine({
    cannedRequests: [
      { op: 'applyTransform', args: { transform: 'evaluate' }, response: 'never' },
      { op: 'applyTransform', response: createTransformResponse('2') },
    ],
  });
  const app = enterEditor(openTestSession(['Integral(x, (x, 0, 1))'], { engine }));
  const call = { operationId: 'evaluate', parameters: {}, selection: null };
  const operation = { name: 'evaluate', claimsEquivalence: false };
  app.dispatch({ type: 'commitDrafts', drafts: [createDraft('1/2', { operation, call })] });
  app.goToStep(1);
  app.dispatch({ type: 'correctLine' });
  app.changeSource('Integral(x, (x, 0, 2))');

  void app.stores.algebra.getState().recomputeLine(app.getStepId(2));
  await jest.runAllTimersAsync();
  app.getState().notice?.action?.onPress();
  await jest.runAllTimersAsync();

  expect(app.listSources()).toEqual(['0', 'Integral(x, (x, 0, 2))', '2']);
});
