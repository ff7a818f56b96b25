import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';

export interface SharedFile {
  /** iOS chooses the receiving apps by this name's extension, and Android by `mimeType`. */
  readonly fileName: string;
  readonly mimeType: string;
  readonly content: string;
}

export interface ShareService {
  /**
   * Resolves when the user has chosen or cancelled. On iOS the share sheet may then still be open.
   * Rejects if the file cannot be written or shared.
   */
  shareFile(file: SharedFile): Promise<void>;
}

export function createShareService(): ShareService {
  return {
    async shareFile({ fileName, mimeType, content }) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      file.create({ overwrite: true, intermediates: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },
  };
}

/** Call this at launch: on Android the receiving app may read a file after the sheet has closed. */
export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
