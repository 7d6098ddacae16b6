import type { ReactElement } from 'react';
import type { SimulatedServices } from '@dev/simulatedServices';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { PanelChoice } from './PanelControls';

export function PhoneSection({ services }: { services: SimulatedServices }): ReactElement {
  return (
    <>
      <PanelChoice
        title="AR hardware (restart the app to apply)"
        control={services.ar.controls.hardware}
        options={{
          LiDAR: 'lidar',
          'No LiDAR': 'noLidar',
          'Android with depth': 'androidDepth',
          'Android without depth': 'androidNoDepth',
          'No AR': 'noAr',
        }}
      />
      <PanelChoice
        title="Camera permission (reopen the tool to apply)"
        control={services.permissions.cameraStatus}
        options={{ Granted: 'granted', Denied: 'denied', 'Not asked': 'undetermined' }}
      />
      <PanelChoice title="Noise" control={services.noise} options={NOISE_PROFILES} />
      <PanelChoice
        title="Network"
        control={services.network.connection}
        options={{ Online: true, Offline: false }}
      />
      <PanelChoice
        title="Storage"
        control={services.storageFaults.failingKind}
        options={{ Works: 'none', 'Writes fail': 'write', 'Reads fail': 'read' }}
      />
    </>
  );
}
