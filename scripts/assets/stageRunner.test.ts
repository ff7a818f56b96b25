import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createStageRunner, type Stage } from './stageRunner';

let directory: string;
let builtNames: string[];

const getPath = (name: string) => path.join(directory, name);

/** A stage that copies the file `sources/<name>` to `<name>`. */
function createCopyStage(name: string, dependencies: Stage[] = []): Stage {
  const [input, output] = [getPath(`sources/${name}`), getPath(name)];
  writeFileSync(input, 'first');
  const program = 'fs.copyFileSync(process.argv[1], process.argv[2])';
  return {
    name,
    dependencies,
    inputs: [input],
    outputs: [output],
    commands: [[process.execPath, '--eval', program, input, output]],
  };
}

/** Each call stands for one run of the build script. */
function runBuild(stage: Stage) {
  return createStageRunner(getPath('stamps'), ({ name }) => builtNames.push(name))(stage);
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'termwise-stages-'));
  mkdirSync(getPath('sources'));
  builtNames = [];
});

afterEach(() => rmSync(directory, { recursive: true }));

it('skips a stage whose inputs are unchanged', async () => {
  const stage = createCopyStage('page');
  await runBuild(stage);
  await runBuild(stage);
  expect(builtNames).toEqual(['page']);
});

it('rebuilds a stage when a file in an input directory changes', async () => {
  const stage = { ...createCopyStage('page'), inputs: [getPath('sources')] };
  await runBuild(stage);
  writeFileSync(getPath('sources/page'), 'second');
  await runBuild(stage);
  expect(readFileSync(getPath('page'), 'utf8')).toBe('second');
});

it('rebuilds a stage whose output is missing', async () => {
  const stage = createCopyStage('page');
  await runBuild(stage);
  rmSync(getPath('page'));
  await runBuild(stage);
  expect(builtNames).toEqual(['page', 'page']);
});

it('rebuilds a stage after the input of its dependency changes', async () => {
  const stage = createCopyStage('page', [createCopyStage('snapshot')]);
  await runBuild(stage);
  writeFileSync(getPath('sources/snapshot'), 'second');
  await runBuild(stage);
  expect(builtNames).toEqual(['snapshot', 'page', 'snapshot', 'page']);
});

it('builds a stage once for concurrent runs', async () => {
  const stage = createCopyStage('page');
  await Promise.all([runBuild(stage), runBuild(stage)]);
  expect(builtNames).toEqual(['page']);
});

it('runs a failed stage again', async () => {
  const stage: Stage = {
    ...createCopyStage('page'),
    outputs: [],
    commands: [[process.execPath, '--eval', 'process.exit(3)']],
  };
  await expect(runBuild(stage)).rejects.toThrow('exited with code 3');
  await expect(runBuild(stage)).rejects.toThrow('exited with code 3');
});
