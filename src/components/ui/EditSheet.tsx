/** A sheet for a form that asks before it discards the user's changes. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from './ConfirmationSheet';
import { ModalSheet } from './ModalSheet';

export type EditControls = {
  reportChanges: (hasChanges: boolean) => void;
  requestClose: () => void;
};

type Props = {
  title: string;
  onClose: () => void;
  /** Renders the fields, followed by `EditActions`. */
  renderForm: (controls: EditControls) => ReactNode;
};

export function EditSheet({ title, onClose, renderForm }: Props): ReactElement {
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasChanges) setIsConfirmingClose(true);
    else onClose();
  }

  return (
    <>
      <ModalSheet title={title} closesOnGesture={!hasChanges} onClose={requestClose}>
        {renderForm({ reportChanges: setHasChanges, requestClose })}
      </ModalSheet>
      {isConfirmingClose && (
        <ConfirmationSheet
          title="Discard your changes?"
          message="What you changed will not be saved."
          actions={[{ label: 'Discard', variant: 'destructive', onPress: onClose }]}
          cancelLabel="Keep editing"
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
}
