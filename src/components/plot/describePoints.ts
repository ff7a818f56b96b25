import type { MarkedPoint } from '../../lib/plot/markedPoints';
import { formatCoordinates, type TracePoint } from '../../lib/plot/trace';
import type { Point } from '../../utils/geometry';

export const POINT_KIND_LABELS: Record<MarkedPoint['kind'], string> = {
  root: 'Root',
  intersection: 'Intersection',
  maximum: 'Maximum',
  minimum: 'Minimum',
  hole: 'Hole',
};

const MAX_SPOKEN_POINT_COUNT = 8;

export function describePoint(point: TracePoint, scale: Point): string {
  const coordinates = formatCoordinates(point, scale);
  return point.kind ? `${POINT_KIND_LABELS[point.kind]} ${coordinates}` : coordinates;
}

/** What a screen reader says for the canvas. */
export function describePlot(points: readonly MarkedPoint[], scale: Point): string {
  if (points.length === 0) return 'Plot. No marked points in view.';
  const spoken = points
    .slice(0, MAX_SPOKEN_POINT_COUNT)
    .map((point) => describePoint(point, scale));
  const remainingCount = points.length - spoken.length;
  return `Plot. ${spoken.join(', ')}${remainingCount > 0 ? `, and ${remainingCount} more` : ''}.`;
}
