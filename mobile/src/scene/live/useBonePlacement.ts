import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { BoneName } from '../../avatar/rig';
import { hasMovedVisibly } from '../sampler/hasMovedVisibly';
import { positionBone, type BonePlacement } from '../sampler/positionBone';
import type { PerformerFrame } from '../sampler/samplePerformer';

/** A scale of zero hides the bone until its first frame. */
const INITIAL_PLACEMENT: BonePlacement = { x: 0, y: 0, degrees: 0, scaleX: 0, scaleY: 0 };

/** The result changes only with visible movement, so a bone at rest sends its view no update. */
export function useBonePlacement(
  frame: DerivedValue<PerformerFrame>,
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
