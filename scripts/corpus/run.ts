/** Usage: npm run --silent corpus -- FILE.jsonl. See docs/architecture.md. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import { createNodeEngine } from '../../test/support/nodeEngine';
import { parseCorpusCase, type CorpusCase } from './corpusCase';
import { runCorpusCase, type CorpusResult } from './runCorpusCase';

interface CorpusLine {
  /** Every field of the line, including those that the case does not use. */
  readonly fields: object;
  readonly corpusCase: CorpusCase;
}

interface Measurement {
  readonly result: CorpusResult;
  readonly elapsedMs: number;
}

function readCorpus(file: string): CorpusLine[] {
  const text = new TextDecoder().decode(readFileSync(file));
  return text.split('\n').flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      const fields: object = JSON.parse(line);
      return [{ fields, corpusCase: parseCorpusCase(fields) }];
    } catch (error) {
      throw new Error(`${file}:${index + 1}: ${(error as Error).message}`);
    }
  });
}

/** A timeout restarts the engine, and that time does not belong to the next case. */
function waitUntilLoaded({ status }: MathEngine): Promise<void> {
  return new Promise((resolve) => {
    if (status.getState().state !== 'loading') return resolve();
    const unsubscribe = status.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function measureCase(engine: MathEngine, corpusCase: CorpusCase): Promise<Measurement> {
  await waitUntilLoaded(engine);
  const startTime = performance.now();
  const result = await runCorpusCase(engine, corpusCase).catch((error: unknown) => {
    process.exitCode = 1;
    return { error: `Uncaught ${String(error)}` };
  });
  return { result, elapsedMs: Math.round(performance.now() - startTime) };
}

function formatSummary(measurements: readonly Measurement[]): string {
  const errorCount = measurements.filter(({ result }) => 'error' in result).length;
  const times = measurements.map(({ elapsedMs }) => elapsedMs).sort((a, b) => a - b);
  const totalSeconds = times.reduce((sum, time) => sum + time, 0) / 1000;
  const medianMs = times[Math.floor(times.length / 2)] ?? 0;
  return (
    `${times.length} cases: ${times.length - errorCount} results, ${errorCount} errors; ` +
    `total ${totalSeconds.toFixed(1)} s, median ${medianMs} ms, maximum ${times.at(-1) ?? 0} ms`
  );
}

async function runCorpus(file: string | undefined): Promise<void> {
  if (!file) throw new Error('Usage: npm run --silent corpus -- FILE.jsonl');
  // npm runs a script in the project root, and puts the caller's directory in INIT_CWD.
  const lines = readCorpus(path.resolve(process.env.INIT_CWD ?? '.', file));
  const { engine, dispose } = createNodeEngine();
  const measurements: Measurement[] = [];
  for (const { fields, corpusCase } of lines) {
    const measurement = await measureCase(engine, corpusCase);
    measurements.push(measurement);
    console.log(JSON.stringify({ ...fields, ...measurement }));
  }
  await dispose();
  console.error(formatSummary(measurements));
}

runCorpus(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
