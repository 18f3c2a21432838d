import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { colors, radii } from '../../theme/tokens';

const RING_COUNT = 3;
const PULSE_DURATION_MS = 3600;

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0.5, transform: [{ scale: 0.15 }] },
    to: { opacity: 0, transform: [{ scale: 1.1 }] },
  },
  animationDuration: PULSE_DURATION_MS,
  animationTimingFunction: 'ease-out',
  animationIterationCount: 'infinite',
};

/** Discs that grow from the center of the parent view and fade. */
export function PulseRings({ diameter }: { diameter: number }) {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) return null;

  return Array.from({ length: RING_COUNT }, (_, index) => (
    <Animated.View
      key={index}
      style={[
        styles.ring,
        PULSE_ANIMATION,
        {
          width: diameter,
          height: diameter,
          animationDelay: (index * PULSE_DURATION_MS) / RING_COUNT,
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    opacity: 0,
    borderRadius: radii.full,
    backgroundColor: colors.accentColor,
  },
});
