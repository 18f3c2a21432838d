import type { Motion } from '@poppet/animation/engine/clips/sampler/motion';
import {
  sampleLiveActor,
  type LiveActorFrame,
  type LiveActorSource,
} from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import type { Direction, Role } from '@poppet/animation/engine/clips/world';
import { useEffect } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { SceneRuntime, OrientedClip } from './useSceneRuntime';

export function getRole(clip: OrientedClip | null, direction: Direction): Role | null {
  if (clip?.direction === direction) return 'sender';
  return clip?.motion.hasReceiver ? 'receiver' : null;
}

/** Whenever `clip` or `loop` changes, the avatar blends from the pose that is on screen. */
export function useLiveActorFrame(
  { clock, clipFrame, isStill, isRunning }: SceneRuntime,
  clip: OrientedClip | null,
  loop: Motion,
  direction: Direction,
  loudness: DerivedValue<number> | null,
): DerivedValue<LiveActorFrame> {
  const source = useSharedValue<LiveActorSource>({
    loop,
    direction,
    role: null,
    isStill,
    blend: null,
  });
  const frame = useDerivedValue(() =>
    sampleLiveActor(source.get(), clipFrame.get(), clock.get(), loudness?.get()),
  );

  useEffect(() => {
    const role = getRole(clip, direction);
    scheduleOnUI(() => {
      const blend = isRunning ? { from: frame.get(), startMs: clock.get() } : null;
      source.set({ loop, direction, role, isStill, blend });
    });
  }, [clip, loop, direction, isStill, isRunning, clock, frame, source]);

  return frame;
}
