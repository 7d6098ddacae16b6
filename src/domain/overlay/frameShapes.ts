/** Everything that an AR screen draws over one camera frame. */
import type { ArCamera } from '@/domain/ar/arTypes';
import { projectPoint } from '@/domain/ar/camera';
import type { UnitFormat } from '@/domain/units/units';
import { FIXED_COLORS } from '@/theme/palettes';
import { projectReticleRing, projectScene, type OverlayScene } from './overlayScene';
import {
  buildOverlayShapes,
  createHaloedStroke,
  type OverlayShapes,
  type PathShape,
} from './overlayShapes';
import { createCirclePath, createPolygonPath } from './screenGeometry';
import type { ScreenRect, ScreenSize } from './screenOverlay';

const SEARCHING_RADIUS = 30;
// Labels keep this clear of the centre, so they never hide what the user aims at.
const AIM_CLEARANCE = 16;
// More labels than this hide the camera image. The panel lists every length.
const MAX_LIVE_LABEL_COUNT = 10;

export function buildSearchingReticle({ width, height }: ScreenSize): PathShape[] {
  const ring = createCirclePath({ x: width / 2, y: height / 2 }, SEARCHING_RADIUS);
  return createHaloedStroke(ring, {
    stroke: FIXED_COLORS.white,
    strokeWidth: 2,
    strokeDasharray: '4 9',
  });
}

function buildReticle(reticle: OverlayScene['reticle'], camera: ArCamera): PathShape[] {
  if (reticle === 'hidden') return [];
  if (reticle === 'searching') return buildSearchingReticle(camera.viewport);
  const center = projectPoint(reticle.position, camera);
  if (!center) return [];
  const color = reticle.isSnapped ? FIXED_COLORS.tape : FIXED_COLORS.white;
  return [
    ...createHaloedStroke(createPolygonPath(projectReticleRing(reticle, camera)), {
      stroke: color,
      strokeWidth: reticle.isSnapped ? 4 : 2.5,
    }),
    {
      d: createCirclePath(center, reticle.isSnapped ? 7 : 3.5),
      fill: color,
      stroke: FIXED_COLORS.overlayHalo,
      strokeWidth: 1.5,
    },
  ];
}

export function buildFrameShapes(
  scene: OverlayScene,
  camera: ArCamera,
  format: UnitFormat,
  labelBounds: ScreenRect,
): OverlayShapes {
  const { width, height } = camera.viewport;
  const aimRect = {
    x: width / 2 - AIM_CLEARANCE,
    y: height / 2 - AIM_CLEARANCE,
    width: 2 * AIM_CLEARANCE,
    height: 2 * AIM_CLEARANCE,
  };
  const { paths, labels } = buildOverlayShapes(projectScene(scene, camera), format, labelBounds, {
    obstacles: scene.reticle === 'hidden' ? [] : [aimRect],
    maxLabelCount: MAX_LIVE_LABEL_COUNT,
  });
  return { paths: [...paths, ...buildReticle(scene.reticle, camera)], labels };
}
