/** Problems that SymPy alone gets wrong, refuses or is slow on. The answers are model-labelled. */
import { createNodeEngine } from '../support/nodeEngine';
import { describeOutcome, runCase, type OperationCase } from '../support/operationCases';

const NO_CLOSED_FORM = 'refused: No closed form was found for this integral';
const DIVERGENT = 'refused: This integral does not converge';
const INTEGERS = { symbols: { m: 'integer', n: 'integer' } } as const;

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

function describeCases(title: string, operationId: string, cases: readonly OperationCase[]): void {
  const rows = cases.map(([source, expected, options]) => ({ source, expected, options }));
  describe(title, () => {
    it.each(rows)('$source → $expected', async ({ source, expected, options }) => {
      expect(describeOutcome(await runCase(engine, operationId, source, options))).toBe(expected);
    });
  });
}

describeCases('antiderivatives with a root', 'integrate', [
  ['(1 - x**2)**(-3/2)', 'x/sqrt(1 - x**2)'],
  ['1/(x*sqrt(1 - x**2))', '-log(Abs((sqrt(1 - x**2) + 1)/x))'],
  ['x**2/(4 - x**2)**(3/2)', 'x/sqrt(4 - x**2) - asin(x/2)'],
  ['(x**2 + 2*x + 2)**(-3/2)', '(x + 1)/sqrt(x**2 + 2*x + 2)'],
  ['1/(x**3*sqrt(x**2 - 1))', 'atan(sqrt(x**2 - 1))/2 + sqrt(x**2 - 1)/(2*x**2)'],
  ['1/((x - 1)*sqrt(x**2 - 4))', 'sqrt(3)*atan(sqrt(3)*(x - 4)/(3*sqrt(x**2 - 4)))/3'],
  ['1/((1 + x**2)*sqrt(1 - x**2))', 'sqrt(2)*atan(sqrt(2)*x/sqrt(1 - x**2))/2'],
  ['sqrt(x**2 + a**2)/x**2', 'asinh(x/a) - sqrt(x**2 + a**2)/x if a > 0'],
  ['(sqrt(x) + 1/sqrt(x))**2', 'x**2/2 + 2*x + log(x)'],
  ['sqrt(1 + e**x)', '-log(sqrt(e**x + 1) + 1) + log(Abs(sqrt(e**x + 1) - 1)) + 2*sqrt(e**x + 1)'],
]);

describeCases('other antiderivatives', 'integrate', [
  [
    '1/(x**3 + x + 1)',
    'RootSum(31*t**3 - 3*t - 1, Lambda(t, t*log(-62*t**2/9 + x + 31*t/9 + 4/9)))',
  ],
  ['1/sin(x)', 'log(Abs(csc(x) - cot(x)))'],
  ['Abs(sin(x))', NO_CLOSED_FORM],
]);

describeCases('definite integrals with cases', 'evaluate', [
  ['Integral(Abs(sin(x)), (x, 0, 4*pi))', '8'],
  ['Integral(Abs(a*sin(x)), (x, 4*pi, 0))', '-8*Abs(a)'],
  ['Integral(Abs(log(x)), (x, 1/2, 2))', '3*log(2)/2 - 1/2'],
  ['Integral(Max(sin(x), 0), (x, 0, 4*pi))', '4'],
  ['Integral(floor(x), (x, 0, 3))', '3'],
  ['Integral(Piecewise((x, x < 1), (2 - x, x < 2), (0, True)), (x, 0, 5))', '1'],
  ['Integral(sqrt(1 - cos(x)), (x, 0, 6*pi))', '12*sqrt(2)'],
  ['Integral(Abs(sin(pi*x/L))**2, (x, 0, L))', 'L/2 if L != 0'],
  ['Integral(DiracDelta(x - 1) + x, (x, 0, 3))', '11/2'],
  ['Integral(DiracDelta(x)*(1 + Abs(x)), (x, -1, 2))', NO_CLOSED_FORM],
]);

describeCases('definite integrals with singularities or parameters', 'evaluate', [
  ['Integral(sin(x)/x, (x, -1, 0))', 'Si(1)'],
  ['Integral(e**(-1/x)/x**2, (x, 0, 1))', 'e**(-1)'],
  ['Integral(atan(1/x), (x, -1, 1))', '0'],
  ['Integral(1/(x**2*sqrt(x**2 - 9)), (x, 3, 6))', 'sqrt(3)/18'],
  ['Integral(x/((x**2 - 1/4)*sqrt(1 - x**2)), (x, -9/10, 9/10))', DIVERGENT],
  ['Integral(cos(m*x)*cos(n*x), (x, 0, 2*pi))', '0 if m != -n and m != n', INTEGERS],
  ['Integral(x**2*e**(-x**2/(2*s**2)), (x, -oo, oo))', 'sqrt(2)*sqrt(pi)*s**3 if s > 0'],
]);

describeCases('sums', 'evaluate', [
  ['Sum(k, (k, 5, 1))', '0'],
  ['Sum(Sum(j, (j, k, 3)), (k, 1, 6))', '14'],
  ['Sum(k, (k, 1, 5/2))', 'refused: The limits of a sum must be whole numbers'],
  ['Sum(k*binomial(n, k), (k, 0, n))', 'n*2**(n - 1) if n >= 0'],
  ['Sum(1/(sqrt(k) + sqrt(k + 1)), (k, 1, 15))', '3'],
  ['Sum(sin(k), (k, 1, oo))', 'refused: This sum does not converge'],
  ['Sum(sin(k)/k, (k, 1, oo))', 'refused: No closed form was found for this sum'],
]);

describeCases('limits with periodic parts', 'evaluate', [
  ['Limit(sin(x)**2 + cos(x)**2, x, oo)', '1'],
  ['Limit(sin(x) + cos(2*x), x, oo)', 'refused: The limit does not exist: the values oscillate'],
  ['Limit(2*x + x*sin(x), x, oo)', 'refused: No closed form was found for this limit'],
]);

describeCases('exact numbers', 'evaluate', [
  ['cbrt(2 + sqrt(5)) + cbrt(2 - sqrt(5))', '1'],
  ['log(5, 0)', 'refused: log(5, 0) is undefined'],
  ['oo**0', 'refused: This is undefined: it has an indeterminate form'],
]);

describeCases('numeric values', 'numericValue', [
  ['Integral(e**(-(x - 100)**2), (x, -oo, oo))', '1.77245385090552'],
  ['Integral(1/x, (x, -1, 1))', DIVERGENT],
  ['Sum(sin(k)/2**k, (k, 1, oo))', '0.592837620697943'],
  ['Sum(k, (k, 5, 1))', '0'],
]);

describeCases('derivatives of absolute values', 'differentiate', [
  ['log(Abs(sec(x) + tan(x)))', '(tan(x)*sec(x) + sec(x)**2)/(tan(x) + sec(x))'],
  ['Abs(log(x))', 'sign(log(x))/x if x != 1'],
  ['Abs(e**x)', 'e**x'],
]);

describeCases('equations with factorials', 'solve', [
  ['factorial(n) = 120', 'n = 5'],
  ['factorial(n) = 1', 'n = 0 or n = 1'],
  ['factorial(n) = 100', 'EmptySet'],
  ['factorial(n) = 6*factorial(n - 2)', 'n = 3'],
  ['binomial(10, k) = 120', 'k = 3 or k = 7'],
]);

describeCases('relations with rounding', 'solve', [
  ['ceiling(2*x) = 5', '2 < x <= 5/2'],
  ['floor(x) = 5/2', 'EmptySet'],
  ['3 - 2*ceiling(x) > 0', 'x <= 1'],
]);

describeCases('exponential and inverse trigonometric equations', 'solve', [
  ['3*4**x + 2*9**x = 5*6**x', 'x = 0 or x = 1'],
  ['3**x + 4**x = 5**x', 'x = 2'],
  ['e**x + e**y = 5, e**x - e**y = 1', 'x = log(3), y = log(2)'],
  ['atan(x) + atan(2*x) = pi/4', 'x = (-3 + sqrt(17))/4'],
  ['atan(x) + atan(1/x) = pi/2', 'x > 0'],
  ['erf(x) = 1/2', 'x = erfinv(1/2)'],
]);

describeCases('equations with a sum or an integral', 'solve', [
  ['Sum(k, (k, 1, n)) = 55', 'n = 10'],
  ['Sum(k, (k, 1, n)) = 50', 'EmptySet'],
  ['Sum(x**k, (k, 0, oo)) = 4', 'x = 3/4'],
  ['Sum(x**k, (k, 0, oo)) = 1/4', 'EmptySet'],
  ['Integral(1/t**2, (t, 1, x)) = 2', 'EmptySet'],
]);

describeCases('logarithms with a base', 'expandLogarithms', [
  ['log(x*y, 10)', 'log(x, 10) + log(y, 10) if x > 0 and y > 0'],
  ['log(20*x, 10)', 'log(x, 10) + log(2, 10) + 1'],
]);

describeCases('simplifying roots', 'simplify', [
  ['sqrt(5 + 2*sqrt(6))', 'sqrt(2) + sqrt(3)'],
  ['(x - 4)/(sqrt(x) - 2)', 'sqrt(x) + 2 if sqrt(x) != 2'],
]);

describeCases('factoring with roots', 'factor', [['x**2 + 2*sqrt(2)*x + 2', '(x + sqrt(2))**2']]);

describeCases('rationalizing cube roots', 'rationalize', [
  ['1/(cbrt(2) - 1)', 'cbrt(2) + 2**(2/3) + 1'],
]);

it('says that Solve takes factorials of whole numbers', async () => {
  expect(await runCase(engine, 'solve', 'factorial(n) = 100')).toMatchObject({
    note: 'No solution. Factorials are taken of whole numbers only',
  });
});
