/** The values that a tool produces, and the record that stores them. */
import * as v from 'valibot';
import { screenOverlaySchema } from '@/domain/overlay/screenOverlay';
import { isConsistentPlan, roomPlanSchema } from '@/domain/room/roomPlan';
import {
  countSchema,
  finiteNumberSchema,
  identifierSchema,
  magnitudeSchema,
  relativePathSchema,
  timestampSchema,
} from '@/domain/schemas';

/** Metres, in the coordinates of the AR session that placed it. */
const pointSchema = v.object({
  x: finiteNumberSchema,
  y: finiteNumberSchema,
  z: finiteNumberSchema,
  snapped: v.boolean(),
});

const scanSchema = v.object({
  modelPath: relativePathSchema,
  format: v.picklist(['usdz', 'glb', 'obj']),
  sizeBytes: countSchema,
});

export const measurementValuesSchema = v.object({
  type: v.picklist(['tape', 'ruler', 'height', 'area', 'level', 'room', 'scan', 'tv']),
  /**
   * Segments, sides or walls. For `tv`: diagonal, width, height, wall width and viewing distance.
   * For a `scan` without a room plan: width, depth and height.
   */
  valuesMm: v.array(magnitudeSchema),
  /** The length, chain total or perimeter. */
  totalMm: v.nullable(magnitudeSchema),
  /** The ± of `totalMm`. For `tv`, the ± of a measured wall width. */
  uncertaintyMm: v.nullable(magnitudeSchema),
  areaMm2: v.nullable(magnitudeSchema),
  areaUncertaintyMm2: v.nullable(magnitudeSchema),
  angleDeg: v.nullable(finiteNumberSchema),
  /** Present for a `level` reading that was taken lying flat. */
  tilt: v.nullable(v.object({ pitchDeg: finiteNumberSchema, rollDeg: finiteNumberSchema })),
  /** Height of a TV's centre above the floor. */
  centerHeightMm: v.nullable(magnitudeSchema),
  points: v.array(pointSchema),
  roomPlan: v.nullable(v.pipe(roomPlanSchema, v.check(isConsistentPlan))),
  scan: v.nullable(scanSchema),
});

export const measurementDetailsSchema = v.object({
  name: v.string(),
  projectId: v.nullable(identifierSchema),
  note: v.string(),
});

const childRecordEntries = { id: identifierSchema, measurementId: identifierSchema };

export const measurementSchema = v.object({
  id: identifierSchema,
  ...measurementDetailsSchema.entries,
  ...measurementValuesSchema.entries,
  points: v.array(v.object({ ...childRecordEntries, index: countSchema, ...pointSchema.entries })),
  roomPlan: v.nullable(
    v.pipe(
      v.object({ ...childRecordEntries, ...roomPlanSchema.entries }),
      v.check((plan) => isConsistentPlan(plan)),
    ),
  ),
  scan: v.nullable(v.object({ ...childRecordEntries, ...scanSchema.entries })),
  screenshotPath: v.nullable(relativePathSchema),
  overlay: v.nullable(screenOverlaySchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type MeasurementValues = v.InferOutput<typeof measurementValuesSchema>;
export type MeasurementDetails = v.InferOutput<typeof measurementDetailsSchema>;
export type Measurement = v.InferOutput<typeof measurementSchema>;
export type MeasurementType = MeasurementValues['type'];

/** Fills in the fields that `type` does not use. */
export function createMeasurementValues(
  type: MeasurementType,
  fields: Partial<MeasurementValues>,
): MeasurementValues {
  return {
    type,
    valuesMm: [],
    totalMm: null,
    uncertaintyMm: null,
    areaMm2: null,
    areaUncertaintyMm2: null,
    angleDeg: null,
    tilt: null,
    centerHeightMm: null,
    points: [],
    roomPlan: null,
    scan: null,
    ...fields,
  };
}

/** Gives the points, plan and scan in `values` their identifiers as children of `measurementId`. */
export function assignChildIds(
  values: MeasurementValues,
  measurementId: string,
): Pick<Measurement, keyof MeasurementValues> {
  const { points, roomPlan, scan } = values;
  return {
    ...values,
    points: points.map((point, index) => ({
      ...point,
      id: `${measurementId}-point-${index}`,
      measurementId,
      index,
    })),
    roomPlan: roomPlan && { ...roomPlan, id: `${measurementId}-plan`, measurementId },
    scan: scan && { ...scan, id: `${measurementId}-scan`, measurementId },
  };
}

/** Paths of the files that a measurement or draft refers to. */
export function listFilePaths(owner: {
  screenshotPath: string | null;
  scan: MeasurementValues['scan'];
}): string[] {
  return [owner.screenshotPath, owner.scan?.modelPath].filter((path) => typeof path === 'string');
}
