import { useState } from 'react';
import { useCameraPermission, type CameraPermission } from '@/hooks/useCameraPermission';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import type { TorchFailure } from '@/services/deviceServices';
import { useTorchCapabilities } from './useTorchCapabilities';

export type LightSource = 'torch' | 'screen';

export type Flashlight = {
  source: LightSource;
  /** Why the selected source cannot be switched on. */
  blocker: 'checking' | 'permission' | null;
  hasTorch: boolean;
  isLit: boolean;
  isDimmable: boolean;
  brightness: number;
  failure: TorchFailure | null;
  permission: CameraPermission;
  selectSource: (source: LightSource) => void;
  setBrightness: (brightness: number) => void;
  toggleLight: () => void;
  handleFailure: (failure: TorchFailure) => void;
};

export function useFlashlight(): Flashlight {
  const capabilities = useTorchCapabilities();
  const permission = useCameraPermission();
  const isVisible = useIsScreenVisible();
  const [selectedSource, setSelectedSource] = useState<LightSource>('torch');
  const [isSwitchedOn, setIsSwitchedOn] = useState(false);
  const [brightness, setBrightness] = useState(1);
  const [failure, setFailure] = useState<TorchFailure | null>(null);
  const hasTorch = capabilities?.hasTorch !== false;
  const source = hasTorch ? selectedSource : 'screen';
  const isDimmable = source === 'screen' || capabilities?.hasBrightnessLevels === true;

  function getBlocker(): Flashlight['blocker'] {
    if (source === 'screen') return null;
    if (!capabilities || permission.status === 'checking') return 'checking';
    const lacksPermission = capabilities.needsCameraPermission && permission.status !== 'granted';
    return lacksPermission ? 'permission' : null;
  }

  const blocker = getBlocker();
  return {
    source,
    blocker,
    hasTorch,
    isLit: isSwitchedOn && isVisible && blocker === null,
    isDimmable,
    brightness: isDimmable ? brightness : 1,
    failure,
    permission,
    setBrightness,
    selectSource(nextSource) {
      setFailure(null);
      setSelectedSource(nextSource);
    },
    toggleLight() {
      setFailure(null);
      setIsSwitchedOn(!isSwitchedOn);
    },
    handleFailure(nextFailure) {
      setFailure(nextFailure);
      setIsSwitchedOn(false);
    },
  };
}
