import { compileSourcePlot } from '../../../test/support/plotFixtures';

describe('compilePlot', () => {
  it('tells where a system of inequalities holds', () => {
    const { isSolution } = compileSourcePlot('x > 0, x < 2');
    expect([-1, 1, 3].map(isSolution!)).toEqual([false, true, false]);
  });

  it.each(['x > 0, Contains(x, Integers)', 'x > 0, □', 'x > 0 or And(y > 1, x < 0)'])(
    'shades no solutions of %s, which its curves do not decide',
    (source) => {
      expect(compileSourcePlot(source).isSolution).toBeNull();
    },
  );
});
