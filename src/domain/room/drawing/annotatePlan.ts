/** Decides which labels a drawing gets, and the order in which they claim space. */
import type { RoomPlan } from '@/domain/room/roomPlan';
import type { Wall } from '@/domain/room/walls';
import { formatLengthMm } from '@/domain/units/formatting';
import type { UnitFormat } from '@/domain/units/units';
import { annotateArea } from './areaAnnotation';
import { LabelPlacer } from './labelPlacer';
import {
  placeInsideWall,
  placeOnDimensionLine,
  placeOnLeader,
  type Annotation,
  type LeaderRules,
} from './wallAnnotations';

// A screen can be zoomed, so it omits the label of a crowded wall. A print tries more positions.
const SCREEN_LEADERS: LeaderRules = { lengthsPt: [7], anglesDeg: [0, 15, -15, 50, -50] };
const PRINT_LEADERS: LeaderRules = {
  lengthsPt: [8, 18, 30, 44, 60],
  anglesDeg: [0, 12, -12, 30, -30, 55, -55],
};

const MEDIUM_RULES = {
  screen: { fontSizePt: 12, leaders: SCREEN_LEADERS, hasArea: true, hasWallNumbers: false },
  inset: { fontSizePt: 11, leaders: SCREEN_LEADERS, hasArea: false, hasWallNumbers: false },
  print: {
    fontSizePt: 8,
    leaders: PRINT_LEADERS,
    hasArea: true,
    hasWallNumbers: true,
  },
};

export type AnnotationOptions = { format: UnitFormat; medium: keyof typeof MEDIUM_RULES };

export function annotatePlan(
  plan: RoomPlan,
  walls: Wall[],
  { thicknessMm, mmPerPoint }: { thicknessMm: number; mmPerPoint: number },
  { format, medium }: AnnotationOptions,
): Annotation[] {
  const { fontSizePt, leaders, hasArea, hasWallNumbers } = MEDIUM_RULES[medium];
  const placer = new LabelPlacer(walls, plan.openings, thicknessMm, mmPerPoint, fontSizePt);

  const lengths = walls
    .map((wall, wallIndex) => ({ wall, wallIndex }))
    .sort((a, b) => b.wall.lengthMm - a.wall.lengthMm)
    .map(({ wall, wallIndex }) => {
      const label = placer.createLabel('length', formatLengthMm(wall.lengthMm, format), wallIndex);
      return { wall, label, annotation: placeOnDimensionLine(placer, walls, wallIndex, label) };
    });
  const areaLabels = hasArea ? annotateArea(placer, walls, plan, format) : [];
  const lengthAnnotations = lengths.map(
    ({ wall, label, annotation }) => annotation ?? placeOnLeader(placer, wall, label, leaders),
  );
  const numberAnnotations = (hasWallNumbers ? walls : []).map((wall, wallIndex) => {
    const label = placer.createLabel('wallNumber', String(wallIndex + 1), wallIndex);
    return placeInsideWall(placer, wall, label) ?? placeOnLeader(placer, wall, label, leaders);
  });

  return [
    ...lengthAnnotations,
    ...numberAnnotations,
    ...areaLabels.map((label) => ({ label, lines: [] })),
  ].filter((annotation) => annotation !== null);
}
