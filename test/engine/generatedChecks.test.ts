import { DERIVATION_TEMPLATES } from '../fixtures/derivationTemplates';
import { generatePairs, type GeneratedPair } from '../support/generatedPairs';
import { comparePair } from '../support/lineComparison';
import { createNodeEngine } from '../support/nodeEngine';

const DERIVATION_COUNT = Number(process.env.DIFFERENTIAL_CASE_COUNT ?? DERIVATION_TEMPLATES.length);
const SEED = Number(process.env.DIFFERENTIAL_SEED ?? 0);
const TIMEOUT_MS = 5000 * DERIVATION_COUNT;

const results: (GeneratedPair & { status: string })[] = [];

beforeAll(async () => {
  const node = createNodeEngine();
  for (const pair of generatePairs(DERIVATION_COUNT, SEED)) {
    results.push({ ...pair, status: (await comparePair(node.engine, pair)).status });
  }
  await node.dispose();
}, TIMEOUT_MS);

it('gives no wrong line a check mark', () => {
  const wrongLines = results.filter(({ isRight }) => !isRight);
  expect(wrongLines.length).toBeGreaterThan(0.9 * DERIVATION_COUNT);
  expect(wrongLines.filter(({ status }) => ['checked', 'implied'].includes(status))).toEqual([]);
});

it('says of no right line that it differs', () => {
  expect(results.filter(({ isRight, status }) => isRight && status === 'differs')).toEqual([]);
});

it('gives a verdict on 97% of the lines', () => {
  const decided = results.filter(({ status }) => !['undecided', 'none'].includes(status));
  expect(decided.length / results.length).toBeGreaterThanOrEqual(0.97);
});
