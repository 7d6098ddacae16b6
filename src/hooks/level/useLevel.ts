/** The state and actions that Level, Bubble and Surface share. */
import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { LevelMode } from '@/config/routes';
import { assignPoseAngles, describeCorrectedPoses } from '@/domain/level/levelCalibration';
import {
  CENTERED_INDICATION,
  computeIndication,
  type LevelIndication,
} from '@/domain/level/levelIndication';
import { ZERO_OFFSETS, type LevelReading } from '@/domain/level/levelReading';
import { createTickDetector } from '@/domain/level/levelTick';
import { createMeasurementValues } from '@/domain/measurement/measurement';
import { useSaveFlow, type SaveFlow } from '@/hooks/save/useSaveFlow';
import { useServices } from '@/hooks/useServices';
import { LevelTracker } from '@/services/level/levelTracker';
import { useLevelCalibration } from './useLevelCalibration';
import { useMotionSensor, type MotionSensor } from './useMotionSensor';
import { useReadingValue } from './useReadingValue';

export type LevelSource = { tracker: LevelTracker; indication: SharedValue<LevelIndication> };

export type LevelTool = {
  source: LevelSource;
  sensor: MotionSensor;
  saveFlow: SaveFlow;
  /** Bubble and Surface need the phone to lie flat. */
  isWrongPose: boolean;
  hasReading: boolean;
  isLevel: boolean;
  isLocked: boolean;
  /** The poses in which Calibrate has set a zero, or null. */
  zeroedPoses: string | null;
  setLocked: (isLocked: boolean) => void;
  calibrate: () => void;
  resetOffsets: () => void;
  openSaveSheet: () => void;
};

function isPoseSupported(mode: LevelMode, { pose }: LevelReading): boolean {
  return mode === 'level' || pose === 'flat';
}

function useIndication(tracker: LevelTracker): SharedValue<LevelIndication> {
  const indication = useSharedValue(CENTERED_INDICATION);
  useEffect(
    () => tracker.subscribeToLiveReadings((reading) => indication.set(computeIndication(reading))),
    [tracker, indication],
  );
  return indication;
}

function useLevelTick(tracker: LevelTracker, mode: LevelMode): void {
  const { haptics } = useServices();
  const [hasReachedLevel] = useState(createTickDetector);
  useEffect(
    () =>
      tracker.subscribeToDisplayedReadings((reading) => {
        if (hasReachedLevel(reading) && isPoseSupported(mode, reading)) haptics.play('tick');
      }),
    [tracker, mode, haptics, hasReachedLevel],
  );
}

export function useLevel(mode: LevelMode): LevelTool {
  const [tracker] = useState(() => new LevelTracker());
  const [calibration, storeCalibration] = useLevelCalibration();
  const [isLocked, setLocked] = useState(false);
  const saveFlow = useSaveFlow();
  const indication = useIndication(tracker);
  const sensor = useMotionSensor({
    isEnabled: saveFlow.openDraft === null,
    onInterrupt: () => tracker.clearSamples(),
    onSample: (gravity) => tracker.addSample(gravity),
  });
  const isSupported = useReadingValue(tracker, (reading) => isPoseSupported(mode, reading));
  const isWithinTolerance = useReadingValue(tracker, (reading) => reading.isLevel);
  const hasReading = isSupported === true && sensor.problem === null;

  useEffect(() => tracker.setCalibration(calibration), [tracker, calibration]);
  useEffect(() => tracker.setLocked(isLocked), [tracker, isLocked]);
  useLevelTick(tracker, mode);

  function calibratePose(): void {
    const rawReading = tracker.measureRawReading();
    setLocked(false);
    if (!rawReading || !isPoseSupported(mode, rawReading)) return;
    storeCalibration({
      ...calibration,
      offsets: assignPoseAngles(calibration.offsets, rawReading),
    });
  }

  function resetOffsets(): void {
    setLocked(false);
    storeCalibration({ ...calibration, offsets: ZERO_OFFSETS });
  }

  function openSaveSheet(): void {
    const reading = tracker.getDisplayedReading();
    if (!reading) return;
    const tilt =
      reading.pose === 'flat' ? { pitchDeg: reading.pitchDeg, rollDeg: reading.rollDeg } : null;
    void saveFlow.openSheet({
      values: createMeasurementValues('level', { angleDeg: reading.angleDeg, tilt }),
    });
  }

  return {
    source: { tracker, indication },
    sensor,
    saveFlow,
    isWrongPose: isSupported === false,
    hasReading,
    isLevel: hasReading && isWithinTolerance === true,
    isLocked,
    zeroedPoses: describeCorrectedPoses(calibration.offsets),
    setLocked,
    calibrate: calibratePose,
    resetOffsets,
    openSaveSheet,
  };
}
