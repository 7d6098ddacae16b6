import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { HapticEffect, HapticsService } from '@/services/deviceServices';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  tick: () => impactAsync(ImpactFeedbackStyle.Rigid),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const hapticsService: HapticsService = {
  // Every effect accompanies a visible change, so a failure needs no report.
  play: (effect) => void EFFECT_PLAYERS[effect]().catch(() => undefined),
};
