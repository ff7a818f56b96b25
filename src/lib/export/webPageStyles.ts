import type { Size } from '../../utils/geometry';
import { darkColors, lightColors, type Colors } from '../../utils/palette';

/** In em. At 14 px or more, it fits a 320 pt phone. */
export const SCREEN_FORMULA_WIDTH = 20;

/** In em of 16 px, which is 12 pt on Android and about 12.8 pt on iOS. */
export const PRINT_FORMULA_WIDTH = 27;
/** In the same em: the width between A4's margins, and most of the height between US Letter's. */
export const MAX_PRINTED_FORMULA_SIZE: Size = { width: 37, height: 40 };

function declareColors(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${declarations.join(' ')} }`;
}

const COMMON_STYLES = `
${declareColors(lightColors)}
body {
  margin: 0; color: var(--text); font-family: Inter, system-ui, sans-serif; line-height: 1.4;
  overflow-wrap: anywhere; -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
h1, h2, p { margin: 0; }
h1 { font-size: 1.7em; line-height: 1.2; letter-spacing: -0.02em; }
h2 { flex: 1; font-size: 1.07em; font-weight: 600; }
section { margin-top: 1.9em; }
header { display: flex; align-items: baseline; gap: 1em; margin-bottom: 0.3em; }
.row { break-inside: avoid; }
.row:has(.formula br) { break-inside: auto; }
.line { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 1em; }
.formula { box-sizing: border-box; max-width: 100%; padding: 0.3em 0 0.3em var(--indent, 0); line-height: 1; }
.margin { display: flex; flex: 1 1 9em; flex-wrap: wrap; align-items: baseline; gap: 0.2em 0.6em; min-width: 0; }
.words { flex: 1 1 5em; min-width: 0; }
.verdict { margin-left: auto; text-align: right; }
.note { margin: 0.55em 0 0.3em; white-space: pre-line; unicode-bidi: plaintext; }
.label { text-align: left; }
.date, .label, .premises, .verdict, .solved, .remark { color: var(--textMuted); font-size: 0.88em; }
.date { margin-top: 0.3em; }
.premises, .remark { color: var(--text); }
.remark { margin: 0.1em 0 0.4em; }
.solved { color: var(--accent); font-weight: 600; }
.warning {
  padding: 0.1em 0.55em; border-radius: 0.6em;
  background: var(--warningBackground); color: var(--warning); font-weight: 600;
}
svg { overflow: visible; fill: currentColor; }
p svg, h2 svg { max-width: 100%; font-size: 1.12em; }
code { font-size: 0.8em; }
.highlight { fill: none; }
.mistake > .highlight { fill: var(--warningBackground); }
.glyphs { position: absolute; top: 0; width: 0; height: 0; }
`;

export const PRINT_STYLES = `${COMMON_STYLES}
body { font-size: 14px; }
.formula { min-width: ${PRINT_FORMULA_WIDTH}em; font-size: 16px; }
.formula svg { max-width: 100%; }
`;

export const SCREEN_STYLES = `${COMMON_STYLES}
@media screen and (prefers-color-scheme: dark) { ${declareColors(darkColors)} }
:root { color-scheme: light dark; }
body { max-width: 680px; margin: 0 auto; padding: 32px 16px 48px; background: var(--surface); font-size: 16px; }
.formula { min-width: ${SCREEN_FORMULA_WIDTH}em; font-size: 21px; overflow-x: auto; }
.formula svg { margin: 0 0.2em; }

input { position: absolute; opacity: 0; }
label {
  display: inline-block; margin: 16px 8px 0 0; padding: 11px 18px; border-radius: 10px;
  background: var(--surfaceMuted); font-weight: 600; cursor: pointer;
}
input:checked + label { background: var(--accent); color: var(--onAccent); }
input:focus-visible + label { outline: 2px solid var(--accent); outline-offset: 2px; }

.key, .previous { display: none; }
.key { margin-top: 12px; font-size: 0.88em; }
.key span { padding: 2px 8px; border-radius: 6px; }
.key .added { background: var(--addedBackground); }
.key .removed { background: var(--removedBackground); border: 1px dashed; }
.previous { color: var(--textMuted); }
.previous svg { font-size: 0.8em; }
#changes-view:checked ~ .key, #changes-view:checked ~ main .previous { display: block; }
#changes-view:checked ~ main .row + .row { margin-top: 8px; padding-top: 8px; border-top: 1px solid var(--border); }
#changes-view:checked ~ main .formula { --indent: 0 !important; }
#changes-view:checked ~ * .added { color: var(--added); }
#changes-view:checked ~ * .removed { color: var(--removed); }
#changes-view:checked ~ main .added > .highlight { fill: var(--addedBackground); }
#changes-view:checked ~ main .removed > .highlight {
  fill: var(--removedBackground); stroke: currentColor; stroke-width: 55; stroke-dasharray: 170 110;
}

@media screen and (max-width: 640px) {
  .line { column-gap: 0; }
  .formula { flex: 1 1 auto; min-width: 0; font-size: clamp(14px, 4.35vw, 21px); }
  .margin, .words { display: contents; }
  .label { order: -1; width: 100%; margin-top: 0.4em; }
  .premises { order: 1; width: 100%; }
  .previous svg { font-size: 1em; }
}
@media print {
  :root { color-scheme: light; }
  body { max-width: none; padding: 0; font-size: 14px; }
  label { display: none; }
  .formula { font-size: 16px; overflow: visible; }
  .formula svg { max-width: 100%; }
}
`;
