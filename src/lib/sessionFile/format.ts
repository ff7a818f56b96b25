/** The first two fields of every session file. A released version never changes. */
export const FORMAT_NAME = 'termwise';
export const FORMAT_VERSION = 1;

export const FILE_EXTENSION = 'termwise';
export const FILE_MIME_TYPE = 'application/vnd.termwise+json';

export const MAX_FILE_MEGABYTES = 30;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1_000_000;
export const MAX_SESSION_COUNT = 10_000;

/** `message` is in the user's words. */
export class SessionFileError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'SessionFileError';
  }
}

export function checkFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTE_COUNT) return;
  throw new SessionFileError(
    `This file is too large. A session file holds up to ${MAX_FILE_MEGABYTES} MB.`,
  );
}
