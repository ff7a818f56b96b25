import { listMoves } from '../../src/lib/edits/moves';
import { parseSource } from '../../src/lib/expression/parseSource';
import { runOperation } from '../../src/services/algebra/runOperation';
import { CORRECT_PAIRS, INCORRECT_PAIRS, UNRELATED_PAIRS } from '../fixtures/stepPairs';
import { createNodeEngine, type NodeEngine } from '../support/nodeEngine';
import { createDraft } from '../support/sessionFixtures';
import { checkDrafts, checkPair } from '../support/stepChecking';

let node: NodeEngine;

beforeAll(() => {
  node = createNodeEngine();
});

afterAll(() => node.dispose());

describe('hand edits', () => {
  it.each(CORRECT_PAIRS)('proves $previous → $next', async (pair) => {
    expect(await checkPair(node.engine, pair)).toEqual({ status: 'checked' });
  });

  it.each(INCORRECT_PAIRS)('refutes $previous → $next', async (pair) => {
    const { counterexample } = pair;
    expect(await checkPair(node.engine, pair)).toEqual({ status: 'differs', counterexample });
  });

  it.each(UNRELATED_PAIRS)('gives no verdict on $previous → $next', async (pair) => {
    expect(await checkPair(node.engine, pair)).toEqual({ status: 'unrelated' });
  });

  it.each([
    ['has neither a proof nor an exact counterexample', 'x + cos(x) = 2', 'x - cos(x) = 2'],
    ['rounds to a Float', 'sqrt(2)', '1.41421356237310'],
    ['may differ by a constant of integration', 'y = Integral(2*x + 2, x)', 'y = (x + 1)**2'],
    ['bounds the parameter of a family', 'sin(x) = 0, x > 0', 'x = pi*n, n > 0'],
    ['follows a formula that has no value', 'x/0', 'x'],
  ])('does not guess if the step %s', async (_, previous, next) => {
    expect(await checkPair(node.engine, { previous, next })).toEqual({ status: 'undecided' });
  });

  it('does not commute noncommutative symbols', async () => {
    const addedSymbols = ['p', 'q'].map(
      (name) => ({ name, kind: 'scalar', assumptions: [], rows: null, cols: null }) as const,
    );
    const drafts = ['p*q = 1', 'q*p = 1'].map((source) => createDraft(source, { addedSymbols }));
    expect(await checkDrafts(node.engine, drafts)).toEqual([{ status: 'undecided' }]);
  });

  it('does not commute matrix symbols', async () => {
    const addedSymbols = ['A', 'B'].map(
      (name) => ({ name, kind: 'matrix', assumptions: [], rows: 2, cols: 2 }) as const,
    );
    const drafts = ['A*B', 'B*A'].map((source) => createDraft(source, { addedSymbols }));
    expect(await checkDrafts(node.engine, drafts)).toMatchObject([{ status: 'differs' }]);
  });
});

describe('steps that the app makes', () => {
  it.each([
    ['solve', 'x**2 + 6*x + 5 = 0', {}],
    ['solve', 'x**2 + 2*x + 5 = 0', { isComplex: 'true' }],
    ['solve', '2*sin(x) = 1', {}],
    ['solve', '(x - 1)/(x + 2) >= 0', {}],
    ['solve', 'sin(x) > 1/2', {}],
    ['solve', 'a*x + b = c', {}],
    ['solve', 'x + y = 3, x*y = 2', {}],
    ['squareRootOfBothSides', '(x + 3)**2 = 4', {}],
    ['moveLeft', 'x**2 < 3*x', {}],
    ['simplify', '(x**2 - 1)/(x - 1) = 2', {}],
    ['partialFractions', '(3*x + 5)/(x**2 + 4*x + 3)', {}],
    ['evaluate', 'Integral(x*e**x, x)', {}],
  ])('proves %s on %s', async (operationId, source, parameters) => {
    const target = { root: parseSource(source), selection: null, symbols: [], conditions: [] };
    const request = { operationId, target, parameters, evaluate: true };
    const outcome = await runOperation(node.engine, request);
    const drafts = outcome.status === 'changed' ? [createDraft(source), outcome.draft] : [];
    expect(await checkDrafts(node.engine, drafts)).toEqual([{ status: 'checked' }]);
  });

  it.each([
    ['2*x + 3 = 7', '0.1'],
    ['x*y = x', '0.0'],
    ['3*x < 6', '0.0'],
  ])('proves every move in %s of the part at %s', async (source, path) => {
    const moves = listMoves(parseSource(source), { path }, []);
    expect(moves).not.toHaveLength(0);
    for (const { result } of moves) {
      const verdicts = await checkDrafts(node.engine, [createDraft(source), result]);
      expect(verdicts).toEqual([{ status: 'checked' }]);
    }
  });
});
