import type { Step, StepDraft, StepVerdict } from '../../src/lib/derivation/model';
import { checkStep } from '../../src/services/checks/checkStep';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import type { StepPairCase } from '../fixtures/stepPairs';
import { createDraft, launchStore } from './sessionFixtures';
import { createScalar } from './symbolFixtures';

/** Long enough that a verdict never depends on the speed of the machine. */
const DEADLINE_MS = 20_000;

/** The steps that a session stores for `drafts`. */
async function createSteps(drafts: readonly StepDraft[]): Promise<readonly Step[]> {
  const store = await launchStore();
  store.getState().createSession();
  store.getState().commitSteps(drafts);
  return store.getState().open?.steps.slice(1) ?? [];
}

/** The verdict on each of `drafts` after the first. */
export async function checkDrafts(
  engine: MathEngine,
  drafts: readonly StepDraft[],
): Promise<StepVerdict[]> {
  const [first, ...steps] = await createSteps(drafts);
  const verdicts: StepVerdict[] = [];
  for (const [index, step] of steps.entries()) {
    const previous = steps[index - 1] ?? first;
    if (previous) verdicts.push((await checkStep(engine, previous, step, DEADLINE_MS)).verdict);
  }
  return verdicts;
}

export async function checkPair(
  engine: MathEngine,
  { previous, next, conditions, assumptions = {} }: StepPairCase,
): Promise<StepVerdict | undefined> {
  const addedSymbols = Object.entries(assumptions).map(([name, item]) => createScalar(name, item));
  const drafts = [previous, next].map((source) =>
    createDraft(source, { addedSymbols, addedConditions: conditions }),
  );
  return (await checkDrafts(engine, drafts))[0];
}
