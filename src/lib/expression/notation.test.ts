import fc from 'fast-check';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { expandNotation, isNotationNode } from './notation';
import { parseSource } from './parseSource';
import { hasNode } from './path';
import { printPython } from './printPython';
import { printSource } from './printSource';
import { listFreeSymbols } from './symbols';

const EXPANSIONS = [
  ['sin(30°)', 'sin(30*pi/180)'],
  ['(x + 15)°', '(x + 15)*pi/180'],
  ['20%*50', '20/100*50'],
  ['-1 1/2', '-(1 + 1/2)'],
  ['3/(1 1/2)', '3/(1 + 1/2)'],
  ['0.[3]', '3/9'],
  ['2.1[06]', '2085/990'],
  ['x = Approx("1.4142135623731", 6)', 'x = 1.4142135623731'],
  ["f''⟨x⟩ + f⟨x⟩", 'Derivative(f(x), (x, 2)) + f(x)'],
  ['f⟨x, t⟩', 'f(x, t)'],
  ['f˙⟨t⟩', 'Derivative(f(t), t)'],
  ["f'(t)", 'Derivative(f(t), t)'],
  ["f'(2)", 'Subs(Derivative(f(x), x), x, 2)'],
  ['f˙(0)', 'Subs(Derivative(f(t), t), t, 0)'],
  ["(x**2)'⟨x⟩", 'Derivative(x**2, x)'],
];

describe('canonical source', () => {
  it.each([...EXPANSIONS.map(([source]) => source!), '(x > 1 and x < 2 or x = 5), y = 1'])(
    'prints %s as it was read',
    (source) => {
      expect(printSource(parseSource(source))).toBe(source);
    },
  );

  it.each([
    ['(0.1)[6]', 'index'],
    ['Approx(x, 6)', 'undefinedCall'],
  ])('reads %s, which earlier versions could store, as a node of kind %s', (source, kind) => {
    expect(parseSource(source).kind).toBe(kind);
  });
});

describe('expandNotation', () => {
  it.each(EXPANSIONS)('rewrites %s as %s', (source, expected) => {
    expect(printSource(expandNotation(parseSource(source)))).toBe(expected);
  });

  it('leaves no notation node', () => {
    const property = fc.property(
      expressionArbitrary,
      (tree) => !hasNode(expandNotation(tree), isNotationNode),
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('returns a plain tree itself', () => {
    const tree = parseSource('x**2 + 1');
    expect(expandNotation(tree)).toBe(tree);
  });
});

it('prints notation as plain SymPy', () => {
  expect(printPython(parseSource('2**30°'))).toBe('2**(30*pi/180)');
});

it('lists the hidden variable of a dependent variable as free', () => {
  expect(listFreeSymbols(parseSource("y'⟨t⟩ + k*y⟨t⟩"))).toEqual(['t', 'k']);
});
