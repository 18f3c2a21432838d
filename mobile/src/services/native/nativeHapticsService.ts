import type { HapticType } from '@poppet/animation/engine/clips/format/clip';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticsService } from '../deviceServices';

const HAPTIC_PLAYERS: Record<HapticType, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHapticsService: HapticsService = {
  playHaptic(type) {
    HAPTIC_PLAYERS[type]().catch(console.warn);
  },
};
