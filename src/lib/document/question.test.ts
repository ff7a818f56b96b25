import { createSnapshot } from '../../../test/support/sessionFixtures';
import { describeQuestion, findQuestion } from './question';

it.each([
  [['x + x', '2*x'], 'x + x'],
  [['g := 9.81', '2*g', '19.62'], '2*g'],
  [['g := 9.81', 'm := 2'], 'g := 9.81'],
  [[], undefined],
])('the question of %j is %j', (lines, source) => {
  expect(findQuestion(createSnapshot(lines).document)?.source).toBe(source);
});

it.each([
  ['x**2 + 6*x + 5 = 0', 'x² + 6x + 5 = 0'],
  ['x + y = 3, x - y = 1', 'x + y = 3, x − y = 1'],
  ['Integral(sin(x), (x, 0, pi))', 'Integral of sin(x)'],
  ['Integral(sin(x), (x, 0, pi)) = 2', 'Integral of sin(x)'],
  ['Integral(Integral(x*y, x), y)', 'Integral'],
  ['Matrix([[1, 2, 3], [4, 5, 6]])', '2×3 matrix'],
  ['Determinant(Matrix([[1, 2], [3, 4]]))', 'Determinant of a 2×2 matrix'],
  ['Matrix([[1, 2]])*Matrix([[3], [4]])', 'Matrices'],
  ['1 + Sum(k, (k, 1, n))', 'Expression'],
])('describes %s as "%s"', (source, text) => {
  expect(describeQuestion(createSnapshot([source]).document)).toBe(text);
});
