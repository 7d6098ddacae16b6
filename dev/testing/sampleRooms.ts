/** Room plans of known size. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { rotateFloorPoint } from '@/domain/geometry/floorVector';
import type { Measurement } from '@/domain/measurement/measurement';
import { createRoomPlan, createRoomValues } from '@/domain/room/createRoom';
import type { RoomPlan, WallOpening } from '@/domain/room/roomPlan';
import { buildMeasurement } from './records';

/** `text` lists the corners in millimetres, as in "0,0 4000,0 4000,3000". */
export function parseCorners(text: string): FloorPoint[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [x, z] = pair.split(',').map(Number);
      return { x, z };
    });
}

/** A simple polygon with one corner at each of `radiiMm` from the origin, at equal angles. */
export function createStarOutline(radiiMm: number[]): FloorPoint[] {
  return radiiMm.map((radiusMm, index) =>
    rotateFloorPoint({ x: radiusMm, z: 0 }, (2 * Math.PI * index) / radiiMm.length),
  );
}

export const OUTLINES = {
  triangle: parseCorners('0,0 4200,900 1300,3400'),
  rectangle: parseCorners('0,0 4000,0 4000,3000 0,3000'),
  lShape: parseCorners('0,0 5000,0 5000,2500 3000,2500 3000,4000 0,4000'),
  corridor: parseCorners('0,0 900,0 900,12000 0,12000'),
  // 28 corners: a bay window, a chimney breast, a pilaster, alcoves and a cut corner.
  openPlan: parseCorners(`
    0,0 1500,0 2100,-700 3900,-700 4500,0 6200,0 6200,300 6500,300 6500,0 9000,0
    9000,1800 8550,1800 8550,3300 9000,3300 9000,5200 8000,6200 6000,6200 6000,5000 4800,5000 4800,7000
    2400,7000 2400,6400 1200,6400 1200,5200 0,5200 0,3000 600,3000 600,1200`),
};

export function buildOpening(fields: Partial<WallOpening> = {}): WallOpening {
  const door = { id: 'door', kind: 'door', widthMm: 900, heightMm: 2000, sillMm: 0 } as const;
  return { ...door, wallIndex: 0, offsetMm: 500, ...fields };
}

const WINDOW = { kind: 'window', widthMm: 1200, heightMm: 1000, sillMm: 1050 } as const;

/** 17 m², with a 2.4 m ceiling, a 0.9 × 2.0 m door and two 1.2 × 1.0 m windows. */
export const LIVING_ROOM_PLAN: RoomPlan = {
  ...createRoomPlan(OUTLINES.lShape, 2400),
  openings: [
    buildOpening({ wallIndex: 4, offsetMm: 1600 }),
    buildOpening({ ...WINDOW, id: 'left-window', offsetMm: 700 }),
    buildOpening({ ...WINDOW, id: 'right-window', offsetMm: 3000 }),
  ],
};

export function buildRoomMeasurement(name: string, plan: RoomPlan): Measurement {
  const id = name.toLowerCase().replaceAll(' ', '-');
  return buildMeasurement({ id, name }, createRoomValues('room', plan));
}
