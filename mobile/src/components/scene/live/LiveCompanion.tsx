import type { Companion } from '@poppet/animation/content/pets/companions';
import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import type { ActorFrame, SpriteFrame } from '@poppet/animation/engine/clips/sampler/frame';
import type { Motion } from '@poppet/animation/engine/clips/sampler/motion';
import { sampleActors } from '@poppet/animation/engine/clips/sampler/sampleActors';
import { sampleProp } from '@poppet/animation/engine/clips/sampler/sampleProp';
import type { ByRole, Direction } from '@poppet/animation/engine/clips/world';
import { memo, useEffect, useMemo } from 'react';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { SpriteView, StillSprite } from './SpriteView';
import type { SceneRuntime } from './useSceneRuntime';

/** The companion on the right runs ahead, so that two of a kind never move in step. */
const RIGHT_SIDE_OFFSET_MS = 1700;

interface LiveCompanionProps {
  runtime: SceneRuntime;
  companion: Companion;
  direction: Direction;
  /** The reaction to a tap starts whenever this changes to a number. */
  tapNumber: number | null;
  /** Shows the resting pose without an animated view. */
  isPaused: boolean;
}

function sampleSprites(
  { props }: Motion,
  actors: ByRole<ActorFrame>,
  timeMs: number,
  direction: Direction,
) {
  'worklet';
  return props.flatMap(prop => sampleProp(prop, actors, timeMs, direction));
}

/** A pet, a plant or a toy beside the avatar that faces `direction`, placed from the world's origin. */
export const LiveCompanion = memo(function LiveCompanion({
  runtime: { clock, scale, isStill },
  companion,
  direction,
  tapNumber,
  isPaused,
}: LiveCompanionProps) {
  const { motion: idle, sprites } = compileClip(companion.idle);
  const { motion: tap } = compileClip(companion.tap);
  // A companion stands on the ground, so it does not depend on the poses of the avatars.
  const actors = useMemo(() => sampleActors(idle.actors, 0), [idle]);
  const restingFrames = useMemo(
    () => sampleSprites(idle, actors, idle.keyMs, direction),
    [idle, actors, direction],
  );
  const tapStartMs = useSharedValue<number | null>(null);

  useEffect(() => {
    scheduleOnUI(() => tapStartMs.set(tapNumber === null ? null : clock.get()));
  }, [tapNumber, clock, tapStartMs]);

  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1)), [opacity]);

  const opaqueFrames = useDerivedValue(() => {
    const startMs = tapStartMs.get();
    if (isStill && startMs !== null) return sampleSprites(tap, actors, tap.keyMs, direction);
    if (isStill || isPaused) return restingFrames;

    // The prop of a clip is hidden at both of its ends.
    const tapMs = startMs === null ? 0 : clock.get() - startMs;
    if (tapMs > 0 && tapMs < tap.durationMs - 1)
      return sampleSprites(tap, actors, tapMs, direction);
    const idleMs = clock.get() + (direction === 1 ? 0 : RIGHT_SIDE_OFFSET_MS);
    return sampleSprites(idle, actors, idleMs % idle.durationMs, direction);
  });
  const frames = useDerivedValue<SpriteFrame[] | undefined>(() =>
    opaqueFrames.get().map(frame => ({ ...frame, opacity: frame.opacity * opacity.get() })),
  );

  return sprites.map((sprite, index) =>
    isPaused ? (
      <StillSprite key={index} sprite={sprite} frame={restingFrames[index]} scale={scale} />
    ) : (
      <SpriteView key={index} sprite={sprite} index={index} frames={frames} scale={scale} />
    ),
  );
});
