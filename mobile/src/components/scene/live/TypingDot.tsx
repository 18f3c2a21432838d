import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, radii } from '../../../theme/tokens';

const PERIOD_MS = 1100;
const STAGGER_MS = 160;
const HOP_HEIGHT = 3;

export function TypingDot({ index, clock }: { index: number; clock: SharedValue<number> }) {
  const hopStyle = useAnimatedStyle(() => {
    const phase = ((clock.get() - index * STAGGER_MS) / PERIOD_MS) * 2 * Math.PI;
    const hop = Math.max(0, Math.sin(phase));
    return { opacity: (1 + hop) / 2, transform: [{ translateY: -hop * HOP_HEIGHT }] };
  });
  return <Animated.View style={[styles.dot, hopStyle]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radii.full, backgroundColor: colors.accentFill },
});
