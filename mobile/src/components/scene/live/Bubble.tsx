import type { SceneSide } from '@poppet/animation/content/playback/playbackRequest';
import { REST_DISTANCE } from '@poppet/animation/engine/clips/world';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../../theme/tokens';
import type { SceneLayout } from '../sceneLayout';

const TAIL_SIZE = 12;
const FADE_OUT_MS = 160;
const POP_SPRING = { duration: 320, dampingRatio: 0.6 };

export interface BubblePlacement {
  side: SceneSide;
  layout: SceneLayout;
  collapseProgress: DerivedValue<number> | undefined;
}

interface BubbleProps extends BubblePlacement {
  /** The bubble has faded out after this time. Without it the bubble stays. */
  displayMs?: number;
  children: ReactNode;
}

/** Sits above the head of `side`, and grows within that half of the scene. */
export function Bubble({ side, layout, collapseProgress, displayMs, children }: BubbleProps) {
  const visibility = useSharedValue(0);
  const popStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, visibility.get()) * (1 - (collapseProgress?.get() ?? 0)),
    transform: [{ scale: (1 + visibility.get()) / 2 }],
  }));

  useEffect(() => {
    visibility.set(withSpring(1, POP_SPRING));
    if (displayMs === undefined) return;
    const fadeOut = () => visibility.set(withTiming(0, { duration: FADE_OUT_MS }));
    const timeoutId = setTimeout(fadeOut, displayMs - FADE_OUT_MS);
    return () => clearTimeout(timeoutId);
  }, [displayMs, visibility]);

  const halfWidth = layout.width / 2;
  const headDistance = REST_DISTANCE * layout.scale;
  const headX = side === 'partner' ? halfWidth - headDistance : headDistance;
  const areaStyle = {
    left: side === 'partner' ? 0 : halfWidth,
    width: halfWidth,
    minHeight: layout.hairY,
  };
  return (
    <View style={[styles.area, areaStyle]}>
      <View style={{ flexGrow: headX }} />
      <Animated.View style={[styles.bubble, popStyle]}>
        <View style={[styles.tail, { left: `${(100 * headX) / halfWidth}%` }]} />
        <View style={styles.content}>{children}</View>
      </Animated.View>
      <View style={{ flexGrow: halfWidth - headX }} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  bubble: {
    flexShrink: 1,
    minWidth: 52,
    borderRadius: radii.bubble,
    backgroundColor: colors.textPrimary,
    boxShadow: '0 2px 8px rgba(27, 16, 53, 0.25)',
    transformOrigin: 'bottom',
  },
  content: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  tail: {
    position: 'absolute',
    bottom: -TAIL_SIZE / 3,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    marginLeft: -TAIL_SIZE / 2,
    borderRadius: 2,
    backgroundColor: colors.textPrimary,
    transform: [{ rotate: '45deg' }],
  },
});
