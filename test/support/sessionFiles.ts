import { readFileSync } from 'node:fs';
import type { SessionRecord } from '../../src/lib/document/sessionRecord';
import { createSessionEntry, writeSessionFile } from '../../src/lib/sessionFile/writeSessionFile';
import type { IncomingFile } from '../../src/services/files/incomingFileService';

/** It uses every field of version 1. Users have such files, so never edit it. */
const VERSION_1_PATH = 'test/fixtures/sessionFileVersion1.termwise';

export const readVersion1Text = (): string => readFileSync(VERSION_1_PATH, 'utf8');

export const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

export function writeRecords(records: readonly SessionRecord[]): string {
  return writeSessionFile(records.map(createSessionEntry));
}

export function createIncomingFile(text: string): IncomingFile {
  return { readBytes: async () => encodeText(text) };
}
