import type { Derivation, SymbolDefinition } from '../../src/lib/derivation/model';
import { parseSource } from '../../src/lib/expression/parseSource';
import { createDerivation } from './derivationFixtures';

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
