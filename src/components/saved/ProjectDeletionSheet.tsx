import { useState, type ComponentProps, type ReactElement } from 'react';
import type { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { formatCount } from '@/domain/export/formatCount';
import { NO_PROJECT_NAME, type Project } from '@/domain/measurement/project';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { removeProject, type ProjectDeletionMode } from '@/store/library/removeProject';
import { toastShown } from '@/store/toastSlice';

type Action = ComponentProps<typeof ActionButton>;
type Props = { project: Project; measurementCount: number; onClose: () => void };

export function ProjectDeletionSheet({ project, measurementCount, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [selectedMode, setSelectedMode] = useState<ProjectDeletionMode | null>(null);

  const [confirmDeletion, isDeleting] = useExclusiveAction(async (mode: ProjectDeletionMode) => {
    setSelectedMode(mode);
    try {
      await dispatch(removeProject(project.id, mode));
      dispatch(toastShown({ message: 'Project deleted' }));
      onClose();
    } catch {
      dispatch(toastShown({ message: 'Could not delete the project. Try again', isError: true }));
    }
  });

  function createAction(
    label: string,
    variant: Action['variant'],
    mode: ProjectDeletionMode,
  ): Action {
    const isBusy = isDeleting && mode === selectedMode;
    return { label, variant, isBusy, onPress: () => confirmDeletion(mode) };
  }

  const title = `Delete “${project.name}”?`;
  if (measurementCount === 0) {
    return (
      <ConfirmationSheet
        title={title}
        message="This project has no measurements."
        actions={[createAction('Delete project', 'destructive', 'moveMeasurements')]}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmationSheet
      title={title}
      message={`What should happen to its ${formatCount(measurementCount, 'measurement')}? Deleting cannot be undone.`}
      actions={[
        createAction(`Move to “${NO_PROJECT_NAME}”`, 'filled', 'moveMeasurements'),
        createAction(
          `Delete ${formatCount(measurementCount, 'measurement')}`,
          'destructive',
          'deleteMeasurements',
        ),
      ]}
      onCancel={onClose}
    />
  );
}
