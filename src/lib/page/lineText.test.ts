import { createSnapshot } from '../../../test/support/sessionFixtures';
import { collectComparisons } from '../../../test/support/verdictFixtures';
import { isContinuation } from './lineText';
import { createPage } from './page';

function isLedByEquals(previous: string, next: string): boolean {
  const { document } = createSnapshot([previous, next]);
  const comparisons = collectComparisons(document, () => 'checked');
  return isContinuation(createPage(document, comparisons).getLine(2));
}

it.each([
  ['x + x', '2*x'],
  ['y = (x + 1)**2', 'x**2 + 2*x + 1'],
  ['Intersection(FiniteSet(1), FiniteSet(2))', 'EmptySet'],
])('after %s, draws "=" before %s', (previous, next) => {
  expect(isLedByEquals(previous, next)).toBe(true);
});

it.each([
  ['x**2 = -1', 'EmptySet'],
  ['x**2 >= 0', 'Reals'],
  ['1 < 2', 'True'],
  ['x > 1', 'Interval(1, oo, True, True)'],
  ['x >= 1', 'Contains(x, Interval(1, oo))'],
  ['x + y = 3, x - y = 1', '(2, 1)'],
])('after %s, draws no "=" before %s', (previous, next) => {
  expect(isLedByEquals(previous, next)).toBe(false);
});
