import type { DisplayMetrics } from '@/services/deviceServices';

export const DISPLAY_PRESETS = {
  iPhone: { platform: 'ios', modelId: 'iPhone14,2', pixelsPerPoint: 3, longAxisPixelCount: 2532 },
  zoomedIPhone: {
    platform: 'ios',
    modelId: 'iPhone14,2',
    pixelsPerPoint: 3.75,
    longAxisPixelCount: 2532,
  },
  android: {
    platform: 'android',
    xDpi: 511.277,
    yDpi: 511.277,
    densityDpi: 560,
    pixelsPerPoint: 3.5,
    longAxisPixelCount: 3120,
  },
  androidWithWrongDpi: {
    platform: 'android',
    xDpi: 4.031,
    yDpi: 4.031,
    densityDpi: 480,
    pixelsPerPoint: 3,
    longAxisPixelCount: 2400,
  },
} satisfies Record<string, DisplayMetrics>;
