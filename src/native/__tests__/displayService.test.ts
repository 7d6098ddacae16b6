import { Platform } from 'react-native';
import { deviceHardware } from '@dev/testing/deviceHardwareMock';
import { displayService } from '../displayService';

jest.mock('@modules/device-hardware', () => jest.requireActual('@dev/testing/deviceHardwareMock'));
jest.mock('expo-device', () => ({ modelId: 'iPhone14,4' }));

const IPHONE_13_MINI = { pixelsPerPoint: 2.88, longAxisPixelCount: 2340 };
const PIXEL_6_PRO = {
  pixelsPerPoint: 3.5,
  longAxisPixelCount: 3120,
  xDpi: 515.154,
  yDpi: 511.277,
  densityDpi: 560,
};

test('reports the model on iOS, and the physical dpi on Android', async () => {
  deviceHardware.getDisplayMetrics.mockResolvedValue(
    Platform.select({ ios: IPHONE_13_MINI, android: PIXEL_6_PRO }),
  );

  expect(await displayService.getMetrics()).toEqual(
    Platform.select({
      ios: { platform: 'ios', modelId: 'iPhone14,4', ...IPHONE_13_MINI },
      android: { platform: 'android', ...PIXEL_6_PRO },
    }),
  );
});
