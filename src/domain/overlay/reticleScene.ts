import type { OverlayScene, SceneReticle } from './overlayScene';

/** A scene with nothing but the reticle, which searches while `target` is null. */
export function buildReticleScene(target: SceneReticle | null): OverlayScene {
  return { points: [], segments: [], polygons: [], reticle: target ?? 'searching' };
}
