import { useWindowDimensions } from 'react-native';
import { sizes } from './tokens';

interface SheetLayout {
  /** In a wide window a sheet sits at the right, which leaves the formula in view. */
  readonly isAtSide: boolean;
  readonly width: number;
}

export function useSheetLayout(): SheetLayout {
  const { width, height } = useWindowDimensions();
  const isAtSide = width > height && width >= sizes.twoPaneWidth;
  return { isAtSide, width: isAtSide ? sizes.sideSheet : Math.min(width, sizes.maxContentWidth) };
}
