import fc from 'fast-check';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { requireParsed } from '../../../test/support/typedInput';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { listSymbolNames } from '../expression/symbols';
import { parseInput, parsePartialInput } from './parseInput';

const FRAGMENTS = [
  ...'xydefi12.,;:()[]{}|^_+-*/=<!\'"% \n√∫∑∂□°²½πΔ∈∪¬⌊⌋$&',
  ...'sin log lim sum dx d/dx -> or and mod for 1,000 "a" .T Matrix( Symbol( Function( Eq('.split(
    ' ',
  ),
  ...String.raw`\frac \sqrt \left \right \{ \} \\ \text{ \begin{cases} \end{cases} \mid \over`.split(
    ' ',
  ),
];

const textArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 12 }) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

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
      fc.property(textArbitrary, (text) => {
        const result = parse(text, new Set());
        if (result.ok) {
          expect(parseSource(printSource(result.expression))).toEqual(result.expression);
        } else {
          const offsets = [0, result.error.start, result.error.end, text.length];
          expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
        }
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
