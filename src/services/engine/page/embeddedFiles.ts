import { releaseBuffer } from '../../../utils/releaseBuffer';

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  // iOS has the native decoder, which is several times faster, from 18.2.
  if (typeof Uint8Array.fromBase64 === 'function') return Uint8Array.fromBase64(text);
  const characters = atob(text);
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = characters.charCodeAt(index);
  return bytes;
}

async function writeChunks(
  element: HTMLElement,
  stream: WritableStream<BufferSource>,
): Promise<void> {
  const writer = stream.getWriter();
  for (const chunk of element.querySelectorAll('data')) {
    const bytes = decodeBase64(chunk.value);
    await writer.write(bytes);
    releaseBuffer(bytes.buffer);
  }
  await writer.close();
}

/** Takes a third less time than `Response.arrayBuffer()`, and half the memory. */
async function readChunks(
  stream: ReadableStream<Uint8Array<ArrayBuffer>>,
  size: number,
): Promise<ArrayBuffer> {
  const output = new Uint8Array(size);
  const reader = stream.getReader();
  for (let offset = 0; ;) {
    const { done, value: bytes } = await reader.read();
    if (done) return output.buffer;
    output.set(bytes, offset);
    offset += bytes.length;
    releaseBuffer(bytes.buffer);
  }
}

/**
 * Returns the file that the element `id` embeds. The element has the file's size in `data-size`,
 * and its gzip data, in base64, in the values of its `<data>` children.
 */
export async function readEmbeddedFile(id: string): Promise<ArrayBuffer> {
  const element = document.getElementById(id);
  if (!element) throw new Error(`readEmbeddedFile: element "${id}" not found`);
  const { readable, writable } = new DecompressionStream('gzip');
  const [content] = await Promise.all([
    readChunks(readable, Number(element.dataset.size)),
    writeChunks(element, writable),
  ]);
  return content;
}
