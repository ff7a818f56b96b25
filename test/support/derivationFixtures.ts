import { randomUUID } from 'node:crypto';

import { deriveStep } from '../../src/lib/derivation/deriveStep';
import type { Derivation, Step, StepDraft } from '../../src/lib/derivation/model';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

const START_STEP: Step = {
  id: 'start',
  sessionId: 'session',
  index: 0,
  source: '0',
  label: 'Start',
  createdAt: TIMESTAMP,
  diffRemoved: [],
  diffAdded: [],
  unevaluated: false,
  operation: { name: 'start', claimsEquivalence: false },
  conditions: [],
  symbols: [],
  verdict: null,
};

/** The starting step, then one step per draft. */
export function createDerivation(title: string, drafts: readonly StepDraft[]): Derivation {
  const steps = [START_STEP];
  for (const draft of drafts) {
    const previous = steps.at(-1) ?? START_STEP;
    const symbols = [...previous.symbols, ...(draft.addedSymbols ?? [])];
    steps.push(
      deriveStep(previous, draft, symbols, { timestamp: TIMESTAMP, createId: randomUUID }),
    );
  }
  return { title, steps };
}
