import type {
  Session,
  SessionRecord,
  SessionSummary,
  Step,
  SymbolDefinition,
} from '../../lib/derivation/model';
import { getCurrentRecordStep } from '../../lib/derivation/sessionRecord';
import { areSymbolsEqual } from '../../lib/derivation/stepSymbols';

export type Preferences = Readonly<Record<string, string>>;

/** Creates or updates a session. */
export interface SessionWrite {
  readonly kind: 'saveSession';
  readonly session: Session;
  /** Stored steps at this index and above are deleted. */
  readonly stepCount: number;
  /** Copied to the session's row, so that listing the sessions reads no step. */
  readonly currentSource: string;
  /** Each replaces the stored step at its index. No other step is rewritten. */
  readonly changedSteps: readonly Step[];
  /** Replaces the stored symbols. Null if they are unchanged. */
  readonly declaredSymbols: readonly SymbolDefinition[] | null;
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
  readPreferences(): Promise<Preferences>;
  /** Applies all of `writes` in order, or rejects and applies none. */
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
  const hasSameSymbols =
    previous && areSymbolsEqual(previous.declaredSymbols, next.declaredSymbols);
  return {
    kind: 'saveSession',
    session: next.session,
    stepCount: next.steps.length,
    currentSource: getCurrentRecordStep(next).source,
    changedSteps: next.steps.filter((step, index) => step !== previous?.steps[index]),
    declaredSymbols: hasSameSymbols ? null : next.declaredSymbols,
  };
}
