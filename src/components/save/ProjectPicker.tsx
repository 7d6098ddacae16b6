import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { TextField } from '@/components/ui/TextField';
import { ThemedText } from '@/components/ui/ThemedText';
import { MAX_PROJECT_NAME_LENGTH } from '@/config/limits';
import { NO_PROJECT_NAME } from '@/domain/measurement/project';
import type { DetailsForm } from '@/hooks/save/useDetailsForm';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectProjects } from '@/store/library/librarySelectors';
import { loadLibrary } from '@/store/library/loadLibrary';
import { SPACING_SCALE } from '@/theme/tokens';

export function ProjectPicker({ form }: { form: DetailsForm }): ReactElement {
  const dispatch = useAppDispatch();
  const projects = useAppSelector(selectProjects);
  const { newProjectName } = form;
  const selectedId = projects.find(({ id }) => id === form.details.projectId)?.id ?? null;

  useEffect(() => void dispatch(loadLibrary()), [dispatch]);

  function selectProject(projectId: string | null): void {
    form.changeNewProjectName(null);
    form.changeDetails({ projectId });
  }

  return (
    <View style={styles.picker}>
      <ThemedText variant="label" color="textMuted">
        Project
      </ThemedText>
      <View role="radiogroup" aria-label="Project" style={styles.chips}>
        {[{ id: null, name: NO_PROJECT_NAME }, ...projects].map(({ id, name }) => (
          <ChoiceChip
            key={id ?? ''}
            label={name}
            isSelected={newProjectName === null && id === selectedId}
            onPress={() => selectProject(id)}
          />
        ))}
        <ChoiceChip
          label="New project"
          icon="add"
          isSelected={newProjectName !== null}
          onPress={() => form.changeNewProjectName(newProjectName ?? '')}
        />
      </View>
      {newProjectName !== null && (
        <TextField
          label="Project name"
          autoFocus
          value={newProjectName}
          onChangeText={form.changeNewProjectName}
          error={form.errors.project}
          characterLimit={MAX_PROJECT_NAME_LENGTH}
          returnKeyType="done"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING_SCALE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_SCALE.sm },
});
