import { darkColors, lightColors, type ColorName } from './palette';

const WCAG_AA_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...(['text', 'textMuted', 'accent', 'removed'] as const).flatMap((text) =>
    (['background', 'surface', 'surfaceMuted'] as const).map(
      (background): [ColorName, ColorName] => [text, background],
    ),
  ),
  ['text', 'controlKey'],
  ['accent', 'key'],
  ['accent', 'numeralKey'],
  ['onAccent', 'accent'],
  ['accent', 'accentBackground'],
  ['added', 'addedBackground'],
  ['removed', 'removedBackground'],
  ['warning', 'warningBackground'],
];

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrast(...hexColors: string[]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for %s on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_TEXT_CONTRAST,
    );
  });
});
