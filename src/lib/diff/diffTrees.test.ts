import fc from 'fast-check';

import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { areExpressionsEqual } from '../expression/equality';
import { parseSource } from '../expression/parseSource';
import { getNode } from '../expression/path';
import { diffTrees } from './diffTrees';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };

function diffSources(previous: string, next: string) {
  const { removed, added } = diffTrees(parseSource(previous), parseSource(next));
  return { removed, added };
}

it.each([
  ['nothing in equal trees', 'x + 1', 'x + 1', [], []],
  ['an inserted term with its sign', 'a + c', 'a - b + c', [], ['#1', '1']],
  ['the sign that a new first term brings', 'b + c', 'a + b + c', [], ['0', '#1']],
  ['a term added to a single term', 'x', 'x + 9', [], ['#1', '1']],
  ['a replaced term without its unchanged sign', 'x + y', 'x + z', ['1'], ['1']],
  ['a changed coefficient', '2*x + 1', '3*x + 1', ['0.0'], ['0.0']],
  ['combined terms', '2*x + 3*x + 1', '5*x + 1', ['0', '#1', '1'], ['0']],
  ['a changed sign', 'a + b + c', 'a + b - c', ['#2'], ['#2']],
  ['a dropped minus', '-x', 'x', ['#0'], []],
  ['a changed relation sign', 'x < 3', 'x > 3', ['#1'], ['#1']],
  ['a changed operator that regroups the tree', 'a + b + c', 'a*b + c', ['#1'], ['0#1']],
  [
    'a term moved across the equals sign',
    'x + y + 5 = 0',
    'x + y = -5',
    ['0#2', '0.2', '1'],
    ['1'],
  ],
  ['only the term that moved', 'a + b + c + d', 'b + c + d + a', ['0', '#1'], ['#3', '3']],
  ['a factored side', 'x**2 + 6*x + 9 = 4', '(x + 3)**2 = 4', ['0'], ['0']],
  ['a sum in which no term is left', 'a + b = 1', 'c + d = 1', ['0'], ['0']],
  ['a new function around an unchanged argument', 'x + 1', 'sqrt(x + 1)', [], ['#']],
  ['a renamed function', 'sin(x)', 'cos(x)', ['#'], ['#']],
  ['a new denominator', 'x + 1', '(x + 1)/2', [], ['#1', '1']],
  ['one matrix entry', 'Matrix([[1, 1], [1, 1]])', 'Matrix([[1, 2], [1, 1]])', ['1'], ['1']],
  ['a new matrix column', 'Matrix([[1], [2]])', 'Matrix([[1, 0], [2, 0]])', [], ['1', '3']],
  [
    'a new matrix column among equal entries',
    'Matrix([[1, 0], [0, 1]])',
    'Matrix([[1, 0, 0], [0, 1, 0]])',
    [],
    ['2', '5'],
  ],
  ['a deleted matrix row', 'Matrix([[1, 1], [1, 2]])', 'Matrix([[1, 2]])', ['0', '1'], []],
  ['all of a formula typed over the starting 0', '0', 'x + 5 = 0', [''], ['']],
])('marks %s', (_, previous, next, removed, added) => {
  expect(diffSources(previous, next)).toEqual({ removed, added });
});

it('marks one term inserted into a sum of 2,000', () => {
  const terms = Array.from({ length: 2000 }, (_, index) => `x**${index}`);
  const next = [...terms.slice(0, 700), 'y', ...terms.slice(700)].join(' + ');
  expect(diffSources(terms.join(' + '), next)).toEqual({ removed: [], added: ['#700', '700'] });
});

it('marks something exactly when the trees differ', () => {
  const property = fc.property(expressionArbitrary, expressionArbitrary, (previous, next) => {
    const { removed, added } = diffTrees(previous, next);
    expect(removed.length + added.length === 0).toBe(areExpressionsEqual(previous, next));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('matches as identical only equal subtrees', () => {
  const property = fc.property(expressionArbitrary, expressionArbitrary, (previous, next) => {
    const matches = diffTrees(previous, next).matches.filter((match) => match.isIdentical);
    expect(matches.map(({ nextPath }) => getNode(next, nextPath))).toEqual(
      matches.map(({ previousPath }) => getNode(previous, previousPath)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
