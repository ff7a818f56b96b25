/**
 * Bundles MathJax's SVG output into one module, because Metro cannot resolve MathJax's
 * `#default-font` import. The TeX font replaces the default font, which loads asynchronously.
 */
import { buildSync } from 'esbuild';
import writeFileAtomic from 'write-file-atomic';

import { GENERATED_FILES } from './paths';

/** Re-exports only, so the same text is both the bundle's entry point and its type declarations. */
const ENTRY_SOURCE = `
export { LiteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
export { MmlFactory } from '@mathjax/src/js/core/MmlTree/MmlFactory.js';
export { TEXCLASS } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
export { HTMLDocument } from '@mathjax/src/js/handlers/html/HTMLDocument.js';
export { HTMLMathItem } from '@mathjax/src/js/handlers/html/HTMLMathItem.js';
export { SVG } from '@mathjax/src/js/output/svg.js';
export { SvgWrapper } from '@mathjax/src/js/output/svg/Wrapper.js';
export { SvgWrapperFactory } from '@mathjax/src/js/output/svg/WrapperFactory.js';
`;

const { outputFiles } = buildSync({
  stdin: { contents: ENTRY_SOURCE, resolveDir: process.cwd() },
  alias: { '#default-font': '@mathjax/mathjax-tex-font/js' },
  // MathJax takes any `window` for a browser's, and throws on React Native's `navigator`.
  define: { window: 'undefined' },
  bundle: true,
  format: 'cjs',
  minify: true,
  target: 'es2020',
  write: false,
});

writeFileAtomic.sync(GENERATED_FILES.mathjax, outputFiles.map((file) => file.text).join(''));
writeFileAtomic.sync(GENERATED_FILES.mathjax.replace(/\.js$/, '.d.ts'), ENTRY_SOURCE);
