/** Replaces `@modules/device-hardware` in the adapter tests. */
import { createEmitter } from '@/services/emitter';

export const torchUnavailableEvents = createEmitter();

export const deviceHardware = {
  getArAvailability: jest.fn(async () => 'supported'),
  hasLidar: jest.fn(async () => false),
  getDisplayMetrics: jest.fn(),
  getTorchInfo: jest.fn(async () => ({ hasTorch: true, hasBrightnessLevels: true })),
  turnOnTorch: jest.fn(async () => undefined),
  turnOffTorch: jest.fn(async () => undefined),
  excludeDocumentsFromBackup: jest.fn(async () => undefined),
  addListener: (_eventName: string, listener: () => void) => ({
    remove: torchUnavailableEvents.subscribe(listener),
  }),
};
