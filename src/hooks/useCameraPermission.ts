import { useCallback, useEffect, useState } from 'react';
import type { PermissionStatus } from '@/services/deviceServices';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

export type CameraPermission = {
  status: PermissionStatus | 'checking';
  requestAccess: () => void;
  openSettings: () => void;
};

/** Reads the permission on mount, and again on return from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { permissions } = useServices();
  const [status, setStatus] = useState<CameraPermission['status']>('checking');

  const refreshStatus = useCallback(() => {
    permissions.getCameraStatus().then(setStatus, () => setStatus('denied'));
  }, [permissions]);

  useEffect(refreshStatus, [refreshStatus]);
  useForegroundEffect(refreshStatus);

  return {
    status,
    requestAccess: () =>
      void permissions.requestCamera().then(setStatus, () => setStatus('denied')),
    openSettings: () => void permissions.openSettings(),
  };
}
