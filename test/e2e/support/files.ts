import type { Page } from '@playwright/test';
import { getButton } from './app';

/** Taps "Open a file" on the Sessions screen, and chooses a file that holds `content`. */
export async function pickFile(page: Page, content: string | Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Open a file').tap(),
  ]);
  const buffer = Buffer.from(content);
  await chooser.setFiles({ name: 'a.termwise', mimeType: 'application/octet-stream', buffer });
}

/** Drops a file on the preview, which stands for opening it from another app. */
export async function sendFile(page: Page, text: string): Promise<void> {
  await page.evaluate((content) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([content], 'a.termwise'));
    dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, text);
}
