/** Rectangles, clipping and SVG path data in screen coordinates. */
import type { ScreenPoint, ScreenRect } from './screenOverlay';

export function doRectsOverlap(a: ScreenRect, b: ScreenRect, gap: number): boolean {
  return (
    a.x < b.x + b.width + gap &&
    b.x < a.x + a.width + gap &&
    a.y < b.y + b.height + gap &&
    b.y < a.y + a.height + gap
  );
}

export function isInsideRect(point: ScreenPoint, rect: ScreenRect): boolean {
  return (
    point.x >= rect.x &&
    point.x <= rect.x + rect.width &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.height
  );
}

export function interpolatePoints(
  start: ScreenPoint,
  end: ScreenPoint,
  fraction: number,
): ScreenPoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** The fractions of the way from `start` to `end` between which one coordinate is within a span. */
function getCrossingRange(
  start: number,
  end: number,
  spanStart: number,
  spanLength: number,
): { entry: number; exit: number } {
  const offset = start - spanStart;
  if (start === end)
    return offset >= 0 && offset <= spanLength ? { entry: 0, exit: 1 } : { entry: 1, exit: 0 };
  const first = -offset / (end - start);
  const second = (spanLength - offset) / (end - start);
  return first < second ? { entry: first, exit: second } : { entry: second, exit: first };
}

/** The part of a segment inside `rect` (Liang–Barsky), or null. */
export function clipSegment(
  start: ScreenPoint,
  end: ScreenPoint,
  rect: ScreenRect,
): [ScreenPoint, ScreenPoint] | null {
  if (isInsideRect(start, rect) && isInsideRect(end, rect)) return [start, end];
  const xRange = getCrossingRange(start.x, end.x, rect.x, rect.width);
  const yRange = getCrossingRange(start.y, end.y, rect.y, rect.height);
  const entry = Math.max(0, xRange.entry, yRange.entry);
  const exit = Math.min(1, xRange.exit, yRange.exit);
  return entry <= exit
    ? [interpolatePoints(start, end, entry), interpolatePoints(start, end, exit)]
    : null;
}

function formatPoint({ x, y }: ScreenPoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createLinePath(points: ScreenPoint[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createSegmentPath(start: ScreenPoint, end: ScreenPoint): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

export function createPolygonPath(corners: ScreenPoint[]): string {
  return `${createLinePath(corners)}Z`;
}

export function createCirclePath(center: ScreenPoint, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: center.x - radius, y: center.y })}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}
