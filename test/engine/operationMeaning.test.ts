import type { OperationTarget } from '../../src/lib/operations/operation';
import type { OperationOutcome } from '../../src/services/algebra/outcome';
import { runOperation } from '../../src/services/algebra/runOperation';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import { createFailure } from '../../src/services/engine/protocol';
import { callFunction } from '../support/functionCalls';
import { createNodeEngine } from '../support/nodeEngine';
import { createTarget, describeOutcome, runCase } from '../support/operationCases';

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

function getLabel(outcome: OperationOutcome): string | undefined {
  return outcome.status === 'changed' ? outcome.draft.label : undefined;
}

function getFollowUp(outcome: OperationOutcome) {
  return outcome.status === 'unchanged' ? undefined : outcome.followUp;
}

function runFollowUp(outcome: OperationOutcome, target: OperationTarget) {
  const followUp = getFollowUp(outcome);
  if (!followUp) throw new Error(`"${describeOutcome(outcome)}" has no followUp`);
  return runOperation(engine, { ...followUp, target, evaluate: true });
}

describe('an operation that changes the value of one part of a relation', () => {
  it.each([
    ['differentiate', 'y = «x**2»', 'Derivative(y⟨x⟩, x) = 2*x'],
    ['differentiate', 'f(x) = «x**2»', 'Derivative(f(x), x) = 2*x'],
    ['differentiate', '«x**2» = 4', 'Derivative(x**2, x) = 2*x'],
    ['differentiate', 'y = «x**2» + 1', 'Derivative(x**2, x) = 2*x'],
    ['differentiate', '«x**2» < 4', 'Derivative(x**2, x) = 2*x'],
    ['integrate', 'y = 1 + «2*x»', 'Integral(2*x, x) = x**2'],
    ['limit', '«sin(x)/x» < 1', 'Limit(sin(x)/x, x, 0) = 1'],
    ['contract', 'T = «Array([[1, 2], [3, 4]])»', '5'],
  ])('%s on %s gives %s', async (operationId, source, expected) => {
    expect(describeOutcome(await runCase(engine, operationId, source))).toBe(expected);
  });

  it.each([
    ['sin', 'x = «pi»', 'sin(x) = 0'],
    ['norm', 'v = «Matrix([[3], [4]])»', 'norm(v) = 5'],
    ['Abs', 'x < «-2»', 'Abs(-2) = 2'],
    ['degree', 'y = «x**3 + 1»', 'degree(x**3 + 1, x) = 3'],
    ['laplace_transform', 'y = «t»', 'laplace_transform(t, t, s) = 1/s**2 if s > 0'],
  ])('the function %s on %s gives %s', async (name, source, expected) => {
    expect(describeOutcome(await callFunction(engine, name, source))).toBe(expected);
  });

  it('declares the name of a matrix, so that its determinant has a meaning', async () => {
    expect(await runCase(engine, 'determinant', 'A = «Matrix([[2, 1], [1, 2]])»')).toMatchObject({
      draft: { addedSymbols: [{ name: 'A', kind: 'matrix', rows: 2, cols: 2 }] },
    });
  });

  it('replaces the part in place outside a relation', async () => {
    expect(describeOutcome(await runCase(engine, 'differentiate', '«x**2» + 1'))).toBe('2*x + 1');
  });
});

describe('calculus on both sides of an equation', () => {
  it('adds a constant to the antiderivatives', async () => {
    const outcome = await runCase(engine, 'integrate', 'cos(x) = 1 - 2*sin(x/2)**2');
    expect(describeOutcome(outcome)).toMatch(/^sin\(x\) = .* \+ C$/);
  });

  it('says under the line that it needs an identity', async () => {
    expect(await runCase(engine, 'differentiate', 'x**2 = 4')).toMatchObject({
      draft: { remark: 'This follows only if the equation holds for every x' },
    });
  });
});

describe('a case of a piecewise function that loses a restriction', () => {
  it.each([
    ['Piecewise((x/x, x > -1), (2, True))', 'Piecewise((1, x > -1), (2, True)) if x != 0'],
    ['Piecewise((x/x, x > 0), (2, True))', 'Piecewise((1, x > 0), (2, True))'],
    ['Piecewise((2, x <= 0), (x/x, True))', 'Piecewise((2, x <= 0), (1, True))'],
  ])('simplifies from %s to %s', async (source, expected) => {
    expect(describeOutcome(await runCase(engine, 'simplify', source))).toBe(expected);
  });
});

describe('a power with an odd root', () => {
  const CASES = [
    ['solve', 'x**(1/3) = -2', 'x = -8', 'EmptySet'],
    ['solve', 'x**(2/3) = 4', 'x = -8 or x = 8', 'x = 8'],
    ['evaluate', 'Integral(x**(2/3), (x, -1, 1))', '6/5', expect.stringContaining('(-1)**(2/3)')],
    ['evaluate', '(-8)**(1/3)', '-2', '2*(-1)**(1/3)'],
  ] as const;

  it.each(CASES)('%s on %s takes the real root, and says so', async (id, source, expected) => {
    const outcome = await runCase(engine, id, source);
    expect([describeOutcome(outcome), getLabel(outcome)]).toEqual([
      expected,
      expect.stringMatching(/, with real roots$/),
    ]);
  });

  it.each(CASES)('%s on %s switches to the principal root', async (id, source, _, expected) => {
    const outcome = await runFollowUp(await runCase(engine, id, source), createTarget(source));
    expect([describeOutcome(outcome), getLabel(outcome)]).toEqual([
      expected,
      expect.stringMatching(/, with principal roots$/),
    ]);
  });

  it.each([
    ['solve', 'x**(1/3) = 2', 'x = 8', 'Solve for x'],
    ['evaluate', 'Integral(x**(2/3), (x, 0, 1))', '3/5', 'Evaluate'],
    ['expand', '(x**(1/3) + 1)**2', 'x**(2/3) + 2*x**(1/3) + 1', 'Expand'],
    ['combinePowers', 'x**(1/3)*x**(1/5)', 'x**(8/15)', 'Combine powers'],
    ['differentiate', 'x**(4/3)', '4*x**(1/3)/3', 'Differentiate with respect to x'],
  ])('%s on %s names no reading, since both agree', async (id, source, expected, label) => {
    const outcome = await runCase(engine, id, source);
    expect([describeOutcome(outcome), getLabel(outcome)]).toEqual([expected, label]);
  });

  it('writes a real root as a power again', async () => {
    const outcome = await runCase(engine, 'simplify', 'x**(5/3)/x**(1/3)');
    expect(describeOutcome(outcome)).toBe('x**(4/3) if x != 0');
  });

  it('takes the principal root if the real one is refused, and says so', async () => {
    const limitedEngine: MathEngine = {
      ...engine,
      request: async (request) =>
        JSON.stringify(request.args).includes('cbrt')
          ? createFailure(request.id, 'refused')
          : engine.request(request),
    };
    const outcome = await runCase(limitedEngine, 'solve', 'x**(2/3) = 4');
    expect(getLabel(outcome)).toBe('Solve for x, with principal roots');
  });

  it('takes the real root of a substituted negative value', async () => {
    const parameters = { original: 'x', replacement: '-8' };
    const outcome = await runCase(engine, 'substitute', 'x**(2/3)', { parameters });
    expect(describeOutcome(outcome)).toBe('4');
  });
});

describe('a problem with no closed form', () => {
  it.each([
    ['evaluate', 'Integral(sin(sin(x)), (x, 0, 1))', {}, '0.430606'],
    ['integrate', 'sin(sin(x))', { lower: '0', upper: '1' }, '0.430606'],
    ['solve', 'cos(x) = x', {}, '0.739085'],
  ])('%s on %s offers the numeric value', async (id, source, parameters, expected) => {
    const failure = await runCase(engine, id, source, { parameters });
    const outcome = await runFollowUp(failure, createTarget(source));
    expect(describeOutcome(outcome)).toContain(expected);
  });

  it('offers no numeric value for a divergent integral', async () => {
    const failure = await runCase(engine, 'evaluate', 'Integral(1/x, (x, -1, 1))');
    expect(failure).toEqual({ status: 'failed', reason: 'refused', message: expect.any(String) });
  });

  it('offers the numeric value after a timeout', async () => {
    const slowEngine = {
      ...engine,
      request: async ({ id }: { id: string }) => createFailure(id, 'timeout'),
    };
    const failure = await runCase(slowEngine, 'evaluate', 'Integral(x, (x, 0, 1))');
    expect(getFollowUp(failure)?.label).toBe('Numeric value');
  });
});
