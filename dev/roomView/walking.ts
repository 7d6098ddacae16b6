/** Moves the simulated phone through the room. */
import { isInsideOutline } from '@/domain/geometry/floorPoint';
import { clampNumber } from '@/domain/geometry/scalar';
import { addScaledVector, getCrossProduct, UP } from '@/domain/geometry/vec3';
import type { ArControls } from '@dev/simulation/arControls';
import { rotateViewpoint, toCameraPose } from '@dev/simulation/viewpoint';

const MAX_PITCH_DEG = 85;

export function turnPhone({ viewpoint }: ArControls, yawDeg: number, pitchDeg: number): void {
  const turned = rotateViewpoint(viewpoint.get(), { yawDeg, pitchDeg });
  viewpoint.set({
    ...turned,
    pitchDeg: clampNumber(turned.pitchDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG),
  });
}

/** Ignores a step that would leave the room. */
export function walkPhone({ viewpoint, room }: ArControls, forwardM: number, rightM: number): void {
  const current = viewpoint.get();
  const { forward } = toCameraPose({ ...current, pitchDeg: 0 });
  const position = addScaledVector(
    addScaledVector(current.position, forward, forwardM),
    getCrossProduct(forward, UP),
    rightM,
  );
  if (isInsideOutline(position, room.get().corners)) viewpoint.set({ ...current, position });
}
