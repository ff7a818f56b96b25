import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from './tokens';
import { useIsTablet } from './useIsTablet';

interface SheetLayout {
  /** In a wide window a sheet sits at the right, which leaves the formula in view. */
  readonly isAtSide: boolean;
  /** On a tablet a sheet is a card that touches no edge of the window. */
  readonly isFloating: boolean;
  readonly width: number;
  /** The padding that keeps the end of a sheet's content clear of the home bar. */
  readonly bottomInset: number;
}

export function useSheetLayout(): SheetLayout {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isFloating = useIsTablet();
  const isAtSide = width >= sizes.twoPaneWidth;
  const sideWidth = width > height ? sizes.sideSheet : sizes.sidePane;
  return {
    isAtSide,
    isFloating,
    width: isAtSide ? sideWidth : Math.min(width, sizes.maxContentWidth),
    bottomInset: isFloating ? 0 : bottom,
  };
}
