/** A sheet that asks for one length. Unmount it in `onSubmit` and in `onClose`. */
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useLengthField, type LengthFieldOptions } from '@/hooks/length/useLengthField';
import { ActionButton } from './ActionButton';
import { EditSheet } from './EditSheet';
import { LengthField } from './LengthField';

type FormProps = LengthFieldOptions & {
  label: string;
  initialLengthMm: number | null;
  submitLabel?: string;
  /** Receives `initialLengthMm` itself when the text was not edited. */
  onSubmit: (lengthMm: number) => void;
  /** Shown beneath the submit button. */
  children?: ReactNode;
};

function LengthForm({
  label,
  initialLengthMm,
  submitLabel = 'Done',
  onSubmit,
  onEditedChange,
  children,
  ...fieldOptions
}: FormProps & { onEditedChange: (isEdited: boolean) => void }): ReactElement {
  const field = useLengthField(initialLengthMm, fieldOptions);
  useEffect(() => onEditedChange(field.isEdited), [onEditedChange, field.isEdited]);

  function submitForm(): void {
    const lengthMm = field.resolveLength();
    if (lengthMm !== null) onSubmit(lengthMm);
  }

  return (
    <>
      <LengthField label={label} field={field} autoFocus onSubmitEditing={submitForm} />
      <ActionButton label={submitLabel} onPress={submitForm} />
      {children}
    </>
  );
}

type Props = FormProps & { title: string; onClose: () => void };

export function LengthSheet({ title, onClose, ...formProps }: Props): ReactElement {
  return (
    <EditSheet
      title={title}
      onClose={onClose}
      renderForm={({ reportChanges }) => (
        <LengthForm {...formProps} onEditedChange={reportChanges} />
      )}
    />
  );
}
