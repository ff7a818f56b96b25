import { parseSource } from '../expression/parseSource';
import { isFinishedAnswer } from './isFinishedAnswer';

const EQUATION = 'x**2 + x = 6';

it.each([
  [EQUATION, 'x = 2 or x = -3'],
  [EQUATION, 'x = (1 ± sqrt(5))/2'],
  [EQUATION, 'x = 4/2 = 2'],
  [EQUATION, '-2 < x <= 3/2'],
  [EQUATION, 'Contains(x, Interval(1, oo))'],
  [EQUATION, 'FiniteSet(2, -3)'],
  [EQUATION, 'EmptySet'],
  [EQUATION, 'Contains(x, FiniteSet())'],
  [EQUATION, 'x = pi/6 + 2*pi*n'],
  ['x + y = 3, x - y = 1', 'x = 2, y = 1'],
  ['F = 9*C/5 + 32', 'C = 5*(F - 32)/9'],
  ['1/2 + 1/3', '5/6'],
  ['(x + 1)**2', 'x**2 + 2*x + 1'],
  ['x**2 - 1', '(x - 1)*(x + 1)'],
  ['Derivative(x*(x + 1)**5, x)', '(x + 1)**5 + 5*x*(x + 1)**4'],
])('accepts, as the end of %s, %s', (problem, answer) => {
  expect(isFinishedAnswer(parseSource(answer), parseSource(problem))).toBe(true);
});

it.each([
  [EQUATION, '2*x = 4'],
  [EQUATION, 'Contains(x, ConditionSet(t, Derivative(t*x, x) > 0))'],
  [EQUATION, 'x = 4/2'],
  [EQUATION, 'x = 7 - 5'],
  [EQUATION, 'x = 6 - x**2'],
  [EQUATION, 'x = ±sqrt(8)'],
  [EQUATION, 'x = (2 + 2*sqrt(3))/2'],
  [EQUATION, '(x - 2)*(x + 3)'],
  ['x + y = 3, x - y = 1', 'x = 3 - y, y = 1'],
  ['1/2 + 1/3', '3/6 + 2/6'],
  ['(x + 1)**2', 'x**2 + x + x + 1'],
  ['(x + 1)**2', 'x*(x + 1) + x + 1'],
  ['(x**2 - 1)/(x - 1)', '(x - 1)*(x + 1)/(x - 1)'],
  ['Integral(x*e**x, x)', 'x*e**x - Integral(e**x, x)'],
])('rejects, as the end of %s, %s', (problem, answer) => {
  expect(isFinishedAnswer(parseSource(answer), parseSource(problem))).toBe(false);
});
