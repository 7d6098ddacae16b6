import type { ReactElement } from 'react';
import { CalibrationRow } from '@/components/level/CalibrationRow';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { settingsChanged } from '@/store/settingsSlice';

export function RulerCalibrationRow(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const isCalibrated = useAppSelector((state) => state.settings.rulerScreenLengthMm !== null);
  return (
    <CalibrationRow
      toolId="ruler"
      status={isCalibrated ? 'Calibrated with a card' : null}
      resetMessage="The ruler goes back to an estimate of your screen’s size."
      onOpen={() => navigation.navigate('RulerCalibration')}
      onReset={() => dispatch(settingsChanged({ rulerScreenLengthMm: null }))}
    />
  );
}
