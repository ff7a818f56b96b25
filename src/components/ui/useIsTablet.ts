import { useWindowDimensions } from 'react-native';
import { sizes } from './tokens';

/** Whether the window has room for two panes, and for sheets that float. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.twoPaneWidth && height >= sizes.compactHeight;
}
