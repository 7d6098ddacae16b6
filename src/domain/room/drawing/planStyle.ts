/** Turns a drawing into coloured paths and labels in points, for the screen and for SVG files. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { toDegrees } from '@/domain/geometry/scalar';
import type { ScreenPoint, ScreenSize } from '@/domain/overlay/screenOverlay';
import type { ColorRole, Palette } from '@/theme/palettes';
import { SHAPE_ROLES, type LabelRole, type PlanDrawing, type ShapeRole } from './planDrawing';

export type StyledPath = {
  d: string;
  fill: string;
  fillOpacity: number;
  stroke: string;
  strokeWidth: number;
};

export type StyledLabel = ScreenSize & {
  text: string;
  center: ScreenPoint;
  angleDeg: number;
  fontSize: number;
  fontWeight: '500' | '700';
  color: string;
  backgroundColor: string | null;
};

type PathStyle = { fill?: ColorRole; fillOpacity?: number; stroke: ColorRole; strokeWidth: number };
type LabelStyle = {
  color: ColorRole;
  background?: ColorRole;
  fontWeight: StyledLabel['fontWeight'];
};

const PATH_STYLES: Record<ShapeRole, PathStyle> = {
  // Between the card and the page, so that a magnified floor does not merge with either.
  floor: { fill: 'page', fillOpacity: 0.6, stroke: 'page', strokeWidth: 0 },
  dimension: { stroke: 'outline', strokeWidth: 0.75 },
  // The stroke hides the seam between two walls.
  wall: { fill: 'text', stroke: 'text', strokeWidth: 0.5 },
  window: { fill: 'card', stroke: 'accent', strokeWidth: 1 },
  door: { stroke: 'textMuted', strokeWidth: 1 },
  highlight: { fill: 'accent', stroke: 'accent', strokeWidth: 3 },
};

const LABEL_STYLES: Record<LabelRole, LabelStyle> = {
  length: { color: 'onAccentTint', background: 'accentTint', fontWeight: '700' },
  wallNumber: { color: 'textMuted', background: 'card', fontWeight: '700' },
  area: { color: 'text', fontWeight: '700' },
  caption: { color: 'textMuted', fontWeight: '500' },
};

/** One path for each role that occurs in `drawing`. */
export function stylePlanPaths(
  { shapes, mmPerPoint }: PlanDrawing,
  palette: Palette,
): StyledPath[] {
  const formatPoint = ({ x, z }: FloorPoint): string =>
    `${(x / mmPerPoint).toFixed(2)} ${(z / mmPerPoint).toFixed(2)}`;
  return SHAPE_ROLES.map((role) => {
    const { fill, fillOpacity = 1, stroke, strokeWidth } = PATH_STYLES[role];
    const d = shapes
      .filter((shape) => shape.role === role)
      .map(({ points, isClosed }) => `M${points.map(formatPoint).join('L')}${isClosed ? 'Z' : ''}`)
      .join('');
    return {
      d,
      fill: fill ? palette[fill] : 'none',
      fillOpacity,
      stroke: palette[stroke],
      strokeWidth,
    };
  }).filter(({ d }) => d !== '');
}

export function stylePlanLabels(
  { labels, mmPerPoint }: PlanDrawing,
  palette: Palette,
): StyledLabel[] {
  return labels.map(({ role, text, box, fontSizePt }) => {
    const { color, background, fontWeight } = LABEL_STYLES[role];
    return {
      text,
      center: { x: box.center.x / mmPerPoint, y: box.center.z / mmPerPoint },
      angleDeg: toDegrees(Math.atan2(box.direction.z, box.direction.x)),
      width: box.widthMm / mmPerPoint,
      height: box.heightMm / mmPerPoint,
      fontSize: fontSizePt,
      fontWeight,
      color: palette[color],
      backgroundColor: background ? palette[background] : null,
    };
  });
}
