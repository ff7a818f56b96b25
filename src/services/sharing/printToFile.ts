import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { addPageRule, PAPER_MARGIN, PAPER_SIZES, type Paper } from '../../lib/export/paper';

/** Where expo-print writes in the cache. A PDF that is finished after its timeout stays there. */
export const PRINT_DIRECTORY_NAME = 'Print';

/** Neither platform reports that its renderer has died. */
export const PRINT_TIMEOUT_MS = 60_000;

const MARGINS = {
  top: PAPER_MARGIN,
  right: PAPER_MARGIN,
  bottom: PAPER_MARGIN,
  left: PAPER_MARGIN,
};

/** Android ignores `margins`. On iOS a rule in CSS could add to them. */
function createPrintOptions(html: string, paper: Paper): FilePrintOptions {
  const size = PAPER_SIZES[paper];
  if (Platform.OS === 'android') {
    // Otherwise text follows the system's font size, and no longer fits beside the formulas.
    return { ...size, html: addPageRule(html, paper), textZoom: 100 };
  }
  return { ...size, html, margins: MARGINS };
}

/** Prints `html` to a PDF with a random name. Rejects after `PRINT_TIMEOUT_MS`. */
export async function printToFile(html: string, paper: Paper): Promise<File> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    const error = new Error(`printToFileAsync did not finish within ${PRINT_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(error), PRINT_TIMEOUT_MS);
  });
  try {
    const { uri } = await Promise.race([
      printToFileAsync(createPrintOptions(html, paper)),
      timeout,
    ]);
    return new File(uri);
  } finally {
    clearTimeout(timer);
  }
}
