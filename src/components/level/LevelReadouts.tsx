/** The text of a level reading. These are the only components that a change of tilt re-renders. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { formatSlope } from '@/domain/level/describeLevel';
import { describeAdjustment } from '@/domain/level/levelIndication';
import { describeSpokenAdjustment } from '@/domain/level/spokenAdjustment';
import { formatAngleDeg } from '@/domain/units/formatting';
import { useReadingValue } from '@/hooks/level/useReadingValue';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import type { LevelTracker } from '@/services/level/levelTracker';
import { FIXED_COLORS } from '@/theme/palettes';
import { CORNER_RADIUS, MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';

type Props = { tracker: LevelTracker };

/** The instrument sets `fontSize` from the space that it has, so the system text scale does not apply. */
export function AngleReadout({ tracker, fontSize }: Props & { fontSize: number }): ReactElement {
  const angleText = useReadingValue(tracker, ({ angleDeg }) => formatAngleDeg(angleDeg));
  const slopeText = useReadingValue(tracker, ({ angleDeg }) => formatSlope(angleDeg));
  return (
    <View testID="level-readout" accessible style={styles.centered}>
      <ThemedText
        variant="hero"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {angleText}
      </ThemedText>
      <ThemedText
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        style={styles.figures}
      >
        {`${slopeText} slope`}
      </ThemedText>
    </View>
  );
}

const AXIS_LABELS = { pitchDeg: 'Pitch', rollDeg: 'Roll' };

export function AxisReadout({
  tracker,
  axis,
  variant,
}: Props & { axis: keyof typeof AXIS_LABELS; variant: 'reading' | 'heading' }): ReactElement {
  const angleText = useReadingValue(tracker, (reading) =>
    reading.pose === 'flat' ? formatAngleDeg(reading[axis]) : '',
  );
  return (
    <View
      testID="level-readout"
      accessible
      aria-label={`${AXIS_LABELS[axis]} ${angleText}`}
      style={[styles.centered, styles.axis]}
    >
      <ThemedText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE.display}
      >
        {AXIS_LABELS[axis]}
      </ThemedText>
      <ThemedText
        variant={variant}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        style={styles.figures}
      >
        {angleText}
      </ThemedText>
    </View>
  );
}

/** `groundColor` is the colour beneath the text, where that is not the page. */
export function AdjustmentReadout({
  tracker,
  groundColor,
}: Props & { groundColor?: string }): ReactElement {
  const palette = usePalette();
  const adjustment = useReadingValue(tracker, describeAdjustment);
  const isLevel = useReadingValue(tracker, (reading) => reading.isLevel);
  const color = groundColor ? FIXED_COLORS.white : palette.text;
  useAnnouncement(useReadingValue(tracker, describeSpokenAdjustment));
  return (
    <View testID="level-readout" style={[styles.adjustment, { backgroundColor: groundColor }]}>
      <AppIcon name={isLevel ? 'checkmark-circle' : 'arrow-down'} color={color} size={20} />
      <ThemedText
        variant="value"
        maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        style={[styles.adjustmentText, { color }]}
      >
        {adjustment}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  axis: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  adjustment: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
    padding: SPACING_SCALE.xs,
    borderRadius: CORNER_RADIUS.sm,
  },
  adjustmentText: { flexShrink: 1 },
});
