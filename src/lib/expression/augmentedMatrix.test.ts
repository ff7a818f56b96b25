import { parseInput } from '../input/parseInput';
import { printLatex } from '../typeset/printLatex';
import { typesetExpression } from '../typeset/typesetExpression';
import { parseSource } from './parseSource';
import { printPython } from './printPython';
import { printSource } from './printSource';

const SOURCE = 'Matrix([[1, 2, 5], [3, 1, 5]], bar=2)';
const PLAIN_SOURCE = 'Matrix([[1, 2, 5], [3, 1, 5]])';

it('reads typed source back with its bar', () => {
  const result = parseInput(SOURCE, new Set());
  expect(result.ok && printSource(result.expression)).toBe(SOURCE);
});

it('refuses a bar that is not between two columns', () => {
  expect(() => parseSource('Matrix([[1, 2]], bar=2)')).toThrow('between two columns');
});

it('is a plain matrix in Python', () => {
  expect(printPython(parseSource(SOURCE))).toBe(printPython(parseSource(PLAIN_SOURCE)));
});

it('is a ruled array in LaTeX', () => {
  expect(printLatex(parseSource(SOURCE))).toBe(
    '\\left[\\begin{array}{cc|c} 1 & 2 & 5 \\\\ 3 & 1 & 5 \\end{array}\\right]',
  );
});

it('draws the bar as one more glyph', () => {
  const countGlyphs = (source: string) => typesetExpression(parseSource(source)).glyphs.length;
  expect(countGlyphs(SOURCE)).toBe(countGlyphs(PLAIN_SOURCE) + 1);
});
