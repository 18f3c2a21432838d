import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing } from '../../../theme/tokens';
import { DIRECTION_THRESHOLD, ZoomablePhoto } from './ZoomablePhoto';

/** A swipe's distance is extrapolated by its final velocity over this duration. */
const MOMENTUM_SECONDS = 0.2;
/** The fraction of the page width that the extrapolated distance must exceed to change the page. */
const SWIPE_RATIO = 0.3;

interface PhotoPagerProps {
  uris: string[];
  index: number;
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
}

/** Fills the window. A sideways swipe changes the photo, unless that photo is zoomed. */
export function PhotoPager({ uris, index, onIndexChange, onDismiss }: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  const pageStride = width + spacing.lg;
  const lastIndex = uris.length - 1;
  const offsetX = useSharedValue(-index * pageStride);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  if (zoomedIndex !== null && zoomedIndex !== index) setZoomedIndex(null);
  useEffect(() => offsetX.set(withTiming(-index * pageStride)), [index, offsetX, pageStride]);

  const swipe = Gesture.Pan()
    .enabled(zoomedIndex === null && lastIndex > 0)
    .maxPointers(1)
    .activeOffsetX(DIRECTION_THRESHOLD)
    .failOffsetY(DIRECTION_THRESHOLD)
    .onChange(({ changeX }) => offsetX.set(offsetX.get() + changeX))
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * MOMENTUM_SECONDS;
      const step = Math.abs(distance) > width * SWIPE_RATIO ? -Math.sign(distance) : 0;
      const nextIndex = clamp(index + step, 0, lastIndex);
      offsetX.set(withTiming(-nextIndex * pageStride));
      scheduleOnRN(onIndexChange, nextIndex);
    });
  const stripStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.strip, { width: uris.length * pageStride }, stripStyle]}>
          {uris.map((uri, pageIndex) => (
            <View key={pageIndex} aria-hidden={pageIndex !== index} style={{ width }}>
              {Math.abs(pageIndex - index) <= 1 && (
                <ZoomablePhoto
                  uri={uri}
                  isZoomed={pageIndex === zoomedIndex}
                  onZoomChange={isZoomed => setZoomedIndex(isZoomed ? pageIndex : null)}
                  onDismiss={onDismiss}
                />
              )}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
  strip: { flex: 1, flexDirection: 'row', gap: spacing.lg },
});
