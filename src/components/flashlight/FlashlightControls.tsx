import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Flashlight } from '@/hooks/flashlight/useFlashlight';
import { usePalette } from '@/hooks/usePalette';
import { SPACING_SCALE } from '@/theme/tokens';
import { LightSwitch } from './LightSwitch';
import { TORCH_FAILURE_MESSAGES } from './torchMessages';

const POWER_BUTTON_SIZE = 88;
const BRIGHTNESS_OPTIONS = [0.25, 0.5, 0.75, 1].map((value) => ({
  value,
  label: `${value * 100}%`,
}));

export function FlashlightControls({ flashlight }: { flashlight: Flashlight }): ReactElement {
  const palette = usePalette();
  const { isLit, failure } = flashlight;
  return (
    <View style={styles.controls}>
      {failure && <StatusBanner {...TORCH_FAILURE_MESSAGES[failure]} />}
      <View style={styles.power}>
        <LightSwitch
          label="Light"
          icon="power"
          size={POWER_BUTTON_SIZE}
          isOn={isLit}
          offColors={{ background: palette.text, foreground: palette.page }}
          onToggle={flashlight.toggleLight}
        />
        <ThemedText aria-hidden variant="subheading">
          {isLit ? 'On' : 'Off'}
        </ThemedText>
      </View>
      {flashlight.isDimmable ? (
        <SegmentedControl
          label="Brightness"
          options={BRIGHTNESS_OPTIONS}
          selectedValue={flashlight.brightness}
          onChange={flashlight.setBrightness}
          isDense
        />
      ) : (
        <ThemedText variant="caption" color="textMuted" isCentered>
          This flashlight has one brightness. For a dimmer light, choose Screen.
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING_SCALE.lg, padding: SPACING_SCALE.lg, paddingTop: SPACING_SCALE.xl },
  power: { alignItems: 'center', gap: SPACING_SCALE.xs },
});
