import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { DisplayWakeLock } from '@/components/ui/DisplayWakeLock';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ThemedText } from '@/components/ui/ThemedText';
import { usePalette } from '@/hooks/usePalette';
import { SPACING_SCALE } from '@/theme/tokens';

type Props = { label: string; fraction: number; onCancel: () => void };

export function TransferProgress({ label, fraction, onCancel }: Props): ReactElement {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <>
      <DisplayWakeLock />
      <SurfaceCard
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.card}
      >
        <View style={styles.header}>
          <ThemedText variant="subheading" style={styles.label}>
            {label}
          </ThemedText>
          <ThemedText variant="value" color="accent">{`${percent}%`}</ThemedText>
        </View>
        <ProgressBar fraction={fraction} color={palette.accent} />
        <ThemedText variant="caption" color="textMuted">
          Keep Truespan open until this finishes.
        </ThemedText>
      </SurfaceCard>
      <ActionButton label="Cancel" variant="neutral" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING_SCALE.md },
  header: { flexDirection: 'row', gap: SPACING_SCALE.md },
  label: { flex: 1 },
});
