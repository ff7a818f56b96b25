import type { StoreApi } from 'zustand/vanilla';

import type { Snapshot } from '../../../lib/document/document';
import type { Example } from '../../../lib/document/examples';
import type { SessionRecord, SessionSummary } from '../../../lib/document/sessionRecord';
import type { SearchEntry } from '../../../lib/document/sessionSearch';
import type { ChangeContext } from '../../../lib/document/step';
import type { Preferences } from '../../storage/sessionStorage';

export interface SessionSeed {
  readonly title: string;
  createSnapshot(context: ChangeContext): Snapshot;
}

/** Error fields hold messages in the user's words. */
export interface SessionData {
  /** Most recently edited first, unsaved changes included. */
  readonly summaries: readonly SessionSummary[];
  readonly listStatus: 'loading' | 'ready' | 'failed';
  readonly listError: string | null;
  /** Null until `loadSessions` has succeeded. */
  readonly preferences: Preferences | null;
  readonly openError: string | null;
  readonly saveError: string | null;
}

export interface SessionListActions {
  /** Loads the summaries and the preferences. */
  loadSessions(): Promise<void>;
  /** Creates a session, opens it and returns its id. */
  createSession(seed?: SessionSeed): string;
  /** Opens a fresh session with the example, and returns its id. */
  openExample(example: Example): string;
  /** With `stepIndex`, that step becomes the current one. */
  openSession(sessionId: string, stepIndex?: number): Promise<void>;
  /** Answers the step limit: opens a new session that starts from the current line. Gives its id. */
  continueInNewSession(): string;
  /** Resolves to a message for the user if it fails, and otherwise to null. */
  renameSession(sessionId: string, title: string): Promise<string | null>;
  /** Resolves to a message for the user if it fails, and otherwise to null. */
  duplicateSession(sessionId: string): Promise<string | null>;
  /** By id, without the missing and the damaged sessions. Rejects if the storage cannot be read. */
  readRecords(sessionIds: readonly string[]): Promise<Map<string, SessionRecord>>;
  /** Stores and lists all of `records`, whose ids must be new, or rejects and changes nothing. */
  addRecords(records: readonly SessionRecord[]): Promise<void>;
  /** By session id. Rejects if the storage cannot be read. */
  readSearchEntries(): Promise<Map<string, SearchEntry>>;
  deleteSession(sessionId: string): void;
  setPreference(key: string, value: string): void;
  /** Writes unsaved changes now. Afterwards `saveError` is null if all of them are stored. */
  flushWrites(): Promise<void>;
}

export type SessionState = SessionData & SessionListActions;

export type SessionStore = StoreApi<SessionState>;
