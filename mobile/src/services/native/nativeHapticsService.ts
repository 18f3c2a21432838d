import type { HapticType } from '@poppet/animation/engine/clips/format/clip';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticsService } from '../deviceServices';
import type { ErrorReporter } from '../errorReporter';

const HAPTIC_PLAYERS: Record<HapticType, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createNativeHapticsService(errorReporter: ErrorReporter): HapticsService {
  return {
    playHaptic(type) {
      HAPTIC_PLAYERS[type]().catch((error: unknown) =>
        errorReporter.reportError('playHaptic', error),
      );
    },
  };
}
