import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Stacking } from '../depths';
import type { PerformerFrame } from '../sampler/samplePerformer';
import { useMirroredState } from './useMirroredState';

export function useStacking(frame: DerivedValue<PerformerFrame>): Stacking {
  const isInFront = useDerivedValue(() => frame.get().isInFront);
  const leadArmLayer = useDerivedValue(() => frame.get().actor.state.leadArmLayer);
  const rearArmLayer = useDerivedValue(() => frame.get().actor.state.rearArmLayer);
  return {
    isInFront: useMirroredState(isInFront, false),
    leadArmLayer: useMirroredState(leadArmLayer, 'natural'),
    rearArmLayer: useMirroredState(rearArmLayer, 'natural'),
  };
}
