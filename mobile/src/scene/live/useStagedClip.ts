import type { Avatar } from '@poppet/core';
import { useMemo } from 'react';
import { compileClip } from '../compiler/compileClip';
import { fitClip } from '../headwear/fitClip';
import { getHeadwearType } from '../headwear/headwearType';
import type { Playback } from '../player/scenePlayer';
import type { StagedClip } from './useStage';

export const DIRECTIONS = { partner: 1, user: -1 } as const;

/** Depends only on the headwear types, so a new snapshot of a profile does not restart the clip. */
export function useStagedClip(
  playback: Playback | null,
  partnerAvatar: Avatar | null,
  userAvatar: Avatar | null,
): StagedClip | null {
  const partnerHeadwear = useMemo(() => getHeadwearType(partnerAvatar), [partnerAvatar]);
  const userHeadwear = useMemo(() => getHeadwearType(userAvatar), [userAvatar]);

  return useMemo(() => {
    if (playback === null) return null;
    const { cue, clip } = playback;
    const headwear =
      cue.from === 'user'
        ? { sender: userHeadwear, receiver: partnerHeadwear }
        : { sender: partnerHeadwear, receiver: userHeadwear };
    return { ...compileClip(fitClip(clip, headwear)), direction: DIRECTIONS[cue.from] };
  }, [playback, partnerHeadwear, userHeadwear]);
}
