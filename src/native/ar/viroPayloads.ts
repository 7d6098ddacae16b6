/** Translates Viro's payloads, which are in world metres and degrees, into the app's AR types. */
import type {
  ViroAnchor,
  ViroARHitTestResult,
  ViroCameraTransform,
} from '@reactvision/react-viro/dist/components/Types/ViroEvents';
import type {
  CameraPose,
  HitSource,
  SurfaceHit,
  TrackedPlane,
  TrackingState,
} from '@/domain/ar/arTypes';
import { toRadians } from '@/domain/geometry/scalar';
import { addVectors, getMeanVector, UP, type Vec3 } from '@/domain/geometry/vec3';

export type ViroVector = [x: number, y: number, z: number];

const TRACKING_QUALITIES: Partial<Record<number, TrackingState['quality']>> = {
  2: 'limited',
  3: 'normal',
};

// Reason 4 is defined by the renderer, but is missing from Viro's JavaScript constants.
const TRACKING_REASONS: Partial<Record<number, TrackingState['reason']>> = {
  2: 'excessiveMotion',
  3: 'insufficientFeatures',
  4: 'insufficientLight',
};

// ExistingPlane is omitted. It is unbounded, so a table's plane would hide the floor beside it.
const HIT_SOURCES: Partial<Record<ViroARHitTestResult['type'], HitSource>> = {
  ExistingPlaneUsingExtent: 'plane',
  DepthPoint: 'depth',
  EstimatedHorizontalPlane: 'feature',
  FeaturePoint: 'feature',
};

export function toVec3([x, y, z]: ViroVector): Vec3 {
  return { x, y, z };
}

/** Viro's Euler angles `[x, y, z]` mean R = Rz·Ry·Rx. */
function createRotation(anglesDeg: ViroVector): (vector: Vec3) => Vec3 {
  const [sinX, sinY, sinZ] = anglesDeg.map((angleDeg) => Math.sin(toRadians(angleDeg)));
  const [cosX, cosY, cosZ] = anglesDeg.map((angleDeg) => Math.cos(toRadians(angleDeg)));
  return ({ x, y, z }) => {
    const yAfterX = y * cosX - z * sinX;
    const zAfterX = y * sinX + z * cosX;
    const xAfterY = x * cosY + zAfterX * sinY;
    return {
      x: xAfterY * cosZ - yAfterX * sinZ,
      y: xAfterY * sinZ + yAfterX * cosZ,
      z: zAfterX * cosY - x * sinY,
    };
  };
}

export function toTrackingState(state: number, reason: number): TrackingState {
  return {
    quality: TRACKING_QUALITIES[state] ?? 'unavailable',
    reason: TRACKING_REASONS[reason] ?? 'none',
  };
}

export function toCameraPose({ position, forward, up }: ViroCameraTransform): CameraPose {
  return { position: toVec3(position), forward: toVec3(forward), up: toVec3(up) };
}

export function toSurfaceHits(results: ViroARHitTestResult[]): SurfaceHit[] {
  return results.flatMap(({ type, transform }) => {
    const source = HIT_SOURCES[type];
    if (!source) return [];
    const normal = source === 'plane' ? createRotation(transform.rotation)(UP) : null;
    return [{ position: toVec3(transform.position), source, normal }];
  });
}

/**
 * Returns null for an anchor that is not a plane with an outline. `center` is unused, because it
 * is in world space on iOS and always zero on Android.
 */
export function toTrackedPlane(anchor: ViroAnchor): TrackedPlane | null {
  if (anchor.type !== 'plane' || !anchor.vertices || anchor.vertices.length < 3) return null;
  const position = toVec3(anchor.position);
  const rotateVector = createRotation(anchor.rotation);
  const boundary = anchor.vertices.map((vertex) =>
    addVectors(position, rotateVector(toVec3(vertex))),
  );
  return {
    id: anchor.anchorId,
    alignment: anchor.alignment === 'Vertical' ? 'vertical' : 'horizontal',
    origin: getMeanVector(boundary),
    normal: rotateVector(UP),
    boundary,
  };
}
