import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useAppStartup } from '@/hooks/useAppStartup';
import { RecoveryMessage } from './RecoveryMessage';

/** Keeps the splash screen up until the preferences are read, so the theme and unit never flash. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { status, retryStartup } = useAppStartup();

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  if (status === 'failed') {
    return (
      <RecoveryMessage
        title="Could not open your data"
        message="Nothing has been changed. Check that your phone has free storage, then try again."
        onRetry={retryStartup}
      />
    );
  }
  return status === 'ready' ? children : null;
}
