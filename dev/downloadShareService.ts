import { addPageRule, PAPER_SIZES } from '../src/lib/export/paper';
import { createShareService, type ShareService } from '../src/services/sharing/shareService';

const PRINT_FRAME_ID = 'print-frame';

/** Stands in for the system share sheet by downloading the file. */
export const downloadShareService: ShareService = {
  ...createShareService(),

  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  /** A page cannot write a PDF, so this opens the browser's print dialog, which can save one. */
  async sharePdf({ fileName, html, paper }) {
    // A browser may still be printing the frame after `print` returns, so it stays until the next PDF.
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, srcdoc: addPageRule(html, paper) });
    frame.style.cssText = `position: fixed; top: 0; width: ${PAPER_SIZES[paper].width}pt; visibility: hidden`;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
