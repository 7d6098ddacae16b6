/** The walls, openings and quantities of a plan as one table of numbers. */
import { formatCsv } from '@/domain/export/csv';
import { getLeftOffsetMm, getOpeningNames } from '@/domain/room/openings';
import { computeQuantities } from '@/domain/room/quantities';
import type { RoomPlan } from '@/domain/room/roomPlan';
import { getWalls } from '@/domain/room/walls';
import { formatDecimal } from '@/domain/units/formatting';
import { MM_PER_METRE } from '@/domain/units/units';

const NUMBER_COLUMNS = [
  { key: 'wallNumber', heading: 'Wall', divisor: 1, decimalCount: 0 },
  { key: 'lengthMm', heading: 'Length (mm)', divisor: 1, decimalCount: 1 },
  { key: 'heightMm', heading: 'Height (mm)', divisor: 1, decimalCount: 1 },
  { key: 'leftOffsetMm', heading: 'From left corner (mm)', divisor: 1, decimalCount: 1 },
  { key: 'sillMm', heading: 'Above floor (mm)', divisor: 1, decimalCount: 1 },
  { key: 'areaMm2', heading: 'Area (m²)', divisor: MM_PER_METRE ** 2, decimalCount: 3 },
  { key: 'volumeMm3', heading: 'Volume (m³)', divisor: MM_PER_METRE ** 3, decimalCount: 3 },
  { key: 'paintLitres', heading: 'Paint (L)', divisor: 1, decimalCount: 2 },
] as const;

type TableRow = { item: string } & Partial<
  Record<(typeof NUMBER_COLUMNS)[number]['key'], number | null>
>;

function listRows(plan: RoomPlan): TableRow[] {
  const walls = getWalls(plan.corners);
  const openingNames = getOpeningNames(plan.openings);
  const quantities = computeQuantities(plan);
  return [
    {
      item: 'Room',
      lengthMm: quantities.perimeterMm,
      heightMm: plan.ceilingMm,
      areaMm2: plan.floorAreaMm2,
      volumeMm3: quantities.walls?.volumeMm3,
    },
    ...walls.map(({ lengthMm }, index) => ({
      item: `Wall ${index + 1}`,
      wallNumber: index + 1,
      lengthMm,
      heightMm: plan.ceilingMm,
      areaMm2: plan.ceilingMm && lengthMm * plan.ceilingMm,
    })),
    ...plan.openings.map((opening, index) => ({
      item: openingNames[index],
      wallNumber: opening.wallIndex + 1,
      lengthMm: opening.widthMm,
      heightMm: opening.heightMm,
      leftOffsetMm: getLeftOffsetMm(walls[opening.wallIndex], opening),
      sillMm: opening.sillMm,
      areaMm2: opening.widthMm * opening.heightMm,
    })),
    {
      item: 'Net wall area',
      areaMm2: quantities.walls?.netAreaMm2,
      paintLitres: quantities.walls?.paintLitres,
    },
    { item: 'Flooring', areaMm2: quantities.flooringMm2 },
    { item: 'Skirting', lengthMm: quantities.skirtingMm },
  ];
}

export function createPlanCsv(plan: RoomPlan, name: string): string {
  const rows = listRows(plan).map((row) => [
    name,
    row.item,
    ...NUMBER_COLUMNS.map(({ key, divisor, decimalCount }) => {
      const value = row[key] ?? null;
      return value === null ? null : Number(formatDecimal(value / divisor, decimalCount));
    }),
  ]);
  return formatCsv([['Name', 'Item', ...NUMBER_COLUMNS.map(({ heading }) => heading)], ...rows]);
}
