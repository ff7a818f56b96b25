import { compileSourcePlot, TEST_FRAME } from '../../../test/support/plotFixtures';
import type { Point } from '../../utils/geometry';
import { traceRegion, traceZeroCurve } from './traceContour';

function traceSource(source: string) {
  return traceZeroCurve(compileSourcePlot(source).implicitFunctions[0]!, TEST_FRAME);
}

/** The shoelace formula. The outline of a hole runs the other way, so its area is subtracted. */
function getRegionArea(source: string) {
  const outlines = traceRegion(compileSourcePlot(source).isInRegion!, TEST_FRAME);
  const getCrossProduct = (first: Point, second: Point) => first.x * second.y - first.y * second.x;
  const products = outlines.flatMap((outline) =>
    outline.slice(1).map((point, index) => getCrossProduct(outline[index]!, point)),
  );
  return Math.abs(products.reduce((sum, product) => sum + product, 0)) / 2;
}

describe('traceZeroCurve', () => {
  it('draws a circle as one closed curve', () => {
    const contours = traceSource('x**2 + y**2 = 4');
    expect(contours.map((contour) => contour.at(-1))).toEqual([contours[0]![0]]);
  });

  it.each([
    ['x**2 + y**2 = 4', ({ x, y }: Point) => Math.hypot(x, y) - 2],
    ['x/y = 2', ({ x, y }: Point) => x - 2 * y],
    ['floor(x) + y = 0', ({ x, y }: Point) => Math.floor(x) + y],
    ['log(x) + y = 0', ({ x, y }: Point) => x - Math.exp(-y)],
    ['(x - y)**2 = 0', ({ x, y }: Point) => x - y],
  ])('draws only solutions of %s', (source, getError) => {
    const errors = traceSource(source).flat().map(getError).map(Math.abs);
    expect(Math.max(...errors)).toBeCloseTo(0, 1);
  });
});

describe('traceRegion', () => {
  it.each([
    ['x**2 + y**2 < 4', 4 * Math.PI],
    ['1 < x**2 + y**2 < 4', 3 * Math.PI],
    ['2*x + 3*y < 6, x > 0, y > 0', 3],
    ['Abs(x) + Abs(y) < 1 or (x - 3)**2 + y**2 < 1', 2 + Math.PI],
  ])('covers the solutions of %s', (source, expectedArea) => {
    expect(getRegionArea(source)).toBeCloseTo(expectedArea, 1);
  });
});
