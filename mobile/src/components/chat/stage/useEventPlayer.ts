import type { EventDocument } from '@poppet/core';
import { useMemo } from 'react';
import { useScenePlayer } from '../../../scene/player/useScenePlayer';
import type { ChatDetails } from '../chatDetails';
import { toSceneCue } from './toSceneCue';

export function useEventPlayer(details: ChatDetails) {
  const player = useScenePlayer();

  return useMemo(
    () => ({
      player,
      /** The user's own event starts at once, and the partner's is queued. */
      playEvent(event: EventDocument) {
        const cue = toSceneCue(event, details);
        if (cue?.from === 'user') player.playNow(cue);
        if (cue?.from === 'partner') player.enqueue(cue);
      },
      replayEvent(event: EventDocument) {
        const cue = toSceneCue(event, details);
        if (cue) player.playNow(cue);
      },
    }),
    [details, player],
  );
}
