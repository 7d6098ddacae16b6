import { useEffect, useState } from 'react';
import { detectCapabilities } from '@/store/capabilities';
import { loadDrafts } from '@/store/drafts/draftThunks';
import { loadPreferences } from '@/store/preferences';
import { useAppDispatch } from './storeHooks';
import { useForegroundEffect } from './useForegroundEffect';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** The first screen waits only for the preferences; hardware checks and drafts arrive after it. */
export function useAppStartup(): { status: StartupStatus; retryStartup: () => void } {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    if (status === 'ready') void dispatch(loadDrafts());
    if (status !== 'loading') return;
    void dispatch(detectCapabilities());
    dispatch(loadPreferences()).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [dispatch, status]);

  useForegroundEffect(() => void dispatch(detectCapabilities()));

  return { status, retryStartup: () => setStatus('loading') };
}
