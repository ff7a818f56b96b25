import type { Box } from '../../utils/geometry';
import type { SvgElement } from './svgElement';

/** Maps (u, v) to (x + scaleX·u, y + scaleY·v). MathJax only translates and scales. */
export interface Transform {
  readonly x: number;
  readonly y: number;
  readonly scaleX: number;
  readonly scaleY: number;
}

const TRANSFORM_PATTERN = /(translate|scale)\(([^ ,)]+)[ ,]*([^)]*)\)/g;

export function translateTransform(transform: Transform, u: number, v: number): Transform {
  const { x, y, scaleX, scaleY } = transform;
  return { x: x + scaleX * u, y: y + scaleY * v, scaleX, scaleY };
}

/** Appends the operations of an SVG `transform` attribute to `transform`. */
function appendAttribute(transform: Transform, attribute: string): Transform {
  let result = transform;
  for (let match; (match = TRANSFORM_PATTERN.exec(attribute));) {
    const first = Number(match[2]);
    if (match[1] === 'translate') {
      result = translateTransform(result, first, Number(match[3]));
    } else {
      const second = match[3] ? Number(match[3]) : first;
      result = { ...result, scaleX: result.scaleX * first, scaleY: result.scaleY * second };
    }
  }
  return result;
}

/** The transform inside `element`, given that of its parent. */
export function appendTransform(parent: Transform, element: SvgElement): Transform {
  const { x, y, scale } = element;
  const attribute: string | undefined = element.attributes.transform;
  const moved = x === 0 && y === 0 ? parent : translateTransform(parent, x, y);
  if (attribute !== undefined) return appendAttribute(moved, attribute);
  if (scale === 1) return moved;
  return { x: moved.x, y: moved.y, scaleX: moved.scaleX * scale, scaleY: moved.scaleY * scale };
}

export function transformBox({ x, y, scaleX, scaleY }: Transform, box: Box): Box {
  return {
    x: x + Math.min(scaleX * box.x, scaleX * (box.x + box.width)),
    y: y + Math.min(scaleY * box.y, scaleY * (box.y + box.height)),
    width: Math.abs(scaleX * box.width),
    height: Math.abs(scaleY * box.height),
  };
}
