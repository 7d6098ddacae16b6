/** Offers to save a draft that outlived its tool, as after termination. */
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SaveSheet } from '@/components/save/SaveSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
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
      <ButtonRow>
        <ActionButton
          label="Discard"
          variant="neutral"
          isCompact
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <ActionButton label="Save" isCompact onPress={saveFlow.openSheet} />
      </ButtonRow>
      <SaveSheet flow={saveFlow} />
      {isConfirmingDiscard && (
        <ConfirmationSheet
          title="Discard this measurement?"
          message={`Your ${tool.title} measurement of ${valueText} has not been saved. Discarding cannot be undone.`}
          actions={[{ label: 'Discard', variant: 'destructive', onPress: saveFlow.discard }]}
          cancelLabel="Keep it"
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING_SCALE.xs },
});
