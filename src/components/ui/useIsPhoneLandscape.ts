import { useWindowDimensions } from 'react-native';
import { sizes } from './tokens';

/** Whether the window is so short and wide that stacked bars should sit side by side. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < sizes.shortHeight;
}
