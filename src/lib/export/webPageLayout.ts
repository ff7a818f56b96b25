import type { Expression } from '../expression/expression';
import type { FormulaLayout } from '../typeset/layout';
import { typesetExpression } from '../typeset/typesetExpression';
import { findRelationColumn, type RowExtent } from './relationColumn';
import type { RowAlignment, WorksheetRow } from './worksheet';

/** In em: the space on each side of a relation sign. */
const RELATION_SPACE = 0.278;
/** Where the column is, as a fraction of the width, in every problem that leaves room for that. */
const USUAL_COLUMN_POSITION = 0.3;
/** In em: what a formula that is too wide even when wrapped must gain by wrapping. */
const MIN_WRAP_GAIN = 3;

const EQUALS_SIGN: Expression = { kind: 'typedSign', text: '=' };

/** A row's formula before it is wrapped. Lengths are in em. */
export interface MeasuredRow extends RowExtent {
  readonly row: WorksheetRow;
  /** What precedes the formula: the row's left side, then its =, if it has them. */
  readonly prefix: readonly { readonly layout: FormulaLayout; readonly x: number }[];
  readonly formulaX: number;
  readonly layout: FormulaLayout | null;
}

/** The offset in `layout` of the point that belongs in the column. */
function findAnchor(alignment: RowAlignment, layout: FormulaLayout): number {
  switch (alignment.kind) {
    case 'relation':
      return layout.glyphs.find(({ path }) => path === alignment.path)?.box.x ?? 0;
    case 'leftSide':
      return layout.width + RELATION_SPACE;
    case 'continuation':
    case 'approximation':
    case 'standalone':
      return 0;
  }
}

export function measureRow(row: WorksheetRow): MeasuredRow {
  const { expression, leftSide, alignment } = row;
  const layout = expression && typesetExpression(expression);
  const leftLayout = leftSide && typesetExpression(leftSide);
  const signLayout = alignment.kind === 'continuation' ? typesetExpression(EQUALS_SIGN) : null;
  const signX = leftLayout ? leftLayout.width + RELATION_SPACE : 0;
  const formulaX = signLayout ? signX + signLayout.width + RELATION_SPACE : signX;
  const prefix = [
    ...(leftLayout ? [{ layout: leftLayout, x: 0 }] : []),
    ...(signLayout ? [{ layout: signLayout, x: signX }] : []),
  ];
  const left = signX + (layout ? findAnchor(alignment, layout) : 0);
  return { row, prefix, formulaX, layout, left, right: formulaX + (layout?.width ?? 0) - left };
}

export function findColumn(rows: readonly MeasuredRow[], width: number): number {
  const alignedRows = rows.filter(({ row }) => row.alignment.kind !== 'standalone');
  const rightmostColumn = Math.min(...alignedRows.map(({ right }) => width - right));
  const usualColumn = Math.min(USUAL_COLUMN_POSITION * width, rightmostColumn);
  return Math.max(findRelationColumn(alignedRows, width), usualColumn);
}

/**
 * `expression` wrapped to `maxWidthEm`, unless that only moves a matrix under its relation sign.
 * `unwrapped` is its layout, which a long problem has pushed out of the typesetter's cache.
 */
export function wrapFormula(
  expression: Expression,
  unwrapped: FormulaLayout | null | undefined,
  maxWidthEm: number,
): FormulaLayout {
  if (unwrapped && unwrapped.width <= maxWidthEm) return unwrapped;
  const wrapped = typesetExpression(expression, { maxWidthEm });
  const isFutile =
    unwrapped && wrapped.width > maxWidthEm && unwrapped.width - wrapped.width < MIN_WRAP_GAIN;
  return isFutile ? unwrapped : wrapped;
}

/** The row's indent, and its formula wrapped to end within `width`, in em. */
export function placeRow(
  { row, left, formulaX, layout: unwrapped }: MeasuredRow,
  expression: Expression,
  column: number,
  width: number,
): { indent: number; layout: FormulaLayout } {
  const isStandalone = row.alignment.kind === 'standalone';
  const alignedIndent = isStandalone ? column / 2 : Math.max(0, column - left);
  const layout = wrapFormula(
    expression,
    unwrapped,
    width - formulaX - (isStandalone ? 0 : alignedIndent),
  );
  // A formula that cannot wrap, such as a matrix, gives up as much of its indent as it needs.
  const indent = Math.min(alignedIndent, Math.max(0, width - formulaX - layout.width));
  return { indent, layout };
}
