import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { getRegionPaper, type Paper } from '../../lib/export/paper';
import { PRINT_DIRECTORY_NAME, printToFile } from './printToFile';

const EXPORT_DIRECTORY_NAME = 'exports';

export interface SharedFile {
  /** iOS chooses the receiving apps by this name's extension, and Android by `mimeType`. */
  readonly fileName: string;
  readonly mimeType: string;
  readonly content: string;
}

export interface PdfRequest {
  readonly fileName: string;
  /** A page that sets no margins of its own. */
  readonly html: string;
  readonly paper: Paper;
  /** If it is aborted before the PDF is ready, nothing is shared. */
  readonly signal: AbortSignal;
}

export interface ShareService {
  /**
   * Resolves when the user has chosen or cancelled. On iOS the share sheet may then still be open.
   * Rejects if the file cannot be written or shared.
   */
  shareFile(file: SharedFile): Promise<void>;
  /** Prints the page to a PDF, and shares that as `shareFile` does. */
  sharePdf(request: PdfRequest): Promise<void>;
  /** The paper of the device's region. */
  getPaper(): Paper;
}

function createExportFile(fileName: string): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ overwrite: true, intermediates: true });
  return file;
}

export function createShareService(): ShareService {
  return {
    async shareFile({ fileName, mimeType, content }) {
      const file = createExportFile(fileName);
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },

    async sharePdf({ fileName, html, paper, signal }) {
      const printedFile = await printToFile(html, paper);
      if (signal.aborted) return printedFile.delete();
      const file = createExportFile(fileName);
      await printedFile.move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
    },

    getPaper: () => getRegionPaper(getLocales()[0].regionCode),
  };
}

/** Call this at launch: on Android the receiving app may read a file after the sheet has closed. */
export function deleteSharedFiles(): void {
  for (const name of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
