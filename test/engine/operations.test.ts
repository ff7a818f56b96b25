import { printSource } from '../../src/lib/expression/printSource';
import { OPERATIONS } from '../../src/lib/operations/catalog';
import type { ChangedOutcome, OperationTarget } from '../../src/lib/operations/operation';
import { listSuggestionCandidates, rankSuggestions } from '../../src/lib/operations/suggestions';
import type { OperationOutcome } from '../../src/services/algebra/outcome';
import { runOperation } from '../../src/services/algebra/runOperation';
import { BOTH_SIDES_CASES } from '../fixtures/algebra/bothSidesCases';
import { CALCULUS_CASES } from '../fixtures/algebra/calculusCases';
import { REWRITE_CASES } from '../fixtures/algebra/rewriteCases';
import { SOLVE_CASES } from '../fixtures/algebra/solveCases';
import { SUBSTITUTION_CASES } from '../fixtures/algebra/substitutionCases';
import { ROW_CASES, SYSTEM_CASES } from '../fixtures/algebra/systemCases';
import { TYPE_MENU_CASES } from '../fixtures/algebra/typeMenuCases';
import { UNIT_CASES } from '../fixtures/algebra/unitCases';
import { VECTOR_CASES } from '../fixtures/algebra/vectorCases';
import { createNodeEngine, type NodeEngine } from '../support/nodeEngine';
import { createTarget, describeOutcome, runCase } from '../support/operationCases';

const CASES = {
  ...REWRITE_CASES,
  ...CALCULUS_CASES,
  ...SOLVE_CASES,
  ...SUBSTITUTION_CASES,
  ...BOTH_SIDES_CASES,
  ...SYSTEM_CASES,
  ...ROW_CASES,
  ...TYPE_MENU_CASES,
  ...UNIT_CASES,
  ...VECTOR_CASES,
};

let node: NodeEngine;

beforeAll(() => {
  node = createNodeEngine();
});

afterAll(() => node.dispose());

function requireChange(outcome: OperationOutcome): ChangedOutcome {
  if (outcome.status === 'changed') return outcome;
  throw new Error(`expected a change, got "${describeOutcome(outcome)}"`);
}

it('has cases for every operation of the catalog', () => {
  expect(Object.keys(CASES).sort()).toEqual(OPERATIONS.map(({ id }) => id).sort());
});

describe.each(Object.entries(CASES))('%s', (operationId, cases) => {
  const rows = cases.map(([source, expected, options]) => ({ source, expected, options }));

  it.each(rows)('$source → $expected', async ({ source, expected, options }) => {
    const outcome = await runCase(node.engine, operationId, source, options);
    expect(describeOutcome(outcome)).toBe(expected);
  });
});

describe('the remarks of Solve', () => {
  it('offers the complex solutions when there is no real one', async () => {
    const { note, followUp } = requireChange(await runCase(node.engine, 'solve', 'x**2 + 1 = 0'));
    const { parameters } = followUp ?? {};
    const complexOutcome = await runCase(node.engine, 'solve', 'x**2 + 1 = 0', { parameters });
    expect([note, describeOutcome(complexOutcome)]).toEqual([
      'No real solution',
      'x = -i or x = i',
    ]);
  });

  it('names the value at which the equation is undefined', async () => {
    const outcome = await runCase(node.engine, 'solve', 'y + 1/(y - 5) = 5 + 1/(y - 5)');
    expect(requireChange(outcome).draft.remark).toContain('at y = 5 the equation is undefined');
  });

  it('names a value that it leaves out beside other solutions', async () => {
    const outcome = await runCase(node.engine, 'solve', 'x**2 = 1', { conditions: ['x != 1'] });
    expect(requireChange(outcome).draft.remark).toContain('Left out: at x = 1');
  });

  it('makes it a condition that the parameter of a periodic family is an integer', async () => {
    const { draft } = requireChange(await runCase(node.engine, 'solve', 'sin(x) = 0'));
    expect(draft.addedConditions).toEqual(['Contains(n, Integers)']);
  });

  it('keeps the three real roots that the cubic formula writes with imaginary numbers', async () => {
    const { draft } = requireChange(await runCase(node.engine, 'solve', 'x**3 - pi*x + 1 = 0'));
    expect(printSource(draft.expression).split(' or ')).toHaveLength(3);
  });
});

describe('derivations', () => {
  async function listSuggestions(target: OperationTarget) {
    const previews = [];
    for (const call of listSuggestionCandidates(target)) {
      const outcome = await runOperation(node.engine, { ...call, target, evaluate: true });
      if (outcome.status === 'changed') previews.push({ outcome });
    }
    return rankSuggestions(target, previews).map(({ outcome }) => outcome.draft);
  }

  it.each([
    ['x**2 + 6*x + 5 = 0', ['Add 4 to both sides', 'Factor', 'Solve for x']],
    ['x**2 + 6*x + 5 + 4 = 0 + 4', ['Simplify', 'Factor', 'Solve for x']],
    ['(x + 3)**2 = 4', ['Square root of both sides', 'Expand', 'Solve for x']],
    ['(3*x + 5)/(x**2 + 4*x + 3)', ['Factor', 'Partial fractions', 'Complete the square']],
    ['2*sin(x) + 3*sin(x)', ['Simplify']],
    ['sin(x)**4 - cos(x)**4', ['Factor', 'Simplify']],
    ['Integral(x, (x, 0, 1))', ['Evaluate', 'Numeric value']],
  ])('suggests the next steps for %s', async (source, expectedLabels) => {
    const drafts = await listSuggestions(createTarget(source));
    expect(drafts.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('derives the quadratic formula with prefilled parameters alone', async () => {
    const steps = [
      ['divideBothSides', '(a*x**2 + b*x + c)/a = 0/a'],
      ['expand', 'x**2 + b*x/a + c/a = 0'],
      ['subtractFromBothSides', 'x**2 + b*x/a + c/a - c/a = 0 - c/a'],
      ['expand', 'x**2 + b*x/a = -c/a'],
      ['addToBothSides', 'x**2 + b*x/a + (b/(2*a))**2 = -c/a + (b/(2*a))**2'],
      ['completeSquare', '(x + b/(2*a))**2 = -c/a + (b/(2*a))**2'],
      ['squareRootOfBothSides', 'x + b/(2*a) = ±sqrt(-c/a + (b/(2*a))**2)'],
      ['simplifyRoot', 'x + b/(2*a) = ±sqrt(b**2 - 4*a*c)/(2*a)'],
      ['solve', 'x = (-b ± sqrt(b**2 - 4*a*c))/(2*a)'],
    ] as const;
    const sources = ['a*x**2 + b*x + c = 0'];
    const conditions: string[] = [];
    for (const [index, [operationId]] of steps.entries()) {
      const outcome = await runCase(node.engine, operationId, sources[index] ?? '', { conditions });
      const { expression, addedConditions = [] } = requireChange(outcome).draft;
      sources.push(printSource(expression));
      conditions.push(...addedConditions);
    }
    expect(sources.slice(1)).toEqual(steps.map(([, source]) => source));
    expect(conditions).toEqual(['a != 0', 'b**2 - 4*a*c >= 0']);
  });
});

it('reports an aborted operation as cancelled', async () => {
  const controller = new AbortController();
  const target = createTarget('x + x');
  const request = { operationId: 'simplify', target, parameters: {}, evaluate: true };
  const outcome = runOperation(node.engine, { ...request, signal: controller.signal });
  controller.abort();
  expect(await outcome).toMatchObject({ status: 'failed', reason: 'cancelled' });
});
