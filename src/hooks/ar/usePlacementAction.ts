import { useRef } from 'react';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

// Nobody aims at a new point this quickly, so an earlier press is a double tap.
const MIN_PRESS_INTERVAL_MS = 350;

/** Wraps the main button's `action` so that a double tap runs it once. */
export function usePlacementAction(action: () => Promise<void> | void): () => void {
  const lastPressMsRef = useRef(-Infinity);
  const [runAction] = useExclusiveAction(async () => {
    if (Math.abs(Date.now() - lastPressMsRef.current) < MIN_PRESS_INTERVAL_MS) return;
    lastPressMsRef.current = Date.now();
    await action();
  });
  return runAction;
}
