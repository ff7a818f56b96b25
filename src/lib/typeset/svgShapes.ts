import type { Box } from '../../utils/geometry';
import { FONT_UNITS_PER_EM, type Glyph } from './layout';
import { createOutline, createRectangleOutline, getGlyphOutline, type Outline } from './outline';
import type { SvgElement } from './svgElement';
import { appendTransform, transformBox, translateTransform, type Transform } from './svgTransform';

/** A glyph without its owner. */
type Shape = Omit<Glyph, 'path' | 'operatorIndex'>;

/** The extent, in font units, that MathJax reserves for a character outside the font. */
const FALLBACK_METRICS = { width: 600, ascent: 750, descent: 200 };

/** In font units. */
const COLUMN_LINE_WIDTH = 40;

function convertToEm(x: number, y: number, width: number, height: number): Box {
  return {
    x: x / FONT_UNITS_PER_EM,
    y: y / FONT_UNITS_PER_EM,
    width: width / FONT_UNITS_PER_EM,
    height: height / FONT_UNITS_PER_EM,
  };
}

function readViewBox(element: SvgElement): Box {
  const [x = 0, y = 0, width = 0, height = 0] = element.attributes.viewBox.split(' ').map(Number);
  return { x, y, width, height };
}

function translateOutline(
  { pathData, startX, startY, bounds }: Outline,
  { x, y }: Transform,
): Shape {
  return {
    outline: pathData,
    origin: { x: Math.round(x + startX), y: Math.round(y + startY) },
    fallbackText: null,
    box: convertToEm(x + bounds.x, y + bounds.y, bounds.width, bounds.height),
  };
}

function readRule({ attributes }: Pick<SvgElement, 'attributes'>, transform: Transform): Shape {
  const rectangle = {
    x: Number(attributes.x),
    y: Number(attributes.y),
    width: Number(attributes.width),
    height: Number(attributes.height),
  };
  return translateOutline(
    createRectangleOutline(rectangle, transform.scaleX, transform.scaleY),
    transform,
  );
}

/** The vertical line between two columns of a table. */
function readColumnLine({ attributes: { x1, y1, y2 } }: SvgElement, transform: Transform): Shape {
  const x = Number(x1) - COLUMN_LINE_WIDTH / 2;
  const attributes = { x, y: y1, width: COLUMN_LINE_WIDTH, height: Number(y2) - Number(y1) };
  return readRule({ attributes }, transform);
}

/** A nested `<svg>` clips one stretched glyph to its viewBox. */
function readExtender(element: SvgElement, transform: Transform): Shape {
  const glyph = element.children[0] as SvgElement;
  const viewBox = readViewBox(element);
  const viewport = translateTransform(
    transform,
    Number(element.attributes.x) - viewBox.x,
    Number(element.attributes.y) - viewBox.y,
  );
  const { scaleX, scaleY } = appendTransform(viewport, glyph);
  const clip = transformBox({ ...viewport, x: 0, y: 0 }, viewBox);
  return translateOutline(createOutline(glyph.attributes.d, scaleX, scaleY, clip), viewport);
}

function readFallbackText(element: SvgElement, { x, y, scaleX: scale }: Transform): Shape {
  const content = element.children.map((child) => ('value' in child ? child.value : '')).join('');
  const { width, ascent, descent } = FALLBACK_METRICS;
  const totalWidth = width * scale * [...content].length;
  return {
    outline: '',
    origin: { x: Math.round(x), y: Math.round(y) },
    fallbackText: { content, fontSize: Math.round(FONT_UNITS_PER_EM * scale) },
    box: convertToEm(x, y - ascent * scale, totalWidth, (ascent + descent) * scale),
  };
}

/** Reads a drawing element of MathJax's output. Returns null if it has no ink. */
export function readShape(element: SvgElement, transform: Transform): Shape | null {
  switch (element.kind) {
    case 'path': {
      const pathData: string = element.attributes.d;
      return pathData
        ? translateOutline(getGlyphOutline(pathData, transform.scaleX), transform)
        : null;
    }
    case 'rect':
      return readRule(element, transform);
    case 'line':
      return readColumnLine(element, transform);
    case 'svg':
      return readExtender(element, transform);
    case 'text':
      return readFallbackText(element, transform);
    default:
      throw new TypeError(`readShape: unsupported SVG element <${element.kind}>`);
  }
}
