import fc from 'fast-check';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { createInputArbitrary } from '../../../test/support/inputArbitrary';
import { requireParsed } from '../../../test/support/typedInput';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { listSymbolNames } from '../expression/symbols';
import { parseInput, parsePartialInput } from './parseInput';

/** Set FUZZ_RUNS for a longer run. */
const FUZZ_RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 3000);

describe.each([
  ['parseInput', parseInput],
  ['parsePartialInput', parsePartialInput],
])('%s', (_name, parse) => {
  it('reads canonical source as the same tree, given its names', () => {
    fc.assert(
      fc.property(expressionArbitrary, (tree) => {
        const result = parse(printSource(tree), new Set(listSymbolNames(tree)));
        expect(requireParsed(result).expression).toEqual(tree);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('gives a tree that round-trips, or an error inside the text, for any text', () => {
    fc.assert(
      fc.property(createInputArbitrary(10), (text) => {
        const result = parse(text, new Set());
        if (result.ok) {
          expect(parseSource(printSource(result.expression))).toEqual(result.expression);
        } else {
          const offsets = [0, result.error.start, result.error.end, text.length];
          expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
        }
      }),
      { seed: 1, numRuns: FUZZ_RUN_COUNT },
    );
  });
});
