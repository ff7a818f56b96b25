import * as v from 'valibot';
import { formatCount } from '../../utils/formatCount';
import type { SessionRecord } from '../document/sessionRecord';
import { areDistinct } from './fieldSchemas';
import {
  checkFileSize,
  FORMAT_NAME,
  FORMAT_VERSION,
  MAX_SESSION_COUNT,
  SessionFileError,
} from './format';
import { parseSession } from './sessionSchema';

const FOREIGN_MESSAGE = 'This isn’t a Termwise session file. Those end in .termwise.';
const SIGNATURE_PATTERN = new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`);

const signatureSchema = v.object({ format: v.literal(FORMAT_NAME) });
const versionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const contentSchema = v.object({ sessions: v.array(v.unknown()) });

function createDamageError(cause: string): SessionFileError {
  return new SessionFileError(`This file is damaged: ${cause}. Nothing was added.`);
}

/** `TextDecoder` drops a byte order mark. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SessionFileError(
      'This isn’t a Termwise session file. If it was one before it was edited, save it as UTF-8.',
    );
  }
}

function parseJson(text: string): unknown {
  if (text === '') throw new SessionFileError('This file is empty. Ask for it to be sent again.');
  try {
    return JSON.parse(text);
  } catch {
    throw SIGNATURE_PATTERN.test(text)
      ? createDamageError('it was cut short, or edited so that it is no longer JSON')
      : new SessionFileError(FOREIGN_MESSAGE);
  }
}

function listSessionEntries(json: unknown): unknown[] {
  if (!v.is(signatureSchema, json)) throw new SessionFileError(FOREIGN_MESSAGE);
  if (!v.is(versionSchema, json)) throw createDamageError('“version” is missing or invalid');
  if (json.version > FORMAT_VERSION) {
    throw new SessionFileError(
      'This file was made by a newer version of Termwise. Update the app to open it.',
    );
  }
  if (!v.is(contentSchema, json)) throw createDamageError('“sessions” is missing or invalid');
  if (json.sessions.length === 0) throw new SessionFileError('This file has no sessions in it.');
  if (json.sessions.length > MAX_SESSION_COUNT) {
    const limit = formatCount(MAX_SESSION_COUNT, 'session');
    throw new SessionFileError(`This file is too large. A session file holds up to ${limit}.`);
  }
  return json.sessions;
}

/** Returns every session of the file, or throws a `SessionFileError` that names the first fault. */
export function readSessionFile(bytes: Uint8Array): SessionRecord[] {
  checkFileSize(bytes.length);
  const records = listSessionEntries(parseJson(decodeText(bytes))).map((entry, index) => {
    const result = parseSession(entry);
    if (!result.ok) throw createDamageError(`in session ${index + 1}, ${result.fault}`);
    return result.record;
  });
  if (!areDistinct(records.map(({ session }) => session.id))) {
    throw createDamageError('two sessions have the same id');
  }
  return records;
}
