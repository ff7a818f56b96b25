import { areExpressionsEqual, getStructuralHash } from './equality';
import { parseSource } from './parseSource';

const DIFFERENT_PAIRS = [
  ['a + b', 'b + a'],
  ['a + b', 'a - b'],
  ['a < b', 'a <= b'],
  ['a + b', 'a + b + c'],
  ['i', 'Symbol("i")'],
  ['Matrix([[1, 2]])', 'Matrix([[1], [2]])'],
];

describe('areExpressionsEqual', () => {
  it('holds for separately parsed copies', () => {
    expect(areExpressionsEqual(parseSource('f(x) + 1'), parseSource('f(x)+1'))).toBe(true);
  });

  it.each(DIFFERENT_PAIRS)('tells %s from %s', (left, right) => {
    expect(areExpressionsEqual(parseSource(left), parseSource(right))).toBe(false);
  });
});

describe('getStructuralHash', () => {
  it('is the same for separately parsed copies', () => {
    expect(getStructuralHash(parseSource('f(x) + 1'))).toBe(
      getStructuralHash(parseSource('f(x)+1')),
    );
  });

  it.each(DIFFERENT_PAIRS)('differs between %s and %s', (left, right) => {
    expect(getStructuralHash(parseSource(left))).not.toBe(getStructuralHash(parseSource(right)));
  });
});
