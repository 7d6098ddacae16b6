import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { DetailsFields } from '@/components/save/DetailsFields';
import { EditActions } from '@/components/ui/EditActions';
import { EditSheet, type EditControls } from '@/components/ui/EditSheet';
import type { Measurement } from '@/domain/measurement/measurement';
import { useDetailsForm } from '@/hooks/save/useDetailsForm';
import { useAppDispatch } from '@/hooks/storeHooks';
import { updateMeasurement } from '@/store/library/updateMeasurement';

type Props = { measurement: Measurement; onClose: () => void };

function EditDetailsForm({
  measurement: { id, name, note, projectId },
  onClose,
  controls,
}: Props & { controls: EditControls }): ReactElement {
  const dispatch = useAppDispatch();
  const savedDetails = { name, note, projectId };
  const form = useDetailsForm(savedDetails);
  const hasChanges = !shallowEqual(form.details, savedDetails) || Boolean(form.newProjectName);

  async function submitDetails(): Promise<void> {
    const details = await form.resolveDetails();
    if (!details) return;
    if (hasChanges) await dispatch(updateMeasurement(id, { details }));
    onClose();
  }

  return (
    <>
      <DetailsFields form={form} />
      <EditActions controls={controls} hasChanges={hasChanges} onSubmit={submitDetails} />
    </>
  );
}

export function EditDetailsSheet(props: Props): ReactElement {
  return (
    <EditSheet
      title="Edit details"
      onClose={props.onClose}
      renderForm={(controls) => <EditDetailsForm {...props} controls={controls} />}
    />
  );
}
