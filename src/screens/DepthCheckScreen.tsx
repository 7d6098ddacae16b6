import type { ReactElement } from 'react';
import { ArScreenFrame } from '@/components/ar/ArScreenFrame';
import { ProgressMeter } from '@/components/scan/ProgressMeter';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { ThemedText } from '@/components/ui/ThemedText';
import { buildReticleScene } from '@/domain/overlay/reticleScene';
import { useDepthCheck } from '@/hooks/scan/useDepthCheck';
import { useToolLauncher } from '@/hooks/useToolLauncher';

const TITLE = 'Depth check';

export function DepthCheckScreen(): ReactElement {
  const { session, result, fraction, restartCheck } = useDepthCheck();
  const { openTool } = useToolLauncher('replace');

  if (result === null) {
    return (
      <ArScreenFrame
        title={TITLE}
        session={session}
        instruction="Move sideways, a few steps from a wall"
        buildScene={() => buildReticleScene(null)}
        panel={
          <>
            <ProgressMeter label="Checking this phone" fraction={fraction} isPrimary />
            <ThemedText variant="caption" color="textMuted">
              Keep moving slowly. This takes up to ten seconds.
            </ThemedText>
          </>
        }
      />
    );
  }

  return (
    <ScreenLayout title={TITLE}>
      {result === 'supported' ? (
        <StateMessage
          icon="checkmark-circle"
          tone="success"
          title="This phone senses depth"
          message="It can run 3D room, which finds your walls and ceiling as you look around."
          actions={[{ label: 'Open 3D room', onPress: () => openTool('room3d') }]}
        />
      ) : (
        <StateMessage
          icon="tool:cube-off-outline"
          tone="muted"
          title="Not supported on this device"
          message="This phone reported no depth, so it cannot run 3D room. Room plan works without depth, and shows your room in 3D too."
          actions={[
            { label: 'Open Room plan', onPress: () => openTool('roomPlan') },
            { label: 'Check again', variant: 'neutral', onPress: restartCheck },
          ]}
        />
      )}
    </ScreenLayout>
  );
}
