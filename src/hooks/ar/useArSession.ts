/** The state of an AR screen: permission, support, start-up and tracking. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useCameraPermission, type CameraPermission } from '@/hooks/useCameraPermission';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import type { ArStatus } from '@/services/ar/arStatus';
import { ArTracker } from '@/services/ar/arTracker';
import { selectCapabilities } from '@/store/capabilities';
import { settingsChanged } from '@/store/settingsSlice';

const STARTUP_TIMEOUT_MS = 20_000;

/** Why the camera cannot run. */
type ArBlocker = 'unsupported' | 'checking' | 'undetermined' | 'denied' | 'timeout';

export type ArSession = {
  tracker: ArTracker;
  status: ArStatus;
  blocker: ArBlocker | null;
  /** Viro allows one camera view at a time, so only the focused screen mounts it. */
  isCameraMounted: boolean;
  hasLidar: boolean;
  permission: CameraPermission;
  retryStartup: () => void;
};

function useStartupTimeout(isStarting: boolean): {
  hasTimedOut: boolean;
  resetTimeout: () => void;
} {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (!isStarting) return;
    const timer = setTimeout(() => setHasTimedOut(true), STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStarting, attemptIndex]);

  function resetTimeout(): void {
    setHasTimedOut(false);
    setAttemptIndex((index) => index + 1);
  }

  // Installing ARCore takes the user to the Play Store for longer than the timeout.
  useForegroundEffect(resetTimeout);
  return { hasTimedOut, resetTimeout };
}

function getBlocker(
  hasAr: boolean,
  permission: CameraPermission,
  hasTimedOut: boolean,
): ArBlocker | null {
  if (!hasAr) return 'unsupported';
  if (permission.status !== 'granted') return permission.status;
  return hasTimedOut ? 'timeout' : null;
}

export function useArSession(): ArSession {
  const dispatch = useAppDispatch();
  const { hasAr, depth } = useAppSelector(selectCapabilities);
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const { width, height } = useSafeAreaFrame();
  const [tracker] = useState(() => new ArTracker({ width, height }));
  const status = useSyncExternalStore(tracker.subscribeToStatus, tracker.getStatus);
  const { hasTimedOut, resetTimeout } = useStartupTimeout(
    isFocused && permission.status === 'granted' && status.phase === 'starting',
  );
  const blocker = getBlocker(hasAr, permission, hasTimedOut);

  useEffect(() => tracker.setViewport({ width, height }), [tracker, width, height]);

  useEffect(() => {
    if (status.hasDepthHit && depth === 'unknown')
      dispatch(settingsChanged({ hasProducedDepthHit: true }));
  }, [dispatch, status.hasDepthHit, depth]);

  return {
    tracker,
    status,
    blocker,
    isCameraMounted: isFocused && blocker === null,
    hasLidar: depth === 'mesh',
    permission,
    retryStartup: resetTimeout,
  };
}
