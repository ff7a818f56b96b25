import fc from 'fast-check';
import { expressionArbitrary } from '../../../../test/support/expressionArbitrary';
import { listNodes } from '../../expression/path';
import { printSource } from '../../expression/printSource';
import { scanTokens } from './scanTokens';
import { SizeGuard } from './sizeGuard';

function estimateNodeCount(text: string): number {
  const guard = new SizeGuard();
  scanTokens(text).forEach((token) => guard.addToken(token));
  return guard.nodeCount;
}

describe('SizeGuard', () => {
  it.each([
    ['x + y + z', 4],
    ['3x^2 - 2x + 1', 10],
    ['sin(x + 1)/2 < y', 8],
    ['x_{1}', 1],
    ['f((1, 2, 3), (4, 5))', 8],
    ['(1,000)', 2],
    ['⌊x⌋', 2],
    ['series(x, x, n=6)', 5],
  ])('counts %s as %i nodes', (text, expected) => {
    expect(estimateNodeCount(text)).toBe(expected);
  });

  it('never counts more nodes than canonical source has', () => {
    fc.assert(
      fc.property(expressionArbitrary, (tree) => {
        expect(estimateNodeCount(printSource(tree))).toBeLessThanOrEqual(listNodes(tree).length);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
