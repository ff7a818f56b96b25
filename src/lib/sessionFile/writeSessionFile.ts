import { omitUnsetFields } from '../../utils/omitUnsetFields';
import type { Step } from '../document/document';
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

function markIfDamaged(step: Step): Step {
  const isMarked = step.source.startsWith(UNREADABLE_PREFIX);
  return isMarked || findSourceError(step.source) === null ? step : markUnreadable(step);
}

function encodeSession(
  { session, document, currentIndex }: SessionRecord,
  steps: readonly Step[],
): SessionEntry {
  const { symbols, angleUnit, isPractice } = document;
  const fields = { ...session, symbols, angleUnit, isPractice, currentIndex };
  return { ...omitUnsetFields(fields), steps: steps.map(omitUnsetFields) };
}

/**
 * Leaves out the verdicts and the unfinished typing. Throws a `SessionFileError` for a session that
 * the reader would refuse, because one such session would keep a whole backup from opening.
 */
export function createSessionEntry(record: SessionRecord): SessionEntry {
  const { steps } = record.document;
  const entry = encodeSession(record, steps);
  if (parseSession(entry).ok) return entry;
  const markedEntry = encodeSession(record, steps.map(markIfDamaged));
  const result = parseSession(markedEntry);
  if (result.ok) return markedEntry;
  throw new SessionFileError(`“${record.session.title}” can’t go into a file: ${result.fault}.`);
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
