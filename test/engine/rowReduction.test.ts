import { createCheckArguments } from '../../src/lib/checks/checkArguments';
import { parseSource } from '../../src/lib/expression/parseSource';
import { createRequestId } from '../../src/services/engine/protocol';
import { summarizeComparison } from '../support/lineComparison';
import { createNodeEngine, type NodeEngine } from '../support/nodeEngine';
import { describeOutcome, runCase } from '../support/operationCases';

let node: NodeEngine;

beforeAll(() => {
  node = createNodeEngine();
});

afterAll(() => node.dispose());

it.each([
  ['[[1, 2, 5], [3, 1, 5]]', '[[1, 2, 5], [0, -5, -10]]', 'checked', []],
  ['[[1, 2, 5], [3, 1, 5]]', '[[1, 2, 5], [0, -5, 10]]', 'differs rows', []],
  ['[[1, 2, 5], [3, 1, 5]]', '[[1, 2, 5], [0, 0, 0]]', 'differs rows', []],
  ['[[1, 2, 5], [2, 4, 10]]', '[[1, 2, 5]]', 'checked', []],
  ['[[3, 0, 1], [0, 1, 5]]', '[[1, 0, 0.33], [0, 1, 5]]', 'undecided', []],
  ['[[1, 2, 5], [0, 1, 2]]', '[[1, 2, 5], [0, k, 2*k]]', 'checked where k ≠ 0', []],
  ['[[1, 2, 5], [0, 1, 2]]', '[[1, 2, 5], [0, k, 2*k]]', 'checked', ['k != 0']],
  ['[[1, k, 5], [0, 1, 2]]', '[[1, 0, 5 - 2*k], [0, 1, 2]]', 'checked', []],
])('compares the rows of %s and %s as %s', async (previousRows, nextRows, expected, conditions) => {
  const [previous, next] = [previousRows, nextRows].map((rows) => parseSource(`Matrix(${rows})`));
  const args = createCheckArguments(previous!, next!, conditions, { comparesRows: true })!;
  const request = {
    id: createRequestId(),
    op: 'checkStep',
    args,
    symbols: [],
    evaluate: true,
  } as const;
  const response = await node.engine.request(request);
  expect(response.ok ? summarizeComparison(response.result) : response.error).toBe(expected);
});

it.each([
  ['addRowMultiple', 'Matrix([[1, 2], [3, 4]])', 'R₂ − 3R₁'],
  ['scaleRow', 'Matrix([[1, 2], [0, -2]])', '−(1/2)R₂'],
  ['swapRows', 'Matrix([[0, 2], [3, 4]])', 'R₁ ↔ R₂'],
  ['combineEquations', 'x + 2*y = 5, 3*x + y = 5', 'Equation 2 − 3 × equation 1'],
])('labels %s on %s as %s', async (operationId, source, label) => {
  expect(await runCase(node.engine, operationId, source)).toMatchObject({ draft: { label } });
});

it('finds no numeric value for an augmented matrix of whole numbers', async () => {
  const outcome = await runCase(node.engine, 'numericValue', 'Matrix([[1, 2], [3, 4]], bar=1)');
  expect(describeOutcome(outcome)).toBe('unchanged');
});

it('keeps the bar in Row reduce', async () => {
  const outcome = await runCase(node.engine, 'rowReduce', 'Matrix([[1, 2, 5], [3, 1, 5]], bar=2)');
  expect(describeOutcome(outcome)).toBe('Matrix([[1, 0, 1], [0, 1, 2]], bar=2)');
});
