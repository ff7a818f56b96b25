import { createScalar } from '../../../test/support/symbolFixtures';
import type { Assumption } from '../derivation/model';
import { parseSource } from '../expression/parseSource';
import { definePlot } from './plotDefinition';
import {
  getInitialSliderValue,
  getSliderRange,
  getVariableDomain,
  snapSliderValue,
} from './variableDomains';

function getDomain(...assumptions: Assumption[]) {
  return getVariableDomain('a', definePlot(parseSource('a*x')), [
    createScalar('a', ...assumptions),
  ]);
}

describe('a slider', () => {
  it.each<[Assumption[], object]>([
    [[], { minimum: -10, maximum: 10, step: 0.1 }],
    [['positive'], { minimum: 0.1, maximum: 10, step: 0.1 }],
    [['negative', 'integer'], { minimum: -20, maximum: -1, step: 1 }],
  ])('has a range that fits the assumptions %j', (assumptions, expected) => {
    expect(getSliderRange(getDomain(...assumptions))).toEqual(expected);
  });

  it('skips zero for a nonzero symbol', () => {
    expect(snapSliderValue(getDomain('nonzero'), 0)).toBe(0.1);
  });

  it('rounds a single-precision position to a decimal', () => {
    expect(snapSliderValue(getDomain(), Math.fround(0.3))).toBe(0.3);
  });

  it('starts below zero for a negative symbol', () => {
    expect(getInitialSliderValue(getDomain('negative'), 0)).toBe(-1);
  });

  it('takes integers for the limit of a sum', () => {
    const plot = definePlot(parseSource('Sum(x**k, (k, 0, n))'));
    expect(getVariableDomain('n', plot, []).isInteger).toBe(true);
  });
});
