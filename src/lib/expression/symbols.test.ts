import { parseSource } from './parseSource';
import { getBoundNamesAt, listFreeSymbols, listSymbolNames } from './symbols';

describe('listFreeSymbols', () => {
  it.each([
    ['b*a + b*pi', ['b', 'a']],
    ['Sum(k*x, (k, 1, n))', ['x', 'n']],
    ['Integral(x*y, x)', ['x', 'y']],
    ['Integral(x, (x, 0, x))', ['x']],
    ['Integral(x*y, (x, 0, y), (y, 0, 1))', []],
    ['Derivative(1, (x, 2))', ['x']],
    ['Limit(x*y, x, a)', ['y', 'a']],
    ['Subs(x*y, (x, y), (a, b))', ['a', 'b']],
    ['Lambda(n, n*m)', ['m']],
  ])('finds in %s the names %j', (source, expected) => {
    expect(listFreeSymbols(parseSource(source))).toEqual(expected);
  });
});

describe('listSymbolNames', () => {
  it('includes bound names', () => {
    expect(listSymbolNames(parseSource('Sum(k, (k, 1, n))'))).toEqual(['k', 'n']);
  });
});

describe('getBoundNamesAt', () => {
  it('gives the variables of the enclosing binders only', () => {
    const root = parseSource('Sum(Integral(x, x), (k, 1, n)) + Limit(t, t, 0)');
    expect([...getBoundNamesAt(root, '0.0.0')]).toEqual(['k', 'x']);
  });
});
