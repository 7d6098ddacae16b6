import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import type { PermissionService } from '@/services/deviceServices';

export function createPermissionService(): PermissionService {
  let wasRefusedSinceLaunch = false;
  return {
    async getCameraStatus() {
      const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
      if (granted) return 'granted';
      // Android reports an expired "Only this time" grant as denied, although it will prompt again.
      return canAskAgain && !wasRefusedSinceLaunch ? 'undetermined' : 'denied';
    },
    async requestCamera() {
      const { granted } = await Camera.requestCameraPermissionsAsync();
      wasRefusedSinceLaunch = !granted;
      return granted ? 'granted' : 'denied';
    },
    openSettings: () => Linking.openSettings(),
  };
}
