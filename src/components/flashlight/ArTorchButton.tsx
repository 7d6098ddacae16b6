/** The torch switch at the top right of an AR screen. */
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTorchCapabilities } from '@/hooks/flashlight/useTorchCapabilities';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import type { TorchFailure } from '@/services/deviceServices';
import { toastShown } from '@/store/toastSlice';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { LightSwitch } from './LightSwitch';
import { TORCH_FAILURE_MESSAGES } from './torchMessages';

const UNAVAILABLE_MESSAGE =
  'This phone cannot use the flashlight while measuring. Turn on a lamp instead.';

export function ArTorchButton({ isTracking }: { isTracking: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { TorchView } = useServices().torch;
  const capabilities = useTorchCapabilities();
  const isVisible = useIsScreenVisible();
  const [isOn, setIsOn] = useState(false);
  if (!capabilities?.hasTorch) return null;

  const toggleTorch = (): void => {
    if (capabilities.isAvailableDuringAr) setIsOn(!isOn);
    else dispatch(toastShown({ message: UNAVAILABLE_MESSAGE, isError: true }));
  };

  const handleFailure = (failure: TorchFailure): void => {
    const { message, detail } = TORCH_FAILURE_MESSAGES[failure];
    setIsOn(false);
    dispatch(toastShown({ message: `${message}. ${detail}`, isError: true }));
  };

  return (
    <View>
      <LightSwitch
        label="Flashlight"
        icon={isOn ? 'flashlight' : 'flashlight-outline'}
        size={MIN_TOUCH_SIZE}
        isOn={isOn}
        offColors={{ background: palette.card, foreground: palette.text }}
        onToggle={toggleTorch}
      />
      {/* The system puts the torch out when the session starts or pauses. Remounting relights it. */}
      {isOn && isTracking && isVisible && (
        <TorchView brightness={1} isArSessionActive onFailure={handleFailure} />
      )}
    </View>
  );
}
