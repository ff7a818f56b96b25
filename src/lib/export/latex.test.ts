import { createMatrixSource, EXPANSION } from '../../../test/fixtures/longWorksheet';
import {
  createPageDerivation,
  WORKSHEET_OPTIONS,
  type PageLine,
} from '../../../test/support/derivationFixtures';
import { createScalar } from '../../../test/support/symbolFixtures';
import { requireParsed } from '../../../test/support/typedInput';
import { printSource } from '../expression/printSource';
import { parseInput } from '../input/parseInput';
import { generateLatexBlock, generateLatexDocument } from './latex';

// test/latex compiles what these tests only read.
const tex = String.raw;

function exportBlock(...lines: PageLine[]): string {
  return [...generateLatexBlock(createPageDerivation([lines]), WORKSHEET_OPTIONS)].join('');
}

function exportDocument(title: string, options = WORKSHEET_OPTIONS): string {
  const derivation = { ...createPageDerivation([['2*x = 2', 'x = 1']]), title };
  return [...generateLatexDocument(derivation, options)].join('');
}

describe('the block', () => {
  it('is one environment, aligned at the relation, with the labels as tags', () => {
    expect(exportBlock('3*(x - 2) < 9', { source: '3*x - 6 < 9', customLabel: 'Expand' })).toBe(
      tex`\begin{align*}
  3(x - 2) &< 9 \\
  3x - 6 &< 9 \tag*{\small Expand}
\end{align*}
`,
    );
  });

  it('writes a chain of equal expressions', () => {
    expect(exportBlock('x + x', '2*x', 'x*2')).toContain(tex`x + x &= 2x \\
  &= x \cdot 2`);
  });

  it("states a line's conditions and assumptions", () => {
    const fields = { addedConditions: ['x != 1'], addedSymbols: [createScalar('x', 'positive')] };
    expect(exportBlock({ source: 'x', ...fields })).toContain(
      tex`where~$x \ne 1$; $x$ is positive`,
    );
  });

  it('keeps the rows on either side of a note aligned', () => {
    expect(exportBlock('2*x = 2', { source: 'x = 1', note: 'Halve $2x$\nThen stop' })).toContain(
      tex`\intertext{Halve $2x$\newline Then stop}`,
    );
  });

  it('breaks a long line before an operator', () => {
    expect(exportBlock('(u + v + 1)**5', EXPANSION).match(/&\\quad \+ /g)).toHaveLength(2);
  });

  it.each([EXPANSION, `y = (${EXPANSION})**2`, `(${EXPANSION})/u`, `sqrt(${EXPANSION})`])(
    'pastes back from several lines: %s',
    (source) => {
      const { expression } = requireParsed(parseInput(exportBlock(source), new Set()));
      expect(printSource(expression)).toBe(source);
    },
  );

  it.each([
    [10, false],
    [11, true],
  ])('raises the limit of columns for a matrix of %i: %s', (columnCount, isRaised) => {
    expect(exportBlock(createMatrixSource(2, columnCount)).includes('MaxMatrixCols')).toBe(
      isRaised,
    );
  });
});

describe('the document', () => {
  it("is set on the region's paper", () => {
    expect(exportDocument('Title', { ...WORKSHEET_OPTIONS, paper: 'letter' })).toContain(
      'letterpaper',
    );
  });

  it('keeps a Cyrillic title as it is written, and defines its letters', () => {
    const document = exportDocument('Я');
    expect(document).toContain(tex`\section*{Я}`);
    expect(document).toContain(tex`\ProvideCharacter{Я}{042F}{\CyrillicLetter{23}}`);
  });

  it('prints the code of an emoji', () => {
    expect(exportDocument('😀')).toContain(tex`{\CharacterCode{1F600}}`);
  });

  it('has check marks if they are asked for', () => {
    expect(exportDocument('Title', { ...WORKSHEET_OPTIONS, showsVerdicts: true })).toContain(
      tex`x &= 1 \tag*{\small \checkmark{}}`,
    );
  });
});
