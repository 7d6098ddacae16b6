import type { ReactElement } from 'react';
import { StateMessage } from '@/components/ui/StateMessage';
import type { MotionSensor } from '@/hooks/level/useMotionSensor';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function SensorProblemMessage({ sensor }: { sensor: MotionSensor }): ReactElement {
  const navigation = useRootNavigation();
  if (sensor.problem === 'missing') {
    return (
      <StateMessage
        icon="tool:spirit-level"
        tone="muted"
        title="No motion sensor"
        message="This phone cannot sense its tilt, so the levels do not work on it."
        actions={[
          { label: 'Back to Tools', onPress: () => navigation.popTo('Tabs', { screen: 'Tools' }) },
        ]}
      />
    );
  }
  return (
    <StateMessage
      icon="tool:spirit-level"
      tone="warning"
      title="The motion sensor stopped"
      message="It is not sending readings. If you turned your phone’s sensors off, turn them back on."
      actions={[{ label: 'Retry', onPress: sensor.restart }]}
    />
  );
}
