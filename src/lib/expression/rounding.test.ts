import { createApproximation } from './builders';
import { formatApproximation } from './rounding';

it.each([
  ['1.4142135623731', 6, '1.41421'],
  ['0.666666666666667', 6, '0.666667'],
  ['1.50000012', 4, '1.500'],
  ['1.5000', 6, '1.5'],
  ['9.9999996', 6, '10.0000'],
  ['999999.7', 6, '1.00000e6'],
  ['1200', 6, '1200'],
  ['123456789.1', 3, '1.23e8'],
  ['0.00012345', 3, '0.000123'],
  ['1.2345e-7', 3, '1.23e-7'],
  ['2.55e+1000', 2, '2.6e1000'],
  ['0.0', 6, '0'],
])('shows %s to %i significant digits as %s', (text, digitCount, expected) => {
  expect(formatApproximation(createApproximation(text, digitCount))).toBe(expected);
});
