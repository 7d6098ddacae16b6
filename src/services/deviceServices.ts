/** Interfaces to the phone's hardware and system state. */
import type { ComponentType } from 'react';
import type { Vec3 } from '@/domain/geometry/vec3';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getCameraStatus(): Promise<PermissionStatus>;
  requestCamera(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface MotionService {
  isAvailable(): Promise<boolean>;
  /** Delivers gravity in g at about 60 Hz: (0, 0, −1) face up, (0, −1, 0) in portrait. */
  subscribeToGravity(listener: (gravity: Vec3) => void): Unsubscribe;
}

export type TorchCapabilities = {
  hasTorch: boolean;
  hasBrightnessLevels: boolean;
  /** Whether the torch can be lit while an AR session holds the camera. */
  isAvailableDuringAr: boolean;
  /** Whether `TorchView` needs the camera permission outside an AR session. */
  needsCameraPermission: boolean;
};

export type TorchFailure = 'busy' | 'overheated';

export type TorchViewProps = {
  /** Above 0 and at most 1. */
  brightness: number;
  isArSessionActive: boolean;
  onFailure: (failure: TorchFailure) => void;
};

export interface TorchService {
  getCapabilities(): Promise<TorchCapabilities>;
  /** Invisible. The torch is lit while this is mounted. */
  TorchView: ComponentType<TorchViewProps>;
}

/** What the system reports about the display. The ruler decides how far to trust it. */
export type DisplayMetrics = {
  /** Physical pixels per layout point. */
  pixelsPerPoint: number;
  /** Physical pixels along the display's long axis. */
  longAxisPixelCount: number;
} & (
  | { platform: 'ios'; modelId: string | null }
  | { platform: 'android'; xDpi: number; yDpi: number; densityDpi: number }
);

export interface DisplayService {
  getMetrics(): Promise<DisplayMetrics>;
}

export type HapticEffect = 'press' | 'tick' | 'success' | 'warning';

export interface HapticsService {
  play(effect: HapticEffect): void;
}

export interface NetworkService {
  isConnected(): Promise<boolean>;
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}
