import { useTheme } from '../ui/useTheme';

export type KeyTone = 'plain' | 'bright' | 'accent';

/** Keys are lighter than the panel in both themes, so the two themes use different tokens. */
export function useKeypadColors(): Record<KeyTone | 'panel' | 'edge', string> {
  const { colors, isDark } = useTheme();
  const { accent, background, border, surface, surfaceMuted } = colors;
  return isDark
    ? { panel: background, edge: border, plain: surface, bright: border, accent }
    : { panel: surfaceMuted, edge: surfaceMuted, plain: background, bright: surface, accent };
}
