import type { Stacking } from '@poppet/animation/engine/clips/depths';
import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useMirroredState } from './useMirroredState';

export function useStacking(frame: DerivedValue<LiveActorFrame>): Stacking {
  const isInFront = useDerivedValue(() => frame.get().isInFront);
  const leadArmLayer = useDerivedValue(() => frame.get().actor.state.leadArmLayer);
  const rearArmLayer = useDerivedValue(() => frame.get().actor.state.rearArmLayer);
  return {
    isInFront: useMirroredState(isInFront, false),
    leadArmLayer: useMirroredState(leadArmLayer, 'natural'),
    rearArmLayer: useMirroredState(rearArmLayer, 'natural'),
  };
}
