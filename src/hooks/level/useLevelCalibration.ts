import { useMemo } from 'react';
import {
  createLevelCalibrationFields,
  readLevelCalibration,
  type LevelCalibration,
} from '@/domain/level/levelCalibration';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectSettings, settingsChanged } from '@/store/settingsSlice';

type StoredCalibration = [
  calibration: LevelCalibration,
  storeCalibration: (calibration: LevelCalibration) => void,
];

export function useLevelCalibration(): StoredCalibration {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return [
    useMemo(() => readLevelCalibration(settings), [settings]),
    (calibration) => dispatch(settingsChanged(createLevelCalibrationFields(calibration))),
  ];
}
