/** Hands out space for labels, so that none overlaps a wall, a door or another label. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import type { WallOpening } from '@/domain/room/roomPlan';
import { getWallPoint, type Wall } from '@/domain/room/walls';
import { doBoxesOverlap, getHalfExtentMm, type OrientedBox } from './orientedBox';
import type { LabelRole, PlanLabel } from './planDrawing';

const HORIZONTAL: FloorPoint = { x: 1, z: 0 };
const VERTICAL: FloorPoint = { x: 0, z: 1 };

const GAP_PT = 1.5;
const FONT_RATIOS: Record<LabelRole, number> = {
  length: 1,
  wallNumber: 0.85,
  area: 1.75,
  caption: 1,
};
// Upper bounds for bold system fonts, as fractions of the font size.
const WIDE_GLYPH_RATIO = 0.95;
const NARROW_GLYPH_RATIO = 0.34;
const GLYPH_RATIO = 0.65;
const PADDING_RATIO = 0.9;
const LINE_HEIGHT_RATIO = 1.6;

function getGlyphRatio(character: string): number {
  if (character === 'm') return WIDE_GLYPH_RATIO;
  return ' .′″/il'.includes(character) ? NARROW_GLYPH_RATIO : GLYPH_RATIO;
}

/** A box with its axis-aligned bounds, which rule out most overlaps cheaply. */
type Obstacle = { box: OrientedBox; left: number; right: number; top: number; bottom: number };

function createObstacle(box: OrientedBox, marginMm: number): Obstacle {
  const { x, z } = box.center;
  const halfWidthMm = getHalfExtentMm(box, HORIZONTAL) + marginMm;
  const halfHeightMm = getHalfExtentMm(box, VERTICAL) + marginMm;
  return {
    box,
    left: x - halfWidthMm,
    right: x + halfWidthMm,
    top: z - halfHeightMm,
    bottom: z + halfHeightMm,
  };
}

export class LabelPlacer {
  private readonly obstacles: Obstacle[];

  constructor(
    walls: Wall[],
    openings: WallOpening[],
    readonly thicknessMm: number,
    readonly mmPerPoint: number,
    private readonly baseFontSizePt: number,
  ) {
    const wallBoxes = walls.map((wall) => ({
      center: getWallPoint(wall, wall.lengthMm / 2, thicknessMm / 2),
      direction: wall.direction,
      widthMm: wall.lengthMm + thicknessMm,
      heightMm: thicknessMm,
    }));
    const swingBoxes = openings
      .filter(({ kind }) => kind === 'door')
      .map(({ wallIndex, offsetMm, widthMm }) => ({
        center: getWallPoint(walls[wallIndex], offsetMm + widthMm / 2, -widthMm / 2),
        direction: walls[wallIndex].direction,
        widthMm,
        heightMm: widthMm,
      }));
    this.obstacles = [...wallBoxes, ...swingBoxes].map((box) => createObstacle(box, 0));
  }

  /** A horizontal label at the origin, sized for `text`. */
  createLabel(role: LabelRole, text: string, wallIndex: number | null = null): PlanLabel {
    const fontSizePt = this.baseFontSizePt * FONT_RATIOS[role];
    const fontSizeMm = fontSizePt * this.mmPerPoint;
    const widthRatio = [...text].reduce(
      (sum, character) => sum + getGlyphRatio(character),
      PADDING_RATIO,
    );
    const box = {
      center: { x: 0, z: 0 },
      direction: HORIZONTAL,
      widthMm: widthRatio * fontSizeMm,
      heightMm: LINE_HEIGHT_RATIO * fontSizeMm,
    };
    return { role, text, box, fontSizePt, wallIndex };
  }

  /** Reserves all of `boxes` and returns true, unless one of them is obstructed. */
  tryReserve(boxes: OrientedBox[]): boolean {
    if (boxes.some((box) => this.isObstructed(box))) return false;
    this.obstacles.push(...boxes.map((box) => createObstacle(box, 0)));
    return true;
  }

  private isObstructed(box: OrientedBox): boolean {
    const gapMm = GAP_PT * this.mmPerPoint;
    const { left, right, top, bottom } = createObstacle(box, gapMm);
    return this.obstacles.some(
      (other) =>
        other.left < right &&
        other.right > left &&
        other.top < bottom &&
        other.bottom > top &&
        doBoxesOverlap(box, other.box, gapMm),
    );
  }
}
