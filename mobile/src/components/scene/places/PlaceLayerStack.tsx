import { getBackdropImages } from '@poppet/animation/content/places/placeImages';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { AmbientSpriteView } from './AmbientSpriteView';
import { LayerImage } from './LayerImage';

export const CROSS_FADE_DURATION_MS = 500;

interface PlaceLayerStackProps {
  placeId: string;
  isNight: boolean;
  /** Read on mount only. */
  shouldFadeIn: boolean;
  /** Points per canvas unit. */
  scale: number;
  clock: SharedValue<number>;
}

export function PlaceLayerStack({
  placeId,
  isNight,
  shouldFadeIn,
  scale,
  clock,
}: PlaceLayerStackProps) {
  const { backgroundUri, sprites, foregroundUri } = getBackdropImages(placeId, isNight);
  const opacity = useSharedValue(shouldFadeIn ? 0 : 1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: CROSS_FADE_DURATION_MS }));
  }, [opacity]);

  return (
    // Without offscreen compositing, Android fades each layer separately and hidden parts show.
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]} needsOffscreenAlphaCompositing>
      <LayerImage uri={backgroundUri} />
      {sprites.map((sprite, index) => (
        <AmbientSpriteView key={index} sprite={sprite} scale={scale} clock={clock} />
      ))}
      {foregroundUri !== null && <LayerImage uri={foregroundUri} />}
    </Animated.View>
  );
}
