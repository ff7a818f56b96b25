import fc from 'fast-check';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import type { Selection } from '../edits/selection';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { listSymbolNames } from '../expression/symbols';
import { parsePartialInput } from '../input/parseInput';
import { createTypesetBuffer } from './typesetBuffer';

it.each<[string, Selection, string]>([
  ['x**2 + 1', { path: '0.1' }, 'x**{«2»} + 1'],
  ['x**2 + 1', { path: '0' }, '«x**{2}» + 1'],
  ['(a + b)/c', { path: '0' }, '{«a + b»}/{c}'],
  ['1 + a/b', { path: '1' }, '1 + «{a}/{b}»'],
  ['2*x*(y + 1)', { path: '1' }, '2 «x»*(y + 1)'],
  ['a - b + c', { path: '', range: { start: 1, end: 3 } }, 'a «- b + c»'],
])('spells %s with %j as %s', (source, selection, expectedText) => {
  const { text, start, end } = createTypesetBuffer(parseSource(source), selection);
  expect(`${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`).toBe(expectedText);
});

it('gives text that reads back as the same formula', () => {
  fc.assert(
    fc.property(expressionArbitrary, (expression) => {
      const { text } = createTypesetBuffer(expression, { path: '' });
      const result = parsePartialInput(text, new Set(listSymbolNames(expression)));
      expect(result.ok ? printSource(result.expression) : result.error).toBe(
        printSource(expression),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
