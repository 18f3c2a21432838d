import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PhotoImage } from './PhotoImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

/**
 * The pan distance after which a horizontal pan goes to the pager and a vertical one to this view.
 */
export const DIRECTION_THRESHOLD: [number, number] = [-12, 12];

interface ZoomablePhotoProps {
  uri: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
}

/** Fills the window. A pinch or a double tap zooms, and a drag pans or, without zoom, dismisses. */
export function ZoomablePhoto({ uri, isZoomed, onZoomChange, onDismiss }: ZoomablePhotoProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const animateWithinBounds = (nextScale: number, x: number, y: number) => {
    'worklet';
    const maxX = (width * (nextScale - 1)) / 2;
    const maxY = (height * (nextScale - 1)) / 2;
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(clamp(x, -maxX, maxX)));
    offsetY.set(withTiming(clamp(y, -maxY, maxY)));
    scheduleOnRN(onZoomChange, nextScale > 1);
  };

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withTiming(1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }, [isZoomed, offsetX, offsetY, scale]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const scaleIncrease = nextScale / scale.get() - 1;
      // The offsets keep the focal point of the pinch at the same screen position.
      offsetX.set(offsetX.get() - (focalX - width / 2 - offsetX.get()) * scaleIncrease);
      offsetY.set(offsetY.get() - (focalY - height / 2 - offsetY.get()) * scaleIncrease);
      scale.set(nextScale);
    })
    .onEnd(() => animateWithinBounds(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      if (scale.get() === 1 && Math.abs(translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else animateWithinBounds(scale.get(), offsetX.get(), offsetY.get());
    });
  if (!isZoomed) pan.activeOffsetY(DIRECTION_THRESHOLD).failOffsetX(DIRECTION_THRESHOLD);

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DIRECTION_THRESHOLD[1] * 2)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const scaleIncrease = nextScale - 1;
      animateWithinBounds(
        nextScale,
        (width / 2 - x) * scaleIncrease,
        (height / 2 - y) * scaleIncrease,
      );
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PhotoImage uri={uri} contentFit="contain" accessibilityLabel="Photo" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
