/** The stored form of a room plan. Lengths are millimetres. */
import * as v from 'valibot';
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

export const roomPlanSchema = v.object({
  corners: v.pipe(
    v.array(v.object({ x: finiteNumberSchema, z: finiteNumberSchema })),
    v.minLength(3),
  ),
  ceilingMm: v.nullable(magnitudeSchema),
  floorAreaMm2: magnitudeSchema,
  openings: v.array(openingSchema),
  assumptions: assumptionsSchema,
});

export type RoomPlan = v.InferOutput<typeof roomPlanSchema>;
export type WallOpening = v.InferOutput<typeof openingSchema>;
export type QuantityAssumptions = v.InferOutput<typeof assumptionsSchema>;
