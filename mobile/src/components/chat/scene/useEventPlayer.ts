import type { PlaybackRequest } from '@poppet/animation/content/playback/playbackRequest';
import type { EventDocument } from '@poppet/core';
import { startTransition, useMemo, useState } from 'react';
import type { Chat } from '../../../state/chats/chat';
import type { Reaction } from '../../../state/timeline/observeEventChanges';
import { useScenePlayer } from '../../scene/useScenePlayer';
import { toPlaybackRequest } from './toPlaybackRequest';

export function useEventPlayer(chat: Chat) {
  const player = useScenePlayer();
  const [lastItemEvent, setLastItemEvent] = useState<EventDocument | null>(null);

  const controls = useMemo(() => {
    /** The user's own request starts at once, and the partner's is queued. */
    function playRequest(request: PlaybackRequest) {
      if (request.from === 'user') player.playNow(request);
      else player.enqueue(request);
    }

    function startEvent(event: EventDocument, onRequest: (request: PlaybackRequest) => void) {
      // As a transition, the render of the whole chat does not delay the start of the clip.
      if (event.itemId !== null) startTransition(() => setLastItemEvent(event));
      const request = toPlaybackRequest(event, chat);
      if (request) onRequest(request);
    }

    return {
      player,
      playEvent: (event: EventDocument) => startEvent(event, playRequest),
      replayEvent: (event: EventDocument) => startEvent(event, player.playNow),
      /** The emoji selects the gesture, as it does in a message. */
      playReaction({ userId, emoji }: Reaction) {
        const isOwn = userId === chat.userId;
        const sentence = `${isOwn ? 'You' : chat.partner.displayName} reacted with ${emoji}`;
        playRequest({ type: 'speech', text: emoji, sentence, from: isOwn ? 'user' : 'partner' });
      },
    };
  }, [chat, player]);
  return { ...controls, lastItemEvent };
}
