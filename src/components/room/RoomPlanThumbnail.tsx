import { useMemo, type ReactElement } from 'react';
import { drawPlanToFit } from '@/domain/room/drawing/drawPlan';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { PlanGraphic } from './PlanGraphic';

const OUTLINE_FRACTION = 0.72;

type Props = { plan: RoomPlan; size: number };

/** The outline without labels, centred in a transparent square of `size` points. */
export function RoomPlanThumbnail({ plan, size }: Props): ReactElement {
  const drawing = useMemo(() => {
    const outlineSize = size * OUTLINE_FRACTION;
    return drawPlanToFit(plan, { width: outlineSize, height: outlineSize }, {});
  }, [plan, size]);
  return <PlanGraphic drawing={drawing} size={{ width: size, height: size }} />;
}
