import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { mergeBranches } from './mergeBranches';

it.each([
  ['2', '-2', '±2'],
  ['a - b', 'a + b', 'a ∓ b'],
  ['x - 3', '-x - 3', '-3 ± x'],
  ['(x + 1)**2', '(x - 1)**2', '(x ± 1)**2'],
  ['(-b + sqrt(d))/(2*a)', '-(b + sqrt(d))/(2*a)', '(-b ± sqrt(d))/(2*a)'],
  ['-1', '-5', null],
  ['sin(x)', 'cos(x)', null],
  ['x + 1', 'x', null],
])('merges %s and %s into %s', (upper, lower, expected) => {
  const merged = mergeBranches(parseSource(upper), parseSource(lower));
  expect(merged && printSource(merged)).toBe(expected);
});
