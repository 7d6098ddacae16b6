import type { ReactElement } from 'react';
import { CardCalibration } from '@/components/ruler/CardCalibration';
import { RulerScaleGate } from '@/components/ruler/RulerScaleGate';
import type { RootScreenProps } from '@/config/routes';
import { useAppDispatch } from '@/hooks/storeHooks';
import { settingsChanged } from '@/store/settingsSlice';
import { toastShown } from '@/store/toastSlice';

export function RulerCalibrationScreen({
  navigation,
}: RootScreenProps<'RulerCalibration'>): ReactElement {
  const dispatch = useAppDispatch();

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function storeScreenLength(rulerScreenLengthMm: number): void {
    dispatch(settingsChanged({ rulerScreenLengthMm }));
    dispatch(toastShown({ message: 'Ruler calibrated' }));
    closeScreen();
  }

  return (
    <RulerScaleGate title="Calibrate the ruler">
      {(scale) => (
        <CardCalibration scale={scale} onCancel={closeScreen} onConfirm={storeScreenLength} />
      )}
    </RulerScaleGate>
  );
}
