import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { PressableScale } from '@/components/ui/PressableScale';
import type { IconName } from '@/config/icons';
import { FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS } from '@/theme/tokens';

type Props = {
  label: string;
  icon: IconName;
  size: number;
  isOn: boolean;
  offColors: { background: string; foreground: string };
  onToggle: () => void;
};

/** A round switch that is tape yellow while it is on. */
export function LightSwitch({ label, icon, size, isOn, offColors, onToggle }: Props): ReactElement {
  const backgroundColor = isOn ? FIXED_COLORS.tape : offColors.background;
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onToggle}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <AppIcon name={icon} size={size / 2} color={isOn ? FIXED_COLORS.ink : offColors.foreground} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.full },
});
