import { buildSync } from 'esbuild';

/** Bundles `entryPoint` into a classic script for the oldest WebViews that run Pyodide. */
export function bundleScript(entryPoint: string, define: Record<string, string> = {}): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    define,
    bundle: true,
    format: 'iife',
    target: ['safari16.4', 'chrome112'],
    minify: true,
    // Pyodide's loader imports these only when it runs in Node.
    external: ['node:*', 'ws'],
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}
