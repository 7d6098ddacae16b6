/** Builds a room plan from its outline, and the measurement values that follow from a plan. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { getSum } from '@/domain/geometry/scalar';
import { createMeasurementValues, type MeasurementValues } from '@/domain/measurement/measurement';
import type { QuantityAssumptions, RoomPlan } from './roomPlan';
import { getFloorAreaMm2, getWallLengthsMm } from './walls';

const DEFAULT_ASSUMPTIONS: QuantityAssumptions = {
  paintCoatCount: 2,
  paintCoverageM2PerLitre: 10,
  flooringExtraPercent: 10,
};

export function createRoomPlan(corners: FloorPoint[], ceilingMm: number | null): RoomPlan {
  return {
    corners,
    ceilingMm,
    floorAreaMm2: getFloorAreaMm2(corners),
    openings: [],
    assumptions: DEFAULT_ASSUMPTIONS,
    squaring: null,
  };
}

/** `fields` holds what the plan does not determine, such as `points` and `scan`. */
export function createRoomValues(
  type: 'room' | 'scan',
  roomPlan: RoomPlan,
  fields: Partial<MeasurementValues> = {},
): MeasurementValues {
  const valuesMm = getWallLengthsMm(roomPlan.corners);
  return createMeasurementValues(type, {
    ...fields,
    valuesMm,
    totalMm: getSum(valuesMm),
    areaMm2: roomPlan.floorAreaMm2,
    roomPlan,
  });
}

/** The AR uncertainty no longer describes a plan that was resized by hand, so it is dropped then. */
export function replaceRoomPlan(values: MeasurementValues, roomPlan: RoomPlan): MeasurementValues {
  const wasResized = roomPlan.squaring === null && roomPlan.floorAreaMm2 !== values.areaMm2;
  return createRoomValues(values.type === 'scan' ? 'scan' : 'room', roomPlan, {
    points: values.points,
    scan: values.scan,
    uncertaintyMm: wasResized ? null : values.uncertaintyMm,
    areaUncertaintyMm2: wasResized ? null : values.areaUncertaintyMm2,
  });
}
