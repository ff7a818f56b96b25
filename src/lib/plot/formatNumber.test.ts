import { formatNumber } from './formatNumber';

describe('formatNumber', () => {
  it.each([
    [3 * 0.1, '0.3'],
    [-0, '0'],
    [-2500, '−2500'],
    [1.5e6, '1.5×10⁶'],
    [-2e-12, '−2×10⁻¹²'],
  ])('writes %d as %s', (value, expected) => {
    expect(formatNumber(value)).toBe(expected);
  });
});
