import type { SessionSummary } from '../../lib/document/sessionRecord';
import { createSessionEntry, type SessionEntry } from '../../lib/sessionFile/writeSessionFile';
import { SessionFileError } from '../../lib/sessionFile/format';
import type { SessionStore } from '../store/sessionStore';

/** The screen can respond between two batches. */
const BATCH_SIZE = 50;

interface FileContent {
  readonly entries: SessionEntry[];
  /** One sentence for each session that was left out. */
  readonly faults: string[];
}

/**
 * A damaged session is left out, so that it does not keep the others from a backup. Throws a
 * `SessionFileError` if that leaves none.
 */
export async function createEntries(
  summaries: readonly SessionSummary[],
  sessionStore: SessionStore,
): Promise<FileContent> {
  const entries: SessionEntry[] = [];
  const faults: string[] = [];
  for (let start = 0; start < summaries.length; start += BATCH_SIZE) {
    const batch = summaries.slice(start, start + BATCH_SIZE);
    const records = await sessionStore.getState().readRecords(batch.map(({ id }) => id));
    for (const { id, title } of batch) {
      const record = records.get(id);
      try {
        if (record) entries.push(createSessionEntry(record));
        else faults.push(`“${title}” couldn’t be read.`);
      } catch (error) {
        if (!(error instanceof SessionFileError)) throw error;
        faults.push(error.message);
      }
    }
  }
  if (entries.length > 0) return { entries, faults };
  throw new SessionFileError(faults[0] ?? 'There is no session to share.');
}
