import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ViewPreset } from '@/domain/viewer/orbitView';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';

const MODE_OPTIONS = [
  { value: 'orbit', label: 'Orbit' },
  { value: 'top', label: 'Top' },
] as const;

type Props = { mode: ViewPreset; onShowMode: (mode: ViewPreset) => void };

export function ViewControls({ mode, onShowMode }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View style={styles.spacer} />
      <SegmentedControl
        label="View"
        options={MODE_OPTIONS}
        selectedValue={mode}
        onChange={onShowMode}
        style={styles.modes}
      />
      <IconButton
        icon="refresh"
        label="Reset view"
        backgroundColor={palette.fill}
        onPress={() => onShowMode(mode)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING_SCALE.lg,
  },
  spacer: { width: MIN_TOUCH_SIZE },
  modes: { width: 176 },
});
