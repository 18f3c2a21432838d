import { MASCOT_AVATAR, MASCOT_NAME } from '@poppet/animation/content/mascot';
import { DEFAULT_PLACE_ID, findItemOfKind, isCompanionEvent, type EventFields } from '@poppet/core';
import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useOwnAvatar } from '../../../hooks/useOwnAvatar';
import type { Chat } from '../../../state/chats/chat';
import { createEvent } from '../../../state/outbox/createEvent';
import { toSentEvent, type TimelineEvent } from '../../../state/timeline/timelineEvent';
import { getThumbnail } from '../scene/toExportedClip';
import { toPlaybackRequest } from '../scene/toPlaybackRequest';
import { useEventPlayer } from '../scene/useEventPlayer';
import { useMascot } from './useMascot';

const PRACTICE_CHAT: Omit<Chat, 'userAvatar'> = {
  id: 'practice',
  status: 'active',
  closedReason: null,
  isMatch: false,
  userId: 'user',
  partnerId: 'mascot',
  partner: { displayName: MASCOT_NAME, avatar: MASCOT_AVATAR, mood: null },
};

function createPracticeEvent(senderId: string, content: EventFields): TimelineEvent {
  // Practice has no Inventory to keep a gift in, so a gift to oneself is used at once.
  const isOwnGift = content.type === 'gift' && content.giftTo === PRACTICE_CHAT.userId;
  const fields: EventFields = isOwnGift ? { type: 'gift_use', itemId: content.itemId } : content;
  const event = createEvent(PRACTICE_CHAT.id, senderId, fields);
  const nightChance = findItemOfKind('place', event.itemId)?.nightChance ?? 0;
  return toSentEvent({ ...event, night: Math.random() < nightChance, createdAt: Date.now() });
}

function findCompanionId(events: TimelineEvent[], userId: string): string | null {
  return (
    events.filter(isCompanionEvent).find(({ senderId }) => senderId === userId)?.itemId ?? null
  );
}

function findMoodId(events: TimelineEvent[], userId: string): string | null {
  return (
    events.find(({ type, senderId }) => type === 'mood' && senderId === userId)?.itemId ?? null
  );
}

/** A chat with the mascot that exists only in memory: it sends nothing and spends no gift. */
export function usePracticeChat() {
  const userAvatar = useOwnAvatar();
  const [events, setEvents] = useState<TimelineEvent[]>([]);
  const mood = findMoodId(events, PRACTICE_CHAT.partnerId);
  const chat = useMemo<Chat>(
    () => ({ ...PRACTICE_CHAT, userAvatar, partner: { ...PRACTICE_CHAT.partner, mood } }),
    [mood, userAvatar],
  );
  const { player, playEvent, replayEvent, lastItemEvent } = useEventPlayer(chat);

  // The mascot's events bypass `playEvent`, so that `lastItemEvent` stays the user's own.
  const { answerEvent, isTyping, tourIndex } = useMascot(player, content => {
    const event = createPracticeEvent(chat.partnerId, content);
    const request = toPlaybackRequest(event, chat);
    if (request) player.enqueue(request);
    setEvents(olderEvents => [event, ...olderEvents]);
  });

  const addEvent = useLatestCallback((content: EventFields) => {
    const event = createPracticeEvent(chat.userId, content);
    playEvent(event);
    setEvents(olderEvents => [event, ...olderEvents]);
    answerEvent(event);
  });
  const handlers = useMemo(
    () => ({ onReplay: replayEvent, onSendItem: addEvent }),
    [addEvent, replayEvent],
  );

  const placeEvent = events.find(({ type }) => type === 'place');
  const placeId = placeEvent?.itemId ?? DEFAULT_PLACE_ID;
  const isNight = placeEvent?.night ?? false;
  const exportedClip = useMemo(() => {
    if (!lastItemEvent?.itemId) return null;
    const { itemId, type } = lastItemEvent;
    return {
      request: { itemId, placeId, night: isNight, isHandOver: type === 'gift' },
      thumbnail: getThumbnail({ ...lastItemEvent, senderId: chat.userId }, itemId, chat),
    };
  }, [chat, isNight, lastItemEvent, placeId]);

  const sceneProps = {
    player,
    isNight,
    exportedClip,
    userCompanionId: findCompanionId(events, chat.userId),
    partnerCompanionId: findCompanionId(events, chat.partnerId),
    isPartnerTyping: isTyping,
  };
  const moodId = findMoodId(events, chat.userId);

  return { chat, placeId, moodId, sceneProps, events, handlers, addEvent, tourIndex };
}
