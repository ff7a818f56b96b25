import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../ui/tokens';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';

const SHORT_ROW_MAX_HEIGHT = 700;
const ROW_HEIGHT = 52;
const PAGE_WIDTH_RATIO = 6 / 7;

export const KEY_GAP = spacing.xs;
export const MAX_KEYPAD_WIDTH = 560;

interface KeypadMetrics {
  /** Whether the keys are rearranged into two rows. */
  readonly isWide: boolean;
  /** The height of a key's touch target, which includes the gap around the key. */
  readonly rowHeight: number;
  readonly rowCount: number;
  /** The width of a page of keys, without the control keys beside it. */
  readonly pageWidth: number;
}

export function useKeypadMetrics(): KeypadMetrics {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isWide = useIsPhoneLandscape();
  const rowHeight = height < SHORT_ROW_MAX_HEIGHT ? sizes.touchTarget : ROW_HEIGHT;
  const pageWidth =
    (isWide ? width - left - right : Math.min(width, MAX_KEYPAD_WIDTH)) * PAGE_WIDTH_RATIO;
  return { isWide, rowHeight, rowCount: isWide ? 2 : 4, pageWidth };
}
