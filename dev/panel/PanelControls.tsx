/** Building blocks of the control panel. */
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { CAMERA_PALETTE, FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, SPACING_SCALE, TEXT_STYLES } from '@/theme/tokens';
import type { Control } from '@dev/control';

export function PanelButton({
  label,
  isSelected = false,
  onPress,
}: {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, (isSelected || pressed) && styles.selectedButton]}
    >
      <Text style={[styles.buttonLabel, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

export function PanelRow({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

type ChoiceProps<Value> = {
  title: string;
  control: Control<Value>;
  options: Record<string, NoInfer<Value>>;
};

/** One button for each entry of `options`, which maps labels to the control's values. */
export function PanelChoice<Value>({ title, control, options }: ChoiceProps<Value>): ReactElement {
  const currentValue = useSyncExternalStore(control.subscribe, control.get);
  return (
    <PanelRow title={title}>
      {Object.entries(options).map(([label, value]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={value === currentValue}
          onPress={() => control.set(value)}
        />
      ))}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING_SCALE.xs },
  title: { ...TEXT_STYLES.caption, color: CAMERA_PALETTE.textMuted },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_SCALE.xs },
  button: {
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: CORNER_RADIUS.sm,
    backgroundColor: CAMERA_PALETTE.fill,
  },
  selectedButton: { backgroundColor: FIXED_COLORS.tape },
  buttonLabel: { ...TEXT_STYLES.caption, color: FIXED_COLORS.white },
  selectedLabel: { color: FIXED_COLORS.ink },
});
