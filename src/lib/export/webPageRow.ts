import escapeHtml from 'escape-html';

import type { Size } from '../../utils/geometry';
import { getStepExpression, parseStoredSource } from '../derivation/stepExpression';
import { getDiffHighlights } from '../diff/diffMarks';
import { isEmptyStep } from '../document/step';
import type { Expression } from '../expression/expression';
import { splitMathText } from '../mathText/mathText';
import type { Line } from '../page/line';
import { getLineDiff } from '../page/lineDiff';
import { listMistakeHighlights } from '../page/mistakeHighlights';
import { speakExpression } from '../speech/speakExpression';
import type { FormulaHighlight } from '../typeset/highlights';
import type { FormulaLayout } from '../typeset/layout';
import { renderInlineFormula, renderLayouts, type GlyphIds } from './webPageFormula';
import { placeRow, wrapFormula, type MeasuredRow } from './webPageLayout';
import type { WorksheetRow } from './worksheet';

/** What differs between the web page and the PDF. Lengths are in em of the formulas' font. */
export interface Medium {
  /** The width of the formulas, without the margin that holds the labels. */
  readonly formulaWidth: number;
  /** A formula that cannot wrap shrinks to this size. */
  readonly maxFormulaSize: Size;
  readonly hasChangesView: boolean;
}

export interface RowContext extends Medium {
  readonly ids: GlyphIds;
  /** The offset of the relation signs. */
  readonly column: number;
  /** The unwrapped layout of each row's formula. */
  readonly layouts: ReadonlyMap<Expression | null, FormulaLayout | null>;
}

export function renderMathText(text: string, ids: GlyphIds): string {
  return splitMathText(text)
    .map((part) =>
      part.kind === 'math' ? renderInlineFormula(part.expression, ids) : escapeHtml(part.text),
    )
    .join('');
}

function renderParagraph(text: string | null, className: string, ids: GlyphIds): string {
  return text ? `<p class="${className}" dir="auto">${renderMathText(text, ids)}</p>` : '';
}

function renderUnreadableSource(source: string): string {
  return `<code>${escapeHtml(source)}</code>`;
}

function renderPremises({ conditions, assumptions }: WorksheetRow, ids: GlyphIds): string {
  const premises = [
    ...conditions.map((source) => {
      const condition = parseStoredSource(source);
      return condition ? renderInlineFormula(condition, ids) : renderUnreadableSource(source);
    }),
    ...assumptions.map(
      ({ symbol, description }) =>
        `${renderInlineFormula(symbol, ids)} is ${escapeHtml(description)}`,
    ),
  ];
  return premises.length > 0 ? `<p class="premises">where ${premises.join('; ')}</p>` : '';
}

export function renderCheckMark(): string {
  return '<span role="img" aria-label="Checked">✓</span>';
}

function renderVerdict({ verdict }: WorksheetRow): string {
  if (!verdict) return '';
  const text = `${verdict.mark === 'check' ? renderCheckMark() : ''} ${escapeHtml(verdict.label)}`;
  return `<p class="verdict${verdict.mark === 'warning' ? ' warning' : ''}">${text.trim()}</p>`;
}

function listChangeHighlights(
  line: Line,
  expression: Expression | null,
  tone: 'added' | 'removed',
): FormulaHighlight[] {
  return expression ? getDiffHighlights(expression, getLineDiff(line)[tone], tone) : [];
}

/** The formula above, with what the row removed from it. Only the view of changes shows it. */
function renderRemovedParts({ line, leftSide }: WorksheetRow, context: RowContext): string {
  const previous = line.above && !leftSide ? getStepExpression(line.above.step) : null;
  const highlights = listChangeHighlights(line, previous, 'removed');
  if (!previous || highlights.length === 0) return '';
  const layout = wrapFormula(previous, context.layouts.get(previous), context.formulaWidth);
  const label = `Before: ${speakExpression(previous)}`;
  const formula = renderLayouts([{ layout, x: 0, highlights }], label, context.ids);
  return `<div class="formula previous">${formula}</div>`;
}

function speakRow({ leftSide, alignment }: WorksheetRow, expression: Expression): string {
  const words = [
    leftSide && speakExpression(leftSide),
    alignment.kind === 'continuation' && 'equals',
    speakExpression(expression),
  ];
  return words.filter(Boolean).join(' ');
}

function renderFormula(measured: MeasuredRow, context: RowContext): string {
  const { row, prefix, formulaX } = measured;
  const { line, expression, leftSide, verdict } = row;
  if (!expression) return `<div class="formula">${renderUnreadableSource(line.step.source)}</div>`;
  const { ids, column, formulaWidth, maxFormulaSize, hasChangesView } = context;
  const { indent, layout } = placeRow(measured, expression, column, formulaWidth);
  const removed = hasChangesView ? listChangeHighlights(line, leftSide, 'removed') : [];
  const added = hasChangesView ? listChangeHighlights(line, expression, 'added') : [];
  const parts = [
    ...prefix.map((part, index) => ({ ...part, highlights: index === 0 ? removed : [] })),
    {
      layout,
      x: formulaX,
      highlights: [...(verdict ? listMistakeHighlights(line) : []), ...added],
    },
  ];
  const drawing = renderLayouts(parts, speakRow(row, expression), ids, maxFormulaSize);
  return `<div class="formula" style="--indent:${indent.toFixed(2)}em">${drawing}</div>`;
}

/** The row's note, its formula with the margin beside it, and its remark. */
export function renderRow(measured: MeasuredRow, context: RowContext): string {
  const { row } = measured;
  const { ids, hasChangesView } = context;
  const note = renderParagraph(row.note, 'note', ids);
  if (isEmptyStep(row.line.step)) return note;
  const words = renderParagraph(row.label, 'label', ids) + renderPremises(row, ids);
  const margin = (words && `<div class="words">${words}</div>`) + renderVerdict(row);
  return [
    note,
    hasChangesView ? renderRemovedParts(row, context) : '',
    `<div class="line">${renderFormula(measured, context)}`,
    margin && `<div class="margin">${margin}</div>`,
    '</div>',
    renderParagraph(row.remark, 'remark', ids),
  ].join('');
}
