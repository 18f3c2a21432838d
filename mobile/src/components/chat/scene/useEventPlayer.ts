import type { EventDocument } from '@poppet/core';
import { useMemo } from 'react';
import { useScenePlayer } from '../../scene/useScenePlayer';
import type { ChatDetails } from '../chatDetails';
import { toPlaybackRequest } from './toPlaybackRequest';

export function useEventPlayer(details: ChatDetails) {
  const player = useScenePlayer();

  return useMemo(
    () => ({
      player,
      /** The user's own event starts at once, and the partner's is queued. */
      playEvent(event: EventDocument) {
        const request = toPlaybackRequest(event, details);
        if (request?.from === 'user') player.playNow(request);
        if (request?.from === 'partner') player.enqueue(request);
      },
      replayEvent(event: EventDocument) {
        const request = toPlaybackRequest(event, details);
        if (request) player.playNow(request);
      },
    }),
    [details, player],
  );
}
