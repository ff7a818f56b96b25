import { TEST_FRAME } from '../../../test/support/plotFixtures';
import { formatNumber, getAxisTicks, getRoundStep } from './ticks';

describe('getRoundStep', () => {
  it.each([
    [1, 1],
    [1.1, 2],
    [0.03, 0.05],
    [600, 1000],
  ])('rounds %d up to %d', (minimumStep, expected) => {
    expect(getRoundStep(minimumStep)).toBe(expected);
  });
});

describe('getAxisTicks', () => {
  it('labels round numbers', () => {
    expect(getAxisTicks(TEST_FRAME).x.major).toEqual([-4, -2, 0, 2, 4]);
  });

  it('leaves more space for longer labels', () => {
    const frame = { ...TEST_FRAME, scale: { x: 50, y: 50 } };
    const distantFrame = { ...frame, center: { x: 1234567, y: 0 } };
    expect(getAxisTicks(distantFrame).x.major.length).toBeLessThan(
      getAxisTicks(frame).x.major.length,
    );
  });
});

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
