import type { LineComparison } from '../../src/lib/checks/comparison';
import type { StepDraft, SymbolDefinition } from '../../src/lib/derivation/model';
import type { Document, Step } from '../../src/lib/document/document';
import type { WorksheetOptions } from '../../src/lib/export/worksheet';
import { parseSource } from '../../src/lib/expression/parseSource';
import { createDerivation as derivePage, type Derivation } from '../../src/lib/page/derivation';
import { createPage } from '../../src/lib/page/page';
import { createSnapshot } from './sessionFixtures';
import { collectComparisons } from './verdictFixtures';

export const WORKSHEET_OPTIONS: WorksheetOptions = {
  date: '10 January 2027',
  paper: 'a4',
  showsVerdicts: false,
};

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

/** A typed line: its source, or its step's fields. `title` is that of the problem that it starts. */
export type PageLine = string | (Partial<Step> & { readonly title?: string });

/** A document with a problem for each list of lines. */
export function createPageDocument(...problems: (readonly PageLine[])[]): Document {
  const { document } = createSnapshot(...problems.map((lines) => lines.map(() => '0')));
  const lines = problems.flat();
  const steps = document.steps.map((step, index): Step => {
    const line = lines[index - 1] ?? {};
    const { title, ...fields } = typeof line === 'string' ? { source: line } : line;
    return { ...step, ...(title && { heading: { kind: 'problem', title } }), ...fields };
  });
  return { ...document, steps };
}

/** Every comparison is `checked`, except those in `statuses`, whose keys read `upper → lower`. */
export function createPageDerivation(
  problems: readonly (readonly PageLine[])[],
  statuses: Readonly<Record<string, LineComparison['status']>> = {},
): Derivation {
  const document = createPageDocument(...problems);
  const comparisons = collectComparisons(
    document,
    ({ previousSource, nextSource }) => statuses[`${previousSource} → ${nextSource}`] ?? 'checked',
  );
  return derivePage('Title', createPage(document, comparisons));
}

/** One titled problem, whose only line has `note`. */
export function createAnnotatedDerivation(problemTitle: string, note: string): Derivation {
  return createPageDerivation([[{ source: 'x', title: problemTitle, note }]]);
}
