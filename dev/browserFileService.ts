import { checkFileSize } from '../src/lib/sessionFile/format';
import type { IncomingFile, IncomingFileService } from '../src/services/files/incomingFileService';

function createIncomingFile(file: File): IncomingFile {
  return {
    async readBytes() {
      checkFileSize(file.size);
      return new Uint8Array(await file.arrayBuffer());
    },
  };
}

/** A file input stands in for the system's picker, and a dropped file for one from another app. */
export const browserFileService: IncomingFileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? createIncomingFile(input.files[0]) : null);
      input.click();
    }),

  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    function handleDrop(event: DragEvent): void {
      const file = event.dataTransfer?.files[0];
      if (!file) return;
      event.preventDefault();
      listener(createIncomingFile(file));
    }
    addEventListener('dragover', (event) => event.preventDefault(), options);
    addEventListener('drop', handleDrop, options);
    return () => controller.abort();
  },
};
