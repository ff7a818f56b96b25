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
 * The id of a session here with the same page. A copy that an earlier import made has another id
 * than its source, but until it is edited it has the same `updatedAt`.
 */
async function findIdenticalId(
  { session, document }: SessionRecord,
  sessionStore: SessionStore,
): Promise<string | null> {
  const { summaries, readRecord } = sessionStore.getState();
  const candidates = [
    ...summaries.filter(({ id }) => id === session.id),
    ...summaries.filter(
      ({ id, updatedAt }) => id !== session.id && updatedAt === session.updatedAt,
    ),
  ];
  for (const { id } of candidates) {
    // A session that cannot be read differs, so the file's version comes in beside it.
    const record = await readRecord(id).catch(() => null);
    if (areJsonValuesEqual(record?.document, document)) return id;
  }
  return null;
}

/** Adds the sessions that are not here yet, or rejects and adds none. It changes no other session. */
export async function importRecords(
  records: readonly SessionRecord[],
  sessionStore: SessionStore,
  createId: () => string,
): Promise<ImportOutcome[]> {
  const { summaries, addRecords } = sessionStore.getState();
  const usedIds = new Set(summaries.map(({ id }) => id));
  const titles = [...summaries, ...records.map(({ session }) => session)].map(({ title }) => title);
  const newRecords: SessionRecord[] = [];
  const outcomes: ImportOutcome[] = [];
  for (const record of records) {
    const { session } = record;
    const identicalId = await findIdenticalId(record, sessionStore);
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
