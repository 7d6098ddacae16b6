/** The row of round buttons at the bottom of an AR tool. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ThemedText } from '@/components/ui/ThemedText';
import type { IconName } from '@/config/icons';
import type { PlacementControls } from '@/hooks/ar/usePlacement';
import type { SnappedAim } from '@/hooks/ar/useSnappedAim';
import { CAMERA_PALETTE, FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';

const MAIN_BUTTON_SIZE = 68;
const SIDE_CONTROL_COUNT = 2;

export type ArControl = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  /** Makes the control a toggle. */
  isOn?: boolean;
};

export function createSnapControl({ isSnapEnabled, toggleSnap }: SnappedAim): ArControl {
  return { label: 'Snap', icon: 'tool:magnet-on', isOn: isSnapEnabled, onPress: toggleSnap };
}

function RoundControl({
  control,
  isMain = false,
}: {
  control: ArControl;
  isMain?: boolean;
}): ReactElement {
  const { label, icon, onPress, isDisabled, isOn } = control;
  const size = isMain ? MAIN_BUTTON_SIZE : MIN_TOUCH_SIZE;
  const restingColor = isMain ? FIXED_COLORS.white : CAMERA_PALETTE.fill;
  return (
    <PressableScale
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.control, isMain && styles.mainControl]}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: isOn ? FIXED_COLORS.tape : restingColor },
        ]}
      >
        <AppIcon
          name={icon}
          size={isMain ? 34 : 21}
          color={isMain || isOn ? FIXED_COLORS.ink : FIXED_COLORS.white}
        />
        {isOn && (
          <View style={styles.checkBadge}>
            <AppIcon name="checkmark" size={11} color={FIXED_COLORS.white} />
          </View>
        )}
      </View>
      <ThemedText variant="micro" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
        {label}
      </ThemedText>
    </PressableScale>
  );
}

type Props = {
  placement: Pick<PlacementControls, 'points' | 'canUndo' | 'undo' | 'clear'>;
  mainControl: ArControl;
  /** Up to two, to the right of the main button. */
  trailingControls?: ArControl[];
};

export function ArControlBar({
  placement,
  mainControl,
  trailingControls = [],
}: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <RoundControl
        control={{
          label: 'Undo',
          icon: 'arrow-undo',
          isDisabled: !placement.canUndo,
          onPress: placement.undo,
        }}
      />
      <RoundControl
        control={{
          label: 'Clear',
          icon: 'trash-outline',
          isDisabled: placement.points.length === 0,
          onPress: placement.clear,
        }}
      />
      <RoundControl control={mainControl} isMain />
      {trailingControls.map((control) => (
        <RoundControl key={control.label} control={control} />
      ))}
      <View style={{ flex: SIDE_CONTROL_COUNT - trailingControls.length }} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: SPACING_SCALE.sm },
  control: { flex: 1, alignItems: 'center', gap: SPACING_SCALE.xs },
  mainControl: { flex: 1.4 },
  circle: { borderRadius: CORNER_RADIUS.full, alignItems: 'center', justifyContent: 'center' },
  checkBadge: {
    position: 'absolute',
    top: -3,
    right: -3,
    padding: 2,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: CAMERA_PALETTE.raisedFill,
  },
});
