import { randomUUID } from 'node:crypto';
import type { Derivation, StepDraft } from '../../src/lib/derivation/model';
import { appendSteps, createRecord } from '../../src/lib/derivation/sessionRecord';

const CONTEXT = { timestamp: '2027-01-01T00:00:00.000Z', createId: randomUUID };

/** The starting step, then one step for each draft that changes something. */
export function createDerivation(title: string, drafts: readonly StepDraft[]): Derivation {
  const { steps } = appendSteps(createRecord(title, CONTEXT), drafts, CONTEXT);
  return { title, steps };
}
