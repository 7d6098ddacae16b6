import { useState, type ReactElement } from 'react';
import { ProjectMenu } from '@/components/saved/ProjectMenu';
import { ProjectNameSheet } from '@/components/saved/ProjectNameSheet';
import { SavedContent } from '@/components/saved/SavedContent';
import { SearchField } from '@/components/saved/SearchField';
import { UndoBar } from '@/components/saved/UndoBar';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreenLayout } from '@/components/ui/TabScreenLayout';
import type { Project } from '@/domain/measurement/project';
import { useSavedList } from '@/hooks/saved/useSavedList';

type OpenSheet = { kind: 'newProject' } | { kind: 'projectMenu'; project: Project | null };

export function SavedListScreen(): ReactElement {
  const list = useSavedList();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <TabScreenLayout
      title="Saved"
      trailing={
        list.status === 'ready' && (
          <IconButton
            icon="tool:folder-plus-outline"
            label="New project"
            onPress={() => {
              // A search would hide the new, empty project.
              list.changeQuery('');
              setSheet({ kind: 'newProject' });
            }}
          />
        )
      }
    >
      {(list.hasMeasurements || list.query !== '') && (
        <SearchField query={list.query} onChange={list.changeQuery} />
      )}
      <SavedContent
        list={list}
        onOpenProjectMenu={(project) => setSheet({ kind: 'projectMenu', project })}
      />
      <UndoBar />
      {sheet?.kind === 'newProject' && <ProjectNameSheet onClose={closeSheet} />}
      {sheet?.kind === 'projectMenu' && (
        <ProjectMenu project={sheet.project} onClose={closeSheet} />
      )}
    </TabScreenLayout>
  );
}
