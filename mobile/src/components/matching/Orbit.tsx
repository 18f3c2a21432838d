import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { colors, radii } from '../../theme/tokens';

const ROTATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: 24_000,
  animationTimingFunction: 'linear',
  animationIterationCount: 'infinite',
};

/** Cancels the parent's rotation, so that each satellite stays upright. */
const COUNTER_ROTATION: CSSAnimationProperties = { ...ROTATION, animationDirection: 'reverse' };

/** Moves `satellites` around the center of the parent view. */
export function Orbit({ diameter, satellites }: { diameter: number; satellites: ReactElement[] }) {
  const isMotionReduced = useReducedMotion();
  const radius = diameter / 2;

  return (
    <Animated.View
      style={[styles.orbit, { width: diameter, height: diameter }, !isMotionReduced && ROTATION]}
    >
      {satellites.map((satellite, index) => {
        const radians = (2 * Math.PI * index) / satellites.length;
        const transform = [
          { translateX: radius * Math.sin(radians) },
          { translateY: -radius * Math.cos(radians) },
        ];
        return (
          <View key={satellite.key} style={[styles.satellite, { transform }]}>
            <Animated.View style={!isMotionReduced && COUNTER_ROTATION}>{satellite}</Animated.View>
          </View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  orbit: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.accentBackground,
  },
  satellite: { position: 'absolute' },
});
