/** The floor outline and height that enclose a model. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import type { Vec3 } from '@/domain/geometry/vec3';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { toModelPoint } from '@/domain/model/roomModel';
import { alignOutline } from '@/domain/room/alignOutline';

/** Millimetres, in the model's coordinates. A `box` is the bounds of a scanned space. */
export type ModelFrame = { kind: 'room' | 'box'; corners: FloorPoint[]; heightMm: number };

export function getModelFrame({
  roomPlan,
  valuesMm,
}: Pick<MeasurementValues, 'roomPlan' | 'valuesMm'>): ModelFrame {
  if (roomPlan)
    return {
      kind: 'room',
      corners: alignOutline(roomPlan.corners),
      heightMm: roomPlan.ceilingMm ?? 0,
    };
  const [widthMm = 0, depthMm = 0, heightMm = 0] = valuesMm;
  const corners = [
    { x: 0, z: 0 },
    { x: widthMm, z: 0 },
    { x: widthMm, z: depthMm },
    { x: 0, z: depthMm },
  ];
  return { kind: 'box', corners, heightMm };
}

/** Each corner at the floor and then at the top, in metres. */
export function listFrameVertices({ corners, heightMm }: ModelFrame): Vec3[] {
  return corners.flatMap((corner) => [toModelPoint(corner, 0), toModelPoint(corner, heightMm)]);
}
