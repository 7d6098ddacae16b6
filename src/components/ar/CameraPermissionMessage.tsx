import type { ReactElement } from 'react';
import { StateMessage } from '@/components/ui/StateMessage';
import type { CameraPermission } from '@/hooks/useCameraPermission';

type Props = { permission: CameraPermission; purpose: string };

/** Explains why the camera is needed, before the system prompt and after a refusal. */
export function CameraPermissionMessage({ permission, purpose }: Props): ReactElement {
  if (permission.status === 'denied') {
    return (
      <StateMessage
        icon="tool:camera-off-outline"
        tone="warning"
        title="Camera access is off"
        message={`${purpose} Turn it on in Settings. Ruler and the levels work without it.`}
        actions={[{ label: 'Open Settings', onPress: permission.openSettings }]}
      />
    );
  }
  return (
    <StateMessage
      icon="camera-outline"
      title="Use your camera"
      message={`${purpose} What it sees stays on this phone.`}
      actions={[{ label: 'Continue', onPress: permission.requestAccess }]}
    />
  );
}
