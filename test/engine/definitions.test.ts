import { getOperation } from '../../src/lib/operations/catalog';
import type { ParameterTexts } from '../../src/lib/operations/parameters';
import { getRemark } from '../../src/lib/page/lineText';
import { canPlot } from '../../src/lib/plot/plotDefinition';
import { createOperationTask } from '../../src/services/algebra/algebraTask';
import { getOperationTarget } from '../../src/services/store/operationTarget';
import { findWorkedSteps } from '../../src/services/workedSteps/findWorkedSteps';
import { createNodeEngine } from '../support/nodeEngine';
import { checkPage } from '../support/stepChecking';
import { openTestSession, restartApp, type TestApp } from '../support/testApp';
import { typeLines } from '../support/typedLines';

const { engine, dispose } = createNodeEngine();
const F = 'f(x) := x^2 + 3x';

afterAll(dispose);

function openLines(...lines: string[]): TestApp {
  const app = openTestSession([], { engine });
  typeLines(app.stores.editor, lines);
  return app;
}

const getLine = ({ stores }: TestApp) => stores.editor.getState().line;

async function runOperation(app: TestApp, operationId: string, parameters: ParameterTexts = {}) {
  const { label } = getOperation(operationId);
  await app.stores.algebra
    .getState()
    .runTask(createOperationTask({ label, operationId, parameters }));
  return app.stores.editor.getState().notice?.tone === 'error'
    ? app.stores.editor.getState().notice?.message
    : getLine(app).step.source;
}

async function listStatuses({ stores }: TestApp): Promise<string[]> {
  return (await checkPage(engine, stores.editor)).map(({ status }) => status);
}

function correctFirstLine({ stores: { editor } }: TestApp, text: string): void {
  const { dispatch, document } = editor.getState();
  dispatch({ type: 'goToStep', stepId: document.steps[1]!.id });
  dispatch({ type: 'correctLine' });
  dispatch({ type: 'changeSourceText', text });
  dispatch({ type: 'submitTyping' });
  dispatch({ type: 'goToStep', stepId: document.steps.at(-1)!.id });
}

describe('operations', () => {
  it.each<[string[], string, ParameterTexts, string]>([
    [[F, 'f(2)'], 'evaluate', {}, '10'],
    [[F, 'f(t)'], 'evaluate', {}, 't**2 + 3*t'],
    [[F, "f'(x)"], 'evaluate', {}, '2*x + 3'],
    [[F, "f''(2) + f(f(1))"], 'evaluate', {}, '30'],
    [[F, "f'(x) = 0"], 'solve', {}, 'x = -3/2'],
    [[F, '∫_0^1 f(t) dt'], 'evaluate', {}, '11/6'],
    [[F], 'factor', {}, 'x*(x + 3)'],
    [['a := 2', 'a'], 'evaluate', {}, '2'],
    [['a := 2', 'a x = 6'], 'solve', {}, 'x = 3'],
    [['a := 2', 'a x + 1 = 7'], 'subtractFromBothSides', { value: '1' }, 'a*x + 1 - 1 = 7 - 1'],
    [['a := -2', 'a x < 6'], 'divideBothSides', { value: 'a' }, 'a*x/a > 6/a'],
    [['a := 2', '2x + a'], 'substitute', { original: 'a', replacement: '5' }, '2*x + 5'],
    [['x := 3', 'x^2'], 'differentiate', { variable: 'x' }, '2*x'],
    [['x := 3', 'y := x^2', 'dy/dx'], 'evaluate', {}, '6'],
    [['s := 5t^2', "s'"], 'evaluate', {}, '10*t'],
    [['g := 9.81 m/s^2', 'g * 2 s'], 'evaluate', {}, '19.62⟦m/s⟧'],
    [['f(x) := Piecewise((x, 0 < x < 3), (-x, x <= 0))', 'f(-2) + f(1)'], 'evaluate', {}, '3'],
    [['f(x) := Piecewise((sin(x)/x, x != 0), (1, True))', 'f(0)'], 'evaluate', {}, '1'],
    [['f(x) := Piecewise((x, x > 0))', 'f(0)'], 'evaluate', {}, 'None of the cases applies here'],
    [['A := [[1,2],[3,4]]', '|A|'], 'evaluate', {}, '-2'],
    [['A := [[1,2],[3,4]]', 'A'], 'determinant', {}, '-2'],
  ])('after %j, %s with %j gives %s', async (lines, operationId, parameters, expected) => {
    expect(await runOperation(openLines(...lines), operationId, parameters)).toBe(expected);
  });

  it('leaves a name outside the selection as it is', async () => {
    const app = openLines(F, 'f(1) + f(2)');
    app.stores.editor.getState().dispatch({ type: 'select', selection: { path: '1' } });
    expect(await runOperation(app, 'evaluate')).toBe('f(1) + 10');
  });

  it('can plot a defined function', () => {
    const { editor } = openLines(F, 'y = f(x)').stores;
    expect(canPlot(getOperationTarget(editor.getState())!)).toBe(true);
  });

  it('starts a worked solution by writing the definition out', async () => {
    const target = getOperationTarget(openLines(F, 'f(2)').stores.editor.getState())!;
    const outcome = await findWorkedSteps(engine, { target });
    const steps = outcome.status === 'steps' ? outcome.steps : [];
    expect(steps[0]?.title).toBe('Use the definition');
    expect(steps.at(-1)?.draft.expression).toEqual({ kind: 'number', text: '10' });
  });
});

describe('checks', () => {
  it.each([
    [
      [F, 'f(2)', '4 + 6', '11'],
      ['none', 'checked', 'differs'],
    ],
    [
      ['F = m a', 'm := 2', 'a := 3', 'F = 6'],
      ['none', 'none', 'checked'],
    ],
    [
      ['F = m a', 'm := 2', 'F = 3a'],
      ['none', 'differs'],
    ],
    [
      ['1 + 1', 'g(x) := x', 'g(3)'],
      ['none', 'none'],
    ],
    [
      ['x := 3', '2x = 4', 'x = 5'],
      ['none', 'differs'],
    ],
    [
      ['m := 2', 'a := 3', 'F := 6', 'F = m a', 'F = 2a'],
      ['none', 'none', 'none', 'checked'],
    ],
  ])('judges %j as %j', async (lines, statuses) => {
    expect(await listStatuses(openLines(...lines))).toEqual(statuses);
  });

  it('calls a problem solved that starts with definitions', async () => {
    const app = openLines(F, 'f(2)', '10');
    await listStatuses(app);
    const { page } = app.stores.editor.getState();
    expect(page.isSolved(page.problems[0]!)).toBe(true);
  });

  it('checks a line again when its definition changes', async () => {
    const app = openLines(F, 'f(2)', '10');
    await listStatuses(app);
    correctFirstLine(app, 'f(x) := x^2');
    expect(await listStatuses(app)).toEqual(['none', 'differs']);
  });
});

describe('a result from an old definition', () => {
  async function openOutdated(operationId: string, parameters?: ParameterTexts) {
    const app = openLines('a := 2', 'x + 5a');
    await runOperation(app, operationId, parameters);
    correctFirstLine(app, 'a := 3');
    await listStatuses(app);
    return app;
  }

  it('says so', async () => {
    expect(getRemark(getLine(await openOutdated('evaluate')))).toBe(
      'This was worked out with $a := 2$, which no longer applies.',
    );
  });

  it('is recomputed in place with its parameters, also after a restart', async () => {
    const app = await restartApp(await openOutdated('differentiate', { variable: 'x' }));
    await app.stores.algebra.getState().recomputeLine(getLine(app).step.id);
    expect(getLine(app)).toMatchObject({ index: 3, step: { source: '1' } });
    expect(getRemark(getLine(app))).toBeNull();
  });

  it('gets the new value', async () => {
    const app = await openOutdated('evaluate');
    await app.stores.algebra.getState().recomputeLine(getLine(app).step.id);
    expect(getLine(app).step.source).toBe('x + 15');
  });
});
