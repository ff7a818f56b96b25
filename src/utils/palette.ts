/** The colours of the interface and of the exported web page. */
export const lightColors = {
  background: '#F7F6F2',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEAE4',
  border: '#E2DFD7',
  text: '#17181C',
  textMuted: '#62656E',
  accent: '#3346D3',
  accentBackground: '#E6E9FC',
  onAccent: '#FFFFFF',
  added: '#0F7038',
  addedBackground: '#DDF3E4',
  removed: '#B92525',
  removedBackground: '#FCE3E1',
  warning: '#7A4B00',
  warningBackground: '#FFF0CC',
  gridMinor: '#F1EFEA',
  gridMajor: '#D9D6CD',
  curveBlue: '#3346D3',
  curveOrange: '#C26400',
  curvePurple: '#9A35C2',
  curveSlate: '#40566B',
};

export type Colors = typeof lightColors;

export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#101114',
  surface: '#1B1D22',
  surfaceMuted: '#272A31',
  border: '#2F323A',
  text: '#F2F1EC',
  textMuted: '#A0A4AE',
  accent: '#9AA8FF',
  accentBackground: '#262C55',
  onAccent: '#101114',
  added: '#6FDC9A',
  addedBackground: '#12321F',
  removed: '#FF9088',
  removedBackground: '#42191A',
  warning: '#FFCF70',
  warningBackground: '#3A2C0C',
  gridMinor: '#23262C',
  gridMajor: '#363A43',
  curveBlue: '#9AA8FF',
  curveOrange: '#FFB454',
  curvePurple: '#E59BFF',
  curveSlate: '#B9CCDD',
};
