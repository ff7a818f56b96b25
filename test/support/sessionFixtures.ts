import { randomUUID } from 'node:crypto';
import type { StepDraft } from '../../src/lib/derivation/model';
import type { Snapshot } from '../../src/lib/document/document';
import { createBlankSnapshot } from '../../src/lib/document/sessionRecord';
import { createStep, TYPED_LINE, type ChangeContext } from '../../src/lib/document/step';
import { insertSteps } from '../../src/lib/document/stepChanges';
import { parseSource } from '../../src/lib/expression/parseSource';
import type { SessionSeed } from '../../src/services/store/session/sessionState';

export const CHANGE_CONTEXT: ChangeContext = {
  timestamp: '2027-01-01T00:00:00.000Z',
  createId: randomUUID,
};

export function createDraft(source: string, fields: Partial<StepDraft> = {}): StepDraft {
  return { expression: parseSource(source), label: 'Edit', operation: TYPED_LINE, ...fields };
}

/** Distinct equations of the size found in school work. */
export function createEquationDrafts(count: number): StepDraft[] {
  return Array.from({ length: count }, (_, index) =>
    createDraft(`x**2 + ${index + 2}*x + ${(index % 7) + 1} = ${index % 3 ? 'y' : '(y + 1)/2'}`),
  );
}

/** A string stands for a typed line with that source. */
export type LineFixture = string | StepDraft;

/** "Start", then each of `problems` with a step for each of its lines. The last step is current. */
export function createSnapshot(...problems: (readonly LineFixture[])[]): Snapshot {
  const steps = problems.flatMap((lines, problemIndex) =>
    lines.map((line, index) => {
      const step = createStep(typeof line === 'string' ? createDraft(line) : line, CHANGE_CONTEXT);
      const startsProblem = index === 0 && problemIndex > 0;
      return startsProblem ? { ...step, heading: { kind: 'problem', title: null } as const } : step;
    }),
  );
  return insertSteps(createBlankSnapshot(CHANGE_CONTEXT), steps);
}

export function createSeed(title: string, ...problems: (readonly LineFixture[])[]): SessionSeed {
  return { title, createSnapshot: () => createSnapshot(...problems) };
}
