function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  // iOS has the native decoder, which is several times faster, from 18.2.
  if (typeof Uint8Array.fromBase64 === 'function') return Uint8Array.fromBase64(text);
  const characters = atob(text);
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = characters.charCodeAt(index);
  return bytes;
}

/** Returns the gzip data of the element `id`, and removes the element to free its text. */
export function takeDataBlock(id: string): Uint8Array<ArrayBuffer> {
  const element = document.getElementById(id);
  if (!element) throw new Error(`takeDataBlock: element "${id}" not found`);
  element.remove();
  return decodeBase64(element.textContent);
}

export function decompress(data: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer> {
  const stream = new Blob([data]).stream().pipeThrough(new DecompressionStream('gzip'));
  return new Response(stream).arrayBuffer();
}
