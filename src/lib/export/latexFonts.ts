interface Script {
  readonly pattern: RegExp;
  readonly fontName: string;
  /** Its OpenType tag, without which letters do not join or reorder. */
  readonly tag?: string;
  /** The babel locale whose rules break its lines, if it has no spaces between words. */
  readonly locale?: string;
}

const SCRIPTS: readonly Script[] = [
  { pattern: /[\u0100-\u052f\u1e00-\u1fff]/, fontName: 'Noto Serif' },
  { pattern: /[\u0530-\u058f]/, fontName: 'Noto Serif Armenian' },
  { pattern: /[\u0590-\u05ff]/, fontName: 'Noto Serif Hebrew', tag: 'hebr' },
  { pattern: /[\u0600-\u06ff]/, fontName: 'Noto Naskh Arabic', tag: 'arab' },
  { pattern: /[\u0900-\u097f]/, fontName: 'Noto Serif Devanagari', tag: 'dev2' },
  { pattern: /[\u0980-\u09ff]/, fontName: 'Noto Serif Bengali', tag: 'bng2' },
  { pattern: /[\u0b80-\u0bff]/, fontName: 'Noto Serif Tamil', tag: 'tml2' },
  { pattern: /[\u0e00-\u0e7f]/, fontName: 'Noto Serif Thai', tag: 'thai', locale: 'thai' },
  { pattern: /[\u10a0-\u10ff]/, fontName: 'Noto Serif Georgian' },
  {
    pattern: /[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/,
    fontName: 'Noto Serif CJK SC',
    locale: 'japanese',
  },
  { pattern: /[\u2300-\u2bff\u{1f000}-\u{1faff}]/u, fontName: 'Noto Color Emoji' },
];

function listFallbackLines(scripts: readonly Script[]): string[] {
  const fonts = scripts.map(
    ({ fontName, tag }) => `"${fontName}:mode=harf;${tag ? `script=${tag};` : ''}"`,
  );
  return [
    '\\ifluatex % LuaLaTeX draws other scripts and emoji with the Noto fonts.',
    '  \\usepackage[english,bidi=basic]{babel}',
    ...scripts.flatMap(({ locale }) =>
      locale ? `  \\babelprovide[import,onchar=ids]{${locale}}` : [],
    ),
    '  \\usepackage{fontspec}',
    `  \\directlua{luaotfload.add_fallback("noto", {${fonts.join(', ')}})}`,
    '  \\setmainfont{Latin Modern Roman}[RawFeature={fallback=noto}]',
    '\\fi',
  ];
}

/**
 * The preamble's lines for LuaLaTeX, which draws the scripts of `latex` that pdfLaTeX cannot. Both
 * it and XeLaTeX drop a character that has no font, unless `\tracinglostchars` makes that an error.
 */
export function listUnicodeFontLines(latex: string): string[] {
  if (!/[^\0-\x7f]/.test(latex)) return [];
  const scripts = SCRIPTS.filter(({ pattern }) => pattern.test(latex));
  return [
    '\\usepackage{iftex}',
    '\\iftutex\\tracinglostchars=3\\fi',
    ...(scripts.length > 0 ? listFallbackLines(scripts) : []),
  ];
}
