import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useHasDoubleTapIntervalElapsed } from '../../../hooks/useHasDoubleTapIntervalElapsed';
import { useServices } from '../../../hooks/useServices';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import type { VoiceRecorder } from './useVoiceRecorder';

const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 70;
const MAX_TAP_DURATION_MS = 300;
const HELD_SCALE = 1.45;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Holding records and releasing sends. A slide left cancels, and a slide up or a tap locks. */
export function RecordButton({ recorder }: { recorder: VoiceRecorder }) {
  const { hapticsService } = useServices();
  // This button appears at the position of Send, so a double tap on Send would start a recording.
  const isTouchable = useHasDoubleTapIntervalElapsed();
  const isHeld = recorder.mode === 'held';
  const touchStart = useRef<GestureResponderEvent['nativeEvent']>(null);
  const offset = useSharedValue({ x: 0, y: 0 });

  function endTouch(handleEnd: () => void) {
    if (!touchStart.current) return;
    touchStart.current = null;
    offset.set({ x: 0, y: 0 });
    handleEnd();
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent) {
    touchStart.current = nativeEvent;
    recorder.start('held');
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (!touchStart.current) return;
    const x = Math.min(0, pageX - touchStart.current.pageX);
    const y = Math.min(0, pageY - touchStart.current.pageY);
    offset.set(x < y ? { x, y: 0 } : { x: 0, y });
    if (x >= -CANCEL_DISTANCE && y >= -LOCK_DISTANCE) return;

    hapticsService.playHaptic('selection');
    endTouch(x < -CANCEL_DISTANCE ? () => recorder.finish('discard') : recorder.lock);
  }

  function handleRelease({ nativeEvent: { timestamp } }: GestureResponderEvent) {
    const isTap = timestamp - (touchStart.current?.timestamp ?? 0) < MAX_TAP_DURATION_MS;
    endTouch(isTap ? recorder.lock : () => recorder.finish('send'));
  }

  const circleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: withTiming(isHeld ? HELD_SCALE : 1, { duration: 140 }) },
    ],
  }));

  return (
    <View
      accessible
      role="button"
      aria-label="Record a voice message"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => recorder.start('locked')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => endTouch(() => recorder.finish('keep'))}
      style={[styles.touchTarget, { pointerEvents: isTouchable ? 'auto' : 'none' }]}
    >
      {isHeld && (
        <View style={styles.lockHint}>
          <Lock size={18} color={colors.textPrimary} />
          <ChevronUp size={18} color={colors.textSecondary} />
        </View>
      )}
      <Animated.View style={[styles.circle, isHeld && styles.heldCircle, circleStyle]}>
        <Mic size={sizes.icon} color={colors.textPrimary} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { width: sizes.touchTarget, height: sizes.touchTarget },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.inputBackground,
  },
  heldCircle: { backgroundColor: colors.accentFill },
  lockHint: {
    position: 'absolute',
    bottom: sizes.touchTarget + spacing.xl,
    width: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.raisedBackground,
  },
});
