/** The Save sheet that every tool shares. */
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenshotStatus } from '@/components/export/AnnotatedScreenshot';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { MeasurementDraft } from '@/domain/measurement/draft';
import { useDetailsForm } from '@/hooks/save/useDetailsForm';
import type { SaveFlow } from '@/hooks/save/useSaveFlow';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { DetailsFields } from './DetailsFields';
import { DraftSummary } from './DraftSummary';
import { ScreenshotBackdrop } from './ScreenshotBackdrop';

type Props = { flow: SaveFlow; draft: MeasurementDraft };

type FormProps = Props & {
  onSubmit: (includesScreenshot: boolean) => Promise<void>;
  onCancel: () => void;
  onNewProjectNameChange: (name: string | null) => void;
};

function SaveForm({
  flow,
  draft,
  onSubmit,
  onCancel,
  onNewProjectNameChange,
}: FormProps): ReactElement {
  const form = useDetailsForm(draft.details);
  const [includesScreenshot, setIncludesScreenshot] = useState(true);

  const storeDetails = useEffectEvent(flow.changeDetails);
  useEffect(() => storeDetails(form.details), [form.details]);
  useEffect(
    () => onNewProjectNameChange(form.newProjectName),
    [form.newProjectName, onNewProjectNameChange],
  );

  const [submitForm, isSubmitting] = useExclusiveAction(async () => {
    const details = await form.resolveDetails();
    if (!details) return;
    flow.changeDetails(details);
    await onSubmit(includesScreenshot);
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
            caption="Also goes to your photos, if allowed"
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
      <ButtonRow>
        <ActionButton label="Cancel" variant="neutral" onPress={onCancel} />
        <ActionButton label="Save" isBusy={isSubmitting || flow.isSaving} onPress={submitForm} />
      </ButtonRow>
    </>
  );
}

function OpenSaveSheet({ flow, draft }: Props): ReactElement {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const [newProjectName, setNewProjectName] = useState<string | null>(null);
  const [backdropStatus, setBackdropStatus] = useState<ScreenshotStatus>('loading');
  const backdropRef = useRef<View>(null);
  const hasBackdrop = backdropStatus === 'loaded';
  const hasTypedText = Boolean(draft.details.name || draft.details.note || newProjectName);

  function submitDraft(includesScreenshot: boolean): Promise<void> {
    return flow.submit({ includesScreenshot, annotatedViewRef: hasBackdrop ? backdropRef : null });
  }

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
      <ScreenshotBackdrop
        draft={draft}
        viewRef={backdropRef}
        isVisible={hasBackdrop}
        onSettled={setBackdropStatus}
      />
      <ModalSheet title="Save measurement" closesOnGesture={!hasTypedText} onClose={requestClose}>
        <SaveForm
          flow={flow}
          draft={draft}
          onSubmit={submitDraft}
          onCancel={requestClose}
          onNewProjectNameChange={setNewProjectName}
        />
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

export function SaveSheet({ flow }: { flow: SaveFlow }): ReactElement | null {
  return flow.openDraft && <OpenSaveSheet flow={flow} draft={flow.openDraft} />;
}
