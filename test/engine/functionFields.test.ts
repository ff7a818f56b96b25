import { printSource } from '../../src/lib/expression/printSource';
import { parseInput } from '../../src/lib/input/parseInput';
import { callFunction, describeOutcome } from '../support/functionCalls';
import { createNodeEngine } from '../support/nodeEngine';

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

const MATRIX = 'Matrix([[2, 1], [1, 3]])';
const VECTOR = 'Matrix([[1], [2], [3]])';
const OSCILLATOR = "y'' + y = 0";

function convertToSource(text: string): string {
  const result = parseInput(text, new Set());
  if (!result.ok) throw new SyntaxError(`convertToSource: ${result.error.message} in "${text}"`);
  return printSource(result.expression);
}

/** Runs the function `name` on the formula that typing `text` gives. */
function callOnText(name: string, text: string, texts = {}) {
  return callFunction(engine, name, convertToSource(text), { texts });
}

describe('natural input', () => {
  it.each([
    ['dsolve', OSCILLATOR, { ics: "y(0) = 1, y'(0) = 0" }, 'y⟨x⟩ = cos(x)'],
    ['dsolve', "q'' + q = 0", { ics: 'q(0) = 0; q′(0) = 2' }, 'q⟨t⟩ = 2*sin(t)'],
    ['dsolve', OSCILLATOR, { ics: 'y(0) = 0 and y(pi/2) = 3' }, 'y⟨x⟩ = 3*sin(x)'],
    ['dsolve', "y'' + y", { ics: "[y(0) = 1, y'(0) = 0]" }, 'y⟨x⟩ = cos(x)'],
    ['dsolve', "y' = y, y(0) = 2", {}, 'y⟨x⟩ = 2*e**x'],
    ['dsolve', "y' = y", { ics: 'y(0) = 2', func: 'y', hint: 'separable' }, 'y⟨x⟩ = 2*e**x'],
    ['rsolve', 'a(n + 1) = 2*a(n)', { 'initial values': 'a(0) = 3' }, 'Function("a")(n) = 3*2**n'],
    ['rsolve', 'a[n + 1] = 2*a[n]', { 'initial values': 'a_0 = 3' }, 'a[n] = 3*2**n'],
    ['checkodesol', OSCILLATOR, { solution: 'y = sin(x)' }, '(True, 0)'],
    ['dot', VECTOR, { 'other vector': '[0, 1, 0]' }, '2'],
    ['dot', '(1, 2, 3)', { 'other vector': '0, 0, 1' }, '3'],
    ['cross', '[1, 0, 0]', { 'other vector': '(0, 1, 0)' }, 'Matrix([[0], [0], [1]])'],
    ['project', VECTOR, { 'onto vector': '[0, 1, 0]' }, 'Matrix([[0], [2], [0]])'],
    ['norm', '(3, 4)', {}, '5'],
    ['normalized', '[3, 4]', {}, 'Matrix([[3/5], [4/5]])'],
    ['jacobian', '[x*y, x + y]', {}, 'Matrix([[y, x], [1, 1]])'],
    ['LUsolve', MATRIX, { rhs: '[3, 4]' }, 'Matrix([[1], [1]])'],
    ['solve_least_squares', MATRIX, { rhs: '(3, 4)' }, 'Matrix([[1], [1]])'],
    ['multiply', MATRIX, { other: '((0, 1), (1, 0))' }, 'Matrix([[1, 2], [3, 1]])'],
    ['col_join', MATRIX, { other: '[5, 6]' }, 'Matrix([[2, 1], [1, 3], [5, 6]])'],
    ['subs', 'x**2', { replacement: 'x = 2' }, '4'],
    ['subs', 'x*y', { original: 'x = 2, y = 3' }, '6'],
    ['limit', 'sin(x)/x', { point: 'x = 0' }, '1'],
    ['residue', '1/(z - 1)', { point: 'z = 1' }, '1'],
    ['checksol', 'x**2 = 4', { solution: 'x = 2' }, 'True'],
    ['nsolve', 'x**2 = 4', { 'starting value': 'x = -1' }, '-2'],
    ['maximum', 'x**2', { domain: '[0, 2]' }, '4'],
    ['minimum', 'x**2', { domain: '1 <= x <= 2' }, '1'],
    ['solveset', 'x**2 = 4', { domain: 'x > 0' }, 'FiniteSet(2)'],
    ['stationary_points', 'sin(x)', { domain: '(0, pi)' }, 'FiniteSet(pi/2)'],
    ['is_increasing', 'x**2', { interval: 'x >= 0' }, 'True'],
    ['hessian', 'x*y', { variables: '(x, y)' }, 'Matrix([[0, 1], [1, 0]])'],
    ['euler_equations', "y'**2/2 - y**2/2", { coordinates: 'y' }, "[-y⟨x⟩ - y''⟨x⟩ = 0]"],
    ['GramSchmidt', '[(1, 1), (1, 0)]', {}, '[Matrix([[1], [1]]), Matrix([[1/2], [-1/2]])]'],
    ['solve', MATRIX, { rhs: '[3, 4]' }, 'Matrix([[1], [1]])'],
    ['wronskian', '[x, x**2]', {}, 'x**2'],
    ['dsolve', "y' = y", { ics: '2y(0) = 4' }, 'y⟨x⟩ = 2*e**x'],
    ['interpolate', '[(0, 1), (1, 3)]', {}, '2*x + 1'],
    ['linsolve', 'x + y = 3, x - y = 1', { variables: '(x, y)' }, 'FiniteSet((2, 1))'],
    ['nsolve', 'x + y = 3, x - y = 1', { 'starting value': 'x = 1, y = 1' }, 'Matrix([[2], [1]])'],
    ['derive_by_array', 'x*y', {}, 'Array([y, x])'],
  ])('%s on %s with %j gives %s', async (name, source, texts, expected) => {
    expect(describeOutcome(await callOnText(name, source, texts))).toBe(expected);
  });
});

it('labels a solution with the title and the conditions', async () => {
  const outcome = await callOnText('dsolve', "y' = y", { ics: 'y(0) = 2' });

  expect(outcome).toMatchObject({
    draft: { label: 'Solve a differential equation, with y(0) = 2' },
  });
});

describe('a refusal beside its field', () => {
  it.each([
    ['dsolve', OSCILLATOR, 'ics', '1, 0', 'Write each condition as an equation: y(0) = 1'],
    ['dsolve', OSCILLATOR, 'ics', 'f(0) = 1', 'Give y at a point, such as y(0) = 1'],
    ['dsolve', OSCILLATOR, 'ics', 'y = 1', 'Give y at a point, such as y(0) = 1'],
    ['dot', VECTOR, 'other vector', '2', 'Enter a vector or a matrix, such as [0, 1, 0]'],
    [
      'dot',
      VECTOR,
      'other vector',
      '[1, 2]',
      'Other vector has the wrong size for this vector of 3 entries',
    ],
    ['cross', VECTOR, 'other vector', '[1, 2]', 'Both vectors need 3 entries'],
    ['LUsolve', MATRIX, 'rhs', '[1, 2, 3]', 'Right side has the wrong size for this 2×2 matrix'],
    ['row', MATRIX, 'i', '2', 'i is out of range for this 2×2 matrix. Counting starts at 0'],
    ['nextprime', '7', 'ith', '1.5', 'ith must be a whole number'],
    ['maximum', 'x**2', 'domain', '2', 'Enter an interval, such as [0, 1] or x > 0'],
    ['residue', '1/z', 'variable', '2', 'Enter a variable, such as x'],
    [
      'nsolve',
      'x**2 = -1',
      'starting value',
      '2',
      'No solution was found near this starting value',
    ],
    [
      'fourier_series',
      'x',
      'interval',
      '3',
      '“Fourier series” can’t use this value of Interval with this expression',
    ],
  ])('%s on %s refuses %s = %s', async (name, source, parameterName, text, message) => {
    const outcome = await callOnText(name, source, { [parameterName]: text });

    expect(outcome).toMatchObject({ status: 'failed', parameterName, message });
  });
});

describe('a refusal of the selection', () => {
  it.each([
    [
      'diagonalize',
      'Matrix([[1, 1], [0, 1]])',
      'This matrix has too few eigenvectors to be diagonalized',
    ],
    ['cholesky', 'Matrix([[1, 2], [2, 1]])', 'This needs a positive definite matrix'],
    ['linsolve', 'x*y = 1, x + y = 2', 'This needs linear equations'],
    ['fft', 'x', '“Discrete Fourier transform” doesn’t work on this expression'],
  ])('%s refuses %s', async (name, source, message) => {
    expect(describeOutcome(await callFunction(engine, name, source))).toBe(message);
  });
});
