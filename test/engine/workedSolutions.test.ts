import type { StepDraft } from '../../src/lib/derivation/model';
import { parseSource } from '../../src/lib/expression/parseSource';
import { printSource } from '../../src/lib/expression/printSource';
import type { OperationTarget } from '../../src/lib/operations/operation';
import { runOperation } from '../../src/services/algebra/runOperation';
import { findWorkedSteps } from '../../src/services/workedSteps/findWorkedSteps';
import {
  ANTIDERIVATIVES,
  DEFINITE_INTEGRALS,
  DERIVATIVES,
  EQUATIONS,
  MATRICES,
} from '../fixtures/textbookProblems';
import { createNodeEngine, type NodeEngine } from '../support/nodeEngine';
import { createDraft } from '../support/sessionFixtures';
import { checkDrafts } from '../support/stepChecking';
import { createScalar } from '../support/symbolFixtures';

const CHECKED = { status: 'checked' };

let node: NodeEngine;

beforeAll(() => {
  node = createNodeEngine();
});

afterAll(() => node.dispose());

function createTarget(source: string, fields: Partial<OperationTarget> = {}): OperationTarget {
  return { root: parseSource(source), selection: null, symbols: [], conditions: [], ...fields };
}

async function listDrafts(source: string, fields?: Partial<OperationTarget>): Promise<StepDraft[]> {
  const outcome = await findWorkedSteps(node.engine, { target: createTarget(source, fields) });
  if (outcome.status !== 'steps') throw new Error(`no steps for ${source}: ${outcome.status}`);
  return outcome.steps.map(({ draft }) => draft);
}

async function listLines(source: string, fields?: Partial<OperationTarget>): Promise<string[]> {
  const drafts = await listDrafts(source, fields);
  return drafts.map(({ label, expression }) => `${label}: ${printSource(expression)}`);
}

async function getLastSource(source: string, fields?: Partial<OperationTarget>): Promise<string> {
  const sources = (await listDrafts(source, fields)).map((draft) => printSource(draft.expression));
  return sources.at(-1) ?? '';
}

async function computeDirectly(operationId: string, source: string): Promise<string> {
  const request = { operationId, target: createTarget(source), parameters: {}, evaluate: true };
  const outcome = await runOperation(node.engine, request);
  return outcome.status === 'changed' ? printSource(outcome.draft.expression) : source;
}

async function expectEquivalent(first: string, second: string): Promise<void> {
  const verdicts = await checkDrafts(node.engine, [createDraft(first), createDraft(second)]);
  expect(verdicts).toMatchObject([CHECKED]);
}

describe('textbook problems', () => {
  it.each([...DERIVATIVES, ...ANTIDERIVATIVES, ...DEFINITE_INTEGRALS, ...EQUATIONS])(
    'keeps every step of %s equivalent to the one before',
    async (source) => {
      const drafts = await listDrafts(source);
      const verdicts = await checkDrafts(node.engine, [createDraft(source), ...drafts]);
      expect(verdicts).toMatchObject(drafts.map(() => CHECKED));
    },
  );

  it.each(MATRICES)('keeps the row space of %s in every step', async (source) => {
    const expected = await computeDirectly('evaluate', `rref(${source})`);
    for (const { expression } of await listDrafts(source)) {
      expect(await computeDirectly('evaluate', `rref(${printSource(expression)})`)).toBe(expected);
    }
  });

  it.each([...DERIVATIVES, ...DEFINITE_INTEGRALS])("ends %s with SymPy's value", async (source) => {
    await expectEquivalent(await computeDirectly('evaluate', source), await getLastSource(source));
  });

  it.each(ANTIDERIVATIVES)("ends %s with SymPy's answer, up to a constant", async (source) => {
    const answers = [await computeDirectly('evaluate', source), await getLastSource(source)];
    await expectEquivalent(`Derivative(${answers[0]}, x)`, `Derivative(${answers[1]}, x)`);
  });

  it.each(EQUATIONS)('ends %s with the solutions that Solve finds', async (source) => {
    await expectEquivalent(await computeDirectly('solve', source), await getLastSource(source));
  });

  it.each(MATRICES)("ends %s with SymPy's reduced form", async (source) => {
    expect(await getLastSource(source)).toBe(await computeDirectly('evaluate', `rref(${source})`));
  });
});

describe('the written solution', () => {
  it('clears fractions, expands and isolates the unknown of a linear equation', async () => {
    expect(await listLines('(x + 1)/2 - (x - 3)/4 = 2')).toEqual([
      'Multiply both sides by $4$: 2*(x + 1) - (x - 3) = 8',
      'Expand the brackets: 2*x + 2 - x + 3 = 8',
      'Collect like terms: x + 5 = 8',
      'Subtract $5$ from both sides: x = 3',
    ]);
  });

  it('writes out the arithmetic of the quadratic formula', async () => {
    expect(await listLines('x**2 - 4*x + 1 = 0')).toEqual([
      'Use the quadratic formula: x = (-(-4) ± sqrt((-4)**2 - 4*1*1))/(2*1)',
      'Work out the numbers: x = (4 ± sqrt(12))/2',
      'Simplify the root: x = (4 ± 2*sqrt(3))/2',
      'Cancel the common factor $2$: x = 2 ± sqrt(3)',
      'Write ± as two cases: x = 2 - sqrt(3) or x = 2 + sqrt(3)',
    ]);
  });

  it('states a substitution as a condition until it is undone', async () => {
    const drafts = await listDrafts('Integral(2*x*cos(x**2), x)', { conditions: ['x > 0'] });
    expect(drafts.map((draft) => draft.addedConditions)).toEqual([
      ['x > 0', 'u = x**2'],
      ['x > 0', 'u = x**2'],
      ['x > 0'],
      ['x > 0'],
    ]);
  });

  it('leaves a side without calculus as written', async () => {
    const source = 'Derivative(x**3, x) = 2*(y + y)';
    expect(await getLastSource(source)).toBe('3*x**2 = 2*(y + y)');
  });

  it('works on the selected part alone', async () => {
    const source = 'Derivative(x**2, x) + Derivative(x**3, x)';
    const selection = { path: '1' };
    expect(await getLastSource(source, { selection })).toBe('Derivative(x**2, x) + 3*x**2');
  });

  it('states the condition that keeps a pole outside the limits', async () => {
    const drafts = await listDrafts('Integral(1/t, (t, 1, x))');
    expect(drafts.at(-1)?.addedConditions).toEqual(['x > 0']);
  });

  it('reads the bounds of an angle as degrees in a session in degrees', async () => {
    const source = '2*sin(x) = 1, 0 <= x < 360';
    expect(await getLastSource(source, { angleUnit: 'degrees' })).toBe('x = 30° or x = 150°');
  });

  it('solves for the unknown that the title of the problem names', async () => {
    const request = { target: createTarget('v = u + a*t'), title: 'Solve for $a$' };
    expect(await findWorkedSteps(node.engine, request)).toMatchObject({ unknown: 'a' });
  });

  it('states the condition of a division by a parameter', async () => {
    expect((await listDrafts('a*x + b = c')).at(-1)?.addedConditions).toEqual(['a != 0']);
  });

  it('discards a root that contradicts an assumption', async () => {
    const symbols = [createScalar('x', 'positive')];
    expect(await getLastSource('x**2 + x - 6 = 0', { symbols })).toBe('x = 2');
  });

  it('finds the same steps each time it integrates by parts', async () => {
    const expected = await listLines('Integral(x*e**x, x)');
    for (let count = 0; count < 4; count += 1) {
      expect(await listLines('Integral(x*e**x, x)')).toEqual(expected);
    }
  });
});

describe('a problem without steps', () => {
  it.each(['Derivative(gamma(x), x)', 'Integral(x**x, (x, 0, 1))'])(
    'offers the result of %s',
    async (source) => {
      expect(await findWorkedSteps(node.engine, { target: createTarget(source) })).toMatchObject({
        status: 'failed',
        message: 'No step-by-step method was found for this',
        followUp: { operationId: 'evaluate' },
      });
    },
  );

  it('reports a cancelled request', async () => {
    const request = { target: createTarget('2*x = 4'), signal: AbortSignal.abort() };
    expect(await findWorkedSteps(node.engine, request)).toMatchObject({ reason: 'cancelled' });
  });
});
