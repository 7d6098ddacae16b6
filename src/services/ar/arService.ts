/** World tracking through the camera. */
import type { ComponentType, Ref } from 'react';
import type { CameraPose, SurfaceHit, TrackedPlane, TrackingState } from '@/domain/ar/arTypes';
import type { DepthSupport } from '@/domain/entitlement/access';
import type { ScreenPoint, ScreenSize } from '@/domain/overlay/screenOverlay';

export type ArSupport = { hasAr: boolean; depth: Exclude<DepthSupport, 'hits'> };

export interface ArSessionListener {
  /** The session started again with a new origin; earlier coordinates no longer apply. */
  onOriginReset(): void;
  onTrackingChange(tracking: TrackingState): void;
  /** Called for every camera frame while tracking is normal. */
  onCameraPose(pose: CameraPose): void;
  onPlaneChange(plane: TrackedPlane): void;
  onPlaneRemove(planeId: string): void;
}

/** Every call settles: it rejects when the session does not answer in time. */
export interface ArSessionHandle {
  /** Hits along the ray through `point`, which is in layout points. The order is unspecified. */
  hitTest(point: ScreenPoint): Promise<SurfaceHit[]>;
  /** The focal length, in layout points, of the camera image that fills `viewport`. */
  measureFocalLength(viewport: ScreenSize): Promise<number>;
  /** Resolves with the URI of a temporary PNG or JPEG file of the camera image alone. */
  captureScreenshot(): Promise<string>;
  /** Needs `isMeshEnabled`. */
  getMeshTriangleCount(): Promise<number>;
  /**
   * Needs `isMeshEnabled`. Resolves with the URI of a temporary file in the RVWM layout, which
   * the caller deletes.
   */
  captureMeshSnapshot(): Promise<string>;
}

export type ArCameraViewProps = {
  ref: Ref<ArSessionHandle>;
  listener: ArSessionListener;
  isMeshEnabled: boolean;
};

export interface ArService {
  checkSupport(): Promise<ArSupport>;
  /** Fills its parent and runs a session while mounted. Mount at most one. */
  CameraView: ComponentType<ArCameraViewProps>;
}
