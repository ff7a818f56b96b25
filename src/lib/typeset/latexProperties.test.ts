import fc from 'fast-check';
import { createPageDerivation, WORKSHEET_OPTIONS } from '../../../test/support/derivationFixtures';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { normalizeNotation } from '../../../test/support/normalizeNotation';
import { notationArbitrary } from '../../../test/support/notationArbitrary';
import { requireParsed } from '../../../test/support/typedInput';
import { generateLatexBlock } from '../export/latex';
import type { Expression } from '../expression/expression';
import { printSource } from '../expression/printSource';
import { listSymbolNames } from '../expression/symbols';
import { parseInput } from '../input/parseInput';
import { printLatex } from './printLatex';

function printMeaning(tree: Expression): string {
  return printSource(normalizeNotation(tree));
}

function readMeaning(latex: string, knownNames: readonly string[]): string {
  return printMeaning(requireParsed(parseInput(latex, new Set(knownNames))).expression);
}

/** Where `x2` is not a known name, x₂ pastes back as `x_2`. */
function removeDigitUnderscores(source: string): string {
  return source.replace(/_(?=\d)/g, '');
}

describe.each([
  ['every kind of node', expressionArbitrary],
  ['every notation', notationArbitrary],
])('LaTeX of formulas with %s', (_description, arbitrary) => {
  it('pastes back into the same session with the same meaning', () => {
    fc.assert(
      fc.property(arbitrary, (tree) => {
        expect(readMeaning(printLatex(tree), listSymbolNames(tree))).toBe(printMeaning(tree));
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  it('pastes into a new session with the same meaning', () => {
    fc.assert(
      fc.property(arbitrary, (tree) => {
        expect(removeDigitUnderscores(readMeaning(printLatex(tree), []))).toBe(
          removeDigitUnderscores(printMeaning(tree)),
        );
      }),
      { seed: 2, numRuns: 400 },
    );
  });

  it('pastes back from its step in an exported derivation', () => {
    fc.assert(
      fc.property(arbitrary, (tree) => {
        const line = { source: printSource(tree), customLabel: 'Divide by $x$' };
        const block = [
          ...generateLatexBlock(createPageDerivation([[line]]), WORKSHEET_OPTIONS),
        ].join('');
        const step = block.slice(block.indexOf('\\begin{align*}'));
        expect(readMeaning(step, listSymbolNames(tree))).toBe(printMeaning(tree));
      }),
      { seed: 3, numRuns: 150 },
    );
  });
});
