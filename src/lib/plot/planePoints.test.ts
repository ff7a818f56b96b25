import fc from 'fast-check';
import { createScene } from '../../../test/support/plotFixtures';
import type { MarkedPoint } from './markedPoints';

function listPoints(source: string, kind: MarkedPoint['kind']) {
  return createScene(source)
    .markedPoints.filter((point) => point.kind === kind)
    .map(({ x, y }) => [x, y]);
}

const closeToAll = (points: number[][]) =>
  points.map((point) => point.map((value) => expect.closeTo(value, 4)));

describe('findFramePoints', () => {
  it.each([
    ['x = 2, y = x + 1', [[2, 3]]],
    ['x + y = 3, x - y = 1', [[2, 1]]],
    ['x = 2, y = 3', [[2, 3]]],
    [
      'x**2 + y**2 = 5, x*y = 2',
      [
        [-2, -1],
        [-1, -2],
        [1, 2],
        [2, 1],
      ],
    ],
    ['x**2 + y**2 = 2, x + y = 2', [[1, 1]]],
    ['x**2 + y**2 = 4, x = 2', [[2, 0]]],
    ['x**2 + y**2 = 4, y = 2', [[0, 2]]],
    ['x**2 + y**2 = 2, x + y = 2.01', []],
    ['x + y = 1, x + y = 1.01', []],
    ['x + y = 1, 2*x + 2*y = 2', []],
    ['x**2 + y**2 = 2, x - y = 0, x > 0', [[1, 1]]],
  ])('finds the intersections of %s', (source, expected) => {
    expect(listPoints(source, 'intersection')).toEqual(closeToAll(expected));
  });

  it('finds the solution of a generated linear system', () => {
    const integers = fc.integer({ min: -4, max: 4 });
    const systems = fc.tuple(integers, integers, integers, integers, integers, integers);
    fc.assert(
      fc.property(systems, ([a, b, c, d, x, y]) => {
        fc.pre(a * d !== b * c);
        const source = `(${a})*x + (${b})*y = ${a * x + b * y}, (${c})*x + (${d})*y = ${c * x + d * y}`;
        expect(listPoints(source, 'intersection')).toEqual(closeToAll([[x, y]]));
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('marks the roots and turning points of a circle', () => {
    expect(createScene('x**2 + y**2 = 9').markedPoints).toMatchObject([
      { kind: 'root', x: -3, y: 0 },
      { kind: 'minimum', x: 0, y: -3 },
      { kind: 'maximum', x: 0, y: 3 },
      { kind: 'root', x: 3, y: 0 },
    ]);
  });

  it.each(['y - x**3 = 1', 'x**2 = (y - 1)**2', 'x*0 + 2*y = 3'])(
    'marks no turning point on %s',
    (source) => {
      expect([...listPoints(source, 'maximum'), ...listPoints(source, 'minimum')]).toEqual([]);
    },
  );
});
