import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/storeHooks';
import { UnsavedDraftCard } from './UnsavedDraftCard';

export function UnsavedDraftList(): ReactElement[] {
  const drafts = useAppSelector((state) => state.drafts);
  return Object.values(drafts).map((draft) => <UnsavedDraftCard key={draft.id} draft={draft} />);
}
