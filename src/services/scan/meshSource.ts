import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import type { TriangleMesh } from '@/domain/model/triangleMesh';
import type { SnapshotError } from '@/domain/scan/meshSnapshot';

export type CaptureError = SnapshotError | 'unavailable';
export type CaptureResult = { mesh: TriangleMesh } | { error: CaptureError };

/** Where the geometry of one scan comes from. */
export interface MeshSource {
  /** Called several times a second while tracking is normal. */
  sampleView(): Promise<void>;
  /** Everything that has been observed so far. Rejects only when `task` is aborted. */
  captureMesh(task: CooperativeTask): Promise<CaptureResult>;
}
