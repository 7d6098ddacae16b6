/** The Save sheet that every tool shares. */
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { MeasurementDraft } from '@/domain/measurement/draft';
import { useDetailsForm } from '@/hooks/save/useDetailsForm';
import type { SaveFlow } from '@/hooks/save/useSaveFlow';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { SPACING_SCALE } from '@/theme/tokens';
import { DetailsFields } from './DetailsFields';
import { DraftSummary } from './DraftSummary';

type FormProps = { flow: SaveFlow; draft: MeasurementDraft; onCancel: () => void };

function SaveForm({ flow, draft, onCancel }: FormProps): ReactElement {
  const form = useDetailsForm(draft.details);
  const [includesScreenshot, setIncludesScreenshot] = useState(true);

  const storeDetails = useEffectEvent(flow.changeDetails);
  useEffect(() => storeDetails(form.details), [form.details]);

  const [submitForm, isSubmitting] = useExclusiveAction(async () => {
    const details = await form.resolveDetails();
    if (!details) return;
    flow.changeDetails(details);
    await flow.submit({ includesScreenshot });
  });

  return (
    <>
      <DraftSummary values={draft.values} />
      <DetailsFields form={form} />
      {draft.screenshotPath !== null && (
        <RowGroup>
          <SwitchRow
            icon="image-outline"
            title="Include screenshot"
            isOn={includesScreenshot}
            onChange={setIncludesScreenshot}
          />
        </RowGroup>
      )}
      {flow.hasCaptureFailed && (
        <StatusBanner
          message="Could not take a screenshot"
          detail="You can still save the measurement without one."
        />
      )}
      {flow.hasSaveFailed && (
        <StatusBanner
          tone="danger"
          message="Could not save"
          detail="Check that your phone has free storage, then try again."
        />
      )}
      <View style={styles.actions}>
        <ActionButton label="Cancel" variant="neutral" onPress={onCancel} style={styles.action} />
        <ActionButton
          label="Save"
          isBusy={isSubmitting || flow.isSaving}
          onPress={submitForm}
          style={styles.action}
        />
      </View>
    </>
  );
}

export function SaveSheet({ flow }: { flow: SaveFlow }): ReactElement | null {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const draft = flow.openDraft;
  if (!draft) return null;

  const hasTypedText = draft.details.name !== '' || draft.details.note !== '';

  function requestClose(): void {
    if (flow.isSaving) return;
    if (hasTypedText && flow.discardsOnClose) setIsConfirmingClose(true);
    else flow.closeSheet();
  }

  function confirmClose(): void {
    setIsConfirmingClose(false);
    flow.closeSheet();
  }

  return (
    <>
      <ModalSheet title="Save measurement" closesOnGesture={!hasTypedText} onClose={requestClose}>
        <SaveForm flow={flow} draft={draft} onCancel={requestClose} />
      </ModalSheet>
      {isConfirmingClose && (
        <ConfirmationSheet
          title="Discard this reading?"
          message="The reading and the text you typed will not be saved."
          actions={[{ label: 'Discard', variant: 'destructive', onPress: confirmClose }]}
          cancelLabel="Keep editing"
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING_SCALE.md },
  action: { flex: 1 },
});
