import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** The system clipboard, which other apps share. */
export interface ClipboardService {
  /** Resolves to '' if the clipboard holds no text or the user denies access. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export function createClipboardService(): ClipboardService {
  return {
    getText: () => getStringAsync(),
    async setText(text) {
      await setStringAsync(text);
    },
  };
}
