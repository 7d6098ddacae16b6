import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { EditActions } from '@/components/ui/EditActions';
import { EditSheet, type EditControls } from '@/components/ui/EditSheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_PROJECT_NAME_LENGTH } from '@/config/limits';
import type { Project } from '@/domain/measurement/project';
import { useAppDispatch } from '@/hooks/storeHooks';
import { writeProject } from '@/store/library/writeProject';

type Props = { project?: Project; onClose: () => void };

function ProjectNameForm({
  project,
  onClose,
  controls,
}: Props & { controls: EditControls }): ReactElement {
  const dispatch = useAppDispatch();
  const [projectId] = useState(() => project?.id ?? randomUUID());
  const initialName = project?.name ?? '';
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  function changeName(text: string): void {
    setName(text);
    setError(null);
  }

  async function submitName(): Promise<void> {
    const nameError = await dispatch(writeProject(projectId, name));
    if (nameError) setError(nameError);
    else onClose();
  }

  return (
    <>
      <TextField
        label="Project name"
        placeholder="Kitchen, new flat, garden…"
        autoFocus
        value={name}
        onChangeText={changeName}
        error={error}
        characterLimit={MAX_PROJECT_NAME_LENGTH}
        returnKeyType="done"
      />
      <EditActions
        controls={controls}
        hasChanges={name !== initialName}
        submitLabel={project ? 'Save' : 'Create'}
        onSubmit={submitName}
      />
    </>
  );
}

/** Renames `project`, or creates a project when there is none. */
export function ProjectNameSheet(props: Props): ReactElement {
  return (
    <EditSheet
      title={props.project ? 'Rename project' : 'New project'}
      onClose={props.onClose}
      renderForm={(controls) => <ProjectNameForm {...props} controls={controls} />}
    />
  );
}
