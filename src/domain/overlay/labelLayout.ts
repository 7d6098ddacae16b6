/** Positions label pills so that they stay in bounds and overlap neither each other nor obstacles. */
import { clampNumber } from '@/domain/geometry/scalar';
import { doRectsOverlap, interpolatePoints } from './screenGeometry';
import type { ScreenPoint, ScreenRect, ScreenSize } from './screenOverlay';

const LABEL_GAP = 3;
const END_CLEARANCE = 14;

/** The label belongs on the line from `start` to `end`. They are equal for a label on a point. */
export type LabelRequest = ScreenSize & { start: ScreenPoint; end: ScreenPoint };

/** Preferred first: on the line when it is long enough, then beside it, then towards its ends. */
function listCenters({ start, end, width, height }: LabelRequest): ScreenPoint[] {
  const middle = interpolatePoints(start, end, 0.5);
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const direction =
    length === 0
      ? { x: 1, y: 0 }
      : { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
  const upward =
    direction.x >= 0 ? { x: direction.y, y: -direction.x } : { x: -direction.y, y: direction.x };
  const offset = (Math.abs(upward.x) * width + Math.abs(upward.y) * height) / 2 + END_CLEARANCE;
  const besideLine = [offset, -offset].map((distance) => ({
    x: middle.x + upward.x * distance,
    y: middle.y + upward.y * distance,
  }));

  const coveredLength = Math.abs(direction.x) * width + Math.abs(direction.y) * height;
  if (length > 0 && length < coveredLength + 2 * END_CLEARANCE) return besideLine;
  return [
    middle,
    ...besideLine,
    interpolatePoints(start, end, 0.25),
    interpolatePoints(start, end, 0.75),
  ];
}

/** Earlier requests win. The result holds null for a label that has no free position. */
export function layOutLabels(
  requests: LabelRequest[],
  bounds: ScreenRect,
  obstacles: ScreenRect[] = [],
): (ScreenRect | null)[] {
  const occupiedRects = [...obstacles];
  return requests.map((request) => {
    const { width, height } = request;
    for (const center of listCenters(request)) {
      const x = clampNumber(center.x - width / 2, bounds.x, bounds.x + bounds.width - width);
      const y = clampNumber(center.y - height / 2, bounds.y, bounds.y + bounds.height - height);
      const rect = { x, y, width, height };
      if (occupiedRects.some((occupied) => doRectsOverlap(rect, occupied, LABEL_GAP))) continue;
      occupiedRects.push(rect);
      return rect;
    }
    return null;
  });
}
