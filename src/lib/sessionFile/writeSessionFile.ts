import { omitUnsetFields } from '../../utils/omitUnsetFields';
import type { SessionRecord } from '../document/sessionRecord';
import { markUnreadable, UNREADABLE_PREFIX } from '../document/step';
import { findSourceError } from './fieldSchemas';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MAX_FILE_BYTE_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_SESSION_COUNT,
  SessionFileError,
} from './format';
import { parseSession } from './sessionSchema';

/** A session as the file holds it. */
export type SessionEntry = Readonly<Record<string, unknown>>;

/**
 * Leaves out the verdicts and the unfinished typing. Throws a `SessionFileError` for a session that
 * the reader would refuse, because one such session would keep a whole backup from opening.
 */
export function createSessionEntry({
  session,
  document: { steps, ...settings },
  currentIndex,
}: SessionRecord): SessionEntry {
  const stepEntries = steps.map((step) => {
    const isDamaged =
      !step.source.startsWith(UNREADABLE_PREFIX) && findSourceError(step.source) !== null;
    return omitUnsetFields(isDamaged ? markUnreadable(step) : step);
  });
  const entry = omitUnsetFields({ ...session, ...settings, currentIndex, steps: stepEntries });
  const result = parseSession(entry);
  if (result.ok) return entry;
  throw new SessionFileError(`“${session.title}” can’t go into a file: ${result.fault}.`);
}

/** Throws a `SessionFileError` if the file would be too large to open. */
export function writeSessionFile(sessions: readonly SessionEntry[]): string {
  const file = { format: FORMAT_NAME, version: FORMAT_VERSION, sessions };
  const text = `${JSON.stringify(file, null, '\t')}\n`;
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount <= MAX_FILE_BYTE_COUNT && sessions.length <= MAX_SESSION_COUNT) return text;
  throw new SessionFileError(
    `This is too much for one file, which holds ${MAX_SESSION_COUNT.toLocaleString('en-US')} sessions and ${MAX_FILE_MEGABYTES} MB. Share the sessions one at a time, or delete some.`,
  );
}
