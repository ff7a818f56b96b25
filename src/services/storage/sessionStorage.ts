import type { LineComparison } from '../../lib/checks/comparison';
import type { SymbolDefinition } from '../../lib/derivation/model';
import type { Document, Step } from '../../lib/document/document';
import {
  summarizeRecord,
  type SessionRecord,
  type SessionSummary,
} from '../../lib/document/sessionRecord';
import type { SearchableStep } from '../../lib/document/sessionSearch';
import { TIMED_OUT } from '../../lib/page/line';

export type Preferences = Readonly<Record<string, string>>;

/** Creates or updates a session. */
export interface SessionWrite
  extends
    Pick<SessionRecord, 'session' | 'currentIndex' | 'typing' | 'pendingSteps'>,
    Pick<Document, 'angleUnit' | 'isPractice'> {
  readonly kind: 'saveSession';
  /** Copied to the session's row, so that listing the sessions reads no step. */
  readonly summary: SessionSummary;
  /** Stored steps at this index and above are deleted. */
  readonly stepCount: number;
  /** Each replaces the stored step at its index. No other step is rewritten. */
  readonly changedSteps: readonly (readonly [index: number, step: Step])[];
  /** Replaces the stored symbols. Null if they are unchanged. */
  readonly symbols: readonly SymbolDefinition[] | null;
  readonly addedComparisons: readonly (readonly [key: string, result: LineComparison])[];
  readonly removedComparisonKeys: readonly string[];
}

/** Every write is idempotent, so a batch whose outcome is unknown can be applied again. */
export type StorageWrite =
  | SessionWrite
  | { readonly kind: 'deleteSession'; readonly sessionId: string }
  | { readonly kind: 'savePreference'; readonly key: string; readonly value: string };

/** Calls run one at a time, in call order. */
export interface SessionStorage {
  /** The order is unspecified. */
  listSessions(): Promise<SessionSummary[]>;
  /** Resolves to null if no session has `sessionId`. */
  readSession(sessionId: string): Promise<SessionRecord | null>;
  /** Leaves out the sessions that are missing or damaged. The order is unspecified. */
  readSessions(sessionIds: readonly string[]): Promise<SessionRecord[]>;
  /** What search looks through, by session id. */
  readSearchableSteps(): Promise<Map<string, SearchableStep[]>>;
  readPreferences(): Promise<Preferences>;
  /** Stores all of `records`, whose ids must be new, or rejects and stores none. */
  addSessions(records: readonly SessionRecord[]): Promise<void>;
  /** Applies all of `writes` in order, or rejects and applies at most their deletions. */
  applyWrites(writes: readonly StorageWrite[]): Promise<void>;
}

/** The database was written by a later release. Nothing is read from it or written to it. */
export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, got ${storedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Returns the write that turns `previous` (null for a new session) into `next`. */
export function createSessionWrite(
  previous: SessionRecord | null,
  next: SessionRecord,
): SessionWrite {
  const { session, document, currentIndex, typing, pendingSteps, comparisons } = next;
  const { steps, symbols, angleUnit, isPractice } = document;
  const changedSteps: [number, Step][] = [];
  steps.forEach((step, index) => {
    if (step !== previous?.document.steps[index]) changedSteps.push([index, step]);
  });
  const hasSameComparisons = previous?.comparisons === comparisons;
  const previousKeys = hasSameComparisons ? [] : [...(previous?.comparisons.keys() ?? [])];
  return {
    kind: 'saveSession',
    session,
    currentIndex,
    typing,
    pendingSteps,
    angleUnit,
    isPractice,
    summary: summarizeRecord(next),
    stepCount: steps.length,
    changedSteps,
    symbols: symbols === previous?.document.symbols ? null : symbols,
    addedComparisons: hasSameComparisons
      ? []
      : [...comparisons].filter(
          ([key, result]) => result !== TIMED_OUT && result !== previous?.comparisons.get(key),
        ),
    removedComparisonKeys: previousKeys.filter((key) => !comparisons.has(key)),
  };
}
