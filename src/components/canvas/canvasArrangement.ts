import type { FormulaFrame } from '../../lib/edits/viewport';
import type { FormulaLayout } from '../../lib/typeset/layout';
import type { Size } from '../../utils/geometry';
import { sizes, spacing } from '../ui/tokens';

export type PreviousStepDetail = 'formula' | 'label' | 'none';

export interface CanvasArrangement {
  readonly frame: FormulaFrame;
  readonly previousStepDetail: PreviousStepDetail;
  /** Whether the selection's actions share one row. */
  readonly isCompact: boolean;
  /** The lowest position of the top edge of the selection's actions. */
  readonly maxActionsTop: number;
}

export interface CanvasContent {
  readonly canvas: Size;
  readonly formula: Size;
  readonly footerHeight: number;
  readonly isTyping: boolean;
  readonly hasPreviousStep: boolean;
}

export const FONT_SIZES = { maxFontSize: 34, minFontSize: 22 } as const;
export const CANVAS_MARGIN = spacing.lg;
/** Leaves space for the selection handles. */
export const ACTIONS_GAP = spacing.xl + spacing.xs;
export const SELECTION_BAR_HEIGHT = 56;

export const PREVIOUS_STEP_HEIGHTS: Record<PreviousStepDetail, number> = {
  formula: 112,
  label: 50,
  none: 0,
};

/** The height of a row of result previews, which come and go with the selection. */
const TYPICAL_FOOTER_HEIGHT = 76;
const COMPACT_CANVAS_HEIGHT = 300;
const MIN_SINGLE_ROW_WIDTH = 520;
const DEFAULT_CENTER_RATIO = 0.46;
const LONG_FORMULA_GLYPH_COUNT = 200;

/** A long formula is drawn only once: a second copy, animated or previewed, would delay input. */
export function isLongFormula(layout: FormulaLayout): boolean {
  return layout.glyphs.length > LONG_FORMULA_GLYPH_COUNT;
}

/**
 * Positions the formula independently of the selection: space for the actions and the previews is
 * always reserved, so that a second tap reaches the same part and no button moves under the finger.
 */
export function arrangeCanvas(content: CanvasContent): CanvasArrangement {
  const { canvas, formula, isTyping } = content;
  const isCompact = canvas.height < COMPACT_CANVAS_HEIGHT && canvas.width >= MIN_SINGLE_ROW_WIDTH;
  const actionsHeight = SELECTION_BAR_HEIGHT + (isCompact ? spacing.xs : sizes.touchTarget);
  const reservedHeight = isTyping ? spacing.md : ACTIONS_GAP + actionsHeight;
  const typicalFooterHeight = isTyping || isCompact ? 0 : TYPICAL_FOOTER_HEIGHT;
  const footerHeight = Math.max(content.footerHeight, typicalFooterHeight);
  const top = spacing.md;
  const unclampedBottom = canvas.height - footerHeight - reservedHeight;
  const bottom = Math.max(unclampedBottom, top + sizes.touchTarget);

  const previousStepDetail =
    content.hasPreviousStep && !isTyping
      ? choosePreviousStepDetail(unclampedBottom - top - formula.height)
      : 'none';
  const areaTop = top + PREVIOUS_STEP_HEIGHTS[previousStepDetail];

  return {
    frame: {
      ...formula,
      area: {
        x: CANVAS_MARGIN,
        y: areaTop,
        width: canvas.width - 2 * CANVAS_MARGIN,
        height: bottom - areaTop,
      },
      centerY: Math.min(canvas.height * DEFAULT_CENTER_RATIO, unclampedBottom - formula.height / 2),
    },
    previousStepDetail,
    isCompact,
    maxActionsTop: canvas.height - footerHeight - actionsHeight,
  };
}

function choosePreviousStepDetail(availableHeight: number): PreviousStepDetail {
  if (availableHeight >= PREVIOUS_STEP_HEIGHTS.formula) return 'formula';
  return availableHeight >= PREVIOUS_STEP_HEIGHTS.label ? 'label' : 'none';
}
