import { parseSource } from '../expression/parseSource';
import { isNewProblem } from './isNewProblem';

it.each([
  ['has a new variable', 'x + y', 'x + z'],
  ['has a new kind of function', 'x**2 - 1', 'sin(x)'],
  ['follows a number', '12', '3/4'],
  ['follows a matrix of numbers', 'Matrix([[1, -1/2]])', 'Matrix([[2, -1]])'],
  ['follows a solution', 'x = 1 or x = 2', '3*x + 1 = 10'],
  ['is another polynomial', 'x**2 + 5*x + 6', 'x**2 - 7*x + 12'],
  ['raises the degree and keeps no term', '2*x + 3 = 7', 'x**2 - 4 = 0'],
])('is true if the step %s', (_, previous, next) => {
  expect(isNewProblem(parseSource(previous), parseSource(next))).toBe(true);
});

it.each([
  ['loses a variable', '(x + 2)/(x + 3)', '2/3'],
  ['applies an inverse function', '2**x = 8', 'x = log(8)'],
  ['takes a root', 'x**2 = 2', 'x = sqrt(2)'],
  ['evaluates an integral', 'Integral(1/x, x)', 'log(2*x) + C'],
  ['has the parameter of a family', 'sin(x) = 0', 'x = 2*pi*n'],
  ['changes a solution', 'x = 6/2', 'x = 4'],
  ['changes a sign', 'x**2 + 5*x + 6', 'x**2 - 5*x + 6'],
  ['scales some of the terms', '2*x + 4 = 8', 'x + 2 = 6'],
  ['combines terms', 'x + x + 1', 'x**2 + 1'],
])('is false if the step %s', (_, previous, next) => {
  expect(isNewProblem(parseSource(previous), parseSource(next))).toBe(false);
});
