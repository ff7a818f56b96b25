/** Joins Pyodide's runtime and the worker's code, so that the worker loads no other script. */
import { readFileSync } from 'node:fs';
import writeFileAtomic from 'write-file-atomic';
import { bundleScript } from './bundleScript';
import { GENERATED_FILES } from './paths';

const runtime = readFileSync('node_modules/pyodide/pyodide.asm.js', 'utf8');
const workerCode = bundleScript('src/services/engine/worker/main.ts');
writeFileAtomic.sync(GENERATED_FILES.workerScript, `${runtime}\n${workerCode}`);
