import escapeHtml from 'escape-html';

import { formatCount } from '../../utils/formatCount';
import { describeVerdict } from '../checks/describeVerdict';
import { getDiffHighlights } from '../derivation/diffMarks';
import type { Derivation, Step } from '../derivation/model';
import { getStepExpression, parseStoredSource } from '../derivation/stepExpression';
import { listStepAssumptions } from './stepAssumptions';
import { renderFormula, renderGlyphDefinitions, type GlyphIds } from './webPageFormula';
import { WEB_PAGE_STYLES } from './webPageStyles';

function renderUnreadableSource(source: string): string {
  return `<code>${escapeHtml(source)}</code>`;
}

function renderVerdict({ verdict }: Step): string {
  const text = verdict && describeVerdict(verdict);
  return text ? `<span class="verdict ${verdict.status}">${escapeHtml(text)}</span>` : '';
}

/** The previous formula with what `step` removed from it, unless it is the starting `0`. */
function renderRemovedParts(step: Step, previousStep: Step | undefined, ids: GlyphIds): string {
  const previous = previousStep && getStepExpression(previousStep);
  const replacesStart = previousStep?.operation.name === 'start';
  if (!previous || replacesStart || step.diffRemoved.length === 0) return '';
  const highlights = getDiffHighlights(previous, step.diffRemoved, 'removed');
  const formula = renderFormula(previous, ids, highlights);
  return `<div class="formula previous" role="group" aria-label="Before">${formula}</div>`;
}

function renderResult(step: Step, ids: GlyphIds): string {
  const expression = getStepExpression(step);
  const content = expression
    ? renderFormula(expression, ids, getDiffHighlights(expression, step.diffAdded, 'added'))
    : renderUnreadableSource(step.source);
  return `<div class="formula">${content}</div>`;
}

function renderNotes(step: Step, ids: GlyphIds): string {
  const conditions = step.conditions.map((source) => {
    const condition = parseStoredSource(source);
    return condition ? renderFormula(condition, ids) : renderUnreadableSource(source);
  });
  const assumptions = listStepAssumptions(step).map(
    ({ symbol, description }) => `${renderFormula(symbol, ids)} ${escapeHtml(description)}`,
  );
  const notes = [...conditions, ...assumptions];
  return notes.length > 0 ? `<p>for ${notes.join('; ')}</p>` : '';
}

function renderStep(step: Step, previousStep: Step | undefined, ids: GlyphIds): string {
  return `<li>
<header><span class="index">${step.index}</span><h2 dir="auto">${escapeHtml(step.label)}</h2>${renderVerdict(step)}</header>
${renderRemovedParts(step, previousStep, ids)}${renderResult(step, ids)}${renderNotes(step, ids)}
</li>
`;
}

/** One HTML file that runs no script and loads nothing, in about one chunk per step. */
export function* generateWebPage({ title, steps }: Derivation): Generator<string> {
  yield `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>${WEB_PAGE_STYLES}</style>
</head>
<body>
<main>
<h1 dir="auto">${escapeHtml(title)}</h1>
<p>${formatCount(steps.length, 'step')} · <span class="key removed">Removed</span> <span class="key added">Added</span></p>
<ol>
`;
  const ids: GlyphIds = new Map();
  for (const [index, step] of steps.entries()) yield renderStep(step, steps[index - 1], ids);
  yield `</ol>
</main>
<footer>Made with Termwise</footer>
${renderGlyphDefinitions(ids)}
</body>
</html>
`;
}
