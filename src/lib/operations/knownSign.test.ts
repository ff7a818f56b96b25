import { createTarget } from '../../../test/support/operationCases';
import { getKnownSign } from './knownSign';

it.each([
  ['-2/3', 'negative'],
  ['0.0', 'zero'],
  ['1e-400', 'positive'],
  ['pi*p + sqrt(2)', 'positive'],
  ['m**3', 'negative'],
  ['m**2', 'positive'],
  ['m - p', 'negative'],
  ['m + p', 'unknown'],
  ['e**x', 'nonzero'],
  ['2*i', 'nonzero'],
  ['±2', 'nonzero'],
  ['x**2', 'unknown'],
  ['1/0', 'unknown'],
])('finds that %s is %s', (source, expected) => {
  const { root, symbols } = createTarget(source, { symbols: { p: 'positive', m: 'negative' } });
  expect(getKnownSign(root, symbols)).toBe(expected);
});
