/**
 * expo-camera switches the torch where it can. The device-hardware module sets the brightness, and
 * switches the torch on iOS during AR and on Android when the torch has strength levels.
 */
import { deviceHardware, type TorchInfo } from '@modules/device-hardware';
import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import type {
  TorchCapabilities,
  TorchFailure,
  TorchService,
  TorchViewProps,
} from '@/services/deviceServices';

const IS_IOS = Platform.OS === 'ios';
const UNAVAILABLE_REASON: TorchFailure = IS_IOS ? 'overheated' : 'busy';
// A capture session that is still starting or resuming on iOS resets the torch within this time.
const CAPTURE_START_DELAY_MS = 1000;

type SwitchProps = Pick<TorchViewProps, 'brightness' | 'onFailure'>;

function usesCamera({ hasBrightnessLevels }: TorchInfo): boolean {
  return IS_IOS || !hasBrightnessLevels;
}

function ModuleTorch({ brightness, onFailure }: SwitchProps): null {
  const reportFailure = useEffectEvent(() => {
    // iOS also withdraws the torch from an app that is not active.
    if (!IS_IOS || AppState.currentState === 'active') onFailure(UNAVAILABLE_REASON);
  });

  useEffect(() => {
    function applyBrightness(): void {
      deviceHardware.turnOnTorch(brightness).catch(() => reportFailure());
    }
    applyBrightness();
    if (!IS_IOS) return;
    const timer = setTimeout(applyBrightness, CAPTURE_START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [brightness]);

  useEffect(() => {
    const subscription = deviceHardware.addListener('onTorchUnavailable', () => reportFailure());
    return () => {
      subscription.remove();
      // This rejects only when the torch is unavailable, in which case it is already off.
      deviceHardware.turnOffTorch().catch(() => undefined);
    };
  }, []);

  return null;
}

function CameraTorch({ brightness, onFailure }: SwitchProps): ReactElement {
  const [isCameraReady, setIsCameraReady] = useState(false);
  return (
    <View aria-hidden style={styles.hiddenCamera}>
      <CameraView
        enableTorch
        onCameraReady={() => setIsCameraReady(true)}
        onMountError={() => onFailure('busy')}
        style={StyleSheet.absoluteFill}
      />
      {IS_IOS && isCameraReady && <ModuleTorch brightness={brightness} onFailure={onFailure} />}
    </View>
  );
}

function TorchView({ isArSessionActive, ...switchProps }: TorchViewProps): ReactElement | null {
  const [torchInfo, setTorchInfo] = useState<TorchInfo | null>(null);
  const reportFailure = useEffectEvent(() => switchProps.onFailure('busy'));

  useEffect(() => void deviceHardware.getTorchInfo().then(setTorchInfo, () => reportFailure()), []);

  if (!torchInfo) return null;
  // A second camera would interrupt the AR session. On Android the module then reports `busy`.
  const Switch = usesCamera(torchInfo) && !isArSessionActive ? CameraTorch : ModuleTorch;
  return <Switch {...switchProps} />;
}

async function getCapabilities(): Promise<TorchCapabilities> {
  const torchInfo = await deviceHardware.getTorchInfo();
  return {
    ...torchInfo,
    isAvailableDuringAr: IS_IOS && torchInfo.hasTorch,
    needsCameraPermission: usesCamera(torchInfo),
  };
}

export const torchService: TorchService = { getCapabilities, TorchView };

const styles = StyleSheet.create({
  // The camera starts only in a view that has a size.
  hiddenCamera: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
