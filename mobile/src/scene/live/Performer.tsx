import type { Avatar } from '@poppet/core';
import { memo, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { listFaceVariants } from '../../avatar/live/faceCells';
import { getAvatarLayers } from '../../avatar/live/getAvatarLayers';
import type { Expression } from '../../avatar/pose';
import type { Loop } from '../clips/clip';
import { compileClip } from '../compiler/compileClip';
import { fitClip } from '../headwear/fitClip';
import { getHeadwearType, removeHat } from '../headwear/headwearType';
import type { ActorValue, Track } from '../sampler/motion';
import type { Direction } from '../stage';
import { GroundShadow } from './GroundShadow';
import { LiveAvatar } from './LiveAvatar';
import { SpriteView } from './SpriteView';
import { getRole, usePerformerFrame } from './usePerformerFrame';
import type { Stage, StagedClip } from './useStage';
import { useValueAfterFrame } from './useValueAfterFrame';

interface PerformerProps {
  stage: Stage;
  clip: StagedClip | null;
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

/** One live avatar with its shadow and the sprites of its loop, placed from the stage's origin. */
export const Performer = memo(function Performer({
  stage,
  clip,
  avatar,
  loop,
  direction,
  maxSvgViews,
}: PerformerProps) {
  const role = getRole(clip, direction);
  const isWearingProp = role !== null && clip?.propWearers.includes(role);
  const headwearType = useMemo(() => getHeadwearType(avatar), [avatar]);
  const { motion, sprites } = useMemo(
    () => compileClip(fitClip(loop, { sender: headwearType, receiver: 'uncovered' })),
    [loop, headwearType],
  );
  const frame = usePerformerFrame(stage, clip, motion, direction);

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
      <GroundShadow frame={frame} scale={stage.scale} />
      <LiveAvatar
        layers={getAvatarLayers(isWearingProp ? removeHat(avatar) : avatar)}
        faceVariants={mountedFaceVariants}
        maxSvgViews={maxSvgViews}
        frame={frame}
        scale={stage.scale}
      />
      {sprites.map((sprite, index) => (
        <SpriteView
          key={index}
          sprite={sprite}
          index={index}
          frames={spriteFrames}
          scale={stage.scale}
        />
      ))}
    </>
  );
});
