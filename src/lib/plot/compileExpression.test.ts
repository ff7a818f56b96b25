import { compileSource } from '../../../test/support/plotFixtures';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { compileExpression, findUnsupportedNode } from './compileExpression';

describe('compileExpression', () => {
  it.each([
    ['2*x**2 - x/4 + 1', 2, 8.5],
    ['cbrt(x)', -8, -2],
    ['root(x, 5)', -32, -2],
    ['log(x)', Math.E, 1],
    ['log(x, 2)', 8, 3],
    ['Mod(x, 3)', -1, 2],
    ['factorial(x)', 5, 120],
    ['Piecewise((-1, x < 0), (x, And(x >= 0, x < 2)), (7, True))', 2, 7],
    ['Sum(k*x, (k, 1, 4))', 2, 20],
    ['Product(k, (k, 1, x))', 4, 24],
    ['Sum(Sum(k, (k, 1, k)), (k, 1, x))', 3, 10],
  ])('evaluates %s at %d as %d', (source, x, expected) => {
    expect(compileSource(source)(x)).toBeCloseTo(expected, 12);
  });

  it.each([
    ['Sum(k, (k, 1, 2**x))', 11],
    ['x**(1/3)', -8],
    ['root(x, 4)', -16],
    ['sqrt(x)**0', -1],
    ['1/(1/x)', 0],
    ['exp(log(x))', 0],
    ['Piecewise((1, x > 0))', -1],
  ])('gives NaN for %s at %d', (source, x) => {
    expect(compileSource(source)(x)).toBeNaN();
  });

  it.each([
    ['binomial(200, x)', 100.5, 9.03236e58],
    ['binomial(-3, x)', 101, -5253],
    ['binomial(-1/2, x)', 1e6, 5.6419e-4],
    ['binomial(-1/2, x)', 1e6 + 1, -5.6419e-4],
  ])('evaluates %s at %d as %d to five digits', (source, x, expected) => {
    expect(compileSource(source)(x) / expected).toBeCloseTo(1, 4);
  });

  it('gives NaN for a series to which a slider gives too many terms', () => {
    const scope = new Map([['n', () => 11]]);
    expect(compileExpression(parseSource('Sum(k, (k, 1, 2**n))'), scope)(0)).toBeNaN();
  });

  it('gives exactly zero for terms that cancel but for rounding', () => {
    expect(compileSource('x + 0.2 - 0.3')(0.1)).toBe(0);
  });
});

describe('findUnsupportedNode', () => {
  it.each([
    ['1 + Derivative(x**2, x)', 'Derivative(x**2, x)'],
    ['Sum(x**k, (k, 0, oo))', 'Sum(x**k, (k, 0, oo))'],
    ['exp(i*x)', 'i'],
  ])('finds the part of %s that needs the engine', (source, expected) => {
    expect(printSource(findUnsupportedNode(parseSource(source))!)).toBe(expected);
  });

  it('returns null for a formula that compiles', () => {
    expect(findUnsupportedNode(parseSource('a*sin(x)'))).toBeNull();
  });
});

it.each([
  ['sin(x°)', 30, 0.5],
  ['20%*x', 50, 10],
])('gives the notation in %s its value', (source, x, expected) => {
  expect(compileSource(source)(x)).toBeCloseTo(expected, 12);
});
