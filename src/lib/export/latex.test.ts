import {
  createAnnotatedDerivation,
  createDerivation,
} from '../../../test/support/derivationFixtures';
import { createDraft } from '../../../test/support/sessionFixtures';
import { createScalar } from '../../../test/support/symbolFixtures';
import type { StepDraft } from '../derivation/model';
import { generateLatexDocument } from './latex';

const tex = String.raw;

function exportDocument(draft: StepDraft, title = 'Title'): string {
  return [...generateLatexDocument(createDerivation(title, [draft]))].join('');
}

it('lists a step as its number, its label and its formula', () => {
  expect(exportDocument(createDraft('(x + 1)**2', { label: 'Factor' }))).toContain(
    '\\item[1.] Factor\n\\[ (x + 1)^2 \\]',
  );
});

it("states a step's conditions and assumptions", () => {
  const fields = { addedConditions: ['x != 1'], addedSymbols: [createScalar('x', 'positive')] };
  expect(exportDocument(createDraft('x', fields))).toContain(tex`for $x \ne 1$; $x$ positive`);
});

it('keeps commands and line breaks in a title as text', () => {
  expect(exportDocument(createDraft('x'), '}\\input{a} 5%\n\n$_')).toContain(
    tex`\section*{\}\textbackslash{}input\{a\} 5\% \$\_}`,
  );
});

it('spells the mathematical characters of a label in LaTeX', () => {
  expect(exportDocument(createDraft('x', { label: 'Add x² − π' }))).toContain(
    tex`Add x\textsuperscript{2} \ensuremath{-} \ensuremath{\pi}`,
  );
});

it('writes the title of a problem and a note as text, with their mathematics', () => {
  const derivation = createAnnotatedDerivation('Find $y$', '50% of $y^2$\n\\input{a}');
  expect([...generateLatexDocument(derivation)].join('')).toContain(
    [
      tex`\item[] \textbf{Find $y$}`,
      tex`\item[1.] Edit`,
      tex`\par 50\% of $y^2$`,
      tex`\par \textbackslash{}input\{a\}`,
    ].join('\n'),
  );
});
