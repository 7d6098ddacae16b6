import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';

const NOTICE_DURATION_MS = 3500;

export const NO_SURFACE_MESSAGE = 'No surface here. Aim at an edge or a textured spot';

/** A brief warning about the last action, such as a rejected point. */
export function useArNotice(): [notice: string | null, showNotice: (message: string) => void] {
  const { haptics } = useServices();
  // An object, so that repeating a message restarts its timer.
  const [notice, setNotice] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  function showNotice(message: string): void {
    haptics.play('warning');
    setNotice({ message });
  }

  return [notice?.message ?? null, showNotice];
}
