import type { CompiledClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import type { ClipFrame } from '@poppet/animation/engine/clips/sampler/frame';
import type { Motion } from '@poppet/animation/engine/clips/sampler/motion';
import { STILL_CAMERA } from '@poppet/animation/engine/clips/sampler/sampleCamera';
import { sampleClip } from '@poppet/animation/engine/clips/sampler/sampleClip';
import type { Direction } from '@poppet/animation/engine/clips/world';
import { useEffect, useMemo } from 'react';
import {
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useClock } from './useClock';

/** A clip starts from its beginning whenever this object is replaced. */
export interface OrientedClip extends CompiledClip {
  /** The direction in which the sender faces. */
  direction: Direction;
}

/** What the avatars and sprites of one scene share. */
export interface SceneRuntime {
  clock: SharedValue<number>;
  clipFrame: DerivedValue<ClipFrame | null>;
  /** Points per rig unit. */
  scale: number;
  /** Reduce Motion is on, so clips and loops show their key moments without the camera. */
  isStill: boolean;
  isRunning: boolean;
}

interface StartedClip {
  motion: Motion;
  direction: Direction;
  startMs: number;
}

export function useSceneRuntime(
  clip: OrientedClip | null,
  scale: number,
  isActive: boolean,
): SceneRuntime {
  const isStill = useReducedMotion();
  const isRunning = isActive && !isStill;
  const clock = useClock(isRunning);
  const startedClip = useSharedValue<StartedClip | null>(null);

  const clipFrame = useDerivedValue(() => {
    const started = startedClip.get();
    if (started === null) return null;
    const { motion, direction, startMs } = started;
    const elapsedMs = Math.min(clock.get() - startMs, motion.durationMs);
    if (isStill) return { ...sampleClip(motion, motion.keyMs, direction), camera: STILL_CAMERA };
    return sampleClip(motion, elapsedMs, direction);
  });

  useEffect(() => {
    // The art of the sprites stays on this thread.
    const nextClip = clip && { motion: clip.motion, direction: clip.direction };
    scheduleOnUI(() => {
      startedClip.set(nextClip && { ...nextClip, startMs: clock.get() });
    });
  }, [clip, clock, startedClip]);

  return useMemo(
    () => ({ clock, clipFrame, scale, isStill, isRunning }),
    [clock, clipFrame, scale, isStill, isRunning],
  );
}
