import { compileSourcePlot } from '../../../test/support/plotFixtures';
import { createScalar } from '../../../test/support/symbolFixtures';
import type { SymbolDefinition } from '../derivation/model';
import { findMarkedPoints, type MarkedPoint } from './markedPoints';

function findPoints(source: string, symbols: SymbolDefinition[] = []): MarkedPoint[] {
  return findMarkedPoints(compileSourcePlot(source, symbols), { min: -5.01, max: 5.02 });
}

function findRootPositions(source: string, symbols?: SymbolDefinition[]): number[] {
  return findPoints(source, symbols).flatMap(({ kind, x }) => (kind === 'root' ? x : []));
}

function closeToAll(values: number[]) {
  return values.map((value) => expect.closeTo(value, 6));
}

describe('findMarkedPoints', () => {
  it.each([
    ['x**2 - 2', [-Math.SQRT2, Math.SQRT2]],
    ['tan(x)', [-Math.PI, 0, Math.PI]],
    ['cbrt(x - pi)', [Math.PI]],
    ['(x - pi)*(x - pi - 0.001)', [Math.PI, Math.PI + 0.001]],
    ['x**3 - 3.03*x**2 + 3.0603*x - 1.030301', [1.01]],
  ])('finds where %s crosses the axis', (source, expected) => {
    expect(findRootPositions(source)).toEqual(closeToAll(expected));
  });

  it.each([
    ['(x**2 - 2)**2', [-Math.SQRT2, Math.SQRT2]],
    ['1 + cos(x)', [-Math.PI, Math.PI]],
    ['Abs(x - pi)', [Math.PI]],
  ])('finds where %s touches the axis', (source, expected) => {
    expect(findRootPositions(source)).toEqual(closeToAll(expected));
  });

  it('finds a root at the edge of the domain', () => {
    expect(findRootPositions('sqrt(2 - x**2)')).toEqual(closeToAll([-Math.SQRT2, Math.SQRT2]));
  });

  it.each([
    ['a pole', '1/(x**2 - 2)'],
    ['a jump', 'floor(x) + 1/2'],
    ['a hole', '(x - 1.003)**2/(x - 1.003)'],
    ['an excluded edge', 'sqrt(x)*x/x'],
    ['a near miss', '(x - pi)**2 + 1e-9'],
    ['an underflow', 'exp(-1/x**2)'],
  ])('marks no root at %s', (_, source) => {
    expect(findRootPositions(source)).toEqual([]);
  });

  it.each(['1/(x - pi)**2', 'log(Abs(x - pi)) - 9', 'x - floor(x) + 1'])(
    'marks no turning point at a pole or jump of %s',
    (source) => {
      expect(findPoints(source)).toEqual([]);
    },
  );

  it.each([
    ['(x**2 - 1)/(x - 1)', 1, 2],
    ['(x**2 - 2)/(x - sqrt(2))', Math.SQRT2, 2 * Math.SQRT2],
    ['sin(x)/x', 0, 1],
    ['(x - sin(x))/x**3', 0, 1 / 6],
    ['x/x', 0, 1],
    ['x**2/Abs(x)', 0, 0],
  ])('marks the hole of %s, and nothing else there', (source, x, y) => {
    expect(findPoints(source).filter((point) => Math.abs(point.x - x) < 0.1)).toMatchObject([
      { kind: 'hole', x: expect.closeTo(x, 6), y: expect.closeTo(y, 4) },
    ]);
  });

  it.each(['1/x', '1/x**2', 'Abs(x)/x', 'sin(1/x)', 'log(1/x**2)', 'sqrt(x)*x/x', 'exp(1/x)'])(
    'marks no hole where %s has no limit',
    (source) => {
      expect(findPoints(source).map(({ kind }) => kind)).not.toContain('hole');
    },
  );

  it('finds turning points', () => {
    expect(findPoints('x**3 - 3*x + 200')).toMatchObject([
      { kind: 'maximum', x: -1, y: 202 },
      { kind: 'minimum', x: 1, y: 198 },
    ]);
  });

  it('marks only the intersections of the sides of an equation', () => {
    expect(findPoints('x**2 = x + 2')).toMatchObject([
      { kind: 'intersection', x: -1, y: 1 },
      { kind: 'intersection', x: 2, y: 4 },
    ]);
  });

  it('finds where two sides touch', () => {
    expect(findPoints('exp(x) = x + 1')).toMatchObject([{ kind: 'intersection', x: 0, y: 1 }]);
  });

  it('gives an intersection on the axis a height of exactly zero', () => {
    expect(findPoints('sin(x) = -sin(x)').map(({ y }) => Math.abs(y))).toEqual([0, 0, 0]);
  });

  it.each(['(x + 1)**2 = x**2 + 2*x + 1', 'sin(x + pi) = -sin(x)', 'sin(x)**2 + cos(x)**2'])(
    'marks nothing in the rounding error of %s',
    (source) => {
      expect(findPoints(source)).toEqual([]);
    },
  );

  it('omits a root that the assumptions exclude', () => {
    expect(findRootPositions('x**3 - x', [createScalar('x', 'positive')])).toEqual([1]);
  });

  it('omits a fractional root of an integer variable', () => {
    expect(findRootPositions('(2*x - 1)*(x - 3)', [createScalar('x', 'integer')])).toEqual([3]);
  });
});
