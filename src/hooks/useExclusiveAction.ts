import { useRef, useState } from 'react';

type ExclusiveAction<Args extends unknown[]> = [
  run: (...args: Args) => Promise<void>,
  isRunning: boolean,
];

/** Wraps `action` so that a call is ignored while an earlier one is running, as on a double tap. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): ExclusiveAction<Args> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
