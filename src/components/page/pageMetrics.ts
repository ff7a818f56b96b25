import type { Size } from '../../utils/geometry';
import type { CanvasBounds } from '../canvas/canvasMetrics';
import { sizes, spacing } from '../ui/tokens';

/** All in points. */
export interface PageMetrics {
  /** The width of a row, between the page's margins. */
  readonly rowWidth: number;
  readonly canvas: CanvasBounds;
  /** False if the card drops its header to leave room for the line above. */
  readonly hasCardHeader: boolean;
  /** Where the card must end. The rest is kept for controls, so that it never moves for them. */
  readonly visibleHeight: number;
  /** Under the last row, so that the page can scroll that far. */
  readonly bottomPadding: number;
}

interface PageState {
  readonly isTyping: boolean;
  readonly isLandscape: boolean;
  /** A hint or worked steps take the room of the suggestions. */
  readonly hasWalkthrough: boolean;
  /** Of the messages or suggestions over the page's bottom edge. */
  readonly footerHeight: number;
}

export const PAGE_MARGIN = spacing.lg;
/** From a row's left edge to its text and formulas. A problem's number stands in it. */
export const LINE_INDENT = 34;
export const CANVAS_INDENT = LINE_INDENT - sizes.border;
export const LINE_FONT_SIZE = 22;
export const MAX_PAGE_WIDTH = 820;

const CARD_HEADER_HEIGHT = sizes.touchTarget - spacing.sm;
/** Enough for a line with a fraction. */
const LINE_ABOVE_HEIGHT = 60;
const CONTROLS_HEIGHT = spacing.sm + sizes.button;
const SUGGESTIONS_HEIGHT = 84;
/** A page that is shorter than this while the user types has room for only two lines. */
const COMPACT_HEIGHT = 230;
/** A shorter page lets a tall formula take the room of the selection's second row of controls. */
const ROOMY_HEIGHT = 440;

function getReservedHeight(state: PageState): number {
  const { isTyping, isLandscape, hasWalkthrough, footerHeight } = state;
  if (isTyping) return spacing.xs + footerHeight;
  const typicalHeight =
    isLandscape || hasWalkthrough ? spacing.xs : sizes.touchTarget + SUGGESTIONS_HEIGHT;
  return CONTROLS_HEIGHT + Math.max(typicalHeight, footerHeight);
}

/** The height around the card that its formula cannot take. */
function getNeighborHeight(size: Size, state: PageState): number {
  const reservedHeight = getReservedHeight(state);
  if (state.isTyping) return reservedHeight + LINE_ABOVE_HEIGHT;
  const takesSecondRow = size.height < ROOMY_HEIGHT && !state.isLandscape && !state.hasWalkthrough;
  return takesSecondRow ? reservedHeight - sizes.touchTarget : reservedHeight;
}

export function getPageMetrics(size: Size, state: PageState): PageMetrics {
  const rowWidth = Math.min(size.width, MAX_PAGE_WIDTH) - 2 * PAGE_MARGIN;
  const hasCardHeader = !state.isTyping || size.height >= COMPACT_HEIGHT;
  const reservedHeight = getReservedHeight(state);
  const neighborHeight = getNeighborHeight(size, state);
  const maxHeight = size.height - neighborHeight - (hasCardHeader ? CARD_HEADER_HEIGHT : 0);
  return {
    rowWidth,
    canvas: {
      width: rowWidth - 2 * sizes.border,
      maxHeight: maxHeight - spacing.sm,
      indent: CANVAS_INDENT,
    },
    hasCardHeader,
    visibleHeight: size.height - reservedHeight,
    bottomPadding: reservedHeight - (state.isTyping ? 0 : CONTROLS_HEIGHT),
  };
}
