import escapeHtml from 'escape-html';

import { formatCount } from '../../utils/formatCount';
import { getDiffHighlights } from '../diff/diffMarks';
import { getStepExpression, parseStoredSource } from '../derivation/stepExpression';
import { splitMathText } from '../mathText/mathText';
import { omitStart, type Derivation, type DerivationStep } from '../page/derivation';
import { describeVerdict } from '../page/describeVerdict';
import type { Line } from '../page/line';
import { getLineDiff } from '../page/lineDiff';
import { listStepAssumptions } from './stepAssumptions';
import { renderFormula, renderGlyphDefinitions, type GlyphIds } from './webPageFormula';
import { WEB_PAGE_STYLES } from './webPageStyles';

function renderUnreadableSource(source: string): string {
  return `<code>${escapeHtml(source)}</code>`;
}

function renderMathText(text: string, ids: GlyphIds): string {
  return splitMathText(text)
    .map((part) =>
      part.kind === 'math' ? renderFormula(part.expression, ids) : escapeHtml(part.text),
    )
    .join('');
}

function renderVerdict({ verdict }: Line): string {
  const text = verdict && describeVerdict(verdict);
  return text ? `<span class="verdict ${verdict.status}">${escapeHtml(text)}</span>` : '';
}

/** The formula above, with what `line` removed from it. */
function renderRemovedParts(line: Line, ids: GlyphIds): string {
  const previous = line.above && getStepExpression(line.above.step);
  const { removed } = getLineDiff(line);
  if (!previous || removed.length === 0) return '';
  const formula = renderFormula(previous, ids, getDiffHighlights(previous, removed, 'removed'));
  return `<div class="formula previous" role="group" aria-label="Before">${formula}</div>`;
}

function renderResult(line: Line, ids: GlyphIds): string {
  const expression = getStepExpression(line.step);
  const { added } = getLineDiff(line);
  const content = expression
    ? renderFormula(expression, ids, getDiffHighlights(expression, added, 'added'))
    : renderUnreadableSource(line.step.source);
  return `<div class="formula">${content}</div>`;
}

function renderPremises(step: DerivationStep, ids: GlyphIds): string {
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

function renderStep(step: DerivationStep, ids: GlyphIds): string {
  const { index, heading, label, note, remark, line } = step;
  const renderOptional = (text: string | null, tag: string, className: string): string =>
    text === null
      ? ''
      : `<${tag} class="${className}" dir="auto">${renderMathText(text, ids)}</${tag}>`;
  return `${renderOptional(heading, 'h2', 'problem')}<section>
<header><span class="index">${index}</span><h3 dir="auto">${renderMathText(label, ids)}</h3>${renderVerdict(line)}</header>
${renderOptional(note, 'p', 'note')}${renderRemovedParts(line, ids)}${renderResult(line, ids)}${renderPremises(step, ids)}${renderOptional(remark, 'p', 'remark')}
</section>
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
<p>${formatCount(steps.length - 1, 'step')} · <span class="key removed">Removed</span> <span class="key added">Added</span></p>
`;
  const ids: GlyphIds = new Map();
  for (const step of omitStart(steps)) yield renderStep(step, ids);
  yield `</main>
<footer>Made with Termwise</footer>
${renderGlyphDefinitions(ids)}
</body>
</html>
`;
}
