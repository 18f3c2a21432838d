import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackButton } from '../../../hooks/useBackButton';
import { useHasDoubleTapIntervalElapsed } from '../../../hooks/useHasDoubleTapIntervalElapsed';
import { colors, radii, spacing } from '../../../theme/tokens';
import { SheetHandle } from './SheetHandle';
import { useSheetRegistration } from './SheetHost';

const TRANSITION_MS = 240;
const DISMISS_DISTANCE = 80;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  accessibilityLabel: string;
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

interface SheetPanelProps extends SheetProps {
  /** Called when the exit animation has ended. */
  onExited: () => void;
}

/** The space under the content of a sheet. A list extends into it with a negative margin. */
export function useSheetBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.sm;
}

export function SheetPanel({
  isOpen,
  onClose,
  onExited,
  accessibilityLabel,
  isScrollable = true,
  children,
}: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useSheetBottomPadding();
  const windowHeight = useWindowDimensions().height;
  const offsetY = useSharedValue(0);
  const isBackdropTouchable = useHasDoubleTapIntervalElapsed();
  useBackButton(isOpen, onClose);
  useSheetRegistration(isOpen);
  useAnnouncement(isOpen ? accessibilityLabel : undefined);

  useEffect(() => {
    offsetY.set(withTiming(isOpen ? 0 : windowHeight, { duration: TRANSITION_MS }));
    Keyboard.dismiss();
  }, [isOpen, offsetY, windowHeight]);

  useEffect(() => {
    if (isOpen) return;
    const timer = setTimeout(onExited, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, onExited]);

  const dragGesture = Gesture.Pan()
    .onUpdate(event => offsetY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      offsetY.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      accessibilityViewIsModal={isOpen}
      aria-label={accessibilityLabel}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { paddingTop: insets.top + spacing.sm }, !isOpen && styles.exiting]}
    >
      <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.backdrop, backdropStyle]}>
          <Pressable
            role="button"
            aria-label="Close"
            disabled={!isBackdropTouchable}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </Animated.View>
      <Animated.View entering={SlideInDown.duration(TRANSITION_MS)} style={styles.shrinkable}>
        <Animated.View style={[styles.panel, { paddingBottom }, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.dragArea}>
              <SheetHandle />
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  exiting: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  shrinkable: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheetBackground,
  },
  dragArea: { height: 28 },
});
