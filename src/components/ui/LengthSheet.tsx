/** A sheet that asks for one length. Unmount it in `onSubmit` and in `onClose`. */
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useLengthField, type LengthFieldOptions } from '@/hooks/length/useLengthField';
import { ActionButton } from './ActionButton';
import { ConfirmationSheet } from './ConfirmationSheet';
import { LengthField } from './LengthField';
import { ModalSheet } from './ModalSheet';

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
  const [isEdited, setIsEdited] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <>
      <ModalSheet
        title={title}
        closesOnGesture={!isEdited}
        onClose={isEdited ? () => setIsConfirmingClose(true) : onClose}
      >
        <LengthForm {...formProps} onEditedChange={setIsEdited} />
      </ModalSheet>
      {isConfirmingClose && (
        <ConfirmationSheet
          title="Discard this length?"
          message="The length you typed will not be used."
          actions={[{ label: 'Discard', variant: 'destructive', onPress: onClose }]}
          cancelLabel="Keep editing"
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
}
