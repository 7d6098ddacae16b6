/** Dark in both appearances, because it is used in the dark. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CameraPermissionMessage } from '@/components/ar/CameraPermissionMessage';
import { FlashlightControls } from '@/components/flashlight/FlashlightControls';
import { LightStage } from '@/components/flashlight/LightStage';
import { DisplayWakeLock } from '@/components/ui/DisplayWakeLock';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { useFlashlight, type LightSource } from '@/hooks/flashlight/useFlashlight';
import { PaletteContext } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { CAMERA_PALETTE } from '@/theme/palettes';

const SOURCE_OPTIONS: SegmentOption<LightSource>[] = [
  { value: 'torch', label: 'Flashlight' },
  { value: 'screen', label: 'Screen' },
];

export function FlashlightScreen(): ReactElement {
  const { TorchView } = useServices().torch;
  const flashlight = useFlashlight();
  const { source, blocker, isLit, brightness } = flashlight;
  const sourceControl = (
    <SegmentedControl
      label="Light source"
      options={SOURCE_OPTIONS}
      selectedValue={source}
      onChange={flashlight.selectSource}
    />
  );

  return (
    <PaletteContext value={CAMERA_PALETTE}>
      <ScreenLayout title={flashlight.hasTorch ? sourceControl : 'Screen light'}>
        {blocker === 'permission' && (
          <CameraPermissionMessage
            permission={flashlight.permission}
            purpose="The flashlight is part of the camera."
          />
        )}
        {blocker === null && (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <LightStage source={source} intensity={isLit ? brightness : 0} />
            <FlashlightControls flashlight={flashlight} />
          </ScrollView>
        )}
        {isLit && <DisplayWakeLock />}
        {isLit && source === 'torch' && (
          <TorchView
            brightness={brightness}
            isArSessionActive={false}
            onFailure={flashlight.handleFailure}
          />
        )}
      </ScreenLayout>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
