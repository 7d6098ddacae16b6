/** The Cancel and submit buttons of an `EditSheet`, with the message for a failed write. */
import { useEffect, useState, type ReactElement } from 'react';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';
import type { EditControls } from './EditSheet';
import { StatusBanner } from './StatusBanner';

type Props = {
  controls: EditControls;
  hasChanges: boolean;
  submitLabel?: string;
  /** Rejects when the write fails. */
  onSubmit: () => Promise<void>;
};

export function EditActions({
  controls: { reportChanges, requestClose },
  hasChanges,
  submitLabel = 'Save',
  onSubmit,
}: Props): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  const [submitForm, isSubmitting] = useExclusiveAction(async () => {
    setHasFailed(false);
    await onSubmit().catch(() => setHasFailed(true));
  });

  useEffect(() => reportChanges(hasChanges), [reportChanges, hasChanges]);

  return (
    <>
      {hasFailed && (
        <StatusBanner
          tone="danger"
          message="Could not save"
          detail="Check that your phone has free storage, then try again."
        />
      )}
      <ButtonRow>
        <ActionButton label="Cancel" variant="neutral" onPress={requestClose} />
        <ActionButton label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
      </ButtonRow>
    </>
  );
}
