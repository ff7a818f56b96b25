import {
  createConstant,
  createNegation,
  createNumber,
  createProduct,
  createQuotient,
  createSymbol,
} from './builders';
import { TOO_DEEP_MESSAGE } from './limits';
import { ParseError, parseSource } from './parseSource';
import { getNode } from './path';
import { printSource } from './printSource';

const x = createSymbol('x');

describe('parseSource', () => {
  it('reads a leading minus as the sign of the whole term', () => {
    expect(parseSource('-2*x')).toEqual(createNegation(createProduct([createNumber(2), x])));
  });

  it('reads products and quotients left to right', () => {
    const half = createQuotient(createNumber(1), createNumber(2));
    expect(parseSource('1/2*x')).toEqual(createProduct([half, x]));
  });

  it('keeps optional brackets as a group', () => {
    expect(getNode(parseSource('(a*b) + c'), '0').kind).toBe('group');
  });

  it('has no node for required brackets', () => {
    expect(getNode(parseSource('(a + b)*c'), '0').kind).toBe('sum');
  });

  it('reads i as the index inside a sum over i', () => {
    expect(getNode(parseSource('Sum(i, (i, 1, n))'), '0')).toEqual(createSymbol('i'));
  });

  it('keeps i the constant when the index is spelled Symbol("i")', () => {
    expect(getNode(parseSource('Sum(i, (Symbol("i"), 1, n))'), '0')).toEqual(createConstant('i'));
  });

  it.each([
    ['factor(x)', 'call'],
    ['rref(A)', 'call'],
    ['speed(t)', 'undefinedCall'],
    ['Function("gamma")(x)', 'undefinedCall'],
    ['Eq(x, 1)', 'relation'],
    ['x, y', 'tuple'],
  ])('reads %s as a %s', (source, kind) => {
    expect(parseSource(source).kind).toBe(kind);
  });

  it.each([
    'Union(Interval(-oo, 0, True, False), FiniteSet(1, 2))',
    'Dict((x, 1), (y, 2))',
    '[(1, 2, [Matrix([[1], [0]])]), (), []]',
    'Piecewise((x, x < 0 or x > 1), (0, And(x >= 0, Not(x = 1))))',
    'Poly(x**2, x, domain="ZZ")',
    'CRootOf(x**5 - x + 1, 0) + Order(1/x, (x, oo))',
    'ImageSet(Lambda(n, 2*n*pi), Integers)',
    'ConditionSet(x, cos(x) = x, Reals)',
    'Float("1.5", 3)*Symbol("i")',
    'solve(x = 1, x)',
    'Array([[[1], [2]], [[3], [4]]])',
  ])('round-trips the engine result %s', (source) => {
    expect(printSource(parseSource(source))).toBe(source);
  });

  it.each(['2x', 'x +', '(x', 'x ^ 2', 'sin(x = 1)', '(1, 2) + 3', 'x = 1, 2', 'f("a")'])(
    'throws a ParseError on %s',
    (source) => {
      expect(() => parseSource(source)).toThrow(ParseError);
    },
  );

  it('refuses deep nesting before the stack overflows', () => {
    expect(() => parseSource('('.repeat(20_000))).toThrow(TOO_DEEP_MESSAGE);
  });
});
