import { parseSource } from './parseSource';
import { printPython } from './printPython';

describe('printPython', () => {
  it.each([
    ['x**2 - 1/2', 'Symbol("x")**2 - 1/2'],
    ['e**(i*pi) + E', 'E**(I*pi) + Symbol("E")'],
    ['0.1', 'Rational("0.1")'],
    ['3.14159265358979', 'Float("3.14159265358979")'],
    ['2 + 2 = 4', 'Eq(2 + 2, 4, evaluate=False)'],
    ['1 < 2 <= 3', 'And(Lt(1, 2, evaluate=False), Le(2, 3, evaluate=False))'],
    ['True, False or True', 'Or(And(True, False), True)'],
    ['f(1)', 'Function("f")(1)'],
    ['Limit(1, x, 0)', 'Limit(1, Symbol("x"), 0, dir="+-")'],
    ['Limit(1, x, 0, dir="-")', 'Limit(1, Symbol("x"), 0, dir="-")'],
    ['Matrix([[1, 2]]).T[1 - 1,]', 'Matrix([[1, 2]]).T[1 - 1]'],
  ])('prints %s as %s', (source, expected) => {
    expect(printPython(parseSource(source))).toBe(expected);
  });

  it.each(['x + □', '1 ± 2'])('throws on %s', (source) => {
    expect(() => printPython(parseSource(source))).toThrow(TypeError);
  });
});
