import { darkColors, lightColors, type Colors } from '../../utils/palette';

function declareColors(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${declarations.join(' ')} }`;
}

/** A formula shrinks to this fraction of its size before it scrolls. */
const MIN_FORMULA_SCALE = 0.6;

export const WEB_PAGE_STYLES = `
${declareColors(lightColors)}
@media screen and (prefers-color-scheme: dark) { ${declareColors(darkColors)} }
body {
  max-width: 40rem; margin: 0 auto; padding: 24px 16px 32px;
  background: var(--background); color: var(--text);
  font: 16px/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
h1 { margin: 0; font-size: 28px; line-height: 1.2; letter-spacing: -0.02em; }
h2 { margin: 28px 0 0; font-size: 20px; break-after: avoid; }
h3 { margin: 0; font-size: 16px; font-weight: 600; }
h1 + p { margin-bottom: 20px; }
.note { color: var(--text); font-size: 16px; white-space: pre-line; }
p, footer { margin: 6px 0 0; color: var(--textMuted); font-size: 14px; }
footer { margin-top: 20px; text-align: center; }
section {
  margin-top: 10px; padding: 14px 16px; break-inside: avoid;
  background: var(--surface); border: 1px solid var(--border); border-radius: 18px;
}
section > header { display: flex; flex-wrap: wrap; align-items: baseline; gap: 4px 10px; }
section h3 { flex: 1 1 8em; }
.index {
  min-width: 26px; padding: 4px 6px; box-sizing: border-box; border-radius: 13px;
  background: var(--surfaceMuted); font-size: 13px; font-weight: 600; text-align: center;
}
.verdict { color: var(--textMuted); font-size: 13px; }
.differs, .key { padding: 2px 8px; border-radius: 6px; }
.differs { background: var(--warningBackground); color: var(--warning); font-weight: 600; }
.key.added { background: var(--addedBackground); }
.key.removed { background: var(--removedBackground); border: 1px dashed; }
.formula { margin: 2px -12px -6px; padding: 10px 12px; overflow-x: auto; font-size: 24px; }
.previous { margin-bottom: -10px; color: var(--textMuted); font-size: 17px; }
svg { width: var(--width); overflow: visible; fill: currentColor; }
.formula svg { display: block; max-width: 100%; min-width: calc(var(--width) * ${MIN_FORMULA_SCALE}); }
p svg, h2 svg, h3 svg { max-width: 100%; font-size: 1.15em; }
code { font-size: 14px; }
.added { color: var(--added); }
.removed { color: var(--removed); }
.added > .highlight { fill: var(--addedBackground); }
.removed > .highlight {
  fill: var(--removedBackground); stroke: currentColor; stroke-width: 55; stroke-dasharray: 170 110;
}
.glyphs { position: absolute; width: 0; height: 0; }
@media print {
  body { max-width: none; padding: 0 8px; background: var(--surface); print-color-adjust: exact; }
  section { margin: 0; padding: 10px 0; border-width: 1px 0 0; border-radius: 0; }
  .formula { overflow: visible; font-size: 18px; }
  .previous { font-size: 14px; }
  .formula svg { min-width: 0; }
}
`;
