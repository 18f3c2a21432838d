import { getFigure } from '@poppet/animation/content/closet/getFigure';
import { getHeadwearType } from '@poppet/animation/content/closet/headwearType';
import type { Playback } from '@poppet/animation/content/playback/scenePlayer';
import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import { fitClip } from '@poppet/animation/engine/clips/fitClip';
import type { Avatar } from '@poppet/core';
import { useMemo } from 'react';
import type { OrientedClip } from './useSceneRuntime';

export const SIDES = ['partner', 'user'] as const;
export const DIRECTIONS = { partner: 1, user: -1 } as const;

/** Depends only on the headwear types and rigs, so a new snapshot of a profile does not restart the clip. */
export function useOrientedClip(
  playback: Playback | null,
  partnerAvatar: Avatar | null,
  userAvatar: Avatar | null,
): OrientedClip | null {
  const partnerHeadwear = useMemo(() => getHeadwearType(partnerAvatar), [partnerAvatar]);
  const userHeadwear = useMemo(() => getHeadwearType(userAvatar), [userAvatar]);
  const partnerRig = getFigure(partnerAvatar).rig;
  const userRig = getFigure(userAvatar).rig;

  return useMemo(() => {
    if (playback === null) return null;
    const { request, clip } = playback;
    const headwear =
      request.from === 'user'
        ? { sender: userHeadwear, receiver: partnerHeadwear }
        : { sender: partnerHeadwear, receiver: userHeadwear };
    const rigs =
      request.from === 'user'
        ? { sender: userRig, receiver: partnerRig }
        : { sender: partnerRig, receiver: userRig };
    return { ...compileClip(fitClip(clip, headwear), rigs), direction: DIRECTIONS[request.from] };
  }, [playback, partnerHeadwear, userHeadwear, partnerRig, userRig]);
}
