/** Pan and zoom of a plan. Labels keep their size, so zooming in makes room for more of them. */
import { useMemo, useState } from 'react';
import { applyPan, applyPinch, INITIAL_ZOOM } from '@/domain/geometry/zoom';
import type { ScreenPoint, ScreenSize } from '@/domain/overlay/screenOverlay';
import { drawPlan, drawPlanToFit } from '@/domain/room/drawing/drawPlan';
import type { PlanDrawing } from '@/domain/room/drawing/planDrawing';
import {
  getLayoutZoom,
  getPlanViewport,
  MAX_ZOOM,
  type PlanViewport,
} from '@/domain/room/drawing/planViewport';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { useUnitFormat } from '@/hooks/storeHooks';
import { SPACING_SCALE } from '@/theme/tokens';

const PADDING = SPACING_SCALE.md;

type PlanViewportControls = {
  drawing: PlanDrawing;
  viewport: PlanViewport;
  zoom: number;
  changePan: (change: ScreenPoint) => void;
  /** `focus` defaults to the centre of the canvas. */
  changeZoom: (factor: number, focus?: ScreenPoint) => void;
};

export function usePlanViewport(plan: RoomPlan, size: ScreenSize): PlanViewportControls {
  const format = useUnitFormat();
  // Relative to the fitted drawing, so it stays valid when the plan is edited.
  const [panZoom, setPanZoom] = useState(INITIAL_ZOOM);
  const layoutZoom = getLayoutZoom(panZoom.scale);
  const options = useMemo(() => ({ annotation: { format, medium: 'screen' } }) as const, [format]);
  const fittedDrawing = useMemo(() => {
    const innerSize = { width: size.width - 2 * PADDING, height: size.height - 2 * PADDING };
    return drawPlanToFit(plan, innerSize, options);
  }, [plan, size, options]);
  const drawing = useMemo(
    () =>
      layoutZoom === 1
        ? fittedDrawing
        : drawPlan(plan, fittedDrawing.mmPerPoint / layoutZoom, options),
    [plan, options, fittedDrawing, layoutZoom],
  );

  return {
    drawing,
    viewport: getPlanViewport(fittedDrawing, panZoom),
    zoom: panZoom.scale,
    changePan: (change) => setPanZoom((current) => applyPan(current, change, size)),
    changeZoom: (factor, focus = { x: size.width / 2, y: size.height / 2 }) =>
      setPanZoom((current) => applyPinch(current, factor, focus, size, MAX_ZOOM)),
  };
}
