/** What to buy for a room, and the text for those amounts. */
import { getSum } from '@/domain/geometry/scalar';
import { formatDecimal } from '@/domain/units/formatting';
import { createTextQuantity, type Quantity } from '@/domain/units/quantity';
import { MM_PER_FOOT, MM_PER_METRE } from '@/domain/units/units';
import type { RoomPlan } from './roomPlan';
import { getWallLengthsMm } from './walls';

const LITRES_PER_US_GALLON = 3.785411784;
const MM2_PER_M2 = MM_PER_METRE ** 2;

/** Multiplies a paint coverage in m² per litre into ft² per US gallon. */
export const IMPERIAL_COVERAGE_FACTOR = (MM2_PER_M2 / MM_PER_FOOT ** 2) * LITRES_PER_US_GALLON;

type WallQuantities = {
  grossAreaMm2: number;
  netAreaMm2: number;
  paintLitres: number;
  volumeMm3: number;
};

export type RoomQuantities = {
  perimeterMm: number;
  flooringMm2: number;
  skirtingMm: number;
  /** Null without a ceiling height. */
  walls: WallQuantities | null;
};

function computeWallQuantities(
  plan: RoomPlan,
  perimeterMm: number,
  ceilingMm: number,
): WallQuantities {
  const { paintCoatCount, paintCoverageM2PerLitre } = plan.assumptions;
  const grossAreaMm2 = perimeterMm * ceilingMm;
  const openingAreaMm2 = getSum(plan.openings.map(({ widthMm, heightMm }) => widthMm * heightMm));
  const netAreaMm2 = Math.max(0, grossAreaMm2 - openingAreaMm2);
  return {
    grossAreaMm2,
    netAreaMm2,
    paintLitres: (netAreaMm2 * paintCoatCount) / (paintCoverageM2PerLitre * MM2_PER_M2),
    volumeMm3: plan.floorAreaMm2 * ceilingMm,
  };
}

export function computeQuantities(plan: RoomPlan): RoomQuantities {
  const perimeterMm = getSum(getWallLengthsMm(plan.corners));
  // A window that reaches the floor interrupts the skirting as a door does.
  const gapsMm = plan.openings.filter(({ sillMm }) => sillMm === 0).map(({ widthMm }) => widthMm);
  return {
    perimeterMm,
    flooringMm2: (plan.floorAreaMm2 * (100 + plan.assumptions.flooringExtraPercent)) / 100,
    skirtingMm: Math.max(0, perimeterMm - getSum(gapsMm)),
    walls:
      plan.ceilingMm === null ? null : computeWallQuantities(plan, perimeterMm, plan.ceilingMm),
  };
}

export function createPaintQuantity(paintLitres: number): Quantity {
  return createTextQuantity(
    `${formatDecimal(paintLitres, 1)} L`,
    `${formatDecimal(paintLitres / LITRES_PER_US_GALLON, 1)} gal`,
  );
}

export function createVolumeQuantity(volumeMm3: number): Quantity {
  return createTextQuantity(
    `${formatDecimal(volumeMm3 / MM_PER_METRE ** 3, 1)} m³`,
    `${formatDecimal(volumeMm3 / MM_PER_FOOT ** 3, 0)} ft³`,
  );
}
