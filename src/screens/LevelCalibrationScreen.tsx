/** Guides the user through a reversal calibration of one pose. */
import type { ReactElement } from 'react';
import { ReversalStep } from '@/components/level/ReversalStep';
import { SensorProblemMessage } from '@/components/level/SensorProblemMessage';
import { ActionButton } from '@/components/ui/ActionButton';
import { DisplayWakeLock } from '@/components/ui/DisplayWakeLock';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { getPoseName } from '@/domain/level/levelCalibration';
import { formatAngleDeg } from '@/domain/units/formatting';
import { useReversalCalibration } from '@/hooks/level/useReversalCalibration';
import { useGoBack } from '@/hooks/useGoBack';

const TITLE = 'Improve accuracy';

export function LevelCalibrationScreen(): ReactElement {
  const goBack = useGoBack();
  const reversal = useReversalCalibration();
  const { sensor, phase, firstReading, result } = reversal;

  if (result) {
    const biasText = formatAngleDeg(Math.abs(result.bias.angleDeg));
    const slopeText = formatAngleDeg(Math.abs(result.surface.angleDeg));
    return (
      <ScreenLayout title={TITLE}>
        <StateMessage
          icon="checkmark-circle"
          tone="success"
          title={`Corrected by ${biasText}`}
          message={`That was this phone’s own error ${getPoseName(result.bias)}, and the levels now remove it. The surface slopes by ${slopeText}.`}
          actions={[
            { label: 'Done', onPress: goBack },
            { label: 'Correct another position', variant: 'tinted', onPress: reversal.startOver },
          ]}
        />
      </ScreenLayout>
    );
  }

  if (sensor.problem) {
    return (
      <ScreenLayout title={TITLE}>
        <SensorProblemMessage sensor={sensor} />
      </ScreenLayout>
    );
  }

  const readingLabel = firstReading ? 'Take second reading' : 'Take first reading';
  return (
    <ScreenLayout
      title={TITLE}
      footer={
        <ActionButton
          label={phase === 'idle' ? readingLabel : 'Measuring'}
          isBusy={phase !== 'idle'}
          hasHaptic={false}
          onPress={reversal.startReading}
        />
      }
    >
      <ReversalStep reversal={reversal} />
      {sensor.isRunning && <DisplayWakeLock />}
    </ScreenLayout>
  );
}
