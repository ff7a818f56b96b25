import { createDerivation } from '../../../test/support/derivationFixtures';
import { createSnapshot, createDraft } from '../../../test/support/sessionFixtures';
import { createScalar } from '../../../test/support/symbolFixtures';
import type { StepDraft } from '../derivation/model';
import { parseSource } from '../expression/parseSource';
import { speakExpression } from '../speech/speakExpression';
import type { Step } from '../document/document';
import { createDerivation as derivePage } from '../page/derivation';
import { createPage } from '../page/page';
import { generateWebPage } from './webPage';

const QUADRATIC_FORMULA_DRAFTS = [
  'a*x**2 + b*x + c = 0',
  'a*x**2 + b*x = -c',
  'x**2 + b/a*x = -c/a',
  'x**2 + b/a*x + (b/(2*a))**2 = -c/a + (b/(2*a))**2',
  '(x + b/(2*a))**2 = -c/a + b**2/(4*a**2)',
  '(x + b/(2*a))**2 = (b**2 - 4*a*c)/(4*a**2)',
  'x + b/(2*a) = ±sqrt((b**2 - 4*a*c)/(4*a**2))',
  'x + b/(2*a) = ±sqrt(b**2 - 4*a*c)/(2*a)',
  'x = -b/(2*a) ± sqrt(b**2 - 4*a*c)/(2*a)',
  'x = (-b ± sqrt(b**2 - 4*a*c))/(2*a)',
].map((source) => createDraft(source, { addedConditions: ['a != 0'] }));

function exportPage(drafts: StepDraft[], title = 'Title'): string {
  return [...generateWebPage(createDerivation(title, drafts))].join('');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}

it('stays within 60 KB for 10 school steps', () => {
  expect(Buffer.byteLength(exportPage(QUADRATIC_FORMULA_DRAFTS))).toBeLessThanOrEqual(60_000);
});

it('refers only to glyphs that it defines, each once', () => {
  const page = exportPage(QUADRATIC_FORMULA_DRAFTS);
  const references = new Set(listMatches(page, /(?:href|src)="([^"]*)"/g));
  expect([...references]).toEqual(listMatches(page, / id="([^"]*)"/g).map((id) => `#${id}`));
});

it('colours the removed part, then the added part', () => {
  const page = exportPage([createDraft('x + y'), createDraft('x + z')]);
  expect(listMatches(page, /<g class="(\w+)">/g)).toEqual(['added', 'removed', 'added']);
});

it('labels a formula with its spoken form', () => {
  const label = speakExpression(parseSource('x**2'));
  expect(exportPage([createDraft('x**2')])).toContain(`aria-label="${label}"`);
});

it("shows a step's conditions and assumptions", () => {
  const fields = { addedConditions: ['x != 1'], addedSymbols: [createScalar('x', 'positive')] };
  expect(exportPage([createDraft('x', fields)])).toMatch(
    /<p>for <svg.*<\/svg>; <svg.*<\/svg> positive/,
  );
});

it('keeps markup in a title or label as text', () => {
  const text = '</title><script>"\'\n<!--';
  const listTags = (page: string) => listMatches(page, /<([^\s>]+)/g);
  expect(listTags(exportPage([createDraft('x', { label: text })], text))).toEqual(
    listTags(exportPage([createDraft('x')])),
  );
});

function renderSteps(fields: Partial<Step>): string {
  const { document } = createSnapshot(['x']);
  const steps = document.steps.map((step, index) => (index === 1 ? { ...step, ...fields } : step));
  const page = createPage({ ...document, steps }, new Map());
  return [...generateWebPage(derivePage('Title', page))].join('');
}

it('shows an unreadable step as text', () => {
  expect(renderSteps({ source: '<b>(' })).toContain('<code>&lt;b&gt;(</code>');
});

it('shows a note as text, with its mathematics typeset', () => {
  expect(renderSteps({ note: '<b>Use $y^2$' })).toContain(
    '&lt;b&gt;Use <svg role="img" aria-label="y squared"',
  );
});

it('shows the title of a problem as text', () => {
  expect(renderSteps({ heading: { kind: 'problem', title: '<i>' } })).toContain('>&lt;i&gt;</h2>');
});

it('leaves out "Start"', () => {
  expect(renderSteps({})).not.toContain('Start');
});
