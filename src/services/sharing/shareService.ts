import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  /** iOS chooses the receiving apps by this name's extension, and Android by `mimeType`. */
  readonly fileName: string;
  readonly mimeType: string;
  readonly content: string;
}

export interface ShareService {
  /** Resolves when the share sheet closes. Rejects if the file cannot be written or shared. */
  shareFile(file: SharedFile): Promise<void>;
}

export function createShareService(): ShareService {
  return {
    async shareFile({ fileName, mimeType, content }) {
      // The file stays in the cache: on Android the receiving app may read it after the sheet closes.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },
  };
}
