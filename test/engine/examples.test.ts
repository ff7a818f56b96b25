import { createExampleDrafts, EXAMPLES } from '../../src/lib/derivation/examples';
import { checkStep } from '../../src/services/checks/checkStep';
import { createNodeEngine } from '../support/nodeEngine';
import { launchStore } from '../support/sessionFixtures';

const DEADLINE_MS = 25_000;

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

it.each(EXAMPLES)('checks every rewriting step of "$title"', async (example) => {
  const store = await launchStore();
  store.getState().createSession({ title: example.title, drafts: createExampleDrafts(example) });
  const { steps } = store.getState().open!;
  const rewritingSteps = steps.filter((step) => step.operation.claimsEquivalence);

  const statuses: Record<string, string> = {};
  for (const step of rewritingSteps) {
    const { verdict } = await checkStep(engine, steps[step.index - 1]!, step, DEADLINE_MS);
    statuses[step.label] = verdict.status;
  }

  expect(statuses).toEqual(
    Object.fromEntries(rewritingSteps.map(({ label }) => [label, 'checked'])),
  );
});
