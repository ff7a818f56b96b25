import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { listRestrictions } from './restrictions';

it.each([
  ['x**2/x', ['x != 0']],
  ['1/(1 + 1/x)', ['x != 0', '1 + 1/x != 0']],
  ['x**(-2) + y**(1/2) + z**(-1/2)', ['x != 0', 'y >= 0', 'z > 0']],
  ['sqrt(x) + cbrt(y) + root(z, 4)', ['x >= 0', 'z >= 0']],
  ['log(x, b)', ['x > 0', 'b > 0', 'b != 1']],
  ['tan(2*x)', ['cos(2*x) != 0']],
  ['asin(x)', ['x >= -1', 'x <= 1']],
  ['x/2 + sqrt(3)', []],
  ['Sum(1/k + 1/a, (k, 1, n))', ['a != 0']],
  ['Piecewise((1/x, x > 0), (0, True))', []],
])('lists the restrictions of %s', (source, expected) => {
  expect(listRestrictions(parseSource(source)).map(printSource)).toEqual(expected);
});
