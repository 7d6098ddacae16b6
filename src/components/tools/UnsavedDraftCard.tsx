/** Offers to save a draft that outlived its tool, as after termination. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SaveSheet } from '@/components/save/SaveSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TOOL_CATALOGUE } from '@/config/tools';
import {
  describeMeasurement,
  getMeasurementToolId,
} from '@/domain/measurement/describeMeasurement';
import type { MeasurementDraft } from '@/domain/measurement/draft';
import { formatQuantity } from '@/domain/units/quantity';
import { useSaveFlow } from '@/hooks/save/useSaveFlow';
import { useUnitFormat } from '@/hooks/storeHooks';
import { SPACING_SCALE } from '@/theme/tokens';

export function UnsavedDraftCard({ draft }: { draft: MeasurementDraft }): ReactElement {
  const saveFlow = useSaveFlow({ draftId: draft.id });
  const format = useUnitFormat();
  const tool = TOOL_CATALOGUE[getMeasurementToolId(draft.values)];
  const valueText = formatQuantity(describeMeasurement(draft.values).headline.quantity, format);
  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        icon={tool.icon}
        tone="warning"
        title="Unsaved measurement"
        caption={`${tool.title} · ${valueText}`}
      />
      <View style={styles.actions}>
        <ActionButton
          label="Discard"
          variant="neutral"
          isCompact
          onPress={saveFlow.discard}
          style={styles.action}
        />
        <ActionButton label="Save" isCompact onPress={saveFlow.openSheet} style={styles.action} />
      </View>
      <SaveSheet flow={saveFlow} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING_SCALE.xs },
  actions: { flexDirection: 'row', gap: SPACING_SCALE.sm },
  action: { flex: 1 },
});
