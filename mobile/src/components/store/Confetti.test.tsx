import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Confetti } from './Confetti';

it("writes no angle with an exponent, on which Reanimated's native parser throws", () => {
  render(<Confetti />);

  const angles = screen
    .UNSAFE_getAllByType(Animated.View)
    .flatMap(piece => Object.values(StyleSheet.flatten(piece.props.style).animationName))
    .flatMap(keyframe => keyframe.transform.flatMap(({ rotate }) => rotate ?? []));
  expect(angles).not.toHaveLength(0);
  expect(angles.filter(angle => !/^-?\d+(\.\d+)?deg$/.test(angle))).toEqual([]);
});
