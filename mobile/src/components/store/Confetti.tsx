import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { colors } from '../../theme/tokens';
import { formatDegrees } from '../scene/live/formatDegrees';

const PIECE_COUNT = 24;
const PIECE_COLORS = [
  colors.coinColor,
  colors.accentColor,
  colors.errorColor,
  colors.successColor,
  colors.textPrimary,
];
const MIN_DISTANCE = 70;
const DISTANCE_STEP = 32;
const FALL_DISTANCE = 90;

function createPieceAnimation(index: number): CSSAnimationProperties {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const distance = MIN_DISTANCE + (index % 3) * DISTANCE_STEP;
  const x = Math.cos(angle) * distance * 1.2;
  const y = Math.sin(angle) * distance * 0.7;
  const createTransform = (translateX: number, translateY: number, degrees: number) => [
    { translateX },
    { translateY },
    { rotate: formatDegrees(degrees) },
  ];

  return {
    animationName: {
      from: {
        opacity: 1,
        transform: createTransform(0, 0, 0),
        animationTimingFunction: 'ease-out',
      },
      '25%': {
        opacity: 1,
        transform: createTransform(x, y, x * 2),
        animationTimingFunction: 'ease-in',
      },
      to: { opacity: 0, transform: createTransform(x * 1.1, y + FALL_DISTANCE, x * 6) },
    },
    animationDuration: 1800,
  };
}

const PIECE_STYLES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  ...createPieceAnimation(index),
  backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
}));

/** Plays once on mount, from the center of the parent view. */
export function Confetti() {
  if (useReducedMotion()) return null;

  return (
    <View style={styles.container}>
      {PIECE_STYLES.map((pieceStyle, index) => (
        <Animated.View key={index} style={[styles.piece, pieceStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 8, height: 13, borderRadius: 2, opacity: 0 },
});
