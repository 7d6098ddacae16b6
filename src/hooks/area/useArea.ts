import { useMemo } from 'react';
import type { ArFrame } from '@/domain/ar/arTypes';
import { projectPoint } from '@/domain/ar/camera';
import { hasLowAccuracy } from '@/domain/ar/placedPoints';
import { getSegmentLengthsMm } from '@/domain/ar/uncertainty';
import {
  createAreaValues,
  findShapeError,
  isOnFirstCorner,
  projectCorners,
  SHAPE_ERROR_MESSAGES,
} from '@/domain/area/area';
import { buildOpenAreaScene, buildPlacedAreaScene } from '@/domain/area/areaScene';
import { assignShapePlane } from '@/domain/area/shapePlane';
import { MAX_POLYGON_CORNER_COUNT, MIN_POLYGON_CORNER_COUNT } from '@/domain/geometry/polygon';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import type { OverlayScene } from '@/domain/overlay/overlayScene';
import type { ScreenPoint } from '@/domain/overlay/screenOverlay';
import { createWallGuides } from '@/domain/wall/definedWall';
import { useArNotice } from '@/hooks/ar/useArNotice';
import { useArSave, type ArSave } from '@/hooks/ar/useArSave';
import { useArSession, type ArSession } from '@/hooks/ar/useArSession';
import { usePlacement, type PlacementControls } from '@/hooks/ar/usePlacement';
import { usePlacementAction } from '@/hooks/ar/usePlacementAction';
import type { SnappedAim } from '@/hooks/ar/useSnappedAim';
import { useServices } from '@/hooks/useServices';
import { NO_WALL_MESSAGE, useWallSetup, type WallSetup } from '@/hooks/wall/useWallSetup';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { createPreviewResolver } from './previewResolver';
import { useCornerAim } from './useCornerAim';

export type AreaTool = {
  session: ArSession;
  placement: PlacementControls;
  wallSetup: WallSetup;
  aim: SnappedAim;
  save: ArSave;
  /** Null until the shape is closed. */
  values: MeasurementValues | null;
  sideLengthsMm: number[];
  canClose: boolean;
  closeShape: () => void;
  /** Closes the shape when `point` is on its first corner. */
  tapScreen: (point: ScreenPoint) => void;
  pressMainButton: () => void;
  /** The values that the open shape would have with a last corner under the reticle. */
  getPreview: (frame: ArFrame) => MeasurementValues | null;
  buildScene: (frame: ArFrame) => OverlayScene;
  instruction: string;
  warning: string | null;
};

function getInstruction({ points, isClosed }: PlacementControls, hasWall: boolean): string {
  if (isClosed) return 'Save it, or start a new one';
  if (points.length === 0)
    return hasWall ? 'Wall set. Add the first corner' : 'Aim at a corner and add a point';
  if (points.length < MIN_POLYGON_CORNER_COUNT) return 'Add the next corner';
  return points.length < MAX_POLYGON_CORNER_COUNT
    ? 'Add a corner, or tap the first to finish'
    : SHAPE_ERROR_MESSAGES.too_many_corners;
}

export function useArea(): AreaTool {
  const session = useArSession();
  const { tracker, hasLidar } = session;
  const { haptics } = useServices();
  const placement = usePlacement(session);
  const { points, isClosed, isStale } = placement;
  const wallSetup = useWallSetup(session);
  const { wall } = wallSetup;
  const [notice, showNotice] = useArNotice();

  const values = useMemo(
    () => (isClosed ? createAreaValues(points, hasLidar) : null),
    [points, isClosed, hasLidar],
  );
  const planarCorners = useMemo(() => projectCorners(points), [points]);
  const placedScene = useMemo(() => {
    const positions = isStale ? [] : planarCorners.map(({ position }) => position);
    return buildPlacedAreaScene(positions, values?.areaMm2 ?? null);
  }, [planarCorners, isStale, values]);
  const corners = isStale ? [] : points;
  const aim = useCornerAim(session, {
    corners,
    cornerPositions: placedScene.points,
    wall,
    isAiming: !isClosed && wallSetup.step === null,
  });
  const sideLengthsMm = values?.valuesMm ?? getSegmentLengthsMm(planarCorners);
  const getPreview = createPreviewResolver(corners, aim, hasLidar);

  function buildScene(frame: ArFrame): OverlayScene {
    if (isClosed) return placedScene;
    const previewCorners = getPreview(frame)?.points ?? null;
    const scene = buildOpenAreaScene(placedScene, aim.getTarget(frame), previewCorners);
    return wall ? { ...scene, segments: [...createWallGuides(wall), ...scene.segments] } : scene;
  }

  function closeShape(): void {
    const error = findShapeError(points, { isClosed: true });
    if (error) return showNotice(SHAPE_ERROR_MESSAGES[error]);
    haptics.play('success');
    placement.changePlacement({ points, isClosed: true });
  }

  function tapScreen({ x, y }: ScreenPoint): void {
    const frame = tracker.getFrame();
    if (isClosed || corners.length === 0 || !frame) return;
    const first = projectPoint(corners[0].position, frame.camera);
    if (first && Math.hypot(first.x - x, first.y - y) <= MIN_TOUCH_SIZE) closeShape();
  }

  const pressMainButton = usePlacementAction(async () => {
    if (wallSetup.step) return wallSetup.step.addPoint();
    if (isClosed) return placement.clear();
    const point = await aim.measurePoint();
    const frame = tracker.getFrame();
    if (!point || !frame)
      return showNotice(points.length > 0 ? SHAPE_ERROR_MESSAGES.off_plane : NO_WALL_MESSAGE);
    if (isOnFirstCorner(point.position, points, frame.camera.position)) return closeShape();
    const newCorners = assignShapePlane([...points, point], frame.planes);
    const error = findShapeError(newCorners, { isClosed: false });
    if (error) showNotice(SHAPE_ERROR_MESSAGES[error]);
    else placement.changePlacement({ points: newCorners, isClosed: false });
  });

  return {
    session,
    placement,
    wallSetup,
    aim,
    values,
    sideLengthsMm,
    closeShape,
    tapScreen,
    pressMainButton,
    getPreview,
    buildScene,
    canClose: !isClosed && points.length >= MIN_POLYGON_CORNER_COUNT,
    save: useArSave({ session, values, buildScene, onSaved: placement.reset }),
    instruction: getInstruction(placement, wall !== null),
    warning: notice ?? (hasLowAccuracy(sideLengthsMm) ? 'Low accuracy' : null),
  };
}
