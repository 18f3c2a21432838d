import type { EventDocument } from '@poppet/core';
import { useMemo, useState } from 'react';
import type { Chat } from '../../../state/chats/chat';
import type { Reaction } from '../../../state/timeline/observeEventChanges';
import { useScenePlayer } from '../../scene/useScenePlayer';
import { toPlaybackRequest } from './toPlaybackRequest';

export function useEventPlayer(chat: Chat) {
  const player = useScenePlayer();
  const [lastItemEvent, setLastItemEvent] = useState<EventDocument | null>(null);

  const controls = useMemo(
    () => ({
      player,
      /** The user's own event starts at once, and the partner's is queued. */
      playEvent(event: EventDocument) {
        if (event.itemId !== null) setLastItemEvent(event);
        const request = toPlaybackRequest(event, chat);
        if (request?.from === 'user') player.playNow(request);
        if (request?.from === 'partner') player.enqueue(request);
      },
      /** The emoji selects the gesture, as it does in a message. */
      playReaction({ userId, emoji }: Reaction) {
        const isOwn = userId === chat.userId;
        const sentence = `${isOwn ? 'You' : chat.partner.displayName} reacted with ${emoji}`;
        const request = { type: 'speech', text: emoji, sentence } as const;
        if (isOwn) player.playNow({ ...request, from: 'user' });
        else player.enqueue({ ...request, from: 'partner' });
      },
      replayEvent(event: EventDocument) {
        if (event.itemId !== null) setLastItemEvent(event);
        const request = toPlaybackRequest(event, chat);
        if (request) player.playNow(request);
      },
    }),
    [chat, player],
  );
  return { ...controls, lastItemEvent };
}
