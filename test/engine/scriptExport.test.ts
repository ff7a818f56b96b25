import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { VENV_PYTHON } from '../../scripts/assets/paths';
import { generateScript } from '../../src/lib/export/script';
import { createSourceDerivation, type SourceStep } from '../support/derivationFixtures';
import { createMatrixSymbol, createScalar } from '../support/symbolFixtures';

interface ScriptCase {
  readonly name: string;
  readonly title?: string;
  readonly steps: (string | SourceStep)[];
  /** The last step, written independently in SymPy. */
  readonly expected: string;
}

const MATRICES = [createMatrixSymbol('A', 2, 3), createMatrixSymbol('B', 3, 2)];

const CASES: ScriptCase[] = [
  { name: 'a factorization', steps: ['x**2 + 2*x + 1', '(x + 1)**2'], expected: '(x + 1)**2' },
  { name: 'only the starting step', steps: [], expected: 'S(0)' },
  {
    name: 'exact fractions',
    steps: ['1/2*x + (1 + 2)/4 + 2**(-1) + 4**(1/2) - 2*3/9'],
    expected: 'x/2 + S(31)/12',
  },
  {
    name: 'quantities',
    steps: ['(1/2)⟦km/h⟧*meter*(30⟦°C⟧ - 20⟦°C⟧)'],
    expected: '5000*Symbol("meter")*units.meter*units.kelvin/units.hour',
  },
  { name: 'exact decimals', steps: ['0.7 + 0.1 - 0.8 + 1e-3*x'], expected: 'x/1000' },
  {
    name: 'a numeric value',
    steps: ['pi', '3.14159265358979'],
    expected: 'Float("3.14159265358979")',
  },
  { name: 'an equation that is true', steps: ['2 + 2 = 4'], expected: 'Eq(4, 4, evaluate=False)' },
  { name: 'a chain of inequalities', steps: ['1 < x <= 3'], expected: 'And(Lt(1, x), Le(x, 3))' },
  {
    name: 'a system',
    steps: ['x + y = 3, x - y = 1', 'x = 2, y = 1'],
    expected: 'Eq(x, 2) & Eq(y, 1)',
  },
  {
    name: 'a differential equation',
    steps: [
      `q''⟨t⟩ + 2*q'⟨t⟩ + 5*q⟨t⟩ = 0, Function("q")(0) = 1, q'(0) = 0`,
      'q⟨t⟩ = e**(-t)*(cos(2*t) + sin(2*t)/2)',
    ],
    expected: 'Eq(Function("q")(t), exp(-t)*(cos(2*t) + sin(2*t)/2))',
  },
  {
    name: 'a recurrence',
    steps: ['a[n + 1,] = 2*a[n], a_0 = 3', 'a[n] = 3*2**n'],
    expected: 'Eq(IndexedBase("a")[n], 3*2**n)',
  },
  {
    name: 'a gradient and a dot product',
    steps: ['dot(∇(x*y), Matrix([[1], [2]]))'],
    expected: 'Derivative(x*y, x) + 2*Derivative(x*y, y)',
  },
  { name: 'two solutions', steps: ['x = -5 or x = -1'], expected: 'Eq(x, -5) | Eq(x, -1)' },
  { name: 'no solution', steps: ['x**2/x = 0', 'EmptySet'], expected: 'S.EmptySet' },
  {
    name: 'an equation with ±',
    steps: ['x = -3 ± sqrt(2)'],
    expected: 'Eq(x, -3 + sqrt(2)) | Eq(x, -3 - sqrt(2))',
  },
  { name: 'a value with ±', steps: ['(1 ± 2)/2 ∓ x'], expected: '(S(3)/2 - x, x - S(1)/2)' },
  {
    name: 'an assumption made midway',
    steps: ['sqrt(x**2)', { source: 'sqrt(x**2)', addedSymbols: [createScalar('x', 'positive')] }],
    expected: 'Symbol("x", positive=True)',
  },
  {
    name: 'a noncommutative symbol',
    steps: [{ source: 'x*y', addedSymbols: [{ ...createScalar('x'), assumptions: [] }] }],
    expected: 'Symbol("x", commutative=False)*y',
  },
  {
    name: 'a positive symbol as an integration variable',
    steps: [
      { source: 'Integral(Abs(x), (x, -1, 1))', addedSymbols: [createScalar('x', 'positive')] },
    ],
    expected: 'Integral(Abs(x), (x, -1, 1))',
  },
  {
    name: 'a positive symbol as the bound of an inner integral',
    steps: [
      {
        source: 'Integral(x*y, (x, 0, y), (y, 0, 1))',
        addedSymbols: [createScalar('y', 'positive')],
      },
    ],
    expected: 'Integral(x*y, (x, 0, y), (y, 0, 1))',
  },
  {
    name: 'a symbol named error after a rejected step',
    steps: ['totient(error, Exception)', 'error + Exception'],
    expected: 'Symbol("error") + Symbol("Exception")',
  },
  {
    name: 'symbols named like Python’s constants and the script’s helpers',
    steps: ['Symbol("None") + Symbol("True") + build_step + contextmanager + sys'],
    expected: 'Add(*symbols("None True build_step contextmanager sys"))',
  },
  {
    name: 'Python’s constants used as names',
    steps: ['None = 2*None + True'],
    expected: 'Eq(Symbol("None"), 2*Symbol("None") + Symbol("True"))',
  },
  {
    name: 'names that Python or SymPy use',
    steps: ['lambda + 2*lambda_ + gamma*gamma(x) + E*e + I*i + sp + print + step_0'],
    expected:
      'Symbol("lambda") + 2*Symbol("lambda_") + Symbol("gamma")*gamma(x) + Symbol("E")*E + Symbol("I")*I + Add(*symbols("sp print step_0"))',
  },
  {
    name: 'an unevaluated integral',
    steps: ['Integral(e**(-x**2), (x, -oo, oo))'],
    expected: 'Integral(exp(-x**2), (x, -oo, oo))',
  },
  {
    name: 'a two-sided limit',
    steps: ['Limit(1/x, x, 0)'],
    expected: 'Limit(1/x, x, 0, dir="+-")',
  },
  {
    name: 'a sum of entries over i',
    steps: ['Sum(x[i]**2, (i, 1, y))'],
    expected: 'Sum(IndexedBase(x)[Symbol("i")]**2, (Symbol("i"), 1, y))',
  },
  {
    name: 'a function named like a symbol',
    steps: ['Derivative(Function("y")(x), (x, 2)) + y'],
    expected: 'Function("y")(x).diff(x, 2) + y',
  },
  { name: 'real odd roots', steps: ['cbrt(-27) + root(-32, 5)'], expected: 'S(-5)' },
  {
    name: 'a piecewise function',
    steps: ['Piecewise((1/2, x > 0), (0, True))'],
    expected: 'Piecewise((S.Half, x > 0), (0, True))',
  },
  {
    name: 'sets',
    steps: ['Union(Interval(0, 1, True, False), FiniteSet(2))'],
    expected: 'Interval.Lopen(0, 1) | FiniteSet(2)',
  },
  {
    name: 'a matrix inverse',
    steps: ['Matrix([[1, 2], [3, 4]])**(-1)'],
    expected: 'Matrix([[-4, 2], [3, -1]])/2',
  },
  { name: 'a matrix method', steps: ['rank(2*Matrix([[1, 2], [2, 4]]).T)*x'], expected: 'x' },
  {
    name: 'a matrix exponential',
    steps: ['e**Matrix([[0, 1], [0, 0]])'],
    expected: 'Matrix([[1, 1], [0, 1]])',
  },
  {
    name: 'matrix symbols after a step with mismatched shapes',
    steps: [
      { source: 'A*A', addedSymbols: MATRICES },
      { source: 'Determinant(A*B)', addedSymbols: MATRICES },
    ],
    expected: 'Determinant(MatrixSymbol("A", 2, 3)*MatrixSymbol("B", 3, 2))',
  },
  {
    name: 'an array',
    steps: ['Array([[[1/2], [x]], [[3], [4]]])'],
    expected: 'Array([[[S.Half], [x]], [[3], [4]]])',
  },
  {
    name: 'defined values, functions and matrices',
    steps: ['a := 1/2', 'f(t) := t**2 + a', 'A := Matrix([[1, 2], [3, 4]])', 'f(det(A))*x'],
    expected: '9*x/2',
  },
  {
    name: 'a function defined by cases',
    steps: ['f(x) := Piecewise((x, 0 < x < 3), (-x, x <= 0))', 'f(-2)'],
    expected: 'S(2)',
  },
  { name: 'a definition', steps: ['x := 5', 'f(x) := x**2'], expected: 'Lambda(x, x**2)' },
  {
    name: 'steps that cannot be built',
    steps: ['x + □', '9**9**9', 'inv(Matrix([[1, 2], [2, 4]]))', '1/0', 'x'],
    expected: 'x',
  },
  {
    name: 'an integer of 5,001 digits',
    steps: [`1${'0'.repeat(5000)}/10**4999`],
    expected: 'S(10)',
  },
  {
    name: 'a title and a label that look like code',
    title: 'coding: utf-16 """\nraise SystemExit(1) \\',
    steps: [{ source: 'x', label: '\rraise SystemExit(1)\u2028 é\\' }],
    expected: 'x',
  },
];

/** Runs the script, then prints the structure of what it printed and of the expected value. */
const COMPARISON_PROGRAM = `
import runpy, sys
from sympy import *
from sympy.physics import units
n, t, x, y = symbols("n t x y")
printed = []
def record_print(value, file=None):
    if file is None:
        printed.append(value)
runpy.run_path(sys.argv[1], {"print": record_print})
for value in (*printed, eval(sys.argv[2])):
    print(srepr(sympify(value)))
`;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'termwise-scripts-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function writeScript(name: string, title: string, steps: ScriptCase['steps']): string {
  const scriptFile = path.join(outputDirectory, `${name.replace(/\W+/g, '_')}.py`);
  writeFileSync(scriptFile, [...generateScript(createSourceDerivation(title, steps))].join(''));
  return scriptFile;
}

describe('an exported script in CPython', () => {
  it.concurrent.each(CASES)(
    'prints the last step of $name',
    async ({ name, title = name, steps, expected }) => {
      const scriptFile = writeScript(name, title, steps);

      const { stdout } = await promisify(execFile)(VENV_PYTHON, [
        '-c',
        COMPARISON_PROGRAM,
        scriptFile,
        expected,
      ]);

      const structures = stdout.trim().split('\n');
      expect(structures.slice(0, -1)).toEqual(structures.slice(-1));
    },
  );

  it.concurrent.each([
    ['det(Matrix([[2, 1], [1, 2]]) - lambda*I) = 0', "SymPy can't build step 2"],
    ['inv(Matrix([[1, 2], [2, 4]]))', "SymPy can't build step 2"],
    ['x + □', 'The last step is left out because it has a blank to fill in'],
    ['9**9**9', 'The last step is left out because it is too large to compute'],
  ])('prints nothing, and exits with an error, if its last step is %s', async (source, message) => {
    const scriptFile = writeScript(`failing ${source}`, 'Title', ['x + 1', source]);

    await expect(promisify(execFile)(VENV_PYTHON, [scriptFile])).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });
});
