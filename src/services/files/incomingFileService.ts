import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { checkFileSize } from '../../lib/sessionFile/format';

export interface IncomingFile {
  /** Call it once. Rejects if the file cannot be read, with a `SessionFileError` if it is too large. */
  readBytes(): Promise<Uint8Array>;
}

export interface IncomingFileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /** Reports each file that another app opens in this one, the one that launched it included. */
  subscribe(listener: (file: IncomingFile) => void): () => void;
}

/**
 * iOS hands over a copy, in Documents/Inbox or in the picker's temporary Inbox. Android hands over
 * the user's own file, at a `content:` URI, which must never be deleted.
 */
const COPY_URI_PATTERN = /^file:.*Inbox\/[^/]+$/;

export function isFileUrl(url: string): boolean {
  return /^(?:file|content):/.test(url);
}

function deleteCopy(file: File): void {
  try {
    file.delete();
  } catch (error) {
    console.warn('deleteCopy failed', error);
  }
}

function createIncomingFile(uri: string): IncomingFile {
  return {
    async readBytes() {
      const file = new File(uri);
      try {
        // An Android provider may not know the size. The reader then checks it.
        checkFileSize(file.size ?? 0);
        return await file.bytes();
      } finally {
        if (COPY_URI_PATTERN.test(uri)) deleteCopy(file);
      }
    },
  };
}

export function createIncomingFileService(): IncomingFileService {
  return {
    async pickFile() {
      // Mail apps and downloads give a session file any type, so its content decides.
      const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      return result && createIncomingFile(result.uri);
    },

    subscribe(listener) {
      // expo-linking keeps the latest URL until it is cleared. So a file that arrives before the
      // first screen is not missed, and none is reported twice.
      function takeFile(): void {
        const url = getLinkingURL();
        if (url === null || !isFileUrl(url)) return;
        clearInitialURL();
        listener(createIncomingFile(url));
      }
      const subscription = addEventListener('url', takeFile);
      takeFile();
      return () => subscription.remove();
    },
  };
}
