import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/hooks/usePalette';
import { SPACING_SCALE } from '@/theme/tokens';

/** Two buttons that move a marker by less than a finger can. */
export function FineStepper({ onStep }: { onStep: (stepCount: 1 | -1) => void }): ReactElement {
  const { accentTint, onAccentTint } = usePalette();
  const colors = { backgroundColor: accentTint, color: onAccentTint };
  return (
    <View style={styles.stepper}>
      <IconButton {...colors} icon="remove" label="Shorter" onPress={() => onStep(-1)} />
      <IconButton {...colors} icon="add" label="Longer" onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', justifyContent: 'center', gap: SPACING_SCALE.md },
});
