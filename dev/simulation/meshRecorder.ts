import type { SimulatedSession } from './simulatedSession';

export type MeshRecorder = {
  /** Called once per frame while the mesh is enabled. */
  recordFrame(): void;
  getTriangleCount(): number;
  /** The observed mesh in the RVWM layout. */
  createSnapshot(): Uint8Array;
};

export function createMeshRecorder(_session: SimulatedSession): MeshRecorder {
  throw new Error('The simulator has no mesh recorder');
}
