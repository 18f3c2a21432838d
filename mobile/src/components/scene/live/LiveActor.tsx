import { getAvatarLayers } from '@poppet/animation/content/closet/getAvatarLayers';
import { getHeadwearType, removeHat } from '@poppet/animation/content/closet/headwearType';
import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import { fitClip } from '@poppet/animation/engine/clips/fitClip';
import type { Loop } from '@poppet/animation/engine/clips/format/clip';
import type { ActorValue, Track } from '@poppet/animation/engine/clips/sampler/motion';
import type { Direction } from '@poppet/animation/engine/clips/world';
import { listFaceVariants } from '@poppet/animation/engine/rig/faceCells';
import type { Expression } from '@poppet/animation/engine/rig/pose';
import type { Avatar } from '@poppet/core';
import { memo, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { GroundShadow } from './GroundShadow';
import { LiveAvatar } from './LiveAvatar';
import { SpriteView } from './SpriteView';
import { getRole, useLiveActorFrame } from './useLiveActorFrame';
import type { SceneRuntime, OrientedClip } from './useSceneRuntime';
import { useValueAfterFrame } from './useValueAfterFrame';

interface LiveActorProps {
  runtime: SceneRuntime;
  clip: OrientedClip | null;
  avatar: Avatar | null;
  /** Plays whenever the avatar has no role in `clip`. */
  loop: Loop;
  direction: Direction;
  /** The number of native views that the avatar's react-native-svg drawings may take. */
  maxSvgViews: number;
}

function listExpressions(track: Track<ActorValue>): Expression[] {
  return track.segments.map(segment => segment.value.expression);
}

/** One live avatar with its shadow and the sprites of its loop, placed from the world's origin. */
export const LiveActor = memo(function LiveActor({
  runtime,
  clip,
  avatar,
  loop,
  direction,
  maxSvgViews,
}: LiveActorProps) {
  const role = getRole(clip, direction);
  const isWearingProp = role !== null && clip?.propWearers.includes(role);
  const headwearType = useMemo(() => getHeadwearType(avatar), [avatar]);
  const { motion, sprites } = useMemo(
    () => compileClip(fitClip(loop, { sender: headwearType, receiver: 'uncovered' })),
    [loop, headwearType],
  );
  const frame = useLiveActorFrame(runtime, clip, motion, direction);

  const spriteFrames = useDerivedValue(() => {
    const { loopSprites, loopOpacity } = frame.get();
    if (loopOpacity === 0) return undefined;
    return loopSprites.map(sprite => ({ ...sprite, opacity: sprite.opacity * loopOpacity }));
  });

  const faceVariants = useMemo(() => {
    const acting = clip && role ? listExpressions(clip.motion.actors[role]) : [];
    return listFaceVariants(listExpressions(motion.actors.sender), acting);
  }, [clip, role, motion]);
  // A clip starts before its faces are drawn.
  const mountedFaceVariants = useValueAfterFrame(faceVariants, faceVariants);

  return (
    <>
      <GroundShadow frame={frame} scale={runtime.scale} />
      <LiveAvatar
        layers={getAvatarLayers(isWearingProp ? removeHat(avatar) : avatar)}
        faceVariants={mountedFaceVariants}
        maxSvgViews={maxSvgViews}
        frame={frame}
        scale={runtime.scale}
      />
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
