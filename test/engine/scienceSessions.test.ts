/** Whole sessions, whose script and copied code are run. Expected values are model-labelled. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { VENV_PYTHON } from '../../scripts/assets/paths';
import type { CodeLanguage } from '../../src/lib/export/codeFunction';
import { generateScript } from '../../src/lib/export/script';
import { createDerivation } from '../../src/lib/page/derivation';
import { createCode } from '../../src/services/algebra/createCode';
import { getOperationTarget } from '../../src/services/store/operationTarget';
import { createNodeEngine } from '../support/nodeEngine';
import { startWorkSession, type WorkSession } from '../support/workSession';

interface SessionCase {
  readonly name: string;
  work(session: WorkSession): Promise<void>;
  readonly scriptOutput: RegExp | string;
  /** The index of the line that is copied as code. */
  readonly copiedIndex: number;
  readonly functionName: string;
  readonly args: readonly number[];
  /** The function's value: a number, or the rows of a matrix. */
  readonly expected: number | readonly (readonly number[])[];
}

const CASES: SessionCase[] = [
  {
    name: 'a projectile’s range',
    async work(session) {
      session.typeLines('g := 9.81 m/s^2', 'R(v, θ) := v^2 sin(2θ)/g', 'R(72 km/h, 30°)');
      await session.applyOperation('numericValue');
      await session.applyOperation('convertUnit', { unit: 'ft' });
    },
    scriptOutput: /^115\.85283\d+\*foot$/,
    copiedIndex: 2,
    functionName: 'R',
    args: [20, Math.PI / 6],
    expected: (20 ** 2 * Math.sin(Math.PI / 3)) / 9.81,
  },
  {
    name: 'a damped spring',
    async work(session) {
      session.typeLines("q'' + 2q' + 5q = 0, q(0) = 1, q'(0) = 0");
      await session.applyOperation('solve');
    },
    scriptOutput: 'Eq(q(t), (sin(2*t)/2 + cos(2*t))*exp(-t))',
    copiedIndex: 2,
    functionName: 'q',
    args: [0.7],
    expected: Math.exp(-0.7) * (Math.cos(1.4) + Math.sin(1.4) / 2),
  },
  {
    name: 'a 2×2 elimination',
    async work(session) {
      session.typeLines('x + 2y = 5, 3x + 7y = 17');
      await session.applyOperation('combineEquations');
      await session.applyOperation('combineEquations');
    },
    scriptOutput: 'Eq(x, 1) & Eq(y, 2)',
    copiedIndex: 3,
    functionName: 'f',
    args: [],
    expected: [[1], [2]],
  },
  {
    name: 'row operations on a 3×3 system',
    async work(session) {
      session.typeLines('[[0, 2, 2, 10], [1, 1, 0, 3], [3, 3, 1, 12]]');
      const [add, multiply] = ['addRowMultiple', 'scaleRow'];
      for (const id of ['addBar', 'swapRows', add, multiply, add, add]) {
        await session.applyOperation(id);
      }
    },
    scriptOutput: 'Matrix([[1, 0, 0, 1], [0, 1, 0, 2], [0, 0, 1, 3]])',
    copiedIndex: 7,
    functionName: 'f',
    args: [],
    expected: [
      [1, 0, 0, 1],
      [0, 1, 0, 2],
      [0, 0, 1, 3],
    ],
  },
];

const { engine, dispose } = createNodeEngine();
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'termwise-code-'));

afterAll(dispose);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Returns standard output and standard error together, so that a rejected step shows. */
function runPython(program: string): string {
  const input = `import sys\nsys.stderr = sys.stdout\n${program}`;
  return execFileSync(VENV_PYTHON, ['-'], { input, encoding: 'utf8' }).trim();
}

function runC(program: string): string {
  const executable = path.join(outputDirectory, 'program');
  execFileSync('cc', ['-x', 'c', '-', '-lm', '-o', executable], { input: program });
  return execFileSync(executable, { encoding: 'utf8' }).trim();
}

/** A C `main` that prints each number of the function's value on a line. */
function printMain({ functionName, args, expected }: SessionCase): string {
  const print = (value: string): string => `printf("%.17g\\n", ${value});`;
  const statements =
    typeof expected === 'number'
      ? [print(`${functionName}(${args.join()})`)]
      : [
          `double result[${expected.length}][${expected[0]!.length}];`,
          `${functionName}(${[...args, 'result'].join()});`,
          ...expected.flatMap((row, i) => row.map((_, j) => print(`result[${i}][${j}]`))),
        ];
  return `#include <stdio.h>\nint main(void) { ${statements.join(' ')} }\n`;
}

describe.each(CASES)('$name', (sessionCase) => {
  const { work, scriptOutput, copiedIndex, functionName, args, expected } = sessionCase;
  const expectedNumbers = [expected].flat(2).map((value) => expect.closeTo(value, 10));
  const session = startWorkSession(engine);

  async function copyCode(language: CodeLanguage): Promise<string> {
    session.goToLine(copiedIndex);
    const target = getOperationTarget(session.editorStore.getState())!;
    const outcome = await createCode(engine, target, language);
    if (outcome.status === 'failed') throw new Error(`createCode: ${outcome.message}`);
    return outcome.code;
  }

  beforeAll(() => work(session));

  it('exports a script that prints its last step', () => {
    const derivation = createDerivation('Title', session.editorStore.getState().page);

    expect(runPython([...generateScript(derivation)].join(''))).toMatch(scriptOutput);
  });

  it('copies NumPy code that gives the same numbers', async () => {
    const call = `import numpy\nprint(*numpy.ravel(${functionName}(${args.join()})), sep="\\n")`;

    const output = runPython(`${await copyCode('numpy')}${call}`);

    expect(output.split('\n').map(Number)).toEqual(expectedNumbers);
  });

  it('copies C code that gives the same numbers', async () => {
    const output = runC(`${await copyCode('c')}${printMain(sessionCase)}`);

    expect(output.split('\n').map(Number)).toEqual(expectedNumbers);
  });
});
