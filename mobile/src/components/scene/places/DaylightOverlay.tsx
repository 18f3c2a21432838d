import { getPlaceArt } from '@poppet/animation/content/places/placeRegistry';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { colors } from '../../../theme/tokens';
import type { SceneRuntime } from '../live/useSceneRuntime';
import { PlaceImage } from './PlaceImage';

const DIMMING_OPACITY = 0.55;

interface DaylightOverlayProps {
  runtime: SceneRuntime;
  placeId: string;
  isNight: boolean;
}

/** Fades in the other time of day when a clip asks for it. A place without a night darkens. */
export function DaylightOverlay({
  runtime: { clipFrame },
  placeId,
  isNight,
}: DaylightOverlayProps) {
  const { hasNightPalette } = getPlaceArt(placeId);
  const showsDay = isNight && hasNightPalette;
  const maxOpacity = hasNightPalette ? 1 : DIMMING_OPACITY;
  const weight = useDerivedValue(() => clipFrame.get()?.daylight[showsDay ? 'day' : 'night'] ?? 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: weight.get() * maxOpacity }));
  return (
    <Animated.View style={[styles.overlay, fadeStyle]} renderToHardwareTextureAndroid>
      {hasNightPalette && (
        <PlaceImage placeId={placeId} isNight={!isNight} style={StyleSheet.absoluteFill} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.accentBackground },
});
