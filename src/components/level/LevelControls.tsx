/** The level's calibration status, and its Calibrate and Lock buttons. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { MaxFontScaleContext, ThemedText } from '@/components/ui/ThemedText';
import type { LevelTool } from '@/hooks/level/useLevel';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { PaletteContext, usePalette } from '@/hooks/usePalette';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { ACTIVE_TOGGLE_PALETTE } from '@/theme/levelColors';
import { CORNER_RADIUS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING_SCALE } from '@/theme/tokens';

const MIN_WIDE_SCREEN_WIDTH = 375;

type Props = { level: LevelTool };

function CalibrationStatus({ level: { zeroedPoses, resetOffsets } }: Props): ReactElement {
  const palette = usePalette();
  const navigation = useRootNavigation();
  const pillStyle = [styles.pill, { backgroundColor: palette.card }];
  if (zeroedPoses === null) {
    return (
      <PressableScale
        aria-label="Improve accuracy"
        onPress={() => navigation.navigate('LevelCalibration')}
        style={pillStyle}
      >
        <AppIcon name="sync" color={palette.accent} size={18} />
        <ThemedText variant="label" color="accent">
          Improve accuracy
        </ThemedText>
      </PressableScale>
    );
  }
  return (
    <View style={pillStyle}>
      <ThemedText variant="label">Calibrated</ThemedText>
      <ThemedText variant="label" color="textMuted" numberOfLines={1} style={styles.poses}>
        {zeroedPoses}
      </ThemedText>
      <PressableScale aria-label="Reset" onPress={resetOffsets} style={styles.reset}>
        <ThemedText variant="label" color="accent" style={styles.resetLabel}>
          Reset
        </ThemedText>
      </PressableScale>
    </View>
  );
}

export function LevelControls({ level }: Props): ReactElement {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const isWide = useSafeAreaFrame().width >= MIN_WIDE_SCREEN_WIDTH && !isTextLarge;
  const { isLocked } = level;
  const lockIcon = isLocked ? 'lock-closed' : 'lock-open-outline';
  const buttonProps = {
    variant: 'neutral',
    isDisabled: !level.hasReading,
    isCompact: !isWide,
    hasHaptic: false,
  } as const;
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE.display}>
      <View style={styles.controls}>
        <CalibrationStatus level={level} />
        <ButtonRow>
          <ActionButton
            {...buttonProps}
            label="Calibrate"
            icon={isWide ? 'locate-outline' : undefined}
            onPress={level.calibrate}
          />
          <PaletteContext value={isLocked ? ACTIVE_TOGGLE_PALETTE : palette}>
            <ActionButton
              {...buttonProps}
              label={isLocked ? 'Unlock' : 'Lock reading'}
              icon={isWide || (isLocked && !isTextLarge) ? lockIcon : undefined}
              onPress={() => level.setLocked(!isLocked)}
            />
          </PaletteContext>
        </ButtonRow>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
  },
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.lg,
    borderRadius: CORNER_RADIUS.full,
  },
  poses: { flexShrink: 1, fontWeight: '400' },
  reset: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  resetLabel: { textDecorationLine: 'underline' },
});
