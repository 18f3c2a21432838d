import { getFigure } from '@poppet/animation/content/closet/getFigure';
import { FIGURE_BOUNDS } from '@poppet/animation/content/closet/stillDrawings';
import { createHoldingLoop, getMoodLoop } from '@poppet/animation/content/idle/idleLoops';
import { REACTIONS, type ReactionName } from '@poppet/animation/content/idle/reactions';
import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import type { ImageAsset } from '@poppet/animation/engine/clips/format/clip';
import { REST_DISTANCE } from '@poppet/animation/engine/clips/world';
import { GROUND_Y, RIG_HEIGHT, RIG_WIDTH } from '@poppet/animation/engine/rig/rig';
import type { Avatar } from '@poppet/core';
import { memo, useEffect, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { View } from 'react-native';
import { DelayedMount } from '../deferred/DelayedMount';
import { ClipSprites } from './live/ClipSprites';
import { LiveActor } from './live/LiveActor';
import { useSceneRuntime, type OrientedClip } from './live/useSceneRuntime';
import { WorldOrigin } from './live/WorldOrigin';

export interface SoloAvatarHandle {
  playReaction(name: ReactionName): void;
}

interface SoloAvatarProps {
  avatar: Avatar | null;
  height: number;
  isActive: boolean;
  moodId?: string | null;
  /** The avatar shows this image in its hand instead of acting out its mood. */
  heldImage?: ImageAsset;
  /** Faces left instead of right. */
  isMirrored?: boolean;
  ref?: Ref<SoloAvatarHandle>;
}

/** One decorative live avatar on a transparent background. Its effects can overflow its box. */
export const SoloAvatar = memo(function SoloAvatar({
  avatar,
  height,
  isActive,
  moodId = null,
  heldImage,
  isMirrored = false,
  ref,
}: SoloAvatarProps) {
  const direction = isMirrored ? -1 : 1;
  const width = (height * RIG_WIDTH) / RIG_HEIGHT;
  const scale = height / FIGURE_BOUNDS.height;
  const [clip, setClip] = useState<OrientedClip | null>(null);
  const runtime = useSceneRuntime(clip, scale, isActive);
  const loop = useMemo(
    () => (heldImage === undefined ? getMoodLoop(moodId) : createHoldingLoop(heldImage)),
    [heldImage, moodId],
  );

  useImperativeHandle(
    ref,
    () => ({
      playReaction: name => {
        const { rig } = getFigure(avatar);
        setClip({ ...compileClip(REACTIONS[name], { sender: rig, receiver: rig }), direction });
      },
    }),
    [avatar, direction],
  );

  useEffect(() => {
    if (clip === null) return;
    const timeoutId = setTimeout(() => setClip(null), clip.motion.durationMs);
    return () => clearTimeout(timeoutId);
  }, [clip]);

  return (
    <View style={{ width, height }} aria-hidden>
      <DelayedMount>
        <WorldOrigin
          x={width / 2 + direction * REST_DISTANCE * scale}
          y={(GROUND_Y - FIGURE_BOUNDS.y) * scale}
        >
          <LiveActor
            runtime={runtime}
            clip={clip}
            avatar={avatar}
            loop={loop}
            direction={direction}
            maxSvgViews={Infinity}
          />
          {clip && <ClipSprites runtime={runtime} clip={clip} />}
        </WorldOrigin>
      </DelayedMount>
    </View>
  );
});
