import { MASCOT_AVATAR, MASCOT_NAME } from '@poppet/animation/content/mascot';
import { DEFAULT_PLACE_ID, findItemOfKind } from '@poppet/core';
import { useCallback, useMemo, useState } from 'react';
import { useOwnAvatar } from '../../../hooks/useOwnAvatar';
import { createEvent, type NewContent } from '../../../state/outbox/createEvent';
import { toSentEvent, type TimelineEvent } from '../../../state/timeline/timelineEvent';
import type { ChatDetails } from '../chatDetails';
import { useEventPlayer } from '../scene/useEventPlayer';

const PRACTICE_DETAILS = {
  userId: 'user',
  partnerId: 'mascot',
  partnerName: MASCOT_NAME,
  partnerAvatar: MASCOT_AVATAR,
  isMatch: false,
  isReadOnly: false,
};

function createPracticeEvent(content: NewContent): TimelineEvent {
  const event = createEvent('practice', PRACTICE_DETAILS.userId, content);
  const nightChance = findItemOfKind('place', event.itemId)?.nightChance ?? 0;
  return toSentEvent({ ...event, night: Math.random() < nightChance, createdAt: Date.now() });
}

/** A chat with the mascot that exists only in memory: it sends nothing and spends no gift. */
export function usePracticeChat() {
  const avatar = useOwnAvatar();
  const details = useMemo<ChatDetails>(() => ({ ...PRACTICE_DETAILS, avatar }), [avatar]);
  const { player, playEvent, replayEvent } = useEventPlayer(details);
  const [events, setEvents] = useState<TimelineEvent[]>([]);

  const addEvent = useCallback(
    (content: NewContent) => {
      const event = createPracticeEvent(content);
      playEvent(event);
      setEvents(olderEvents => [event, ...olderEvents]);
    },
    [playEvent],
  );
  const handlers = useMemo(
    () => ({ onReplay: replayEvent, onSendItem: addEvent }),
    [addEvent, replayEvent],
  );

  const placeEvent = events.find(({ type }) => type === 'place');
  return {
    details,
    player,
    events,
    handlers,
    addEvent,
    placeId: placeEvent?.itemId ?? DEFAULT_PLACE_ID,
    isNight: placeEvent?.night ?? false,
    moodId: events.find(({ type }) => type === 'mood')?.itemId ?? null,
  };
}
