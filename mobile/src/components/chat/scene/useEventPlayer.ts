import type { EventDocument } from '@poppet/core';
import { useMemo } from 'react';
import type { Chat } from '../../../state/chats/chat';
import { useScenePlayer } from '../../scene/useScenePlayer';
import { toPlaybackRequest } from './toPlaybackRequest';

export function useEventPlayer(chat: Chat) {
  const player = useScenePlayer();

  return useMemo(
    () => ({
      player,
      /** The user's own event starts at once, and the partner's is queued. */
      playEvent(event: EventDocument) {
        const request = toPlaybackRequest(event, chat);
        if (request?.from === 'user') player.playNow(request);
        if (request?.from === 'partner') player.enqueue(request);
      },
      replayEvent(event: EventDocument) {
        const request = toPlaybackRequest(event, chat);
        if (request) player.playNow(request);
      },
    }),
    [chat, player],
  );
}
