/** Runs the accelerometer while the screen is visible. A sample never re-renders the caller. */
import { useEffect, useEffectEvent, useState } from 'react';
import type { Vec3 } from '@/domain/geometry/vec3';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useServices } from '@/hooks/useServices';

const SAMPLE_TIMEOUT_MS = 2000;

type Options = {
  isEnabled?: boolean;
  /** Called when the samples stop, so that those before the gap can be discarded. */
  onInterrupt?: () => void;
  onSample: (gravity: Vec3) => void;
};

export type MotionSensor = {
  problem: 'missing' | 'unresponsive' | null;
  isRunning: boolean;
  restart: () => void;
};

export function useMotionSensor({
  isEnabled = true,
  onInterrupt,
  onSample,
}: Options): MotionSensor {
  const { motion } = useServices();
  const isVisible = useIsScreenVisible();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const [isUnresponsive, setIsUnresponsive] = useState(false);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const isRunning = isAvailable === true && isVisible && isEnabled;
  const handleInterrupt = useEffectEvent(() => onInterrupt?.());
  const handleSample = useEffectEvent(onSample);

  useEffect(() => {
    motion.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [motion]);

  useEffect(() => {
    if (!isRunning) return;
    let isReceiving = false;
    let hasRecentSample = false;
    const unsubscribe = motion.subscribeToGravity((gravity) => {
      if (!isReceiving) setIsUnresponsive(false);
      isReceiving = true;
      hasRecentSample = true;
      handleSample(gravity);
    });
    // Without this check, a stalled sensor would leave its last reading on screen as if it were live.
    const watchdog = setInterval(() => {
      isReceiving = hasRecentSample;
      hasRecentSample = false;
      if (isReceiving) return;
      setIsUnresponsive(true);
      handleInterrupt();
    }, SAMPLE_TIMEOUT_MS);
    return () => {
      unsubscribe();
      clearInterval(watchdog);
      handleInterrupt();
    };
  }, [motion, isRunning, attemptIndex]);

  function restartSensor(): void {
    setIsUnresponsive(false);
    setAttemptIndex((index) => index + 1);
  }

  if (isAvailable === false) return { problem: 'missing', isRunning, restart: restartSensor };
  return { problem: isUnresponsive ? 'unresponsive' : null, isRunning, restart: restartSensor };
}
