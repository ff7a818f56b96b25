import { parseSource } from '../../src/lib/expression/parseSource';
import { printPython } from '../../src/lib/expression/printPython';
import { createRequestId } from '../../src/services/engine/protocol';
import { createNodeEngine, type NodeEngine } from '../support/nodeEngine';
import { createTarget } from '../support/operationCases';

const { symbols } = createTarget('0', { symbols: { A: 'matrix', B: 'matrix', p: 'positive' } });

let node: NodeEngine;

beforeAll(() => {
  node = createNodeEngine();
});

afterAll(() => node.dispose());

/** Builds `pythonText`, and returns the printed object or the refusal. */
async function buildAndPrint(pythonText: string): Promise<string> {
  const args = { transform: 'combineTerms', operands: [pythonText], parameters: {} };
  const request = {
    id: createRequestId(),
    op: 'applyTransform',
    args,
    symbols,
    evaluate: true,
  } as const;
  const response = await node.engine.request(request);
  return response.ok ? String(response.result.results[0]?.source) : `refused: ${response.error}`;
}

function toPython(source: string): string {
  return printPython(parseSource(source));
}

/** A set of two structurally equal objects has one element. */
async function expectEqualObjects(firstText: string, secondText: string): Promise<void> {
  const singleton = await buildAndPrint(`FiniteSet(${firstText})`);
  expect(singleton).toMatch(/^FiniteSet\(/);
  expect(await buildAndPrint(`FiniteSet(${firstText}, ${secondText})`)).toBe(singleton);
}

describe('a SymPy result that is printed, parsed and rebuilt', () => {
  it.each([
    '-2*x/3 + 1/(x + 1)**2 - sqrt(2)*i',
    '(-1)**n*x**(-n)*2**(1/3)*(-8)**(1/3)*p**(1/4)*x**(2/3)',
    'cbrt(x) + root(x - 1, 5) + e**(-x**2) + (x**y)**z + x**y**z',
    'log(x, 2) + log(3)/log(x) + EulerGamma*GoldenRatio',
    'Symbol("i")*i + Symbol("e")*e + E + I',
    'Function("y")(x) + Derivative(f(x, y), (x, 2), y)',
    'diff(f(x**2), x)',
    'Integral(x*y, (y, 0, x), x) + Sum(i**2, (i, 1, n)) + Product(k, (k, 1, n))',
    'Limit(1/x, x, 0) + Limit(1/x, x, 0, dir="-") + Limit(1/x, x, -oo)',
    'integrate(x**n, x)',
    'series(sin(x), x)',
    'series(e**(1/x), x, oo, 3)',
    'Order(x*y, x)',
    'Poly(x**2 + y, x)',
    'Poly(x**2 + 1, x, modulus=5)',
    'Poly(x + 1, x, domain="QQ")',
    'div(x**2 + 1, x)',
    'isprime(7)',
    'solveset(x**2 - 1, x)',
    'solveset(x**2 > 1, x, Reals)',
    'solveset(1/x, x)',
    'linsolve([x + y - 1], [x, y])',
    'Complement(Reals, FiniteSet(0))',
    'ImageSet(Lambda(n, 2*n), Integers)',
    'ConditionSet(x, sin(x) > x, Reals)',
    'Range(1, 10, 2)',
    'reduce_inequalities(x**2 < 4)',
    'dsolve(Derivative(f(x), x) - f(x))',
    'Piecewise((x, And(x > 0, x < 1)), (0, True))',
    'Max(x, 1) + floor(x) + Mod(x, 3) + binomial(n, k) + factorial(n)',
    'besselj(0, x) + LambertW(x, -1) + Heaviside(x) + DiracDelta(x, 1) + hyper((1, 2), (3,), x)',
    'laplace_transform(e**(-t), t, s)',
    'Matrix([[1, x], [1/2, -3]])',
    'diagonalize(Matrix([[2, 1], [1, 2]]))',
    'zeros(0, 2)',
    '2*A*B.T - A**(-1) + Identity(2)',
    '(A*B)**2 + x*A/2',
    'Trace(A) + Determinant(B) + A[0, 1]',
    'hadamard_product(A, B)',
    'Array([[[1, x]], [[3, 4]]])',
    'x[k + 1]',
    '(1,)',
  ])('equals the original: %s', async (source) => {
    const original = toPython(source);
    const rebuilt = toPython(await buildAndPrint(original));
    await expectEqualObjects(original, rebuilt);
  });

  // A Python dictionary or list cannot be an element of a set until it is converted.
  it.each([
    ['roots(x**3 - x**2)', 'Dict'],
    ['factorint(360)', 'Dict'],
    ['real_roots(x**5 - x - 1)', 'Array'],
    ['divisors(12)', 'Array'],
  ])('has the items of the original: %s', async (source, className) => {
    const original = toPython(source);
    const rebuilt = toPython(await buildAndPrint(original));
    await expectEqualObjects(`${className}(${original})`, `${className}(${rebuilt})`);
  });

  // A Float is rounded to its displayed digits, and a Dummy becomes an ordinary symbol.
  it.each([
    'N(pi, 30)',
    'factor_list(2*x**2 - 2)',
    'N(1/3)*x',
    'N(e**(-100))',
    'integrate(1/(x**5 + x + 3), x)',
    'solveset(sin(x), x)',
  ])('prints the same again: %s', async (source) => {
    const printed = await buildAndPrint(toPython(source));
    expect(await buildAndPrint(toPython(printed))).toBe(printed);
  });

  it('gives a Dummy a name that no other symbol has', async () => {
    expect(await buildAndPrint(toPython('solveset(e**x - n, x)'))).toContain('Lambda(n_1, ');
  });
});

describe('the builder', () => {
  it.each([
    '__import__("os")',
    'sympify("1 + 1")',
    'S("1 + 1")',
    'simplify("1 + 1")',
    'parse_expr("x")',
    'lambdify(Symbol("x"), 1)',
    'Symbol("x").__class__',
    'Symbol("x").func(1)',
    '[1]*1000000',
    '(lambda: 1)()',
    'Poly(Symbol("x"), domain="ZZ[x]")',
  ])('refuses %s', async (pythonText) => {
    expect(await buildAndPrint(pythonText)).toMatch(/^refused: /);
  });

  it('builds a sum of 4,000 terms', async () => {
    expect(await buildAndPrint(toPython(Array(4000).fill('x').join(' + ')))).toBe('4000*x');
  });

  it('reads 0 opposite a matrix as the zero matrix', async () => {
    expect(await buildAndPrint(toPython('0 = B - A'))).toBe('ZeroMatrix(2, 2) = B - A');
  });

  it('describes a failure inside SymPy without naming a class', async () => {
    expect(await buildAndPrint(toPython('factorint(x)'))).toBe(
      'refused: This operation can’t be applied to this formula',
    );
  });
});
