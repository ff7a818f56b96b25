import { callFunction, describeOutcome } from '../support/functionCalls';
import { createNodeEngine } from '../support/nodeEngine';

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

async function getResult(name: string, source: string, texts = {}): Promise<string> {
  return describeOutcome(await callFunction(engine, name, source, { texts }));
}

describe('with the prefilled arguments', () => {
  it.each([
    ['integrate', 'x', 'x**2/2'],
    ['diff', 't**3', '3*t**2'],
    ['factor', 'x**2 - 1', '(x - 1)*(x + 1)'],
    ['sin', 'pi/6', '1/2'],
    ['N', '1/3', '0.333333333333333'],
    ['product', 'k', 'factorial(n)'],
    ['Sum', 'k', 'Sum(k, (k, 1, n))'],
    ['legendre', '2', '3*x**2/2 - 1/2'],
    ['Max', '[1, 5, 2]', '5'],
    ['jacobian', 'Matrix([[x*y], [x + y]])', 'Matrix([[y, x], [1, 1]])'],
    ['laplace_transform', 't', '1/s**2'],
    ['is_positive_definite', 'Matrix([[2, 1], [1, 2]])', 'True'],
    ['factorint', '360', 'Dict((2, 3), (3, 2), (5, 1))'],
    ['groebner', 'x + y = 3, x - y = 1', '[x - 2, y - 1]'],
  ])('%s turns %s into %s', async (name, source, expected) => {
    expect(await getResult(name, source)).toBe(expected);
  });
});

describe('with typed arguments', () => {
  it.each([
    ['Max', '3', { 'other values': '7, 2' }, '7'],
    ['log', '8', { base: '2' }, '3'],
    ['N', 'pi', { n: '5' }, '3.1416'],
    ['product', 'j*k', { limits: '(j, 1, 2), (k, 1, 2)' }, '16'],
    ['factor', 'x**2 + 1', { gaussian: 'true' }, '(x - i)*(x + i)'],
    ['norm', 'Matrix([[3], [-4]])', { ord: '1' }, '7'],
    ['hstack', 'Matrix([[1], [2]])', { 'other values': '[[3], [4]]' }, 'Matrix([[1, 3], [2, 4]])'],
    ['dsolve', 'Derivative(f(x), x) = f(x)', { ics: 'Dict((f(0), 2))' }, 'f(x) = 2*e**x'],
  ])('%s on %s with %j gives %s', async (name, source, texts, expected) => {
    expect(await getResult(name, source, texts)).toBe(expected);
  });
});

describe('on a relation', () => {
  it.each([
    ['expand', '(x + 1)**2 > 2*(x + 1)', 'x**2 + 2*x + 1 > 2*x + 2'],
    ['exp', 'log(x) = 2', 'x = e**2'],
    ['roots', 'x**2 = 4', 'Dict((-2, 1), (2, 1))'],
    ['idiff', 'x**2 + y**2 = 1', '-x/y'],
    ['linsolve', 'x + y = 3, x - y = 1', 'FiniteSet((2, 1))'],
    ['solve', 'sin(x) = 0', 'x = pi*n'],
    ['cos', 'x < 1', 'cos may not keep the inequality true. Select one side first'],
    ['degree', 'x**2 = 4', 'degree applies to an expression. Select one side first'],
  ])('%s on %s gives %s', async (name, source, expected) => {
    expect(await getResult(name, source)).toBe(expected);
  });
});

describe('on a part of the formula', () => {
  it('leaves the rest as written', async () => {
    expect(await getResult('factorial', '1 + 1 + «4»')).toBe('1 + 1 + 24');
  });

  it('replaces the whole formula with a list, and says so', async () => {
    const outcome = await callFunction(engine, 'divisors', 'x = «6»');

    expect(describeOutcome(outcome)).toBe('[1, 2, 3, 6]');
    expect(outcome).toMatchObject({ note: 'The result replaced the whole formula' });
  });
});

it('computes both signs of ± and recombines them', async () => {
  expect(await getResult('expand', '(x ± 1)**2')).toBe('x**2 ± 2*x + 1');
});

it('keeps the restriction that a rewrite removes', async () => {
  const outcome = await callFunction(engine, 'cancel', '(x**2 - 1)/(x - 1)');

  expect(outcome).toMatchObject({ draft: { addedConditions: ['x != 1'] } });
});

it('says that a Fourier series is truncated', async () => {
  const outcome = await callFunction(engine, 'fourier_series', 'x');

  expect(outcome).toMatchObject({ note: 'These are only the first terms of the series' });
});

it('ends the continued fraction of an irrational number', async () => {
  expect(await getResult('continued_fraction_iterator', 'sqrt(2)')).toBe(
    '[1, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2]',
  );
});

describe('refusals', () => {
  it.each([
    ['roots', 'x**5 - x + 1', 'Some roots have no formula; try all_roots or nroots'],
    ['isprime', '2.5', 'isprime needs whole numbers in its range'],
    ['periodicity', 'x', 'periodicity found no answer'],
    ['cholesky', 'x + 1', 'cholesky needs a matrix'],
    ['log', '0', 'log(0) is undefined'],
  ])('%s refuses %s', async (name, source, message) => {
    expect(await getResult(name, source)).toBe(message);
  });
});

describe('while Unevaluated is on', () => {
  it.each([
    ['integrate', 'x', 'Integral(x, x)'],
    ['det', 'Matrix([[1, 2], [3, 4]])', 'Determinant(Matrix([[1, 2], [3, 4]]))'],
    ['product', 'k', 'Product(k, (k, 1, n))'],
    ['factorial', '4', 'factorial(4)'],
  ])('%s writes %s as %s', async (name, source, expected) => {
    const outcome = await callFunction(engine, name, source, { evaluate: false });

    expect(describeOutcome(outcome)).toBe(expected);
  });
});
