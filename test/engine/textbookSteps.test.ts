/** CI takes a sample of the problems. Set TEXTBOOK_STRIDE=1 to run all of them. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { printSource } from '../../src/lib/expression/printSource';
import { parseInput } from '../../src/lib/input/parseInput';
import { findFunctionProblem, hasUnknownFunction } from '../../src/lib/operations/functionProblem';
import { findWorkedSteps } from '../../src/services/workedSteps/findWorkedSteps';
import { createNodeEngine, type NodeEngine } from '../support/nodeEngine';
import { createDraft } from '../support/sessionFixtures';
import { checkDrafts } from '../support/stepChecking';

const DIRECTORY = path.join(__dirname, '../fixtures/textbook');
const STRIDE = Number(process.env.TEXTBOOK_STRIDE ?? 6);

const PROBLEMS = readdirSync(DIRECTORY)
  .flatMap((name) => readFileSync(path.join(DIRECTORY, name), 'utf8').trim().split('\n'))
  .map((line) => JSON.parse(line) as { topic: string; input: string })
  .filter((_, index) => index % STRIDE === 0);

let node: NodeEngine;

beforeAll(() => {
  node = createNodeEngine();
});

afterAll(() => node.dispose());

it.each(PROBLEMS)('has steps that pass the checker for $input ($topic)', async ({ input }) => {
  const parsed = parseInput(input, new Set());
  if (!parsed.ok) throw new Error(parsed.error.message);
  const target = { root: parsed.expression, selection: null, symbols: [], conditions: [] };
  const outcome = await findWorkedSteps(node.engine, { target });
  if (outcome.status !== 'steps') throw new Error(`no steps: ${JSON.stringify(outcome)}`);

  const drafts = outcome.steps.map(({ draft }) => draft);
  const verdicts = await checkDrafts(node.engine, [
    createDraft(printSource(target.root)),
    ...drafts,
  ]);
  // A characteristic equation is side work, which gets no mark.
  const problem = findFunctionProblem(target.root);
  expect(verdicts.map(({ status }) => status)).toEqual(
    drafts.map(({ operation, expression }) =>
      operation.claimsEquivalence && (!problem || hasUnknownFunction(expression, problem))
        ? expect.stringMatching(/^(checked|implied)$/)
        : 'none',
    ),
  );
});
