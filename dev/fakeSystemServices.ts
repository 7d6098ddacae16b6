/** Fakes of the camera permission, haptics and the network state. */
import type {
  HapticEffect,
  HapticsService,
  NetworkService,
  PermissionService,
  PermissionStatus,
} from '@/services/deviceServices';
import { createControl, type Control } from './control';

export type FakePermissionService = PermissionService & {
  cameraStatus: Control<PermissionStatus>;
  /** What the user answers to the system prompt. */
  promptAnswer: Control<PermissionStatus>;
  settingsOpenCount: Control<number>;
};

export function createFakePermissionService(): FakePermissionService {
  const cameraStatus = createControl<PermissionStatus>('granted');
  const promptAnswer = createControl<PermissionStatus>('granted');
  const settingsOpenCount = createControl(0);
  return {
    cameraStatus,
    promptAnswer,
    settingsOpenCount,
    getCameraStatus: async () => cameraStatus.get(),
    async requestCamera() {
      if (cameraStatus.get() === 'undetermined') cameraStatus.set(promptAnswer.get());
      return cameraStatus.get();
    },
    openSettings: async () => settingsOpenCount.set(settingsOpenCount.get() + 1),
  };
}

export type FakeHapticsService = HapticsService & { playedEffects: HapticEffect[] };

export function createFakeHapticsService(): FakeHapticsService {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: (effect) => void playedEffects.push(effect) };
}

export type FakeNetworkService = NetworkService & { connection: Control<boolean> };

export function createFakeNetworkService(): FakeNetworkService {
  const connection = createControl(true);
  return {
    connection,
    isConnected: async () => connection.get(),
    subscribeToConnection: connection.subscribe,
  };
}
