/** The `ArService` over Viro. Viro is first evaluated when a screen mounts the camera. */
import { deviceHardware } from '@modules/device-hardware';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { ArCameraViewProps, ArService, ArSupport } from '@/services/ar/arService';

// ARCore asks the Play Store on its first check, and answers `unknown` meanwhile.
const MAX_AVAILABILITY_ATTEMPT_COUNT = 20;
const AVAILABILITY_RETRY_DELAY_MS = 250;

async function checkArAvailability(): Promise<boolean> {
  for (let attemptIndex = 0; attemptIndex < MAX_AVAILABILITY_ATTEMPT_COUNT; attemptIndex++) {
    const availability = await deviceHardware.getArAvailability();
    if (availability !== 'unknown') return availability === 'supported';
    await new Promise((resolve) => setTimeout(resolve, AVAILABILITY_RETRY_DELAY_MS));
  }
  throw new Error(`AR availability is unknown after ${MAX_AVAILABILITY_ATTEMPT_COUNT} attempts`);
}

async function checkSupport(): Promise<ArSupport> {
  if (!(await checkArAvailability())) return { hasAr: false, depth: 'none' };
  // ARCore reports depth support only inside a session.
  if (Platform.OS === 'android') return { hasAr: true, depth: 'unknown' };
  return { hasAr: true, depth: (await deviceHardware.hasLidar()) ? 'mesh' : 'none' };
}

function CameraView(props: ArCameraViewProps): ReactElement {
  const { ViroCameraView }: typeof import('./ViroCameraView') = require('./ViroCameraView');
  return <ViroCameraView {...props} />;
}

export const viroArService: ArService = { checkSupport, CameraView };
