import fc from 'fast-check';
import { compileSource, compileSourcePlot, TEST_FRAME } from '../../../test/support/plotFixtures';
import { sampleCurve, sampleIntervals, sampleSequence } from './sampleCurve';
import { toPlanePoint, type PlotFrame } from './viewport';

function sampleSource(source: string, frame: PlotFrame = TEST_FRAME) {
  return sampleCurve(compileSource(source), frame).map((polyline) =>
    polyline.map((point) => toPlanePoint(frame, point)),
  );
}

describe('sampleCurve', () => {
  it.each([
    ['1/x', 2],
    ['1/(x - pi)', 2],
    ['0.001/(x - pi)', 2],
    ['tan(x)', 5],
    ['floor(x/2 + 1/4)', 6],
    ['atan(1/(x - pi))', 2],
    ['Piecewise((x, x < pi), (x + 0.1, True))', 2],
  ])('splits %s into %d pieces at its poles and jumps', (source, expectedCount) => {
    expect(sampleSource(source)).toHaveLength(expectedCount);
  });

  it.each(['cbrt(x - pi)', 'Abs(x - pi)', 'atan(10000*(x - pi))', 'exp(x**2)', 'sin(20*x)'])(
    'keeps the continuous curve %s in one piece',
    (source) => {
      expect(sampleSource(source)).toHaveLength(1);
    },
  );

  it('never joins the two sides of a pole, in any viewport', () => {
    const viewports = fc.record({
      offset: fc.double({ min: -150, max: 150, noNaN: true }),
      scale: fc.double({ min: 5, max: 1e5, noNaN: true }),
    });
    fc.assert(
      fc.property(viewports, ({ offset, scale }) => {
        const center = { x: Math.PI + offset / scale, y: 0 };
        const frame = { ...TEST_FRAME, center, scale: { x: scale, y: 40 } };
        const endSigns = sampleSource('1/(x - pi)', frame).map((polyline) =>
          [polyline[0]!, polyline.at(-1)!].map(({ y }) => Math.sign(y)),
        );
        expect(endSigns).toEqual([
          [-1, -1],
          [1, 1],
        ]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('leaves a gap where the value is not real', () => {
    const [left, right] = sampleSource('sqrt(x**2 - 2)');
    expect([left!.at(-1)!.x, right![0]!.x]).toEqual([
      expect.closeTo(-Math.SQRT2, 9),
      expect.closeTo(Math.SQRT2, 9),
    ]);
  });

  it('draws a square root down to the axis', () => {
    expect(sampleSource('sqrt(x - pi)')[0]![0]!.y).toBeCloseTo(0, 5);
  });

  it('draws a logarithm down to the edge of the canvas', () => {
    expect(sampleSource('log(x - 1)').at(-1)![0]!.y).toBeLessThan(-5);
  });

  it('returns nothing for a function with no real value', () => {
    expect(sampleSource('sqrt(-1 - x**2)')).toEqual([]);
  });
});

describe('sampleSequence', () => {
  it('returns one point for each visible integer', () => {
    expect(sampleSequence(compileSource('(-1)**x'), TEST_FRAME)).toHaveLength(11);
  });
});

describe('sampleIntervals', () => {
  it('finds where an inequality holds', () => {
    const intervals = sampleIntervals(compileSourcePlot('x**2 < 4').isSolution!, TEST_FRAME);
    const ends = intervals.flatMap(({ min, max }) => [min, max]);
    expect(ends.map((x) => toPlanePoint(TEST_FRAME, { x, y: 0 }).x)).toEqual([
      expect.closeTo(-2, 9),
      expect.closeTo(2, 9),
    ]);
  });
});
