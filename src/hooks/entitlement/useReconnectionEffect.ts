import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/hooks/useServices';

/** Calls `onReconnect` each time the phone reports a network connection. */
export function useReconnectionEffect(onReconnect: () => void): void {
  const { network } = useServices();
  const handleReconnect = useEffectEvent(onReconnect);
  useEffect(
    () => network.subscribeToConnection((isConnected) => isConnected && handleReconnect()),
    [network],
  );
}
