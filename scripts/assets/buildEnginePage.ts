/** Writes the engine as one HTML file, which a WebView can load with no file or network access. */
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import writeFileAtomic from 'write-file-atomic';
import { bundleScript } from './bundleScript';
import { GENERATED_FILES, WORKER_RESOURCE_FILES } from './paths';

/** WebKit's parse time is quadratic in a token's length: 16 s for the snapshot as one token. */
const CHUNK_SIZE = 96 * 1024;

/** Returns the element that `readEmbeddedFile` reads. */
async function embedFile([id, file]: [string, string]): Promise<string> {
  const content = await readFile(file);
  const compressed = await promisify(gzip)(content);
  const chunks: string[] = [];
  for (let offset = 0; offset < compressed.length; offset += CHUNK_SIZE) {
    const base64 = compressed.toString('base64', offset, offset + CHUNK_SIZE);
    chunks.push(`<data value="${base64}"></data>`);
  }
  const attributes = `data-size="${content.length}" data-chunk-count="${chunks.length}"`;
  return `<div id="${id}" ${attributes}>${chunks.join('')}</div>`;
}

async function buildEnginePage(): Promise<void> {
  const script = bundleScript('src/services/engine/page/main.ts', {
    UNPACKER_SCRIPT: JSON.stringify(bundleScript('src/services/engine/page/unpacker.ts')),
  });
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'; worker-src blob:`;
  const files = { workerScript: GENERATED_FILES.workerScript, ...WORKER_RESOURCE_FILES };
  const lines = [
    '<!doctype html>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<title>Termwise math engine</title>',
    `<script>${script}</script>`,
    ...(await Promise.all(Object.entries(files).map(embedFile))),
  ];
  await writeFileAtomic(GENERATED_FILES.enginePage, lines.join('\n'));
}

void buildEnginePage();
