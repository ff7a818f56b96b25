/** Differential equations and recurrences, as typed. Expected answers are model-labelled. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseCorpusCase } from '../../scripts/corpus/corpusCase';
import { runCorpusCase, type CorpusResult } from '../../scripts/corpus/runCorpusCase';
import type { Expression } from '../../src/lib/expression/expression';
import { parseSource } from '../../src/lib/expression/parseSource';
import { getChildren } from '../../src/lib/expression/path';
import { printSource } from '../../src/lib/expression/printSource';
import { listFreeSymbols } from '../../src/lib/expression/symbols';
import { listAlternatives } from '../../src/lib/operations/statements';
import { compileExpression } from '../../src/lib/plot/compileExpression';
import { createNodeEngine } from '../support/nodeEngine';
import { createDraft, createSnapshot } from '../support/sessionFixtures';
import { checkPage, openSnapshot } from '../support/stepChecking';

interface TextbookCase {
  readonly input: string;
  readonly expected: string;
  readonly expectedConditions?: readonly string[];
}

const CORPUS_FILE = path.join(__dirname, '../fixtures/differentialEquations.jsonl');
const TEXTBOOK_CASES: TextbookCase[] = readFileSync(CORPUS_FILE, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const SPRING = "q'' + 2q' + 5q = 0, q(0) = 1, q'(0) = 0";

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

function runCase(fields: object): Promise<CorpusResult> {
  return runCorpusCase(engine, parseCorpusCase(fields));
}

async function solveText(input: string): Promise<string> {
  const result = await runCase({ kind: 'operation', operation: 'solve', input });
  if (!('conditions' in result)) return `refused: ${'error' in result && result.error}`;
  return [result.source, ...result.conditions].join(' if ');
}

/** The value of `node` at three points, where each symbol has a value that depends on its name. */
function sampleValues(node: Expression): string[] {
  const getWeight = (name: string): number =>
    1 + ([...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % 17) / 10;
  const getValue = (name: string) => (index: number) =>
    name === 'n' ? index + 1 : (index * getWeight(name)) / 7;
  const scope = new Map(listFreeSymbols(node).map((name) => [name, getValue(name)]));
  return [1, 2, 3].map(compileExpression(node, scope)).map((value) => (value + 1).toPrecision(9));
}

/** The function that each equation of an answer gives, and its values. */
function describeAnswer(source: string): string[][][] {
  return listAlternatives(parseSource(source)).map((equations) =>
    equations.map((equation) => {
      const [subject = equation, value = equation] = getChildren(equation);
      const name = 'name' in subject ? subject.name : printSource(getChildren(subject)[0]!);
      return [name, ...sampleValues(value)];
    }),
  );
}

describe('Solve', () => {
  it.each(TEXTBOOK_CASES)('$input gives $expected', async (textbookCase) => {
    const [source = '', ...conditions] = (await solveText(textbookCase.input)).split(' if ');

    expect(describeAnswer(source)).toEqual(describeAnswer(textbookCase.expected));
    expect(describeAnswer(source).flat(2)).not.toContain('NaN');
    expect(conditions).toEqual(textbookCase.expectedConditions ?? []);
  });

  it.each([
    [SPRING, 'q⟨t⟩ = e**(-t)*(cos(2*t) + sin(2*t)/2)'],
    ["f'(x) = 1/x", 'f(x) = log(Abs(x)) + C'],
    ['a_{n+1} = 2a_n', 'a[n] = C*2**n'],
    ["2x y + 1 + (x^2 + 3y^2) y' = 0", 'x**2*y + y**3 + x = C'],
    ["R q' + q/C = 0", 'q⟨t⟩ = K*e**(-t/(C*R)) if C != 0 if R != 0'],
    ["(x + y + 1) y' = 1", 'y - log(Abs(x + y + 2)) = C or y⟨x⟩ = -x - 2'],
    ['(1 + x) dy/dx = y', 'y⟨x⟩ = C*(x + 1)'],
    ['dy/dx = xy + x + y + 1, y(0) = 0', 'y⟨x⟩ = e**(x**2/2 + x) - 1'],
    ['m dv/dt = mg - kv, v(0) = 0', 'v⟨t⟩ = g*m*(1 - e**(-k*t/m))/k if k != 0 if m != 0'],
    ["x_1' = x_2, x_2' = 0, x_1(0) = 0, x_2(0) = 3", 'x_1⟨t⟩ = 3*t, x_2⟨t⟩ = 3'],
  ])('writes the answer to %s as a textbook does', async (input, expected) => {
    expect(await solveText(input)).toBe(expected);
  });

  it.each([
    ["y' = sqrt(y), y(0) = 1", 'y⟨x⟩ = (x/2 + 1)**2, x >= -2'],
    ['dh/dt = -0.2 sqrt(h), h(0) = 4', 'h⟨t⟩ = (2 - 0.1*t)**2, t <= 20'],
    ['dv/dt = g - k v^2, v(0) = 0', 'v⟨t⟩ = sqrt(g/k)*tanh(t*sqrt(g*k)) if g > 0 if k > 0'],
    ["y' + a y = e^x", 'y⟨x⟩ = C*e**(-a*x) + e**x/(a + 1) if a != -1'],
    ["y'' + k y = 0, y(0) = 0, y(L) = 0", 'y⟨x⟩ = 0 if k > 0 if sin(L*sqrt(k)) != 0'],
  ])('says where the answer to %s holds', async (input, expected) => {
    expect(await solveText(input)).toBe(expected);
  });

  it('keeps the lines that a substitution loses', async () => {
    expect(await solveText("y' = (x + 3y)/(3x + y)")).toMatch(/ or y⟨x⟩ = -x or y⟨x⟩ = x$/);
  });

  it.each([
    ["y'' + y = δ(t - π), y(0) = 0, y'(0) = 0", 'y⟨t⟩ = -sin(t)*Heaviside(t - pi)'],
    ["y'' + 4y = δ(t), y(0) = 0, y'(0) = 0", 'y⟨t⟩ = sin(2*t)*Heaviside(t)/2'],
  ])('applies the conditions of %s before its impulse', async (input, expected) => {
    expect(await solveText(input)).toBe(expected);
  });

  it('gives the oscillation if a bound says that the damping is weak', async () => {
    expect(await solveText("x'' + 2b x' + ω^2 x = 0, b < ω")).toContain(
      'x⟨t⟩ = e**(-b*t)*(C_1*cos(t*sqrt(omega**2 - b**2)) + C_2*sin(t*sqrt(omega**2 - b**2)))',
    );
  });

  it('solves for x if d is a parameter', async () => {
    expect(await solveText('d x + d y = 1')).toMatch(/^x = /);
  });

  it('keeps the constant that boundary conditions leave free', async () => {
    expect(await solveText("y'' + y = 0, y(0) = 0, y(pi) = 0")).toBe('y⟨x⟩ = C*sin(x)');
  });

  it('refuses conditions on functions that it has too few equations for', async () => {
    expect(await solveText("f'(x) = g'(x), f(0) = 1")).toMatch(/^refused: /);
  });

  it.each(["y'' + sin y = 0", "y' = x^2 + y^2", 'a_{n+1} = a_n^2 + 1'])(
    'refuses %s, which has no closed form',
    async (input) => {
      expect(await solveText(input)).toMatch(/^refused: No closed form was found/);
    },
  );
});

it('has no worked steps that treat the d of a differential as a factor', async () => {
  expect(await runCase({ kind: 'steps', input: 'x dy = y dx' })).toEqual({
    error: 'No step-by-step method was found for this',
  });
});

describe('the checker', () => {
  it.each([
    [[SPRING, 'q = e^(-t)(cos 2t + sin(2t)/2)'], ['checked']],
    [[SPRING, 'q = e^t cos 2t'], ['differs']],
    [[SPRING, 'q = e^(-t) cos 2t'], ['differs']],
    [["y' = 2y", 'y = A e^(2t)'], ['checked']],
    [["y' = 2y", 'y = e^(2x) + C'], ['differs']],
    [["y' = 2/y, y(0) = 3", 'y = -sqrt(4x + 9)'], ['differs']],
    [["y' = -x/y", 'x^2 + y^2 = C'], ['checked']],
    [["y' = -x/y", 'x^2 - y^2 = C'], ['differs']],
    [["x' = y, y' = -x", 'x = cos t, y = sin t'], ['differs']],
    [['a_{n+1} = 2a_n, a_0 = 3', 'a_n = 3*2^n'], ['checked']],
    [['a_{n+1} = 2a_n, a_0 = 3', 'a_n = 2^n'], ['differs']],
    [["y' + y = x, y(0) = 2", "y' = x + y"], ['differs']],
    [
      ["y' + y = x, y(0) = 2", "y' = x - y", 'y = x - 1 + e^(-x)'],
      ['checked', 'differs'],
    ],
    [
      [SPRING, 'r^2 + 2r + 5 = 0', 'q = e^(-t)(A cos 2t + B sin 2t)', 'A = 1, B = 1/2'],
      ['none', 'implied', 'none'],
    ],
    [
      ['dy/dx = 2y, y(0) = 3', 'dy = 2y dx', 'ln|y| = 2x + C', 'y = 3e^(2x)'],
      ['none', 'implied', 'checked'],
    ],
    [["y' = y/x + x/y", 'v = y/x'], ['none']],
    [
      ['f(x) := x^2 - 4x', "f'(x) = 0", 'x = 2'],
      ['none', 'checked'],
    ],
  ])('judges %j as %j', async (lines, statuses) => {
    expect(await runCase({ kind: 'check', lines })).toMatchObject({
      verdicts: statuses.map((status) => ({ status })),
    });
  });

  it.each([
    ['y⟨x⟩ = A*e**x + B*e**(-x)', true],
    ['y⟨x⟩ = A*e**x + B*e**x', false],
    ["y''⟨x⟩ = y⟨x⟩", false],
  ])('after y″ − y = 0 and %s, Solved is %s', async (answer, expected) => {
    const drafts = ["y''⟨x⟩ - y⟨x⟩ = 0", answer].map((source) => createDraft(source));
    const editorStore = openSnapshot(createSnapshot(drafts));

    await checkPage(engine, editorStore);

    const { page } = editorStore.getState();
    expect(page.isSolved(page.problems.at(-1)!)).toBe(expected);
  });
});
