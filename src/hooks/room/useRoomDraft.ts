/** Keeps a captured room as a draft, and hands that draft to the plan screen. */
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { discardDraft, updateDraft } from '@/store/drafts/draftThunks';

export type RoomDraft = {
  isStored: boolean;
  isHandedOver: boolean;
  openPlan: () => void;
  discard: () => void;
};

/** `values` is memoized, and null while the corners do not enclose a room. */
export function useRoomDraft(values: MeasurementValues | null): RoomDraft {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const [draftId] = useState(randomUUID);
  const [isHandedOver, setIsHandedOver] = useState(false);

  useEffect(() => {
    void dispatch(values ? updateDraft(draftId, { values }) : discardDraft(draftId));
  }, [dispatch, draftId, values]);

  // The screen can be replaced only after a render in which it no longer asks before leaving.
  useEffect(() => {
    if (isHandedOver) navigation.replace('RoomPlan', { draftId });
  }, [isHandedOver, navigation, draftId]);

  return {
    isStored: values !== null,
    isHandedOver,
    openPlan: () => setIsHandedOver(true),
    discard: () => void dispatch(discardDraft(draftId)),
  };
}
