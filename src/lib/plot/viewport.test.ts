import { compileSourcePlot, TEST_FRAME } from '../../../test/support/plotFixtures';
import { fitViewport } from './fitViewport';
import {
  getVisibleInterval,
  isPointVisible,
  panViewport,
  toPlanePoint,
  toScreenPoint,
  zoomViewport,
  type PlotFrame,
} from './viewport';

const SIZE = { width: 370, height: 600 };

function fitSource(source: string): PlotFrame {
  return { ...SIZE, ...fitViewport(compileSourcePlot(source), SIZE) };
}

describe('panViewport', () => {
  it('moves the plane with the finger', () => {
    const frame = { ...TEST_FRAME, ...panViewport(TEST_FRAME, { x: 30, y: 20 }) };
    expect(toScreenPoint(frame, TEST_FRAME.center)).toEqual({
      x: expect.closeTo(230),
      y: expect.closeTo(220),
    });
  });
});

describe('zoomViewport', () => {
  it('keeps the focus in position', () => {
    const focus = { x: 50, y: 300 };
    const frame = { ...TEST_FRAME, ...zoomViewport(TEST_FRAME, 3, focus) };
    const { x, y } = toPlanePoint(TEST_FRAME, focus);
    expect(toPlanePoint(frame, focus)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  it('stops before a double can no longer resolve the canvas', () => {
    const frame = { ...TEST_FRAME, ...zoomViewport(TEST_FRAME, 1e40, { x: 50, y: 300 }) };
    expect(toPlanePoint(frame, { x: 1, y: 0 }).x).toBeGreaterThan(
      toPlanePoint(frame, { x: 0, y: 0 }).x,
    );
  });
});

describe('fitViewport', () => {
  it.each([
    ['x**2 - 400', 20, 0],
    ['x**2 - 400', 0, -400],
    ['x**2 = 2**x', 4, 16],
    ['sqrt(x - 500)', 500, 0],
    ['x**2 + 1000', 0, 1000],
    ['y = 300', 0, 300],
    ['x**2 + y**2 = 400', -20, 0],
    ['(x - 30)**2 + (y - 40)**2 = 100', 40, 50],
    ['x + y = 100, x - y = 2', 51, 49],
    ['x + y = 1, 2*x + y = 60', 59, -58],
    ['x*y = 1', 1, 1],
  ])('shows %s around (%d, %d)', (source, x, y) => {
    expect(isPointVisible(fitSource(source), { x, y })).toBe(true);
  });

  it('is not stretched by a pole', () => {
    expect(getVisibleInterval(fitSource('1/x**2'), 'y').max).toBeLessThan(20);
  });

  it.each([
    ['sin(50*x)', 0.5],
    ['tan(x)', 2 * Math.PI],
  ])('shows only a few periods of %s', (source, maximum) => {
    expect(getVisibleInterval(fitSource(source), 'x').max).toBeLessThan(maximum);
  });

  it('stays near the origin for an identity', () => {
    expect(getVisibleInterval(fitSource('sin(x + pi) = -sin(x)'), 'x').max).toBeLessThan(20);
  });

  it('gives a circle the same scale on both axes', () => {
    const { scale } = fitSource('y = ±sqrt(25 - x**2)');
    expect(scale.y).toBe(scale.x);
  });
});
