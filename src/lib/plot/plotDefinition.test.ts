import { createPlotTarget } from '../../../test/support/plotFixtures';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { canPlot, definePlot } from './plotDefinition';

describe('definePlot', () => {
  it.each([
    ['x**2 - 1', ['x**2 - 1']],
    ['x**2 = a', ['x**2', 'a']],
    ['x = cos(x)', ['x', 'cos(x)']],
    ['1 < x < 3', ['1', 'x', '3']],
    ['y = 2*x', ['2*x']],
    ['2*x = y', ['2*x']],
    ['v = a*t', ['a*t']],
    ["y'⟨x⟩ = 2*x", ['2*x']],
    ['f(x) = x**2, g(x) = x + 2', ['x**2', 'x + 2']],
    ['y = 1 ± sqrt(x)', ['1 + sqrt(x)', '1 - sqrt(x)']],
    ['y = x, y = 1 ± x', ['x', '1 + x', '1 - x']],
    ['x**2 = 1 ± x', ['x**2', '1 + x', '1 - x']],
    ['[sin(x), cos(x)]', ['sin(x)', 'cos(x)']],
  ])('gives the curves of %s', (source, expected) => {
    expect(definePlot(parseSource(source)).curves.map(({ body }) => printSource(body))).toEqual(
      expected,
    );
  });

  it.each([
    ['y < x', 'below'],
    ['x <= y', 'above'],
    ['y = x', undefined],
  ])('shades the side on which %s holds', (source, expected) => {
    expect(definePlot(parseSource(source)).curves[0]!.shadedSide).toBe(expected);
  });

  it.each(['2*x + 3*y < 6', 'x**2 + y**2 < 4', 'x = y**2', 'x = 2, y = x + 1'])(
    'gives y no slider in %s',
    (source) => {
      expect(definePlot(parseSource(source)).variables).toEqual(['x']);
    },
  );

  it.each([
    ['x + y < 1', 'excluded'],
    ['x + y >= 1', 'included'],
    ['x + y = 1', undefined],
  ])('tells whether the boundary of %s belongs to it', (source, expected) => {
    expect(definePlot(parseSource(source)).curves[0]!.boundary).toBe(expected);
  });

  it('restricts the curve of an equation by the inequalities beside it', () => {
    const { conditions } = definePlot(parseSource('y = x**2, 0 < x < 3'));
    expect(conditions.map(printSource)).toEqual(['0 < x < 3']);
  });

  it.each([
    ['a*x + b', 'x'],
    ['f(a) = a*x', 'a'],
    ['Sum(t**k, (k, 0, n))', 't'],
  ])('lists the horizontal variable of %s first', (source, expected) => {
    expect(definePlot(parseSource(source)).variables[0]).toBe(expected);
  });
});

describe('canPlot', () => {
  it.each(['x', 'y = 3', 'Derivative(sin(x), x)'])('accepts %s', (source) => {
    expect(canPlot(createPlotTarget(source))).toBe(true);
  });

  it.each(['2 + 3', 'x + □', 'f(x) + 1', 'Matrix([[x, 1]])', 'Integral(x, (x, 0, 1))'])(
    'rejects %s',
    (source) => {
      expect(canPlot(createPlotTarget(source))).toBe(false);
    },
  );

  it('tests the selection, not the whole formula', () => {
    const target = createPlotTarget('Matrix([[x**2, 1]])', { selection: { path: '0' } });
    expect(canPlot(target)).toBe(true);
  });
});
