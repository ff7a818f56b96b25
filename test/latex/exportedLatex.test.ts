/** Compiles the exports with pdflatex. Debian's texlive-latex-base has all that they need. */
import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sympyNames from '../../generated/sympyNames.json';
import { formatLabelText } from '../../src/lib/edits/labelText';
import { generateLatexBlock, generateLatexDocument } from '../../src/lib/export/latex';
import { listUndrawableCharacters } from '../../src/lib/export/latexCharacters';
import { createCall, createSymbol } from '../../src/lib/expression/builders';
import type { Expression } from '../../src/lib/expression/expression';
import { printSource } from '../../src/lib/expression/printSource';
import { ALL_UNITS } from '../../src/lib/expression/units/unitTable';
import { parseInput } from '../../src/lib/input/parseInput';
import type { Derivation } from '../../src/lib/page/derivation';
import { escapeLatexText } from '../../src/lib/typeset/latexText';
import { findWorkedSteps } from '../../src/services/workedSteps/findWorkedSteps';
import {
  createLongWorksheet,
  createMatrixSource,
  createPolynomialSource,
  EXPANSION,
} from '../fixtures/longWorksheet';
import {
  createPageDerivation,
  WORKSHEET_OPTIONS,
  type PageLine,
} from '../support/derivationFixtures';
import { expressionArbitrary } from '../support/expressionArbitrary';
import { createNodeEngine } from '../support/nodeEngine';
import { notationArbitrary } from '../support/notationArbitrary';
import { requireParsed } from '../support/typedInput';
import { listBuiltInTexts } from './builtInTexts';
import { listLatexFaults, pasteIntoArticle } from './compileLatex';

const TEXTBOOK_DIRECTORY = path.join(__dirname, '../fixtures/textbook');
const TEXTBOOK_STRIDE = 12;
const MAX_LABEL_LENGTH = 200;
const LINES_PER_PROBLEM = 20;
const OPTIONS = { ...WORKSHEET_OPTIONS, showsVerdicts: true };

function splitIntoChunks<Item>(items: readonly Item[], length: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, index) =>
    items.slice(index * length, (index + 1) * length),
  );
}

function createSheet(lines: readonly PageLine[]): Derivation {
  return createPageDerivation(splitIntoChunks(lines, LINES_PER_PROBLEM));
}

const createFormulaSheet = (trees: readonly Expression[]) =>
  createSheet(
    trees.map((tree) => ({ source: printSource(tree), customLabel: formatLabelText(tree) })),
  );

/** A text that is too long for a label is a remark. */
const createLabelSheet = (texts: readonly string[]) =>
  createSheet(
    texts.map((text) => ({
      source: 'x = 1',
      [text.length > MAX_LABEL_LENGTH ? 'remark' : 'customLabel']: text,
    })),
  );

const printBlock = (derivation: Derivation) =>
  [...generateLatexBlock(derivation, OPTIONS)].join('');

/** Both the document, and the block in an article, compile and stay within the margins. */
function expectToCompile(derivation: Derivation) {
  const document = [...generateLatexDocument(derivation, OPTIONS)].join('');
  expect(listLatexFaults(document)).toEqual([]);
  const article = pasteIntoArticle(printBlock(derivation), 'amsmath,amssymb,graphicx');
  expect(listLatexFaults(article)).toEqual([]);
}

describe('built-in labels', () => {
  const texts = listBuiltInTexts();

  it('are found in both languages', () => {
    expect(texts).toEqual(expect.arrayContaining(['∛', 'Write it as a sum of powers']));
  });

  it('compile', () => expectToCompile(createLabelSheet(texts)));

  it('have no character that is printed as its code', () => {
    expect(listUndrawableCharacters(escapeLatexText(texts.join(' ')))).toEqual([]);
  });

  it('compile in the worked solutions of textbook problems', async () => {
    const inputs = readdirSync(TEXTBOOK_DIRECTORY)
      .flatMap((name) =>
        readFileSync(path.join(TEXTBOOK_DIRECTORY, name), 'utf8').trim().split('\n'),
      )
      .filter((_, index) => index % TEXTBOOK_STRIDE === 0)
      .map((line): string => JSON.parse(line).input);
    const node = createNodeEngine();
    const problems: PageLine[][] = [];
    for (const input of inputs) {
      const root = requireParsed(parseInput(input, new Set())).expression;
      const target = { root, selection: null, symbols: [], conditions: [] };
      const outcome = await findWorkedSteps(node.engine, { target });
      const drafts = outcome.status === 'steps' ? outcome.steps.map(({ draft }) => draft) : [];
      const lines = drafts.map(({ expression, label, operation, remark, addedConditions }) => ({
        source: printSource(expression),
        label,
        operation,
        remark: remark ?? null,
        addedConditions: addedConditions ?? [],
      }));
      problems.push([printSource(root), ...lines]);
    }
    await node.dispose();

    expect(problems.flat().length).toBeGreaterThan(2 * inputs.length);
    expectToCompile(createPageDerivation(problems));
  });
});

describe('formulas', () => {
  it.each([
    ['every kind of node', expressionArbitrary],
    ['every notation', notationArbitrary],
  ])('compile with %s', (_description, arbitrary) => {
    expectToCompile(createFormulaSheet(fc.sample(arbitrary, { seed: 1, numRuns: 600 })));
  });

  it("compile with each of SymPy's functions", () => {
    const [x, y] = [createSymbol('x'), createSymbol('y')];
    const calls = sympyNames.flatMap((name) => [createCall(name, [x]), createCall(name, [x, y])]);
    expectToCompile(createSheet(calls.map((call) => printSource(call))));
  });

  it('compile with each unit', () => {
    expectToCompile(createSheet([...ALL_UNITS.keys()].map((unit) => `2⟦${unit}⟧`)));
  });

  it.each([
    ['the expansion of (u + v + 1)⁵', EXPANSION],
    ['1,000 terms', createPolynomialSource(1000)],
    ['a long system', `${EXPANSION} = 0, ${EXPANSION} = 1`],
    ['long cases', `Piecewise((${EXPANSION}, u > 0), (0, True))`],
    ['a long integrand', `Integral(${EXPANSION}, u)`],
    ['a long exponent', `e**(${EXPANSION})`],
    ['a long list', `[${EXPANSION.replaceAll(' +', ',')}]`],
    ['many factors', EXPANSION.replace(/([^ +]+)( \+ )?/g, '($1 + z)*').slice(0, -1)],
    ['a 100×2 matrix', createMatrixSource(100, 2)],
    ['a 2×100 matrix', createMatrixSource(2, 100)],
  ])('fit the paper with %s', (_description, source) => {
    expectToCompile(createSheet(['(u + v + 1)**5', source]));
  });
});

describe("users' text", () => {
  it('compiles in a long worksheet', () => expectToCompile(createLongWorksheet()));

  it('compiles with each character up to U+33FF, and a sample of the others', () => {
    const codes = [
      ...Array.from({ length: 0x3400 }, (_, code) => code),
      ...[0x4e2d, 0xd55c, 0xd800, 0xe000, 0xfb01, 0xfe0f, 0xfeff, 0xffff, 0x1f600, 0x10ffff],
    ];
    const words = codes.map((code) => `a${String.fromCodePoint(code)}`);
    const notes = splitIntoChunks(words, 64).map((chunk) => chunk.join(' '));
    expectToCompile(createSheet(notes.map((note) => ({ source: 'x', note }))));
  });

  it.each([
    ['lines', 'a\n'.repeat(1000)],
    ['codes', '中'.repeat(2000)],
  ])('breaks a note of many %s across pages', (_description, note) => {
    expectToCompile(createSheet(['2*x = 2', { source: 'x = 1', note }]));
  });

  it.each([
    String.raw`} \end{align*} \errmessage{ran} {`,
    String.raw`^^5cerrmessage{ran} % & # $ \\ [1`,
    String.raw`$\errmessage{ran}$ $"\errmessage{ran}"$ $f("}%")$`,
    'x'.repeat(200),
    '中'.repeat(80),
  ])('runs no command and stays on the paper: %s', (text) => {
    const line = { source: 'x = 1', note: text, customLabel: text, remark: text };
    const derivation = createPageDerivation([[{ ...line, title: text }, line, { source: text }]]);
    expectToCompile({ ...derivation, title: text.slice(0, 80) });
  });
});

it('compiles two pasted blocks with only amsmath and amssymb', () => {
  const block = printBlock(createLongWorksheet());
  const faults = listLatexFaults(pasteIntoArticle(block + block));
  // Without graphicx the widest matrix keeps its size.
  expect(faults.filter((fault) => !fault.startsWith('Overfull'))).toEqual([]);
});
