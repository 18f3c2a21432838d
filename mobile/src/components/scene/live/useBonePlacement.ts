import { hasMovedVisibly } from '@poppet/animation/engine/clips/sampler/hasMovedVisibly';
import {
  positionBone,
  type BonePlacement,
} from '@poppet/animation/engine/clips/sampler/positionBone';
import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import type { BoneName } from '@poppet/animation/engine/rig/rig';
import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

/** A scale of zero hides the bone until its first frame. */
const INITIAL_PLACEMENT: BonePlacement = { x: 0, y: 0, degrees: 0, scaleX: 0, scaleY: 0 };

/** The result changes only with visible movement, so a bone at rest sends its view no update. */
export function useBonePlacement(
  frame: DerivedValue<LiveActorFrame>,
  boneName: BoneName,
): SharedValue<BonePlacement> {
  const placement = useSharedValue(INITIAL_PLACEMENT);
  useAnimatedReaction(
    () => positionBone(frame.get().actor, boneName),
    nextPlacement => {
      if (hasMovedVisibly(placement.get(), nextPlacement)) placement.set(nextPlacement);
    },
  );
  return placement;
}
