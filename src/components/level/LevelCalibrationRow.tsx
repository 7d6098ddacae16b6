import type { ReactElement } from 'react';
import { describeCorrectedPoses, NO_LEVEL_CALIBRATION } from '@/domain/level/levelCalibration';
import { useLevelCalibration } from '@/hooks/level/useLevelCalibration';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { CalibrationRow } from './CalibrationRow';

export function LevelCalibrationRow(): ReactElement {
  const navigation = useRootNavigation();
  const [{ offsets, bias }, storeCalibration] = useLevelCalibration();
  const zeroedPoses = describeCorrectedPoses(offsets);
  const correctedPoses = describeCorrectedPoses(bias);
  const statusLines = [
    zeroedPoses && `Zero set: ${zeroedPoses}`,
    correctedPoses && `Sensor corrected: ${correctedPoses}`,
  ].filter(Boolean);
  return (
    <CalibrationRow
      toolId="level"
      status={statusLines.length > 0 ? statusLines.join('\n') : null}
      resetMessage="This clears the zero you set and the sensor correction, in every position."
      onOpen={() => navigation.navigate('LevelCalibration')}
      onReset={() => storeCalibration(NO_LEVEL_CALIBRATION)}
    />
  );
}
