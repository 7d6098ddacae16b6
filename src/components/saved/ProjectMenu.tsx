/** A project's options, and the sheet that each of them opens. */
import { useMemo, useState, type ReactElement } from 'react';
import { ProjectExportSheet } from '@/components/export/ProjectExportSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatCount } from '@/domain/export/formatCount';
import { listGroupMeasurements } from '@/domain/library/savedList';
import { NO_PROJECT_NAME, type Project } from '@/domain/measurement/project';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectProjectGroups } from '@/store/library/librarySelectors';
import { ProjectDeletionSheet } from './ProjectDeletionSheet';
import { ProjectNameSheet } from './ProjectNameSheet';

/** `project` is null for "No project", which can only be exported. */
type Props = { project: Project | null; onClose: () => void };

export function ProjectMenu({ project, onClose }: Props): ReactElement {
  const [action, setAction] = useState<'export' | 'rename' | 'delete' | null>(null);
  const groups = useAppSelector(selectProjectGroups);
  const measurements = useMemo(() => listGroupMeasurements(groups, project), [groups, project]);
  const name = project?.name ?? NO_PROJECT_NAME;

  if (action === 'export')
    return <ProjectExportSheet title={name} measurements={measurements} onClose={onClose} />;
  if (project && action === 'rename')
    return <ProjectNameSheet project={project} onClose={onClose} />;
  if (project && action === 'delete') {
    return (
      <ProjectDeletionSheet
        project={project}
        measurementCount={measurements.length}
        onClose={onClose}
      />
    );
  }

  return (
    <ModalSheet title={name} onClose={onClose}>
      <RowGroup>
        {measurements.length > 0 && (
          <ListRow
            icon="download-outline"
            title="Export"
            caption={formatCount(measurements.length, 'measurement')}
            onPress={() => setAction('export')}
          />
        )}
        {project && (
          <ListRow icon="create-outline" title="Rename" onPress={() => setAction('rename')} />
        )}
        {project && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete project"
            onPress={() => setAction('delete')}
          />
        )}
      </RowGroup>
    </ModalSheet>
  );
}
