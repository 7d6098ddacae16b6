/** Fakes of the accelerometer, the display and the torch. */
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type {
  DisplayMetrics,
  DisplayService,
  MotionService,
  TorchCapabilities,
  TorchFailure,
  TorchService,
  TorchViewProps,
} from '@/services/deviceServices';
import { createControl, type Control } from './control';
import {
  SAMPLE_INTERVAL_MS,
  sampleAccelerometer,
  type AccelerometerErrors,
  type PhoneAttitude,
} from './simulation/accelerometer';
import { DISPLAY_PRESETS } from './simulation/displayPresets';
import type { NoiseProfile } from './simulation/noiseProfiles';
import { createSeededRandom } from './simulation/random';

const WALKING_NOISE_MS2 = 0.8;

const TORCH_CAPABILITIES = {
  iPhone: {
    hasTorch: true,
    hasBrightnessLevels: true,
    isAvailableDuringAr: true,
    needsCameraPermission: true,
  },
  androidWithLevels: {
    hasTorch: true,
    hasBrightnessLevels: true,
    isAvailableDuringAr: false,
    needsCameraPermission: false,
  },
  androidSingleLevel: {
    hasTorch: true,
    hasBrightnessLevels: false,
    isAvailableDuringAr: false,
    needsCameraPermission: true,
  },
  none: {
    hasTorch: false,
    hasBrightnessLevels: false,
    isAvailableDuringAr: false,
    needsCameraPermission: false,
  },
} satisfies Record<string, TorchCapabilities>;

type FakeMotionService = MotionService & {
  attitude: Control<PhoneAttitude>;
  condition: Control<'resting' | 'walking' | 'unresponsive' | 'missing'>;
  subscriberCount: Control<number>;
};

/** `metrics` is null for a display that cannot be read. */
type FakeDisplayService = DisplayService & { metrics: Control<DisplayMetrics | null> };

type FakeTorchService = TorchService & {
  hardware: Control<keyof typeof TORCH_CAPABILITIES>;
  failure: Control<TorchFailure | null>;
  /** Zero while the torch is off. */
  brightness: Control<number>;
};

export type FakeSensorServices = {
  motion: FakeMotionService;
  display: FakeDisplayService;
  torch: FakeTorchService;
};

/** The phone starts face up on a table whose far end is 1.2° high. */
function createFakeMotionService(noise: Control<NoiseProfile>): FakeMotionService {
  const attitude = createControl<PhoneAttitude>({ support: 'flat', pitchDeg: 1.2, rollDeg: 0 });
  const condition: FakeMotionService['condition'] = createControl('resting');
  const subscriberCount = createControl(0);
  const random = createSeededRandom(1);

  function getErrors(): AccelerometerErrors {
    const { accelerometerMs2, accelerometerBiasDeg } = noise.get();
    return {
      noiseMs2: condition.get() === 'walking' ? WALKING_NOISE_MS2 : accelerometerMs2,
      biasDeg: { x: 0.6 * accelerometerBiasDeg, y: 0.8 * accelerometerBiasDeg },
    };
  }

  return {
    attitude,
    condition,
    subscriberCount,
    isAvailable: async () => condition.get() !== 'missing',
    subscribeToGravity(listener) {
      subscriberCount.set(subscriberCount.get() + 1);
      const timer = setInterval(() => {
        if (condition.get() === 'unresponsive' || condition.get() === 'missing') return;
        listener(sampleAccelerometer(attitude.get(), getErrors(), random));
      }, SAMPLE_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        subscriberCount.set(subscriberCount.get() - 1);
      };
    },
  };
}

function createFakeDisplayService(): FakeDisplayService {
  const metrics = createControl<DisplayMetrics | null>(DISPLAY_PRESETS.iPhone);
  return {
    metrics,
    getMetrics: async () =>
      metrics.get() ?? Promise.reject(new Error('display.metrics is set to null')),
  };
}

function createFakeTorchService(): FakeTorchService {
  const hardware: FakeTorchService['hardware'] = createControl('iPhone');
  const failure = createControl<TorchFailure | null>(null);
  const litBrightness = createControl(0);

  function TorchView({ brightness, onFailure }: TorchViewProps): null {
    const currentFailure = useSyncExternalStore(failure.subscribe, failure.get);
    const reportFailure = useEffectEvent(onFailure);
    useEffect(() => {
      if (currentFailure) return reportFailure(currentFailure);
      litBrightness.set(brightness);
      return () => litBrightness.set(0);
    }, [brightness, currentFailure]);
    return null;
  }

  return {
    hardware,
    failure,
    brightness: litBrightness,
    getCapabilities: async () => TORCH_CAPABILITIES[hardware.get()],
    TorchView,
  };
}

export function createFakeSensorServices(noise: Control<NoiseProfile>): FakeSensorServices {
  return {
    motion: createFakeMotionService(noise),
    display: createFakeDisplayService(),
    torch: createFakeTorchService(),
  };
}
