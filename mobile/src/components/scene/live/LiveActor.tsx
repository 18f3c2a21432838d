import { getFigure } from '@poppet/animation/content/closet/getFigure';
import { getHeadwearType, removeHat } from '@poppet/animation/content/closet/headwearType';
import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import { fitClip } from '@poppet/animation/engine/clips/fitClip';
import type { Loop } from '@poppet/animation/engine/clips/format/clip';
import type { Direction } from '@poppet/animation/engine/clips/world';
import type { Avatar } from '@poppet/core';
import { memo, useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { FaceListsContext } from '../../avatar/live/LiveFace';
import { GroundShadow } from './GroundShadow';
import { LiveAvatar } from './LiveAvatar';
import { SpriteView } from './SpriteView';
import { useFaceLists } from './useFaceLists';
import { getRole, useLiveActorFrame } from './useLiveActorFrame';
import type { SceneRuntime, OrientedClip } from './useSceneRuntime';

interface LiveActorProps {
  runtime: SceneRuntime;
  clip: OrientedClip | null;
  avatar: Avatar | null;
  /** Plays whenever the avatar has no role in `clip`. */
  loop: Loop;
  direction: Direction;
  /** The number of native views that the avatar's react-native-svg drawings may take. */
  maxSvgViews: number;
  /** From 0 to 1, moves the mouth while the avatar has no role. */
  loudness?: DerivedValue<number> | null;
}

/** One live avatar with its shadow and the sprites of its loop, placed from the world's origin. */
export const LiveActor = memo(function LiveActor({
  runtime,
  clip,
  avatar,
  loop,
  direction,
  maxSvgViews,
  loudness = null,
}: LiveActorProps) {
  const role = getRole(clip, direction);
  const isWearingProp = role !== null && clip?.propWearers.includes(role);
  const { rig, layers } = getFigure(isWearingProp ? removeHat(avatar) : avatar);
  const headwearType = useMemo(() => getHeadwearType(avatar), [avatar]);
  const { motion, sprites } = useMemo(
    () =>
      compileClip(fitClip(loop, { sender: headwearType, receiver: 'uncovered' }), {
        sender: rig,
        receiver: rig,
      }),
    [loop, headwearType, rig],
  );
  const frame = useLiveActorFrame(runtime, clip, motion, direction, loudness);

  const spriteFrames = useDerivedValue(() => {
    const { loopSprites, loopOpacity } = frame.get();
    if (loopOpacity === 0) return undefined;
    return loopSprites.map(sprite => ({ ...sprite, opacity: sprite.opacity * loopOpacity }));
  });

  const faceLists = useFaceLists(motion, clip, role, loudness !== null);

  return (
    <>
      <GroundShadow frame={frame} scale={runtime.scale} />
      <FaceListsContext value={faceLists}>
        <LiveAvatar layers={layers} maxSvgViews={maxSvgViews} frame={frame} scale={runtime.scale} />
      </FaceListsContext>
      {sprites.map((sprite, index) => (
        <SpriteView
          key={index}
          sprite={sprite}
          index={index}
          frames={spriteFrames}
          scale={runtime.scale}
        />
      ))}
    </>
  );
});
