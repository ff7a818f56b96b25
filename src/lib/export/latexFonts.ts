/** The Noto font for each writing system, by a pattern for its characters. */
const NOTO_FONTS: readonly (readonly [fontName: string, pattern: RegExp])[] = [
  ['Noto Serif', /[\u0180-\u052f\u1e00-\u1fff]/],
  ['Noto Serif Armenian', /[\u0530-\u058f]/],
  ['Noto Serif Hebrew', /[\u0590-\u05ff]/],
  ['Noto Naskh Arabic', /[\u0600-\u06ff]/],
  ['Noto Serif Devanagari', /[\u0900-\u097f]/],
  ['Noto Serif Bengali', /[\u0980-\u09ff]/],
  ['Noto Serif Tamil', /[\u0b80-\u0bff]/],
  ['Noto Serif Thai', /[\u0e00-\u0e7f]/],
  ['Noto Serif Georgian', /[\u10a0-\u10ff]/],
  ['Noto Serif CJK SC', /[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/],
  ['Noto Color Emoji', /[\u2300-\u2bff\u{1f000}-\u{1faff}]/u],
];

/**
 * The preamble's lines for LuaLaTeX, which draws the scripts of `latex` that pdfLaTeX cannot. Both
 * it and XeLaTeX drop a character that has no font, unless `\tracinglostchars` makes that an error.
 */
export function listUnicodeFontLines(latex: string): string[] {
  if (!/[^\0-\x7f]/.test(latex)) return [];
  const fonts = NOTO_FONTS.filter(([, pattern]) => pattern.test(latex)).map(
    ([fontName]) => `"${fontName}:mode=harf;"`,
  );
  const fallbackLines = [
    '\\ifluatex % LuaLaTeX draws other scripts and emoji with the Noto fonts.',
    '  \\usepackage[english,bidi=basic]{babel}',
    '  \\usepackage{fontspec}',
    `  \\directlua{luaotfload.add_fallback("noto", {${fonts.join(', ')}})}`,
    '  \\setmainfont{Latin Modern Roman}[RawFeature={fallback=noto}]',
    '\\fi',
  ];
  return [
    '\\usepackage{iftex}',
    '\\iftutex\\tracinglostchars=3\\fi',
    ...(fonts.length > 0 ? fallbackLines : []),
  ];
}
