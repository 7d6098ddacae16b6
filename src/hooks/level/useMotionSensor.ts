/** Runs the accelerometer while the screen is visible. A sample never re-renders the caller. */
import { useEffect, useEffectEvent, useState } from 'react';
import type { Vec3 } from '@/domain/geometry/vec3';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useServices } from '@/hooks/useServices';

const SAMPLE_TIMEOUT_MS = 2000;

type Options = {
  isEnabled?: boolean;
  /** Called before the first sample, and again after every interruption. */
  onStart?: () => void;
  onSample: (gravity: Vec3) => void;
};

export type MotionSensor = {
  problem: 'missing' | 'unresponsive' | null;
  isRunning: boolean;
  restart: () => void;
};

export function useMotionSensor({ isEnabled = true, onStart, onSample }: Options): MotionSensor {
  const { motion } = useServices();
  const isVisible = useIsScreenVisible();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const [isUnresponsive, setIsUnresponsive] = useState(false);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const isRunning = isAvailable === true && isVisible && isEnabled;
  const handleStart = useEffectEvent(() => onStart?.());
  const handleSample = useEffectEvent(onSample);

  useEffect(() => {
    motion.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [motion]);

  useEffect(() => {
    if (!isRunning) return;
    let isReceiving = false;
    let hasRecentSample = false;
    const unsubscribe = motion.subscribeToGravity((gravity) => {
      if (!isReceiving) {
        setIsUnresponsive(false);
        handleStart();
      }
      isReceiving = true;
      hasRecentSample = true;
      handleSample(gravity);
    });
    // Without this check, a stalled sensor would leave its last reading on screen as if it were live.
    const watchdog = setInterval(() => {
      isReceiving = hasRecentSample;
      hasRecentSample = false;
      if (!isReceiving) setIsUnresponsive(true);
    }, SAMPLE_TIMEOUT_MS);
    return () => {
      unsubscribe();
      clearInterval(watchdog);
    };
  }, [motion, isRunning, attemptIndex]);

  function restart(): void {
    setIsUnresponsive(false);
    setAttemptIndex((index) => index + 1);
  }

  if (isAvailable === false) return { problem: 'missing', isRunning, restart };
  return { problem: isUnresponsive ? 'unresponsive' : null, isRunning, restart };
}
