/** What an AR session observes. Positions are metres in session coordinates. */
import type { Plane } from '@/domain/geometry/plane';
import type { Vec3 } from '@/domain/geometry/vec3';
import type { ScreenSize } from '@/domain/overlay/screenOverlay';

export type CameraPose = { position: Vec3; forward: Vec3; up: Vec3 };

export type HitSource = 'plane' | 'depth' | 'feature';

export type SurfaceHit = {
  position: Vec3;
  source: HitSource;
  /** Known only for a hit on a plane. */
  normal: Vec3 | null;
};

export type HitSample = { timeMs: number; position: Vec3; cameraPosition: Vec3; source: HitSource };

export type TrackedPlane = Plane & {
  id: string;
  alignment: 'horizontal' | 'vertical';
  /** The outline of the observed region, which can be smaller than the real surface. */
  boundary: Vec3[];
};

export type TrackingState = {
  quality: 'unavailable' | 'limited' | 'normal';
  reason: 'none' | 'excessiveMotion' | 'insufficientFeatures' | 'insufficientLight';
};

/** A point that the user placed. */
export type PlacedPoint = {
  position: Vec3;
  /** Radius around `position` that contains the true point nine times in ten. */
  uncertaintyMm: number;
  /** The normal of the surface under the point, when that is known. */
  normal: Vec3 | null;
  isSnapped: boolean;
  /** Points are comparable only within one coordinate system. */
  originId: number;
  placedAtMs: number;
};

export type ArCamera = CameraPose & {
  right: Vec3;
  /** In layout points, like `viewport`. */
  focalLength: number;
  viewport: ScreenSize;
};

/** The surface point under the reticle. */
export type AimTarget = SurfaceHit;

/** Everything that is known at one camera frame. */
export type ArFrame = { camera: ArCamera; aim: AimTarget | null; planes: TrackedPlane[] };
