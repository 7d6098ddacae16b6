import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import type { IconName } from '@/config/icons';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { SPACING_SCALE } from '@/theme/tokens';

/** `onPress` is null at the end of the range. */
export type StepButton = { icon: IconName; label: string; onPress: (() => void) | null };

type Props = { title: string; valueText: string; buttons: StepButton[] };

/** A value beside the buttons that step it. */
export function StepperRow({ title, valueText, buttons }: Props): ReactElement {
  const palette = usePalette();
  useAnnouncement(`${title}: ${valueText}`);
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <ThemedText variant="caption" color="textMuted">
          {title}
        </ThemedText>
        <ThemedText variant="value">{valueText}</ThemedText>
      </View>
      {buttons.map(({ icon, label, onPress }) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          backgroundColor={palette.fill}
          isDisabled={onPress === null}
          onPress={() => onPress?.()}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingVertical: SPACING_SCALE.sm,
  },
  text: { flex: 1 },
});
