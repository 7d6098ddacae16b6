import { listRulerTicks } from '@/domain/ruler/rulerTicks';

test.each([
  ['metric', 21.5, 22, 10],
  ['imperial', 52, 33, 25.4],
] as const)('labels the whole units of a %s scale', (unit, lengthMm, tickCount, unitMm) => {
  const ticks = listRulerTicks(lengthMm, unit);

  expect(ticks).toHaveLength(tickCount);
  expect(ticks.filter(({ label }) => label !== null)).toMatchObject([
    { label: '0', positionMm: 0 },
    { label: '1', positionMm: expect.closeTo(unitMm) },
    { label: '2', positionMm: expect.closeTo(2 * unitMm) },
  ]);
});
