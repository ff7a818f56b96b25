import type { ShareService } from '../src/services/sharing/shareService';

/** Stands in for the system share sheet by downloading the file. */
export const downloadShareService: ShareService = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
