import { parseSource } from '../expression/parseSource';
import { buildMathml } from './buildMathml';
import type { FormulaLayout } from './layout';
import { renderMathml, UNLIMITED_WIDTH_EM } from './mathjax';
import type { SvgElement } from './svgElement';
import { typesetExpression } from './typesetExpression';

/** The deepest MathJax output that fits in the native stack that iOS gives Hermes. */
const MAX_SVG_DEPTH = 48;

/** Substitutes `template` for its own `@`, `count` times. */
function nestSource(template: string, count: number): string {
  return count === 0 ? 'x' : template.replace('@', nestSource(template, count - 1));
}

function renderSource(source: string) {
  return renderMathml(buildMathml(parseSource(source)), UNLIMITED_WIDTH_EM);
}

function getSvgDepth(element: SvgElement): number {
  return 1 + Math.max(0, ...(element.children as SvgElement[]).map(getSvgDepth));
}

/** The distinct steps, in hundredths of an em, from each glyph's corner to the next one's. */
function listGlyphSteps(glyphs: FormulaLayout['glyphs']): string[] {
  const steps = glyphs.slice(1).map(({ box }, index) => {
    const previous = glyphs[index]!.box;
    return `${Math.round((box.x - previous.x) * 100)}, ${Math.round((box.y - previous.y) * 100)}`;
  });
  return [...new Set(steps)];
}

it('typesets the quadratic formula in one pass', () => {
  expect(renderSource('x = (-b + sqrt(b**2 - 4*a*c))/(2*a)').fragments.size).toBe(0);
});

it.each(['sin(@)', 'sqrt(@)', 'x**@', 'f(@, y)', 'Matrix([[@, 1]])'])(
  'keeps every pass shallow for %s nested 99 times',
  (template) => {
    const { svg, fragments } = renderSource(nestSource(template, 99));
    expect(Math.max(...[svg, ...fragments.values()].map(getSvgDepth))).toBeLessThan(MAX_SVG_DEPTH);
  },
);

it('continues a tower of exponents at the same size and spacing across passes', () => {
  const { glyphs } = typesetExpression(parseSource(nestSource('x**@', 99)));
  // The first exponents are larger, and the last has no exponent of its own.
  expect(listGlyphSteps(glyphs.slice(3, -1))).toHaveLength(1);
});

it('reserves the width of a deep subtree before its closing brackets', () => {
  const { glyphs } = typesetExpression(parseSource(nestSource('(@)', 99)));
  expect(listGlyphSteps(glyphs.slice(-99))).toHaveLength(1);
});
