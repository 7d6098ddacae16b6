import { createUprightReading } from '@/domain/level/levelReading';
import { createTickDetector } from '@/domain/level/levelTick';

function countTicks(anglesDeg: number[]) {
  return anglesDeg.map((angleDeg) => createUprightReading(0, angleDeg)).filter(createTickDetector())
    .length;
}

test('ticks once while the reading hovers at the limit', () => {
  expect(countTicks([0.7, 0.5, 0.6, 0.5])).toBe(1);
});

test('ticks again after the reading exceeds 0.8°', () => {
  expect(countTicks([0.5, -0.9, -0.5])).toBe(2);
});
