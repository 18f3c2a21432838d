import { mixNumbers } from '@poppet/animation/engine/clips/sampler/interpolation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { COLLAPSED_SCENE_HEIGHT, getCameraTransform, type SceneLayout } from '../sceneLayout';
import type { SceneRuntime } from './useSceneRuntime';

interface SceneViewportProps {
  runtime: SceneRuntime;
  layout: SceneLayout;
  collapseProgress: DerivedValue<number> | undefined;
  /** Stays outside the camera, above `children`. */
  overlay: ReactNode;
  children: ReactNode;
}

/** Follows the camera of the clip, and crops the scene to the faces as it collapses. */
export function SceneViewport({
  runtime: { clipFrame },
  layout,
  collapseProgress,
  overlay,
  children,
}: SceneViewportProps) {
  const { width, height, collapseOffset } = layout;
  // A camera at rest is undefined, so that it sends the view no update.
  const camera = useDerivedValue(() => {
    const frame = clipFrame.get()?.camera;
    return frame?.zoom === 1 && frame.shake.x === 0 && frame.shake.y === 0 ? undefined : frame;
  });
  const heightStyle = useAnimatedStyle(() => ({
    height: mixNumbers(height, COLLAPSED_SCENE_HEIGHT, collapseProgress?.get() ?? 0),
  }));
  const cameraStyle = useAnimatedStyle(() => {
    const collapse = collapseProgress?.get() ?? 0;
    const { x, y, zoom } = getCameraTransform(camera.get(), layout);
    return {
      transform: [
        { translateX: mixNumbers(x, 0, collapse) },
        { translateY: mixNumbers(y, -collapseOffset, collapse) },
        { scale: mixNumbers(zoom, 1, collapse) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.viewport, heightStyle]} aria-hidden>
      <Animated.View style={[{ width, height }, cameraStyle]}>{children}</Animated.View>
      {overlay}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'none' },
});
