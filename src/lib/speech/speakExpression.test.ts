import fc from 'fast-check';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { parseSource } from '../expression/parseSource';
import { speakExpression } from './speakExpression';

describe('speakExpression', () => {
  it.each([
    ['x**2 + 2*x', 'x squared plus 2 x'],
    ['-3*(x - 1)', 'minus 3 times open bracket x minus 1 close bracket'],
    ['2*3', '2 times 3'],
    ['1/2', '1 over 2'],
    ['(x + 1)/2 + y', 'the fraction x plus 1, over 2, end fraction, plus y'],
    ['e**(x + 1) + 1', 'e to the power x plus 1, end power, plus 1'],
    ['sqrt(x + 1) + 2', 'the square root of x plus 1, end root, plus 2'],
    ['sin(x)**2', 'sine of x, squared'],
    ['log(x, 2)', 'log base 2 of x'],
    ['factorial(n)', 'n factorial'],
    ['x_1 + Omega', 'x sub 1 plus capital omega'],
    ['y_hat_i + R_mu_nu', 'y hat sub i plus R sub mu nu'],
    ['f_inv(varphi)', 'f inverse of variant phi'],
    ['sin(30°) + 20%', 'sine of 30 degrees plus 20 percent'],
    ['1 1/2 + 0.1[6]', '1 and 1 over 2 plus 0.16 with 6 repeating'],
    ['x = Approx("1.4142135623731", 3)', 'x equals approximately 1.41'],
    ["y''⟨t⟩ + x˙⟨t⟩ + f'(2)", 'y double prime plus x dot plus f prime of 2'],
    ['1e-3', '1 times 10 to the power minus 3'],
    ['0 < x <= 1', '0 is less than x is less than or equal to 1'],
    ['x = ±1 or x = □', 'x equals plus or minus 1, or x equals blank'],
    ['Integral(x**2, (x, 0, oo))', 'the integral from 0 to infinity of x squared d x'],
    ['Sum(k, (k, 1, n))', 'the sum over k from 1 to n of k'],
    ['Derivative(f(x), (x, 2))', 'the second derivative of f of x with respect to x'],
    [
      'Limit(1/x, x, 0, dir="+")',
      'the limit as x approaches 0 from the right of 1 over x, end limit',
    ],
    ['Matrix([[1, 2], [3, 4]])', 'the 2 by 2 matrix, row 1: 1, 2; row 2: 3, 4, end matrix'],
    ['Piecewise((x, x > 0), (0, True))', 'cases: x if x is greater than 0; 0 otherwise, end cases'],
    ['Piecewise((1, True)) + 2', 'cases: 1 otherwise, end cases, plus 2'],
    ['Derivative(f(x), x, 2)', 'the second derivative of f of x with respect to x'],
    ['Integral(x, (x, 1))', 'the integral to 1 of x d x'],
    [
      'Integral(x, x, evaluate=False)',
      'Integral of x and x and evaluate set to false, end Integral',
    ],
    ['Subs(x + y, x, 1) + 2', 'the value at x equals 1 of x plus y, end value, plus 2'],
    ['Intersection(Union(A, B), C)', 'open bracket A union B close bracket intersection C'],
    ['1/1e3', 'the fraction 1, over 1 times 10 to the power 3, end fraction'],
    ['2e3**2', 'open bracket 2 times 10 to the power 3 close bracket squared'],
    ['Interval(0, oo)', 'the interval from 0 inclusive to infinity'],
    ['Interval(0, 1, right_open=True)', 'the interval from 0 inclusive to 1 exclusive'],
    ['Interval(0, 1, True, False)', 'the interval from 0 exclusive to 1 inclusive'],
    ['expand_trig(x)', 'expand trig of x'],
  ])('speaks %s as "%s"', (source, expected) => {
    expect(speakExpression(parseSource(source))).toBe(expected);
  });

  it('leaves no source punctuation in any formula', () => {
    fc.assert(
      fc.property(expressionArbitrary, (tree) => {
        expect(speakExpression(tree)).toMatch(/^[A-Za-z\d ,.:;]+$/);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
