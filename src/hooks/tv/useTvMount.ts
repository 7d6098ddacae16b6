/** Hanging the TV on a wall, dragging it, and drawing it. */
import { useEffect, useMemo, useState } from 'react';
import type { ArFrame, PlacedPoint } from '@/domain/ar/arTypes';
import { getScreenRay } from '@/domain/ar/camera';
import type { Plane } from '@/domain/geometry/plane';
import type { OverlayScene } from '@/domain/overlay/overlayScene';
import { buildReticleScene } from '@/domain/overlay/reticleScene';
import type { ScreenPoint } from '@/domain/overlay/screenOverlay';
import { TvDrag } from '@/domain/tv/tvDrag';
import {
  constrainMount,
  findAimedWall,
  findFloorY,
  toMount,
  toMountPoints,
  type TvMount,
} from '@/domain/tv/tvMount';
import { buildTvScene } from '@/domain/tv/tvScene';
import type { TvSize } from '@/domain/tv/tvSize';
import { createWallGuides, type DefinedWall } from '@/domain/wall/definedWall';
import type { ArSession } from '@/hooks/ar/useArSession';
import type { PlacementControls } from '@/hooks/ar/usePlacement';

type TvMountOptions = {
  session: ArSession;
  placement: PlacementControls;
  size: TvSize | null;
  definedWall: DefinedWall | null;
  /** The wall whose two points are its ends. */
  measuredWall: DefinedWall | null;
};

export type TvMountControls = {
  /** Null until the TV is placed, and after the session restarts. */
  mount: TvMount | null;
  /** Returns false when no wall is under the reticle. */
  placeTv: () => boolean;
  startDrag: (point: ScreenPoint) => void;
  moveDrag: (point: ScreenPoint) => void;
  finishDrag: () => void;
  buildScene: (frame: ArFrame) => OverlayScene;
};

export function useTvMount({
  session: { tracker },
  placement,
  size,
  definedWall,
  measuredWall,
}: TvMountOptions): TvMountControls {
  const { points, isStale } = placement;
  const [drag] = useState(() => new TvDrag());
  const mount = useMemo(() => (isStale ? null : toMount(points)), [points, isStale]);
  const placedScene = useMemo(
    () => mount && size && buildTvScene(mount, size, measuredWall),
    [mount, size, measuredWall],
  );

  // A gesture gets no end event when a session restart removes its view.
  useEffect(() => () => void drag.finish(), [drag, mount]);

  function resolveMount(plane: Plane, frame: ArFrame, tvSize: TvSize): TvMount {
    return constrainMount({ ...plane, floorY: findFloorY(frame) }, tvSize, measuredWall);
  }

  function storeMount(plane: Plane, measuredPoint: PlacedPoint): void {
    const frame = tracker.getFrame();
    if (!frame || !size) return;
    const mountPoints = toMountPoints(resolveMount(plane, frame, size), measuredPoint);
    placement.changePlacement({ points: mountPoints, isClosed: false });
  }

  function buildScene(frame: ArFrame): OverlayScene {
    const draggedMount = drag.getMount();
    if (placedScene && !draggedMount) return placedScene;
    const plane = draggedMount ?? findAimedWall(frame, definedWall);
    if (plane && size) return buildTvScene(resolveMount(plane, frame, size), size, measuredWall);
    const reticle = plane && { position: plane.origin, normal: plane.normal, isSnapped: false };
    const segments = definedWall ? createWallGuides(definedWall) : [];
    return { ...buildReticleScene(reticle), segments };
  }

  return {
    mount,
    buildScene,
    placeTv() {
      const frame = tracker.getFrame();
      const wall = frame && findAimedWall(frame, definedWall);
      const point = wall && tracker.measurePointOnPlane(wall);
      if (point) storeMount({ ...wall, origin: point.position }, point);
      return point !== null;
    },
    startDrag(point) {
      const frame = tracker.getFrame();
      if (frame && mount) drag.start(mount, getScreenRay(point, frame.camera));
    },
    moveDrag(point) {
      const frame = tracker.getFrame();
      if (frame) drag.move(getScreenRay(point, frame.camera));
    },
    finishDrag() {
      const draggedMount = drag.finish();
      if (draggedMount && mount) storeMount(draggedMount, points[0]);
    },
  };
}
