import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import { MAX_MEASUREMENT_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/config/limits';
import type { DetailsForm } from '@/hooks/save/useDetailsForm';
import { ProjectPicker } from './ProjectPicker';

export function DetailsFields({ form }: { form: DetailsForm }): ReactElement {
  const { details, errors, changeDetails } = form;
  return (
    <>
      <TextField
        label="Name"
        placeholder="What is it?"
        value={details.name}
        onChangeText={(name) => changeDetails({ name })}
        error={errors.name}
        characterLimit={MAX_MEASUREMENT_NAME_LENGTH}
        returnKeyType="done"
      />
      <ProjectPicker form={form} />
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        value={details.note}
        onChangeText={(note) => changeDetails({ note })}
        error={errors.note}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </>
  );
}
