import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../ui/tokens';

export const CARD_GAP = spacing.md;
const MIN_CARD_WIDTH = 300;

/** Divides the width inside the safe area and the screen margins into equal columns. */
export function useCardGrid(): { columnCount: number; cardWidth: number } {
  const insets = useSafeAreaInsets();
  const contentWidth = useWindowDimensions().width - insets.left - insets.right - 2 * spacing.lg;
  const columnCount = Math.max(
    1,
    Math.floor((contentWidth + CARD_GAP) / (MIN_CARD_WIDTH + CARD_GAP)),
  );
  return { columnCount, cardWidth: (contentWidth + CARD_GAP) / columnCount - CARD_GAP };
}
