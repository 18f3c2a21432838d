import { mixNumbers } from '@poppet/animation/engine/clips/sampler/interpolation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { COLLAPSED_SCENE_HEIGHT, type SceneLayout } from '../sceneLayout';
import type { SceneRuntime } from './useSceneRuntime';

interface SceneViewportProps {
  runtime: SceneRuntime;
  layout: SceneLayout;
  collapseProgress: DerivedValue<number> | undefined;
  children: ReactNode;
}

/** Crops the scene to the faces as it collapses, and shakes it on impacts. */
export function SceneViewport({
  runtime: { clipFrame },
  layout,
  collapseProgress,
  children,
}: SceneViewportProps) {
  const { width, height, scale, collapseOffset } = layout;
  const shakeOffset = useDerivedValue(() => (clipFrame.get()?.shakeOffset ?? 0) * scale);
  const heightStyle = useAnimatedStyle(() => ({
    height: mixNumbers(height, COLLAPSED_SCENE_HEIGHT, collapseProgress?.get() ?? 0),
  }));
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: shakeOffset.get() },
      { translateY: -collapseOffset * (collapseProgress?.get() ?? 0) },
      // The zoom keeps the edges of the place outside the viewport.
      { scale: 1 + (2 * Math.abs(shakeOffset.get())) / width },
    ],
  }));

  return (
    <Animated.View style={[styles.viewport, heightStyle]} aria-hidden>
      <Animated.View style={[{ width, height }, cameraStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'none' },
});
