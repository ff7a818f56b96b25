import { useTheme } from '../ui/useTheme';

export type KeyTone = 'plain' | 'bright' | 'control' | 'accent';

/** In both themes numerals are the lightest keys and controls the darkest, so their tokens differ. */
export function useKeypadColors(): Record<KeyTone | 'panel' | 'edge', string> {
  const { colors, isDark } = useTheme();
  const { accent, background, border, gridMajor, surface, surfaceMuted } = colors;
  return isDark
    ? {
        panel: background,
        edge: border,
        plain: surfaceMuted,
        bright: gridMajor,
        control: surface,
        accent,
      }
    : {
        panel: surfaceMuted,
        edge: surfaceMuted,
        plain: background,
        bright: surface,
        control: gridMajor,
        accent,
      };
}
