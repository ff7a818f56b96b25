import { parseSource } from '../expression/parseSource';
import { formatLabelText } from './labelText';

describe('formatLabelText', () => {
  it.each([
    ['x**2 - 6*x', 'x² − 6x'],
    ['x**25', 'x^25'],
    ['2*3', '2·3'],
    ['x1*y', 'x1·y'],
    ['2*pi*sqrt(r)', '2π·√(r)'],
    ['x != 0', 'x ≠ 0'],
    ['alpha + beta + gamma + delta + epsilon', 'alpha + beta + gamma +…'],
  ])('writes %s as %s', (source, expected) => {
    expect(formatLabelText(parseSource(source))).toBe(expected);
  });
});
