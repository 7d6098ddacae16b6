/** Turns a captured mesh into the values and the GLB file of a measurement. */
import type { ScanMode } from '@/config/routes';
import { createMeasurementValues, type MeasurementValues } from '@/domain/measurement/measurement';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { encodeGlb } from '@/domain/model/glb';
import { buildRoomModel } from '@/domain/model/roomModel';
import { computeVertexNormals, type TriangleMesh } from '@/domain/model/triangleMesh';
import { createRoomPlan, createRoomValues } from '@/domain/room/createRoom';
import { MM_PER_METRE } from '@/domain/units/units';
import { MODEL_COLORS } from '@/theme/modelColors';
import { extractRoomModel, type RoomModelError } from './extractRoomModel';
import { removeFragments } from './removeFragments';
import { simplifyMesh } from './simplifyMesh';
import { measureSpaceBox, type SpaceBox } from './spaceBox';
import { sampleSurfels } from './surfels';

const MAX_MODEL_TRIANGLE_COUNT = 100_000;

type ScanResult = { values: MeasurementValues; modelBytes: Uint8Array } | { error: RoomModelError };

/** Moves `positions` in place, so that the box starts at the origin and follows the axes. */
function alignToBox(
  positions: Float32Array,
  { headingRad, min }: SpaceBox,
  task: CooperativeTask,
): Promise<void> {
  const cosine = Math.cos(headingRad);
  const sine = Math.sin(headingRad);
  return task.runChunks(positions.length / 3, (startIndex, endIndex) => {
    for (let offset = startIndex * 3; offset < endIndex * 3; offset += 3) {
      const x = positions[offset];
      const z = positions[offset + 2];
      positions[offset] = x * cosine + z * sine - min.x;
      positions[offset + 1] -= min.y;
      positions[offset + 2] = z * cosine - x * sine - min.z;
    }
  });
}

async function processSpace(rawMesh: TriangleMesh, task: CooperativeTask): Promise<ScanResult> {
  // Simplifying first bounds the time of every later step.
  const smallMesh = await simplifyMesh(rawMesh, MAX_MODEL_TRIANGLE_COUNT, task.getStage(0, 0.25));
  const mesh = await removeFragments(smallMesh, task.getStage(0.25, 0.48));
  const surfels = await sampleSurfels(mesh, task.getStage(0.48, 0.7));
  if (surfels.length === 0) return { error: 'empty' };
  const box = await measureSpaceBox(surfels, task.getStage(0.7, 0.88));
  await alignToBox(mesh.positions, box, task.getStage(0.88, 0.9));
  const normals = await computeVertexNormals(mesh, task.getStage(0.9, 0.98));
  const part = { ...mesh, normals, name: 'Scan', color: MODEL_COLORS.scan };
  const valuesMm = [box.size.x, box.size.z, box.size.y].map((sizeM) => sizeM * MM_PER_METRE);
  return {
    values: createMeasurementValues('scan', { valuesMm }),
    modelBytes: await encodeGlb([part], task.getStage(0.98, 1)),
  };
}

async function processRoom(mesh: TriangleMesh, task: CooperativeTask): Promise<ScanResult> {
  const room = await extractRoomModel(mesh, task);
  if ('error' in room) return room;
  const { corners, ceilingMm } = room;
  const plan = { ...createRoomPlan(corners, ceilingMm), ceilingMm };
  return {
    values: createRoomValues('scan', plan),
    modelBytes: await encodeGlb(await buildRoomModel(plan, task), task),
  };
}

export function processScan(
  mode: ScanMode,
  mesh: TriangleMesh,
  task: CooperativeTask,
): Promise<ScanResult> {
  return mode === 'room' ? processRoom(mesh, task) : processSpace(mesh, task);
}
