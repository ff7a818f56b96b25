/** Entry point of a Web Worker that decodes and inflates one embedded file. */
import { releaseBuffer } from '../../../utils/releaseBuffer';

export type UnpackerCommand =
  | { readonly type: 'start'; readonly size: number }
  | { readonly type: 'write'; readonly base64: string }
  | { readonly type: 'close' };

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  // iOS has the native decoder, which is several times faster, from 18.2.
  if (typeof Uint8Array.fromBase64 === 'function') return Uint8Array.fromBase64(text);
  const characters = atob(text);
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = characters.charCodeAt(index);
  return bytes;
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

const { readable, writable } = new DecompressionStream('gzip');
const writer = writable.getWriter();

function postContent(content: ArrayBuffer): void {
  self.postMessage(content, { transfer: [content] });
}

// A failed write also fails `readable`, whose error reaches the page as the worker's error event.
self.onmessage = ({ data: command }: MessageEvent<UnpackerCommand>) => {
  switch (command.type) {
    case 'start':
      return readChunks(readable, command.size).then(postContent, reportError);
    case 'write':
      return writer.write(decodeBase64(command.base64));
    case 'close':
      return writer.close();
  }
};
