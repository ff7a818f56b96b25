import { createScene, TEST_FRAME } from '../../../test/support/plotFixtures';
import { findTappedPoint, formatCoordinates } from './trace';
import { toScreenPoint } from './viewport';

function tapAt(source: string, x: number, y: number) {
  return findTappedPoint(createScene(source), toScreenPoint(TEST_FRAME, { x, y }));
}

describe('findTappedPoint', () => {
  it('prefers a marked point', () => {
    expect(tapAt('x - 1', 1.3, 0.3)).toMatchObject({ kind: 'root', x: 1, y: 0 });
  });

  it('selects a round position on the nearest curve', () => {
    expect(tapAt('x = 3', -2.01, 2.8)).toEqual({ curveIndex: 1, x: -2, y: 3 });
  });

  it('selects a point of an implicit curve', () => {
    expect(tapAt('x**2 + y**2 = 25', 3.1, -4.13)).toEqual({ curveIndex: 0, x: 3, y: -4 });
  });

  it('selects a point of a vertical line', () => {
    expect(tapAt('x = 2, y = x + 1', 2.1, -3.01)).toEqual({ curveIndex: 1, x: 2, y: -3 });
  });

  it('returns null far from every curve', () => {
    expect(tapAt('x', -3, 3)).toBeNull();
  });
});

describe('formatCoordinates', () => {
  it('shows more digits at a higher zoom', () => {
    const point = { x: Math.PI, y: 0 };
    expect([40, 1e6].map((scale) => formatCoordinates(point, { x: scale, y: scale }))).toEqual([
      '(3.1416, 0)',
      '(3.1415927, 0)',
    ]);
  });

  it('names an undefined value', () => {
    expect(formatCoordinates({ x: -1, y: NaN }, TEST_FRAME.scale)).toBe('(−1, undefined)');
  });
});
