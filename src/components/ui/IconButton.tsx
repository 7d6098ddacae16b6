import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/config/icons';
import { usePalette } from '@/hooks/usePalette';
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { AppIcon } from './AppIcon';
import { PressableScale } from './PressableScale';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  backgroundColor?: string;
  color?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  backgroundColor,
  color,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: backgroundColor ?? palette.card }]}
    >
      <AppIcon name={icon} color={color ?? palette.text} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: CORNER_RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
