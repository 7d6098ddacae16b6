import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { TorchCapabilities } from '@/services/deviceServices';

const NO_TORCH: TorchCapabilities = {
  hasTorch: false,
  hasBrightnessLevels: false,
  isAvailableDuringAr: false,
  needsCameraPermission: false,
};

/** Null until the phone has answered. */
export function useTorchCapabilities(): TorchCapabilities | null {
  const { torch } = useServices();
  const [capabilities, setCapabilities] = useState<TorchCapabilities | null>(null);
  useEffect(() => {
    torch.getCapabilities().then(setCapabilities, () => setCapabilities(NO_TORCH));
  }, [torch]);
  return capabilities;
}
