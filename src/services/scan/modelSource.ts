/** Finds the 3D model of a measurement. */
import type { MeasurementValues } from '@/domain/measurement/measurement';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { decodeGlb } from '@/domain/model/glb';
import { buildRoomModel, hasCeiling } from '@/domain/model/roomModel';
import type { ModelPart } from '@/domain/model/triangleMesh';
import type { FileStore } from '@/services/storage/fileStore';

export type ModelSource = Pick<MeasurementValues, 'roomPlan' | 'scan'>;

export function hasModel({ roomPlan, scan }: ModelSource): boolean {
  return roomPlan ? hasCeiling(roomPlan) : scan !== null;
}

/**
 * A room is always built from its plan, because its stored file shows it as scanned, before any
 * edit. Rejects when the file of a scan is missing or damaged.
 */
export async function loadModelParts(
  { roomPlan, scan }: ModelSource,
  fileStore: FileStore,
  task: CooperativeTask,
): Promise<ModelPart[]> {
  if (hasCeiling(roomPlan)) return buildRoomModel(roomPlan, task);
  if (roomPlan || !scan) throw new RangeError('A model needs a scan or a roomPlan with ceilingMm');
  return decodeGlb(await fileStore.readBytes(fileStore.resolveDocumentUri(scan.modelPath)));
}
