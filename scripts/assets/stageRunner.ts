import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { lock } from 'proper-lockfile';

export interface Stage {
  readonly name: string;
  readonly dependencies: readonly Stage[];
  /** Files and directories whose content determines the outputs. */
  readonly inputs: readonly string[];
  readonly outputs: readonly string[];
  /** Run in order. A command replaces its outputs atomically, because readers take no lock. */
  readonly commands: readonly (readonly [executable: string, ...args: string[]])[];
}

const LOCK_OPTIONS = {
  realpath: false,
  stale: 30_000,
  retries: { retries: 3000, factor: 1, minTimeout: 200 },
};

function listFiles(input: string): string[] {
  if (!statSync(input).isDirectory()) return [input];
  return readdirSync(input)
    .filter((name) => name !== '__pycache__')
    .sort()
    .flatMap((name) => listFiles(path.join(input, name)));
}

function computeFingerprint(stage: Stage, dependencyFingerprints: readonly string[]): string {
  const hash = createHash('sha256').update(dependencyFingerprints.join());
  for (const file of stage.inputs.flatMap(listFiles)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

async function runCommands(stage: Stage): Promise<void> {
  for (const output of stage.outputs) mkdirSync(path.dirname(output), { recursive: true });
  for (const [executable, ...args] of stage.commands) {
    const [exitCode] = await once(spawn(executable, args, { stdio: 'inherit' }), 'exit');
    if (exitCode !== 0) {
      throw new Error(`Stage ${stage.name}: ${executable} exited with code ${exitCode}`);
    }
  }
}

/**
 * Returns a function that brings a stage and its dependencies up to date, and resolves to the
 * stage's fingerprint. A lock for each stage lets several processes build at the same time.
 */
export function createStageRunner(
  stampDirectory: string,
  onBuilt: (stage: Stage, durationMs: number) => void,
): (stage: Stage) => Promise<string> {
  const runs = new Map<Stage, Promise<string>>();
  mkdirSync(stampDirectory, { recursive: true });

  async function buildIfStale(stage: Stage): Promise<string> {
    const dependencyFingerprints = await Promise.all(stage.dependencies.map(updateStage));
    const stampFile = path.join(stampDirectory, stage.name);
    const releaseLock = await lock(stampFile, LOCK_OPTIONS);
    try {
      const fingerprint = computeFingerprint(stage, dependencyFingerprints);
      const isCurrent =
        [stampFile, ...stage.outputs].every((file) => existsSync(file)) &&
        readFileSync(stampFile, 'utf8') === fingerprint;
      if (!isCurrent) {
        const startTime = performance.now();
        await runCommands(stage);
        writeFileSync(stampFile, fingerprint);
        onBuilt(stage, performance.now() - startTime);
      }
      return fingerprint;
    } finally {
      await releaseLock();
    }
  }

  function updateStage(stage: Stage): Promise<string> {
    const run = runs.get(stage) ?? buildIfStale(stage);
    runs.set(stage, run);
    return run;
  }

  return updateStage;
}
