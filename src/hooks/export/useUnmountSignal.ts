import { useEffect, useRef } from 'react';

/** Returns a function that creates a signal. The latest signal is aborted on unmount. */
export function useUnmountSignal(): () => AbortSignal {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return () => {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };
}
