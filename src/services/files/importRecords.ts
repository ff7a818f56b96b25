import { updateSession, type SessionRecord } from '../../lib/document/sessionRecord';
import { createMarkedTitle } from '../../lib/document/titles';
import { SessionFileError } from '../../lib/sessionFile/format';
import { areJsonValuesEqual } from '../../utils/areJsonValuesEqual';
import type { SessionStore } from '../store/sessionStore';

/** What became of one session of a file. `sessionId` is the session here that has its content. */
export interface ImportOutcome {
  readonly kind: 'added' | 'identical' | 'copied';
  readonly sessionId: string;
}

/**
 * The sessions here that may have the page of one of `records`. A copy that an earlier import made
 * has another id than its source, but until it is edited it has the same `updatedAt`.
 */
function readCandidates(
  records: readonly SessionRecord[],
  sessionStore: SessionStore,
): Promise<Map<string, SessionRecord>> {
  const { summaries, readRecords } = sessionStore.getState();
  const ids = new Set(records.map(({ session }) => session.id));
  const times = new Set(records.map(({ session }) => session.updatedAt));
  const candidates = summaries.filter(({ id, updatedAt }) => ids.has(id) || times.has(updatedAt));
  return readRecords(candidates.map(({ id }) => id));
}

/** A damaged session is no candidate, so the file's version of it comes in as a copy. */
function findIdenticalId(
  { session, document }: SessionRecord,
  candidates: ReadonlyMap<string, SessionRecord>,
): string | null {
  if (areJsonValuesEqual(candidates.get(session.id)?.document, document)) return session.id;
  for (const [id, candidate] of candidates) {
    const hasSameTime = candidate.session.updatedAt === session.updatedAt;
    if (hasSameTime && areJsonValuesEqual(candidate.document, document)) return id;
  }
  return null;
}

/** Adds the sessions that are not here yet, or rejects and adds none. It changes no other session. */
export async function importRecords(
  records: readonly SessionRecord[],
  sessionStore: SessionStore,
  createId: () => string,
): Promise<ImportOutcome[]> {
  const candidates = await readCandidates(records, sessionStore);
  const { summaries, addRecords } = sessionStore.getState();
  const usedIds = new Set(summaries.map(({ id }) => id));
  const titles = [...summaries, ...records.map(({ session }) => session)].map(({ title }) => title);
  const newRecords: SessionRecord[] = [];
  const outcomes: ImportOutcome[] = [];
  for (const record of records) {
    const { session } = record;
    const identicalId = findIdenticalId(record, candidates);
    if (identicalId !== null) {
      outcomes.push({ kind: 'identical', sessionId: identicalId });
    } else if (usedIds.has(session.id)) {
      const [id, title] = [createId(), createMarkedTitle(session.title, 'fileCopy', titles)];
      titles.push(title);
      newRecords.push(updateSession(record, { id, title, isUntitled: false }));
      outcomes.push({ kind: 'copied', sessionId: id });
    } else {
      newRecords.push(record);
      outcomes.push({ kind: 'added', sessionId: session.id });
    }
  }
  if (newRecords.length === 0) return outcomes;
  try {
    await addRecords(newRecords);
  } catch (error) {
    console.warn('addRecords failed', error);
    throw new SessionFileError('Could not save; free some space and open the file again.');
  }
  return outcomes;
}
