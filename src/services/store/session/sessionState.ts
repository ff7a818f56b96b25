import type { StoreApi } from 'zustand/vanilla';

import type {
  SessionRecord,
  SessionSummary,
  StepDraft,
  StepVerdict,
  TextLocation,
  SymbolDefinition,
} from '../../../lib/derivation/model';
import type { Preferences } from '../../storage/sessionStorage';

export interface OpenSession extends SessionRecord {
  /** The definitions in force at the current step. */
  readonly symbols: readonly SymbolDefinition[];
}

/** A commit that needs the user's confirmation. */
export interface PendingCommit {
  readonly reason: 'truncation' | 'stepLimit';
  readonly drafts: readonly StepDraft[];
  /** The session that `backUpPendingCommit` saved the drafts in, if any. */
  readonly backupSessionId: string | null;
}

export type CommitResult =
  | { readonly status: 'committed'; readonly stepId: string }
  | { readonly status: 'unchanged' }
  | { readonly status: 'pending' };

export interface SessionSeed {
  readonly title: string;
  readonly drafts: readonly StepDraft[];
}

/** Error fields hold messages in the user's words. */
export interface SessionData {
  /** Most recently edited first, unsaved changes included. */
  readonly summaries: readonly SessionSummary[];
  readonly listStatus: 'loading' | 'ready' | 'failed';
  readonly listError: string | null;
  /** Null until `loadSessions` has succeeded. */
  readonly preferences: Preferences | null;
  readonly open: OpenSession | null;
  readonly openError: string | null;
  readonly saveError: string | null;
  readonly pendingCommit: PendingCommit | null;
}

export interface SessionListActions {
  /** Loads the summaries and the preferences. */
  loadSessions(): Promise<void>;
  /** Creates a session, opens it and returns its id. */
  createSession(seed?: SessionSeed): string;
  openSession(sessionId: string): Promise<void>;
  /** Resolves to a message for the user if it fails, and otherwise to null. */
  renameSession(sessionId: string, title: string): Promise<string | null>;
  /** Resolves to a message for the user if it fails, and otherwise to null. */
  duplicateSession(sessionId: string): Promise<string | null>;
  deleteSession(sessionId: string): void;
  setPreference(key: string, value: string): void;
  /** Writes unsaved changes now. Afterwards `saveError` is null if all of them are stored. */
  flushWrites(): Promise<void>;
}

/** These act on the open session, and do nothing if there is none. */
export interface StepActions {
  /**
   * Adds a step for each draft that changes something. If `amendStepId` is the current and last
   * step, the drafts replace it: the replacement has a new id, and drafts that restore the step
   * before it remove it and give `unchanged`.
   */
  commitSteps(
    drafts: readonly StepDraft[],
    options?: { readonly amendStepId?: string },
  ): CommitResult;
  /** Ignores an index that has no step. */
  goToStep(index: number): void;
  undo(): void;
  redo(): void;
  /** Adds a step if the current formula uses the symbol. */
  saveSymbol(definition: SymbolDefinition): void;
  /** Adds a step if the current formula uses the symbol. */
  deleteSymbol(name: string): void;
  removeCondition(source: string): void;
  setStepVerdict(stepId: string, verdict: StepVerdict): void;
  setSlideshowSpeed(secondsPerStep: number): void;
  setInvalidText(text: string | null, location?: TextLocation | null): void;
}

export interface PendingCommitActions {
  /** Commits the pending drafts in place of the later steps. */
  confirmTruncation(options: { readonly keepsCopy: boolean }): void;
  /** Commits the pending drafts to a new session that starts from the current step, and opens it. */
  continueInNewSession(): string | null;
  cancelPendingCommit(): void;
  /**
   * Saves the pending drafts in a separate session, in case the app is killed in the background.
   * Answering the confirmation deletes that session.
   */
  backUpPendingCommit(): void;
}

export type SessionState = SessionData & SessionListActions & StepActions & PendingCommitActions;

export type SessionStore = StoreApi<SessionState>;
