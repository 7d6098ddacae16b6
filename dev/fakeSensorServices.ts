/** Fakes of the accelerometer, the display and the torch. */
import type { Services } from '@/services/services';
import type { Control } from './control';
import type { NoiseProfile } from './simulation/noiseProfiles';

export type FakeSensorServices = Pick<Services, 'motion' | 'display' | 'torch'>;

export function createFakeSensorServices(_noise: Control<NoiseProfile>): FakeSensorServices {
  return {
    motion: { isAvailable: async () => false, subscribeToGravity: () => () => undefined },
    display: {
      getMetrics: async () => ({
        platform: 'ios',
        modelId: 'iPhone14,2',
        pixelsPerPoint: 3,
        longAxisPixelCount: 2532,
      }),
    },
    torch: {
      getCapabilities: async () => ({
        hasTorch: true,
        hasBrightnessLevels: true,
        isAvailableDuringAr: true,
        needsCameraPermission: true,
      }),
      TorchView: () => null,
    },
  };
}
