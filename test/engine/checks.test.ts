import { listMoves } from '../../src/lib/dragging/moves';
import { parseSource } from '../../src/lib/expression/parseSource';
import { getNode } from '../../src/lib/expression/path';
import { printSource } from '../../src/lib/expression/printSource';
import { runOperation } from '../../src/services/algebra/runOperation';
import { CORRECT_PAIRS, INCORRECT_PAIRS, type StepPairCase } from '../fixtures/stepPairs';
import { VERDICT_CASES, WRONG_PART_CASES } from '../fixtures/verdictCases';
import { comparePair, summarizeComparison } from '../support/lineComparison';
import { createNodeEngine, type NodeEngine } from '../support/nodeEngine';
import { createMatrixSymbol, createScalar } from '../support/symbolFixtures';

let node: NodeEngine;

beforeAll(() => {
  node = createNodeEngine();
});

afterAll(() => node.dispose());

async function getStatus(pair: StepPairCase): Promise<string> {
  return (await comparePair(node.engine, pair)).status;
}

describe('typed lines', () => {
  it.each(CORRECT_PAIRS)('proves $previous → $next', async (pair) => {
    expect(await getStatus(pair)).toBe('checked');
  });

  it.each(INCORRECT_PAIRS)('refutes $previous → $next', async (pair) => {
    expect(await comparePair(node.engine, pair)).toMatchObject({
      status: 'differs',
      evidence: { point: pair.counterexample },
    });
  });

  it.each([
    ['bounds the parameter of a family', 'sin(x) = 0, x > 0', 'x = pi*n, n > 0'],
    ['has an integral inside a function', 'e**Integral(1, x)', '2*e**x'],
  ])('does not guess if the line %s', async (_, previous, next) => {
    expect(await getStatus({ previous, next })).toBe('undecided');
  });

  it('does not commute noncommutative symbols', async () => {
    const symbols = ['p', 'q'].map((name) => ({ ...createScalar(name), assumptions: [] }));
    expect(await getStatus({ previous: 'p*q = 1', next: 'q*p = 1', symbols })).toBe('undecided');
  });

  it('does not commute matrix symbols', async () => {
    const symbols = ['A', 'B'].map((name) => createMatrixSymbol(name, 2, 2));
    expect(await getStatus({ previous: 'A*B', next: 'B*A', symbols })).toBe('differs');
  });
});

describe.each(Object.entries(VERDICT_CASES))('%s', (_, cases) => {
  const rows = cases.map(([previous, next, expected, options]) => ({
    previous,
    next,
    expected,
    ...options,
  }));

  it.each(rows)('$previous → $next is $expected', async (row) => {
    expect(summarizeComparison(await comparePair(node.engine, row))).toBe(row.expected);
  });
});

describe('evidence', () => {
  it.each([
    ['(x - 3)**2', 'x**2 - 9', '9', '-9'],
    ['x**2 = 4', 'x = 2', '4 = 4', '-2 = 2'],
    ['1/x < 1', 'x != 1', null, '0 != 1'],
    ['Integral(x**2, x)', 'x**3 + C', '1', '3'],
  ])('evaluates %s and %s at the point', async (previous, next, previousValue, nextValue) => {
    expect(await comparePair(node.engine, { previous, next })).toMatchObject({
      evidence: { previousValue, nextValue },
    });
  });

  it.each(WRONG_PART_CASES)('in %s → %s blames %s', async (previous, next, part, correction) => {
    const comparison = await comparePair(node.engine, { previous, next });
    const found = comparison.status === 'differs' ? comparison.evidence.wrongPart : null;
    const source = found && printSource(getNode(parseSource(next), found.path));
    expect([source, found?.correction]).toEqual([part, correction]);
  });

  it('blames no part for a missing term', async () => {
    expect(
      await comparePair(node.engine, { previous: '(x + 3)**2', next: 'x**2 + 9' }),
    ).toMatchObject({
      evidence: { wrongPart: null },
    });
  });
});

describe('steps that the app makes', () => {
  it.each([
    ['solve', 'x**2 + 6*x + 5 = 0', {}],
    ['solve', 'x**2 + 2*x + 5 = 0', { isComplex: 'true' }],
    ['solve', '2*sin(x) = 1', {}],
    ['solve', 'tan(x)*cot(x) = 1', {}],
    ['solve', '(x - 1)/(x + 2) >= 0', {}],
    ['solve', 'sin(x) > 1/2', {}],
    ['solve', 'a*x + b = c', {}],
    ['solve', 'x + y = 3, x*y = 2', {}],
    ['squareRootOfBothSides', '(x + 3)**2 = 4', {}],
    ['moveLeft', 'x**2 < 3*x', {}],
    ['simplify', '(x**2 - 1)/(x - 1) = 2', {}],
    ['partialFractions', '(3*x + 5)/(x**2 + 4*x + 3)', {}],
    ['evaluate', 'Integral(x*e**x, x)', {}],
  ])('proves %s on %s', async (operationId, previous, parameters) => {
    const target = { root: parseSource(previous), selection: null, symbols: [], conditions: [] };
    const outcome = await runOperation(node.engine, {
      operationId,
      target,
      parameters,
      evaluate: true,
    });
    if (outcome.status !== 'changed') throw new Error(`${operationId} was ${outcome.status}`);
    const { expression, addedConditions } = outcome.draft;
    expect(
      await getStatus({ previous, next: printSource(expression), conditions: addedConditions }),
    ).toBe('checked');
  });

  it.each([
    ['2*x + 3 = 7', '0.1'],
    ['x*y = x', '0.0'],
    ['3*x < 6', '0.0'],
  ])('proves every move in %s of the part at %s', async (previous, path) => {
    const moves = listMoves(parseSource(previous), { path }, []);
    expect(moves).not.toHaveLength(0);
    for (const { expression, addedConditions } of moves.map(({ result }) => result)) {
      expect(
        await getStatus({ previous, next: printSource(expression), conditions: addedConditions }),
      ).toBe('checked');
    }
  });
});
