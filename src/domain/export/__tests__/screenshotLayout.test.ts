import * as fc from 'fast-check';
import type { ScreenOverlay, ScreenPoint } from '@/domain/overlay/screenOverlay';
import type { UnitFormat } from '@/domain/units/units';
import { DESK_OVERLAY } from '@dev/testing/sampleLibrary';
import { getPreferredHeight, layOutScreenshot, layOutThumbnail } from '../screenshotLayout';

const METRIC: UnitFormat = { unit: 'metric', precision: 2 };
const CARD_SIZE = { width: 390, height: 300 };

function createOverlay(start: ScreenPoint, end: ScreenPoint): ScreenOverlay {
  const segments = [{ ...DESK_OVERLAY.segments[0], start, end }];
  return { ...DESK_OVERLAY, points: [start, end], segments };
}

test('crops a portrait screenshot around its geometry', () => {
  const { imageRect } = layOutScreenshot(DESK_OVERLAY, CARD_SIZE, METRIC);

  expect(imageRect).toEqual({ x: 0, y: -275, width: 390, height: 844 });
});

test('labels the geometry in the current unit', () => {
  const { shapes } = layOutScreenshot(DESK_OVERLAY, CARD_SIZE, { unit: 'imperial', precision: 2 });

  expect(shapes.labels.map(({ text }) => text)).toEqual(['3′ 3 3/8″']);
});

test('keeps both ends of any segment in view at any size', () => {
  const pointArbitrary = fc.record({ x: fc.nat(390), y: fc.nat(844) });
  const lengthArbitrary = fc.integer({ min: 100, max: 900 });
  const sizeArbitrary = fc.record({ width: lengthArbitrary, height: lengthArbitrary });
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, sizeArbitrary, (start, end, size) => {
      const { imageRect } = layOutScreenshot(createOverlay(start, end), size, METRIC);

      for (const point of [start, end]) {
        const x = imageRect.x + (point.x * imageRect.width) / 390;
        const y = imageRect.y + (point.y * imageRect.height) / 844;
        expect(Math.min(x, y, size.width - x, size.height - y)).toBeGreaterThan(-1e-6);
      }
    }),
  );
});

test('fills a thumbnail even when that cuts off tall geometry', () => {
  const overlay = createOverlay({ x: 195, y: 50 }, { x: 195, y: 800 });

  const { imageRect } = layOutThumbnail(overlay, { width: 78, height: 78 }, METRIC);

  expect(imageRect).toMatchObject({ x: 0, width: 78 });
});

test('prefers a landscape picture for flat geometry and a portrait one for tall geometry', () => {
  const tallOverlay = createOverlay({ x: 195, y: 50 }, { x: 195, y: 800 });

  expect([DESK_OVERLAY, tallOverlay].map((item) => getPreferredHeight(item, 400))).toEqual([
    300, 500,
  ]);
});
