import {
  hasChangedVisibly,
  type ViewPlacement,
} from '@poppet/animation/engine/clips/sampler/viewPlacement';
import { useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { getSpriteFrameStyle } from './spriteStyles';

const HIDDEN_PLACEMENT: ViewPlacement = {
  x: 0,
  y: 0,
  degrees: 0,
  scaleX: 1,
  scaleY: 1,
  opacity: 0,
  depth: 0,
};

/** `scale` is in points per rig unit. */
export function getPlacementStyle(placement: ViewPlacement, scale: number) {
  'worklet';
  return { ...getSpriteFrameStyle(placement, scale), zIndex: placement.depth };
}

/**
 * Returns a style that follows the worklet `getPlacement`, which returns null to hide the view.
 * A view that is hidden or at rest receives no update.
 */
export function usePlacementStyle(getPlacement: () => ViewPlacement | null, scale: number) {
  const placement = useSharedValue(HIDDEN_PLACEMENT);
  useAnimatedReaction(getPlacement, nextPlacement => {
    const current = placement.get();
    if (nextPlacement === null) {
      if (current.opacity > 0) placement.set({ ...current, opacity: 0 });
    } else if (hasChangedVisibly(current, nextPlacement)) {
      placement.set(nextPlacement);
    }
  });
  return useAnimatedStyle(() => getPlacementStyle(placement.get(), scale));
}
