import type { Box } from '../../utils/geometry';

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
export function appendTransform(transform: Transform, attribute: string | undefined): Transform {
  if (attribute === undefined) return transform;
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

export function transformBox({ x, y, scaleX, scaleY }: Transform, box: Box): Box {
  return {
    x: x + Math.min(scaleX * box.x, scaleX * (box.x + box.width)),
    y: y + Math.min(scaleY * box.y, scaleY * (box.y + box.height)),
    width: Math.abs(scaleX * box.width),
    height: Math.abs(scaleY * box.height),
  };
}
