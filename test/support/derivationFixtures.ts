import type { StepDraft, SymbolDefinition } from '../../src/lib/derivation/model';
import { updateStep } from '../../src/lib/document/stepChanges';
import { parseSource } from '../../src/lib/expression/parseSource';
import { createDerivation as derivePage, type Derivation } from '../../src/lib/page/derivation';
import { createPage } from '../../src/lib/page/page';
import { createSnapshot } from './sessionFixtures';

/** The starting step, then one step for each draft. */
export function createDerivation(title: string, drafts: readonly StepDraft[]): Derivation {
  return derivePage(title, createPage(createSnapshot(drafts).document, new Map()));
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

/** One titled problem, whose only line has `note`. */
export function createAnnotatedDerivation(problemTitle: string, note: string): Derivation {
  const heading = { kind: 'problem', title: problemTitle } as const;
  const { document } = updateStep(createSnapshot(['x']), 1, { heading, note });
  return derivePage('Title', createPage(document, new Map()));
}
