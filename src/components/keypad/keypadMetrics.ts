import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../ui/tokens';

/** Landscape phones, where the keys are rearranged into two rows. */
const TWO_ROW_MAX_HEIGHT = 500;
const SHORT_ROW_MAX_HEIGHT = 700;
const ROW_HEIGHT = 52;

export const KEY_GAP = spacing.xs;
export const MAX_KEYPAD_WIDTH = 560;

export interface KeypadMetrics {
  readonly isWide: boolean;
  /** The height of a key's touch target, which includes the gap around the key. */
  readonly rowHeight: number;
  readonly rowCount: number;
}

export function useKeypadMetrics(): KeypadMetrics {
  const { width, height } = useWindowDimensions();
  const isWide = height < TWO_ROW_MAX_HEIGHT && width > height;
  const rowHeight = height < SHORT_ROW_MAX_HEIGHT ? sizes.touchTarget : ROW_HEIGHT;
  return { isWide, rowHeight, rowCount: isWide ? 2 : 4 };
}
