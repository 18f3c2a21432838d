import { useEffect } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Motion } from '../sampler/motion';
import {
  samplePerformer,
  type PerformerFrame,
  type PerformerSource,
} from '../sampler/samplePerformer';
import type { Direction, Role } from '../stage';
import type { Stage, StagedClip } from './useStage';

export function getRole(clip: StagedClip | null, direction: Direction): Role | null {
  if (clip?.direction === direction) return 'sender';
  return clip?.motion.hasReceiver ? 'receiver' : null;
}

/** Whenever `clip` or `loop` changes, the avatar blends from the pose that is on screen. */
export function usePerformerFrame(
  { clock, clipFrame, isStill, isRunning }: Stage,
  clip: StagedClip | null,
  loop: Motion,
  direction: Direction,
): DerivedValue<PerformerFrame> {
  const source = useSharedValue<PerformerSource>({
    loop,
    direction,
    role: null,
    isStill,
    blend: null,
  });
  const frame = useDerivedValue(() => samplePerformer(source.get(), clipFrame.get(), clock.get()));

  useEffect(() => {
    const role = getRole(clip, direction);
    scheduleOnUI(() => {
      const blend = isRunning ? { from: frame.get(), startMs: clock.get() } : null;
      source.set({ loop, direction, role, isStill, blend });
    });
  }, [clip, loop, direction, isStill, isRunning, clock, frame, source]);

  return frame;
}
