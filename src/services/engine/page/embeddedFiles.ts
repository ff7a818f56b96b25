import type { UnpackerCommand } from './unpacker';

/** The bundle of unpacker.ts, which the build defines. */
declare const UNPACKER_SCRIPT: string;

const unpackerUrl = URL.createObjectURL(new Blob([UNPACKER_SCRIPT]));

function waitForMutation(): Promise<void> {
  return new Promise((resolve) => {
    new MutationObserver((_records, observer) => {
      observer.disconnect();
      resolve();
    }).observe(document, { childList: true, subtree: true });
  });
}

/** The page's script runs first, so the parser may not have reached the element yet. */
async function waitForElement(findElement: () => Element | null): Promise<Element> {
  for (;;) {
    const element = findElement();
    if (element) return element;
    await waitForMutation();
  }
}

async function sendChunks(element: Element, unpacker: Worker): Promise<void> {
  const sendCommand = (command: UnpackerCommand): void => unpacker.postMessage(command);
  sendCommand({ type: 'start', size: Number(element.getAttribute('data-size')) });
  const chunkCount = Number(element.getAttribute('data-chunk-count'));
  for (let index = 0; index < chunkCount; index += 1) {
    const chunk = await waitForElement(() => element.children.item(index));
    sendCommand({ type: 'write', base64: (chunk as HTMLDataElement).value });
  }
  sendCommand({ type: 'close' });
}

/**
 * Returns the file that the element `id` embeds, as gzip data in base64 in the values of its
 * `<data>` children. A worker inflates it while the page is still being parsed, and terminating
 * that worker frees the intermediate buffers without waiting for a garbage collection.
 */
export async function readEmbeddedFile(id: string): Promise<ArrayBuffer> {
  const element = await waitForElement(() => document.getElementById(id));
  const unpacker = new Worker(unpackerUrl);
  try {
    return await new Promise((resolve, reject) => {
      unpacker.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => resolve(data);
      unpacker.onerror = ({ message }) => reject(new Error(`Cannot unpack "${id}": ${message}`));
      sendChunks(element, unpacker).catch(reject);
    });
  } finally {
    unpacker.terminate();
  }
}
