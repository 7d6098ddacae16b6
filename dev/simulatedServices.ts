/** Assembles every fake into the services of one simulated phone. */
import type { ComponentType } from 'react';
import type { GlCaptureService } from '@/services/glCaptureService';
import { createControl, type Control } from './control';
import { createFakeArService, type FakeArService, type RoomViewProps } from './fakeArService';
import { createFakeExportServices, type FakeExportServices } from './fakeExportServices';
import { createFakeGlCaptureService } from './fakeGlCaptureService';
import { createFakePurchaseService, type FakePurchaseService } from './fakePurchaseService';
import { createFakeSensorServices, type FakeSensorServices } from './fakeSensorServices';
import {
  createFakeHapticsService,
  createFakeNetworkService,
  createFakePermissionService,
  type FakeHapticsService,
  type FakeNetworkService,
  type FakePermissionService,
} from './fakeSystemServices';
import { createArControls } from './simulation/arControls';
import { NOISE_PROFILES, type NoiseProfile } from './simulation/noiseProfiles';
import { createFakeFileStore, type FakeFileStore } from './storage/fakeFileStore';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './storage/fakeKeyValueStore';
import { createStorageFaults, type StorageFaults } from './storage/storageFaults';

export type SimulatedServices = FakeExportServices &
  FakeSensorServices & {
    ar: FakeArService;
    fileStore: FakeFileStore;
    glCapture: GlCaptureService;
    haptics: FakeHapticsService;
    keyValueStore: FakeKeyValueStore;
    network: FakeNetworkService;
    permissions: FakePermissionService;
    purchases: FakePurchaseService;
    noise: Control<NoiseProfile>;
    storageFaults: StorageFaults;
  };

type SimulationOptions = {
  RoomView: ComponentType<RoomViewProps>;
  entries?: Map<string, string>;
  files?: Map<string, Uint8Array>;
};

/** The phone starts without noise, with LiDAR, the camera permission, a connection and no PRO. */
export function createSimulatedServices({
  RoomView,
  entries,
  files,
}: SimulationOptions): SimulatedServices {
  const noise = createControl<NoiseProfile>(NOISE_PROFILES.none);
  const network = createFakeNetworkService();
  const storageFaults = createStorageFaults();
  const fileStore = createFakeFileStore(storageFaults, files);
  return {
    ...createFakeExportServices(fileStore),
    ...createFakeSensorServices(noise),
    ar: createFakeArService(createArControls(noise), fileStore, RoomView),
    fileStore,
    glCapture: createFakeGlCaptureService(fileStore),
    haptics: createFakeHapticsService(),
    keyValueStore: createFakeKeyValueStore(storageFaults, entries),
    network,
    permissions: createFakePermissionService(),
    purchases: createFakePurchaseService(network.connection),
    noise,
    storageFaults,
  };
}
