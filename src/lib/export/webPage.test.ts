import {
  createLongWorksheet,
  createMatrixSource,
  createPolynomialSource,
} from '../../../test/fixtures/longWorksheet';
import {
  createPageDerivation,
  WORKSHEET_OPTIONS,
  type PageLine,
} from '../../../test/support/derivationFixtures';
import { createScalar } from '../../../test/support/symbolFixtures';
import { parseSource } from '../expression/parseSource';
import { speakExpression } from '../speech/speakExpression';
import { generatePrintPage, generateWebPage } from './webPage';
import { MAX_PRINTED_FORMULA_SIZE } from './webPageStyles';

const QUADRATIC_FORMULA_LINES = [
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
].map((source) => ({ source, addedConditions: ['a != 0'] }));

function exportPage(lines: PageLine[], title = 'Title'): string {
  const derivation = { ...createPageDerivation([lines]), title };
  return [...generateWebPage(derivation, WORKSHEET_OPTIONS)].join('');
}

function exportPrintPage(...lines: PageLine[]): string {
  return [...generatePrintPage(createPageDerivation([lines]), WORKSHEET_OPTIONS)].join('');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}

describe('the web page', () => {
  it('stays within 60 KB for 10 school steps', () => {
    expect(Buffer.byteLength(exportPage(QUADRATIC_FORMULA_LINES))).toBeLessThanOrEqual(60_000);
  });

  it('refers only to glyphs that it defines, each once', () => {
    const page = [...generateWebPage(createLongWorksheet(), WORKSHEET_OPTIONS)].join('');
    const references = new Set(listMatches(page, /(?:href|src)="([^"]*)"/g));
    const ids = listMatches(page, /<path id="([^"]*)"/g).map((id) => `#${id}`);
    expect([...references].sort()).toEqual(ids.sort());
  });

  it('marks the removed part, then the added part', () => {
    const page = exportPage(['x + y = 1', 'x + z = 1']);
    expect(listMatches(page, /<g class="(\w+)">/g)).toEqual(['added', 'removed', 'added']);
  });

  it('labels a formula with its spoken form', () => {
    const label = speakExpression(parseSource('x**2'));
    expect(exportPage(['x**2'])).toContain(`aria-label="${label}"`);
  });

  it("shows a line's conditions and assumptions", () => {
    const fields = { addedConditions: ['x != 1'], addedSymbols: [createScalar('x', 'positive')] };
    expect(exportPage([{ source: 'x', ...fields }])).toMatch(
      />where <svg.*<\/svg>; <svg.*<\/svg> is positive/,
    );
  });

  it("keeps markup in every text of the user's as text", () => {
    const listTags = (text: string) => {
      const line = { source: 'x', title: text, note: text, customLabel: text, remark: text };
      return listMatches(exportPage([line], text), /<([^\s>]+)/g);
    };
    expect(listTags('</title></head><script>"\'\n<!--')).toEqual(listTags('Plain'));
  });

  it('shows an unreadable step as text', () => {
    expect(exportPage(['<b>('])).toContain('<code>&lt;b&gt;(</code>');
  });

  it('typesets the mathematics of a note', () => {
    expect(exportPage([{ source: 'x', note: 'Use $y^2$' }])).toContain(
      'Use <svg role="img" aria-label="y squared"',
    );
  });
});

describe('the page for printing', () => {
  it('draws each line once, without the colours of changes', () => {
    const page = exportPrintPage('x + y = 1', 'x + z = 1');
    expect(listMatches(page, /(role="img"|<g class)/g)).toEqual(['role="img"', 'role="img"']);
  });

  it('shrinks a matrix that is wider than the paper', () => {
    expect(listMatches(exportPrintPage(createMatrixSource(2, 50)), /"width:([\d.]+)em/g)).toEqual([
      MAX_PRINTED_FORMULA_SIZE.width.toFixed(2),
    ]);
  });

  it('draws every glyph of a formula that is taller than a page once, in several drawings', () => {
    const line = createPolynomialSource(300);
    const page = exportPrintPage(line);
    expect(page).toContain('</svg><br><svg');
    expect(page.match(/<use/g)).toHaveLength(line.replace(/[* ]/g, '').length);
  });
});
