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

/** The part of a segment inside `rect` (Liang–Barsky), or null. */
export function clipSegment(
  start: ScreenPoint,
  end: ScreenPoint,
  rect: ScreenRect,
): [ScreenPoint, ScreenPoint] | null {
  if (isInsideRect(start, rect) && isInsideRect(end, rect)) return [start, end];
  let entry = 0;
  let exit = 1;
  for (const [axis, size] of [
    ['x', rect.width],
    ['y', rect.height],
  ] as const) {
    const delta = end[axis] - start[axis];
    const toMinimum = rect[axis] - start[axis];
    if (delta === 0) {
      if (toMinimum > 0 || toMinimum + size < 0) return null;
      continue;
    }
    entry = Math.max(entry, Math.min(toMinimum / delta, (toMinimum + size) / delta));
    exit = Math.min(exit, Math.max(toMinimum / delta, (toMinimum + size) / delta));
  }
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

export function createPolygonPath(corners: ScreenPoint[]): string {
  return `${createLinePath(corners)}Z`;
}

export function createCirclePath(center: ScreenPoint, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: center.x - radius, y: center.y })}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}
