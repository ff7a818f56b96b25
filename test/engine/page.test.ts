import { createIntegerCondition } from '../../src/lib/document/conditions';
import { createOperationTask } from '../../src/services/algebra/algebraTask';
import { createNodeEngine } from '../support/nodeEngine';
import { checkPage } from '../support/stepChecking';
import { openTestSession } from '../support/testApp';
import { enterEditor } from '../support/typingFixtures';

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

function openPage(...sources: string[]) {
  const editor = enterEditor(openTestSession(sources, { engine }));
  return {
    ...editor,
    runOperation: (operationId: string) =>
      editor.stores.algebra
        .getState()
        .runTask(createOperationTask({ label: operationId, operationId, parameters: {} })),
    writeLine(type: 'startSourceTyping' | 'nextLine' | 'newProblem', text: string) {
      editor.dispatch({ type });
      editor.changeSource(text);
      editor.submit();
    },
    listStatuses: async () =>
      (await checkPage(engine, editor.stores.editor)).map(({ status }) => status),
  };
}

it('shows "n is an integer" with a periodic answer, and declares no symbol', async () => {
  const { runOperation, getState } = openPage('sin(x) = 1/2');
  await runOperation('solve');
  expect(getState().line).toMatchObject({ conditions: [createIntegerCondition('n')], symbols: [] });
});

describe.each(['startSourceTyping', 'nextLine', 'newProblem'] as const)(
  'a question written by %s',
  (type) => {
    it('does not take n as an integer from the answer above', async () => {
      const { runOperation, writeLine, getLastStep } = openPage('sin(x) = 1/2');
      await runOperation('solve');
      writeLine(type, '4n + 1 = 7');
      await runOperation('solve');
      expect(getLastStep()?.source).toBe('n = 3/2');
    });

    it('does not lose a root to the condition of a reduced fraction', async () => {
      const { runOperation, writeLine, getLastStep } = openPage('(x**2 - 1)/(x**2 + 3*x + 2)');
      await runOperation('simplify');
      writeLine(type, 'x^2 = 1');
      await runOperation('solve');
      expect(getLastStep()?.source).toBe('x = -1 or x = 1');
    });
  },
);

it('solves a typed line that follows under the condition above it', async () => {
  const { runOperation, writeLine, getLastStep } = openPage('(x**2 - 1)/(x + 1) = -2');
  await runOperation('simplify');
  writeLine('nextLine', 'x + 1 = 0');
  await runOperation('solve');
  expect(getLastStep()?.source).not.toContain('x = -1');
});

it('marks a slip, and gives the answer that follows from it no check mark', async () => {
  const { listStatuses } = openPage('3*x + 6 = 12', 'x + 3 = 9', 'x = 6');
  expect(await listStatuses()).toEqual(['differs', 'followsMistake']);
});

it('checks the line that corrects a slip', async () => {
  const { listStatuses } = openPage('(a + b)**2', 'a**2 + b**2', 'a**2 + 2*a*b + b**2');
  expect(await listStatuses()).toEqual(['differs', 'checked']);
});

it.each([
  ['sin(x**2) + C', 'checked'],
  ['sin(x) + C', 'differs'],
])('follows an integral past a typed substitution, to %s', async (answer, status) => {
  const lines = ['Integral(2*x*cos(x**2), x)', 'u = x**2', 'Integral(cos(u), u)', 'sin(u) + C'];
  expect(await openPage(...lines, answer).listStatuses()).toEqual([
    'none',
    'checked',
    'checked',
    status,
  ]);
});

it.each([
  ['2*x = 10 - 4', 'x = 6', 'differs'],
  ['2*x = 10 - 4', 'x = 3', 'checked'],
  ['x = 10 - 4', 'x = 6', 'checked'],
  ['2*x = 10 - 4', 'y = 6', 'checked'],
])(
  'after %s and the value 6 of its right side, finds that %s is %s',
  async (first, last, status) => {
    expect(await openPage(first, '6', last).listStatuses()).toEqual(['checked', status]);
  },
);

it('uses only the latest substitution for a variable', async () => {
  const substitutions = ['Integral(2*x*cos(x**2 + 1), x)', 'u = x**2', 'u = x**2 + 1'];
  const page = openPage(...substitutions, 'Integral(cos(u), u)', 'sin(u) + C', 'sin(x**2) + C');
  expect((await page.listStatuses()).at(-1)).toBe('differs');
});

it.each([
  ['3(x - 2) = x + 8', '3x - 2 = x + 8', 'partialDistribution'],
  ['y = sin 2x', "y' = cos 2x", 'chainRule'],
  ['x^2 + 5x + 6 = 0', 'x_1 = 2, x_2 = 3', 'rootSigns'],
])('names the mistake from %s to %s', async (previous, next, id) => {
  const { writeLine, listStatuses, getState } = openPage('1');
  writeLine('newProblem', previous);
  writeLine('nextLine', next);
  await listStatuses();
  expect(getState().line.verdict?.result).toMatchObject({ mistake: { id } });
});

it('checks partial fractions against the fraction, past the working for A and B', async () => {
  const { listStatuses } = openPage(
    '(5*x + 1)/((x - 1)*(x + 2))',
    'A/(x - 1) + B/(x + 2)',
    '5*x + 1 = A*(x + 2) + B*(x - 1)',
    'A = 2, B = 3',
    '2/(x - 1) + 3/(x + 2)',
  );
  expect(await listStatuses()).toEqual(['none', 'none', 'none', 'checked']);
});
