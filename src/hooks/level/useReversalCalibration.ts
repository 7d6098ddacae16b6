/** The steps of a reversal calibration. Nothing is stored until both readings are accepted. */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Vec3 } from '@/domain/geometry/vec3';
import { assignBias } from '@/domain/level/levelCalibration';
import type { LevelReading } from '@/domain/level/levelReading';
import {
  computeReversal,
  measureStillReading,
  STILL_READING_DURATION_MS,
  type Reversal,
  type ReversalError,
} from '@/domain/level/reversal';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import { useLevelCalibration } from './useLevelCalibration';
import { useMotionSensor, type MotionSensor } from './useMotionSensor';

// The tap that starts a reading shakes the phone.
const SETTLE_DELAY_MS = 1000;
// An upright phone faces away after the turn, so its button is tapped before the turn.
const TURN_DELAY_MS = 6000;

type ReversalPhase = 'idle' | 'settling' | 'turning' | 'sampling';

export const PHASE_DURATIONS_MS: Record<ReversalPhase, number> = {
  idle: 0,
  settling: SETTLE_DELAY_MS,
  turning: TURN_DELAY_MS,
  sampling: STILL_READING_DURATION_MS,
};

type ReversalState = {
  phase: ReversalPhase;
  firstReading: LevelReading | null;
  result: Reversal | null;
  error: ReversalError | null;
};

const INITIAL_STATE: ReversalState = {
  phase: 'idle',
  firstReading: null,
  result: null,
  error: null,
};

export type ReversalCalibration = ReversalState & {
  sensor: MotionSensor;
  startReading: () => void;
  startOver: () => void;
};

function applyReading({ firstReading }: ReversalState, samples: Vec3[]): ReversalState {
  const state = { ...INITIAL_STATE, firstReading };
  const reading = measureStillReading(samples);
  if ('error' in reading) return { ...state, error: reading.error };
  if (!firstReading) return { ...state, firstReading: reading };
  const result = computeReversal(firstReading, reading);
  return 'error' in result ? { ...state, error: result.error } : { ...state, result };
}

export function useReversalCalibration(): ReversalCalibration {
  const { haptics } = useServices();
  const [calibration, storeCalibration] = useLevelCalibration();
  const [state, setState] = useState(INITIAL_STATE);
  const samplesRef = useRef<Vec3[]>([]);
  const { phase, firstReading } = state;
  const sensor = useMotionSensor({
    isEnabled: state.result === null,
    onSample: (gravity) => phase === 'sampling' && samplesRef.current.push(gravity),
  });

  const finishPhase = useEffectEvent(() => {
    if (phase !== 'sampling') {
      samplesRef.current = [];
      setState({ ...state, phase: 'sampling' });
      return;
    }
    const nextState = applyReading(state, samplesRef.current);
    setState(nextState);
    haptics.play(nextState.error ? 'warning' : 'success');
    if (nextState.result) storeCalibration(assignBias(calibration, nextState.result.bias));
  });

  useEffect(() => {
    if (phase === 'idle' || !sensor.isRunning) return;
    const timer = setTimeout(finishPhase, PHASE_DURATIONS_MS[phase]);
    return () => clearTimeout(timer);
  }, [phase, sensor.isRunning]);

  // The phone may have been moved in the meantime, so an interrupted reading does not continue.
  useForegroundEffect(() => setState((current) => ({ ...current, phase: 'idle' })));

  return {
    ...state,
    sensor,
    startReading: () =>
      setState({
        ...state,
        phase: firstReading?.pose === 'upright' ? 'turning' : 'settling',
        error: null,
      }),
    startOver: () => setState(INITIAL_STATE),
  };
}
