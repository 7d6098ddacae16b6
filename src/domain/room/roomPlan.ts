/** The stored form of a room plan. Lengths are millimetres. */
import * as v from 'valibot';
import { getSideLengths } from '@/domain/geometry/floorPoint';
import {
  countSchema,
  finiteNumberSchema,
  identifierSchema,
  magnitudeSchema,
} from '@/domain/schemas';

const openingSchema = v.object({
  id: identifierSchema,
  kind: v.picklist(['door', 'window']),
  wallIndex: countSchema,
  /** From the wall's first corner to the near edge of the opening. */
  offsetMm: magnitudeSchema,
  widthMm: magnitudeSchema,
  heightMm: magnitudeSchema,
  /** From the floor to the bottom of the opening. */
  sillMm: magnitudeSchema,
});

const assumptionsSchema = v.object({
  paintCoatCount: countSchema,
  paintCoverageM2PerLitre: v.pipe(magnitudeSchema, v.gtValue(0)),
  flooringExtraPercent: magnitudeSchema,
});

const cornersSchema = v.pipe(
  v.array(v.object({ x: finiteNumberSchema, z: finiteNumberSchema })),
  v.minLength(3),
);

export const roomPlanSchema = v.object({
  corners: cornersSchema,
  ceilingMm: v.nullable(magnitudeSchema),
  floorAreaMm2: magnitudeSchema,
  openings: v.array(openingSchema),
  assumptions: assumptionsSchema,
  /** The outline before squaring. Null for a scanned room, and once a wall's length is typed. */
  squaring: v.nullable(v.object({ measuredCorners: cornersSchema, isEnabled: v.boolean() })),
});

/** Whether every wall has a length and every opening is on a wall, which drawing a plan relies on. */
export function isConsistentPlan({ corners, openings }: RoomPlan): boolean {
  return (
    getSideLengths(corners).every((lengthMm) => lengthMm > 0) &&
    openings.every(({ wallIndex }) => wallIndex < corners.length)
  );
}

export type RoomPlan = v.InferOutput<typeof roomPlanSchema>;
export type WallOpening = v.InferOutput<typeof openingSchema>;
export type QuantityAssumptions = v.InferOutput<typeof assumptionsSchema>;
