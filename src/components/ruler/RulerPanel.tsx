/** The reading and the actions beside the ruler's scale. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ThemedText } from '@/components/ui/ThemedText';
import type { RulerScale } from '@/domain/ruler/displayScale';
import { RULER_STEP_MM } from '@/domain/ruler/rulerMarkers';
import { formatQuantity } from '@/domain/units/quantity';
import { getOtherUnitFormat } from '@/domain/units/units';
import { useUnitFormat } from '@/hooks/storeHooks';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { SPACING_SCALE } from '@/theme/tokens';
import { FineStepper } from './FineStepper';

// The longest reading, such as "3 15/16″", is about this many font sizes wide.
const READING_WIDTH_EMS = 5.5;
const MAX_READING_FONT_SIZE = 56;

type Props = {
  width: number;
  lengthMm: number;
  scaleSource: RulerScale['source'];
  onStep: (stepCount: 1 | -1) => void;
  onSave: () => void;
};

export function RulerPanel({ width, lengthMm, scaleSource, onStep, onSave }: Props): ReactElement {
  const navigation = useRootNavigation();
  const format = useUnitFormat();
  const quantity = { kind: 'fineLength', lengthMm } as const;
  const lengthText = formatQuantity(quantity, format);
  const fontSize = Math.min(width / READING_WIDTH_EMS, MAX_READING_FONT_SIZE);
  useAnnouncement(lengthText);
  return (
    <>
      <SurfaceCard style={styles.card}>
        <View accessible>
          <ThemedText
            variant="reading"
            isCentered
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.2 }}
          >
            {lengthText}
          </ThemedText>
          <ThemedText variant="value" color="textMuted" isCentered>
            {formatQuantity(quantity, getOtherUnitFormat(format))}
          </ThemedText>
        </View>
        <FineStepper onStep={onStep} />
      </SurfaceCard>
      <View style={styles.actions}>
        {scaleSource === 'reported' && (
          <StatusBanner tone="accent" message="Uncalibrated" detail="The scale is an estimate." />
        )}
        {scaleSource === 'assumed' && (
          <StatusBanner message="Uncalibrated" detail="Screen size unknown. Calibrate first." />
        )}
        <ActionButton
          label="Calibrate"
          icon="card-outline"
          variant="tinted"
          onPress={() => navigation.navigate('RulerCalibration')}
        />
        <ActionButton
          label="Save"
          isDisabled={lengthMm < RULER_STEP_MM[format.unit] / 2}
          onPress={onSave}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.xs,
    paddingVertical: SPACING_SCALE.md,
  },
  actions: { gap: SPACING_SCALE.sm },
});
