/** Finds out whether an Android phone senses depth, which only a running AR session can tell. */
import { useEffect, useState } from 'react';
import { useArSession, type ArSession } from '@/hooks/ar/useArSession';

const CHECK_DURATION_MS = 10_000;
const TICK_MS = 250;

type DepthCheck = {
  session: ArSession;
  result: 'supported' | 'unsupported' | null;
  fraction: number;
  restartCheck: () => void;
};

export function useDepthCheck(): DepthCheck {
  const session = useArSession();
  const { status } = session;
  const [elapsedMs, setElapsedMs] = useState(0);
  const hasTimedOut = elapsedMs >= CHECK_DURATION_MS;
  // Only time with normal tracking counts, so that a dark room does not read as a missing sensor.
  const isCounting = status.phase === 'tracking' && !status.hasDepthHit && !hasTimedOut;

  useEffect(() => {
    if (!isCounting) return;
    const timer = setInterval(() => setElapsedMs((value) => value + TICK_MS), TICK_MS);
    return () => clearInterval(timer);
  }, [isCounting]);

  const timeoutResult = hasTimedOut ? 'unsupported' : null;
  return {
    session,
    result: status.hasDepthHit ? 'supported' : timeoutResult,
    fraction: Math.min(1, elapsedMs / CHECK_DURATION_MS),
    restartCheck: () => setElapsedMs(0),
  };
}
