import { randomUUID } from 'node:crypto';
import type { StepDraft } from '../../src/lib/derivation/model';
import { parseSource } from '../../src/lib/expression/parseSource';
import type { SessionStorage } from '../../src/services/storage/sessionStorage';
import { createSessionStore, type SessionStore } from '../../src/services/store/sessionStore';
import { createMemoryStorage } from './memoryStorage';

export function createDraft(source: string, fields: Partial<StepDraft> = {}): StepDraft {
  return {
    expression: parseSource(source),
    label: 'Edit',
    operation: { name: 'type', claimsEquivalence: true },
    ...fields,
  };
}

/** Distinct equations of the size found in school work. */
export function createEquationDrafts(count: number): StepDraft[] {
  return Array.from({ length: count }, (_, index) =>
    createDraft(`x**2 + ${index + 2}*x + ${(index % 7) + 1} = ${index % 3 ? 'y' : '(y + 1)/2'}`),
  );
}

/** Creates a store as the app does at launch. */
export async function launchStore(
  storage: SessionStorage = createMemoryStorage(),
): Promise<SessionStore> {
  const store = createSessionStore({ storage, createId: randomUUID });
  await store.getState().loadSessions();
  return store;
}

export function listOpenSources(store: SessionStore): string[] | undefined {
  return store.getState().open?.steps.map((step) => step.source);
}

export function listTitles(store: SessionStore): string[] {
  return store.getState().summaries.map((summary) => summary.title);
}
