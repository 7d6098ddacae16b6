import type { ReactElement } from 'react';
import { StateMessage } from '@/components/ui/StateMessage';
import type { ArSession } from '@/hooks/ar/useArSession';
import { useGoBack } from '@/hooks/useGoBack';
import { CameraPermissionMessage } from './CameraPermissionMessage';

type Props = { session: ArSession; toolTitle: string };

/** Says why the camera is not running, and what to do about it. */
export function ArBlockerMessage({ session, toolTitle }: Props): ReactElement | null {
  const goBack = useGoBack();
  switch (session.blocker) {
    case 'undetermined':
    case 'denied':
      return (
        <CameraPermissionMessage
          permission={session.permission}
          purpose={`${toolTitle} measures through the camera.`}
        />
      );
    case 'unsupported':
      return (
        <StateMessage
          icon="tool:cube-off-outline"
          tone="muted"
          title="Not supported on this device"
          message={`${toolTitle} needs augmented reality, which this phone does not offer. Ruler and the levels still work.`}
          actions={[{ label: 'Back to Tools', onPress: goBack }]}
        />
      );
    case 'timeout':
      return (
        <StateMessage
          icon="time-outline"
          tone="warning"
          title="The camera did not start"
          message="Make sure there is enough light and that no other app is using the camera."
          actions={[{ label: 'Retry', onPress: session.retryStartup }]}
        />
      );
    default:
      return null;
  }
}
