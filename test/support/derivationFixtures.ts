import { randomUUID } from 'node:crypto';
import type { Derivation, StepDraft, SymbolDefinition } from '../../src/lib/derivation/model';
import { appendSteps, createRecord } from '../../src/lib/derivation/sessionRecord';
import { parseSource } from '../../src/lib/expression/parseSource';

const CONTEXT = { timestamp: '2027-01-01T00:00:00.000Z', createId: randomUUID };

/** The starting step, then one step for each draft that changes something. */
export function createDerivation(title: string, drafts: readonly StepDraft[]): Derivation {
  const { steps } = appendSteps(createRecord(title, CONTEXT), drafts, CONTEXT);
  return { title, steps };
}

export interface SourceStep {
  readonly source: string;
  readonly label?: string;
  readonly addedSymbols?: SymbolDefinition[];
  readonly addedConditions?: string[];
}

/** The starting step, then one step for each source. */
export function createSourceDerivation(
  title: string,
  steps: readonly (string | SourceStep)[],
): Derivation {
  const drafts = steps.map((step) => {
    const {
      source,
      label = 'Type',
      ...additions
    } = typeof step === 'string' ? { source: step } : step;
    const operation = { name: 'type', claimsEquivalence: false };
    return { expression: parseSource(source), label, operation, ...additions };
  });
  return createDerivation(title, drafts);
}
