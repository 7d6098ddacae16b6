/** The main figures of a model, above its actions. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ThemedText } from '@/components/ui/ThemedText';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { formatAreaMm2, formatLengthMm } from '@/domain/units/formatting';
import type { UnitFormat } from '@/domain/units/units';
import { useUnitFormat } from '@/hooks/storeHooks';
import { useGoBack } from '@/hooks/useGoBack';
import type { ModelViewerState } from '@/hooks/viewer/useModelViewer';
import { MAX_FONT_SCALE, SPACING_SCALE } from '@/theme/tokens';

type Figure = { label: string; text: string };

function listFigures({ roomPlan, valuesMm }: MeasurementValues, format: UnitFormat): Figure[] {
  if (!roomPlan)
    return ['Width', 'Depth', 'Height'].map((label, index) => ({
      label,
      text: formatLengthMm(valuesMm[index] ?? 0, format),
    }));
  return [
    { label: 'Floor', text: formatAreaMm2(roomPlan.floorAreaMm2, format) },
    { label: 'Ceiling', text: formatLengthMm(roomPlan.ceilingMm ?? 0, format) },
    { label: 'Walls', text: String(roomPlan.corners.length) },
  ];
}

type Props = { viewer: ModelViewerState; values: MeasurementValues };

export function ViewerFooter({ viewer, values }: Props): ReactElement {
  const goBack = useGoBack();
  const format = useUnitFormat();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING_SCALE.md }]}>
      <SurfaceCard style={styles.figures}>
        {listFigures(values, format).map(({ label, text }) => (
          <View key={label} accessible aria-label={`${label}: ${text}`} style={styles.figure}>
            <ThemedText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE.display}
            >
              {label}
            </ThemedText>
            <ThemedText variant="value" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
              {text}
            </ThemedText>
          </View>
        ))}
      </SurfaceCard>
      <ButtonRow>
        {values.roomPlan && (
          <ActionButton label="Edit plan" variant="neutral" onPress={viewer.openPlan} />
        )}
        {viewer.draft ? (
          <ActionButton
            label="Save"
            isBusy={viewer.saveFlow.isOpening}
            onPress={viewer.openSaveSheet}
          />
        ) : (
          <ActionButton label="Done" variant="tinted" onPress={goBack} />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING_SCALE.md, padding: SPACING_SCALE.lg, paddingTop: SPACING_SCALE.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING_SCALE.sm,
    padding: SPACING_SCALE.md,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
});
