import { deviceHardware } from '@modules/device-hardware';
import { modelId } from 'expo-device';
import { Platform } from 'react-native';
import type { DisplayService } from '@/services/deviceServices';

export const displayService: DisplayService = {
  async getMetrics() {
    const metrics = await deviceHardware.getDisplayMetrics();
    if (Platform.OS === 'android') return { platform: 'android', ...metrics };
    const { pixelsPerPoint, longAxisPixelCount } = metrics;
    return { platform: 'ios', modelId, pixelsPerPoint, longAxisPixelCount };
  },
};
