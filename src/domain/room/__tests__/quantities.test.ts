import { stepAssumption } from '@/domain/room/assumptionSteps';
import { createRoomValues } from '@/domain/room/createRoom';
import { describeQuantities, formatCoverage } from '@/domain/room/describeQuantities';
import { describeRoom } from '@/domain/room/describeRoom';
import { computeQuantities } from '@/domain/room/quantities';
import { formatQuantity } from '@/domain/units/quantity';
import { LIVING_ROOM_PLAN } from '@dev/testing/sampleRooms';

const METRIC = { unit: 'metric', precision: 2 } as const;

function getValueTexts(plan, format) {
  return describeQuantities(plan, format).map(({ valueText }) => valueText);
}

test('the L-shaped room with a door and two windows needs the expected amounts', () => {
  expect(computeQuantities(LIVING_ROOM_PLAN)).toEqual({
    perimeterMm: 18_000,
    flooringMm2: 18_700_000,
    skirtingMm: 17_100,
    walls: {
      grossAreaMm2: 43_200_000,
      netAreaMm2: 39_000_000,
      paintLitres: 7.8,
      volumeMm3: 40.8e9,
    },
  });
});

test('imperial quantities are in square feet and US gallons', () => {
  expect(getValueTexts(LIVING_ROOM_PLAN, { unit: 'imperial', precision: 0 })).toEqual([
    '420 ft²',
    '2.1 gal',
    '201 ft²',
    '56′ 1 1/4″',
    '1441 ft³',
  ]);
});

test('without a ceiling height, only the floor quantities are known', () => {
  expect(getValueTexts({ ...LIVING_ROOM_PLAN, ceilingMm: null }, METRIC)).toEqual([
    null,
    null,
    '18.70 m²',
    '17.10 m',
    null,
  ]);
});

test('the assumptions change the paint and the flooring', () => {
  const assumptions = { paintCoatCount: 3, paintCoverageM2PerLitre: 13, flooringExtraPercent: 0 };

  expect(getValueTexts({ ...LIVING_ROOM_PLAN, assumptions }, METRIC).slice(1, 3)).toEqual([
    '9.0 L',
    '17.00 m²',
  ]);
});

test('imperial coverage steps to round numbers', () => {
  const first = stepAssumption('paintCoverageM2PerLitre', 10, -1, 'imperial')!;
  const second = stepAssumption('paintCoverageM2PerLitre', first, -1, 'imperial')!;

  expect([first, second].map((value) => formatCoverage(value, 'imperial'))).toEqual([
    '400 ft² per gallon',
    '375 ft² per gallon',
  ]);
});

test('the coat count cannot step below one', () => {
  expect(stepAssumption('paintCoatCount', 1, -1, 'metric')).toBeNull();
});

test('the description of a room lists its ceiling, openings and quantities', () => {
  const { rows } = describeRoom(LIVING_ROOM_PLAN, createRoomValues('room', LIVING_ROOM_PLAN));

  expect(
    Object.fromEntries(
      rows.map(({ label, quantity }) => [label, formatQuantity(quantity, METRIC)]),
    ),
  ).toMatchObject({
    Ceiling: '2.40 m',
    'Door 1, on wall 5': '90.0 cm × 2.00 m',
    'Window 2, on wall 1': '1.20 m × 1.00 m',
    'Net wall area': '39.00 m²',
    Paint: '7.8 L',
    Volume: '40.8 m³',
  });
});
