import type { ReactElement } from 'react';
import { CardCalibration } from '@/components/ruler/CardCalibration';
import { RulerScaleGate } from '@/components/ruler/RulerScaleGate';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useGoBack } from '@/hooks/useGoBack';
import { settingsChanged } from '@/store/settingsSlice';
import { toastShown } from '@/store/toastSlice';

export function RulerCalibrationScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();

  function storeScreenLength(rulerScreenLengthMm: number): void {
    dispatch(settingsChanged({ rulerScreenLengthMm }));
    dispatch(toastShown({ message: 'Ruler calibrated' }));
    goBack();
  }

  return (
    <RulerScaleGate title="Calibrate the ruler">
      {(scale) => <CardCalibration scale={scale} onCancel={goBack} onConfirm={storeScreenLength} />}
    </RulerScaleGate>
  );
}
