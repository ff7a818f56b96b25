import escapeHtml from 'escape-html';

import type { Derivation } from '../page/derivation';
import { renderGlyphDefinitions, UNLIMITED_SIZE, type GlyphIds } from './webPageFormula';
import { findColumn, measureRow, type MeasuredRow } from './webPageLayout';
import { renderCheckMark, renderMathText, renderRow, type Medium } from './webPageRow';
import {
  MAX_PRINTED_FORMULA_SIZE,
  PRINT_FORMULA_WIDTH,
  PRINT_STYLES,
  SCREEN_FORMULA_WIDTH,
  SCREEN_STYLES,
} from './webPageStyles';
import { generateSections, type WorksheetOptions, type WorksheetSection } from './worksheet';

interface PageMedium extends Medium {
  readonly styles: string;
}

const SCREEN: PageMedium = {
  formulaWidth: SCREEN_FORMULA_WIDTH,
  maxFormulaSize: UNLIMITED_SIZE,
  hasChangesView: true,
  styles: SCREEN_STYLES,
};

const PRINT: PageMedium = {
  formulaWidth: PRINT_FORMULA_WIDTH,
  maxFormulaSize: MAX_PRINTED_FORMULA_SIZE,
  hasChangesView: false,
  styles: PRINT_STYLES,
};

/** The styles switch between the views, so they work where no script runs, as in a mail preview. */
const VIEW_SWITCH = `<input type="radio" name="view" id="page-view" checked><label for="page-view">Page</label>\
<input type="radio" name="view" id="changes-view"><label for="changes-view">Changes</label>
<p class="key"><span class="removed">Removed</span> <span class="added">Added</span></p>`;

function renderHeading({ heading, isSolved }: WorksheetSection, ids: GlyphIds): string {
  const title = heading === null ? '' : `<h2 dir="auto">${renderMathText(heading, ids)}</h2>`;
  const mark = isSolved ? `<p class="solved">${renderCheckMark()} Solved</p>` : '';
  return title || mark ? `<header>${title}${mark}</header>` : '';
}

function* generateSection(
  section: WorksheetSection,
  medium: Medium,
  ids: GlyphIds,
): Generator<string> {
  const rows: MeasuredRow[] = [];
  for (const row of section.rows) {
    rows.push(measureRow(row));
    yield '';
  }
  const layouts = new Map(rows.map(({ row, layout }) => [row.expression, layout]));
  const context = { ...medium, ids, layouts, column: findColumn(rows, medium.formulaWidth) };
  const [firstRow, ...otherRows] = rows;
  // WebKit ignores `break-after`, so the heading shares the first row's unbreakable block.
  const opening = renderHeading(section, ids) + (firstRow ? renderRow(firstRow, context) : '');
  yield `<section>\n<div class="row">${opening}</div>\n`;
  for (const row of otherRows) yield `<div class="row">${renderRow(row, context)}</div>\n`;
  yield '</section>\n';
}

function* generateHtml(
  derivation: Derivation,
  options: WorksheetOptions,
  medium: PageMedium,
): Generator<string> {
  const title = escapeHtml(derivation.title);
  yield `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>${medium.styles}</style>
</head>
<body>
<h1 dir="auto">${title}</h1>
<p class="date">${escapeHtml(options.date)}</p>
${medium.hasChangesView ? VIEW_SWITCH : ''}
<main>
`;
  const ids: GlyphIds = new Map();
  for (const section of generateSections(derivation, options, medium.formulaWidth)) {
    yield* generateSection(section, medium, ids);
  }
  yield `</main>\n${renderGlyphDefinitions(ids)}\n</body>\n</html>\n`;
}

/** One HTML file that runs no script and loads nothing, in about two chunks per step. */
export function generateWebPage(
  derivation: Derivation,
  options: WorksheetOptions,
): Generator<string> {
  return generateHtml(derivation, options, SCREEN);
}

/** The same page for A4 or US Letter, without the view of changes. It sets no page margins. */
export function generatePrintPage(
  derivation: Derivation,
  options: WorksheetOptions,
): Generator<string> {
  return generateHtml(derivation, options, PRINT);
}
