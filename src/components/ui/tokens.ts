import type { TextStyle } from 'react-native';

export { darkColors, lightColors, type ColorName, type Colors } from '../../utils/palette';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { highlight: 6, key: 10, field: 14, card: 18, sheet: 26, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 52,
  tallSheet: 600,
  tallTabletSheet: 780,
  sideSheet: 400,
  centeredSheet: 480,
  sidePane: 340,
  smallIcon: 16,
  icon: 22,
  border: 1,
  focusBorder: 1.5,
  /** Lists, sheets and forms stop growing here, so that lines stay short on a tablet. */
  maxContentWidth: 640,
  maxDialogWidth: 400,
  /** From this window width, a screen can show two panes. */
  twoPaneWidth: 740,
  /** Below this window height, secondary content is dropped. */
  compactHeight: 600,
  /** Below this window height, as on a phone in landscape, only the essentials remain. */
  shortHeight: 540,
} as const;

export const durations = { short: 150, medium: 220 } as const;

export const opacities = {
  pressed: 0.6,
  disabled: 0.35,
  backdrop: 0.25,
  darkBackdrop: 0.45,
} as const;

export const shadows = {
  key: '0 1px 1px rgba(0, 0, 0, 0.08)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.12)',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  /** Must have no ligatures, which would draw `!=` as ≠: React Native cannot turn them off. */
  mono: 'RobotoMono_400Regular',
} as const;

export const typography = {
  screenTitle: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  smallButton: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  toolbar: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  slideLabel: { fontFamily: fonts.semibold, fontSize: 26, lineHeight: 34, letterSpacing: -0.3 },
  slideNote: { fontFamily: fonts.regular, fontSize: 24, lineHeight: 34 },
  source: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** In points. A formula that does not fit at this size wraps or scrolls. */
export const MIN_FORMULA_FONT_SIZE = 14;

/** Text in fixed-height bars grows this much at most; all other text follows the system size. */
export const MAX_BAR_FONT_SCALE = 1.3;
