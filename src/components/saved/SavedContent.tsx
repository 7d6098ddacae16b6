/** The body of the Saved tab in each of its states. */
import type { ReactElement } from 'react';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Project } from '@/domain/measurement/project';
import type { SavedList } from '@/hooks/saved/useSavedList';
import { EmptyLibraryMessage } from './EmptyLibraryMessage';
import { LibraryNotices } from './LibraryNotices';
import { LoadingRows } from './LoadingRows';
import { MeasurementList } from './MeasurementList';

type Props = { list: SavedList; onOpenProjectMenu: (project: Project | null) => void };

export function SavedContent({ list, onOpenProjectMenu }: Props): ReactElement {
  const { status, items, query, hasMeasurements } = list;
  if (status === 'loading') return <LoadingRows />;
  if (status === 'failed') {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        title="Could not load your measurements"
        message="Your phone’s storage could not be read. Nothing was deleted."
        actions={[{ label: 'Retry', icon: 'refresh', onPress: list.retryLoad }]}
      />
    );
  }

  if (items.length === 0 && query !== '') {
    return (
      <StateMessage
        icon="search"
        tone="muted"
        title="No results"
        message={`No measurement has “${query.trim()}” in its name.`}
        actions={[{ label: 'Show all', variant: 'tinted', onPress: () => list.changeQuery('') }]}
      />
    );
  }

  const notices = (
    <LibraryNotices
      unreadableCount={list.unreadableCount}
      showsUsage={hasMeasurements && query === ''}
    />
  );
  if (items.length === 0) {
    return (
      <>
        {notices}
        <EmptyLibraryMessage />
      </>
    );
  }

  return (
    <MeasurementList
      items={items}
      query={query}
      header={notices}
      footer={hasMeasurements ? null : <EmptyLibraryMessage />}
      onOpenProjectMenu={onOpenProjectMenu}
    />
  );
}
