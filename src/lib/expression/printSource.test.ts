import fc from 'fast-check';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { createConstant } from './builders';
import { parseSource } from './parseSource';
import { getNode, listPaths, replaceNode } from './path';
import { printSource, printSourceWithSpans } from './printSource';
import { findTreeError } from './validation';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

describe('printSource', () => {
  it('prints source that parses to the same tree', () => {
    fc.assert(
      fc.property(expressionArbitrary, (tree) => {
        expect(parseSource(printSource(tree))).toEqual(tree);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('prints the imaginary unit as sqrt(-1) inside a sum over i', () => {
    const tree = replaceNode(parseSource('Sum(x*i, (i, 1, n))'), '0.0', createConstant('i'));
    expect(printSource(tree)).toBe('Sum(sqrt(-1)*i, (i, 1, n))');
  });

  it('quotes a symbol named i outside its sum', () => {
    expect(printSource(getNode(parseSource('Sum(i**2, (i, 1, n))'), '0'))).toBe('Symbol("i")**2');
  });
});

describe('printSourceWithSpans', () => {
  it('maps each path to the text of its node', () => {
    const tree = parseSource('2*(x + 1)');
    const { source, spans } = printSourceWithSpans(tree);
    const texts = listPaths(tree).map((path) =>
      source.slice(spans.get(path)?.start, spans.get(path)?.end),
    );
    expect(texts).toEqual(['2*(x + 1)', '2', 'x + 1', 'x', '1']);
  });
});

describe('expressionArbitrary', () => {
  const trees = fc.sample(expressionArbitrary, PROPERTY_OPTIONS);

  it('generates only valid trees', () => {
    expect(trees.map(findTreeError).filter((error) => error !== null)).toEqual([]);
  });

  it('generates all 31 kinds of node', () => {
    const kinds = trees.flatMap((tree) => listPaths(tree).map((path) => getNode(tree, path).kind));
    expect(new Set(kinds).size).toBe(31);
  });
});
