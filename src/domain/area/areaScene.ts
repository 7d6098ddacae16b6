/** What the Area tool draws. */
import type { Vec3 } from '@/domain/geometry/vec3';
import type { OverlayScene, SceneReticle } from '@/domain/overlay/overlayScene';
import {
  createGuideSegment,
  createMeasuredSegment,
  createPlacedSegments,
} from '@/domain/overlay/pathScene';

/** The placed corners and sides. A shape is closed when it has `areaMm2`. */
export function buildPlacedAreaScene(corners: Vec3[], areaMm2: number | null): OverlayScene {
  const isClosed = areaMm2 !== null && corners.length > 0;
  return {
    points: corners,
    segments: createPlacedSegments(isClosed ? [...corners, corners[0]] : corners),
    polygons: isClosed ? [{ corners, style: 'area', label: { kind: 'area', areaMm2 } }] : [],
    reticle: 'hidden',
  };
}

/** Adds the side that follows `target`, and the fill of `previewCorners` with its closing side. */
export function buildOpenAreaScene(
  placedScene: OverlayScene,
  target: SceneReticle | null,
  previewCorners: Vec3[] | null,
): OverlayScene {
  const segments = [...placedScene.segments];
  const lastCorner = placedScene.points.at(-1);
  if (previewCorners) {
    const start = previewCorners[previewCorners.length - 1];
    segments.push(createGuideSegment(start, previewCorners[0]));
  }
  if (lastCorner && target)
    segments.push(createMeasuredSegment(lastCorner, target.position, 'live'));
  return {
    points: placedScene.points,
    segments,
    polygons: previewCorners ? [{ corners: previewCorners, style: 'area', label: null }] : [],
    reticle: target ?? 'searching',
  };
}
