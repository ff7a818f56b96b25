import { parseSource } from './parseSource';
import { getPlusMinusBranches } from './plusMinus';
import { printSource } from './printSource';

describe('getPlusMinusBranches', () => {
  it.each([
    ['a ± b ∓ c', ['a + b - c', 'a - b + c']],
    ['x = ±(a + b)', ['x = a + b', 'x = -(a + b)']],
    ['2*(±x)', ['2*x', '2*(-x)']],
  ])('splits %s into %j', (source, expected) => {
    expect(getPlusMinusBranches(parseSource(source)).map(printSource)).toEqual(expected);
  });
});
