import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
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

  const openProjectMenu = useCallback((project: Project | null) => {
    Keyboard.dismiss();
    setSheet({ kind: 'projectMenu', project });
  }, []);

  function openNewProjectSheet(): void {
    // A search would hide the new, empty project.
    list.changeQuery('');
    setSheet({ kind: 'newProject' });
  }

  return (
    <TabScreenLayout
      title="Saved"
      trailing={
        list.status === 'ready' && (
          <IconButton
            icon="tool:folder-plus-outline"
            label="New project"
            onPress={openNewProjectSheet}
          />
        )
      }
    >
      {(list.hasMeasurements || list.query !== '') && (
        <SearchField query={list.query} onChange={list.changeQuery} />
      )}
      <SavedContent list={list} onOpenProjectMenu={openProjectMenu} />
      <UndoBar />
      {sheet?.kind === 'newProject' && <ProjectNameSheet onClose={closeSheet} />}
      {sheet?.kind === 'projectMenu' && (
        <ProjectMenu project={sheet.project} onClose={closeSheet} />
      )}
    </TabScreenLayout>
  );
}
