/** Measurement geometry in screen coordinates. It is stored beside a clean screenshot. */
import * as v from 'valibot';
import { finiteNumberSchema, magnitudeSchema } from '@/domain/schemas';
import { quantitySchema } from '@/domain/units/quantity';

const screenPointSchema = v.object({ x: finiteNumberSchema, y: finiteNumberSchema });
const strokeStyleSchema = v.picklist(['placed', 'live', 'guide']);

export const screenOverlaySchema = v.object({
  width: magnitudeSchema,
  height: magnitudeSchema,
  points: v.array(screenPointSchema),
  segments: v.array(
    v.object({
      start: screenPointSchema,
      end: screenPointSchema,
      style: strokeStyleSchema,
      label: v.nullable(quantitySchema),
    }),
  ),
  polygons: v.array(
    v.object({
      corners: v.array(screenPointSchema),
      style: v.picklist(['area', 'screen']),
      label: v.nullable(quantitySchema),
    }),
  ),
});

export type ScreenOverlay = v.InferOutput<typeof screenOverlaySchema>;
export type ScreenPoint = v.InferOutput<typeof screenPointSchema>;
export type ScreenSize = { width: number; height: number };
export type ScreenRect = ScreenPoint & ScreenSize;
