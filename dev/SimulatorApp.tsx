/** The app on simulated services, with the control panel over it. */
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { App } from '@/App';
import { CAMERA_PALETTE } from '@/theme/palettes';
import { setUpBrowserPreview } from './browserPreview';
import { ControlPanel } from './panel/ControlPanel';
import { GlRoomView } from './roomView/GlRoomView';
import { createSimulatedServices, type SimulatedServices } from './simulatedServices';
import { NOISE_PROFILES } from './simulation/noiseProfiles';
import { BYTES_CODEC, loadPersistentMap, TEXT_CODEC } from './storage/persistentMap';

const MAX_PHONE_SIZE = { maxWidth: 440, maxHeight: 960 };

async function loadServices(): Promise<SimulatedServices> {
  const entries = await loadPersistentMap('truespan/', TEXT_CODEC);
  const files = await loadPersistentMap('documents/', BYTES_CODEC);
  const services = createSimulatedServices({ RoomView: GlRoomView, entries, files });
  services.noise.set(NOISE_PROFILES.lidar);
  services.exportControls.renderView.set(async (viewRef) =>
    BYTES_CODEC.decode(await captureRef(viewRef, { result: 'base64' })),
  );
  if (Platform.OS === 'web') setUpBrowserPreview(services);
  return services;
}

export function SimulatorApp(): ReactElement | null {
  const [services, setServices] = useState<SimulatedServices | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => void loadServices().then(setServices), []);

  if (!services) return null;
  return (
    <View style={styles.backdrop}>
      <View style={[styles.phone, Platform.OS === 'web' && MAX_PHONE_SIZE]}>
        <App key={launchCount} services={services} />
      </View>
      <ControlPanel services={services} onRestartApp={() => setLaunchCount(launchCount + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: CAMERA_PALETTE.raisedFill,
  },
  phone: { flex: 1, width: '100%', overflow: 'hidden' },
});
