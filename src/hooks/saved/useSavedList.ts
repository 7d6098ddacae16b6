/** State of the Saved list. The library is loaded on the first visit. */
import { useEffect, useMemo, useState } from 'react';
import { listSavedItems, type SavedListItem } from '@/domain/library/savedList';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectProjectGroups } from '@/store/library/librarySelectors';
import { loadLibrary } from '@/store/library/loadLibrary';

export type SavedList = {
  status: 'loading' | 'failed' | 'ready';
  items: SavedListItem[];
  hasMeasurements: boolean;
  unreadableCount: number;
  query: string;
  changeQuery: (query: string) => void;
  retryLoad: () => void;
};

export function useSavedList(): SavedList {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.library.status);
  const unreadableCount = useAppSelector((state) => state.library.unreadableIds.length);
  const groups = useAppSelector(selectProjectGroups);
  const [query, setQuery] = useState('');
  const hasMeasurements = groups.some((group) => group.items.length > 0);
  const items = useMemo(() => listSavedItems(groups, query), [groups, query]);

  useEffect(() => void dispatch(loadLibrary()), [dispatch]);

  return {
    status: status === 'idle' ? 'loading' : status,
    items,
    hasMeasurements,
    unreadableCount,
    query,
    changeQuery: setQuery,
    retryLoad: () => void dispatch(loadLibrary()),
  };
}
