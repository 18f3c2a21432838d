import { DEFAULT_PLACE_ID } from '@poppet/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { selectIsOnline } from '../session/sessionSlice';
import type { RootState } from '../store';
import { selectIsTimelineSynced } from './openChatSlice';
import { selectTimelineEvents } from './timelineSelectors';

const toScenePlace = weakMapMemoize((placeId: string, isNight: boolean) => ({ placeId, isNight }));

/**
 * Online, a new place is shown once the server has set `night`, so the day variant never precedes
 * the night variant. Offline, its day variant is shown at once and kept during the reconnect.
 */
export function selectScenePlace(state: RootState, conversationId: string) {
  const conversation = state.conversations.entities[conversationId];
  const event = selectTimelineEvents(state, conversationId).find(
    ({ type, night, delivery, clientId }) =>
      type === 'place' &&
      delivery.status !== 'failed' &&
      (night !== null ||
        !selectIsOnline(state) ||
        state.outbox.offlineClientIds.includes(clientId)),
  );

  // A saved timeline can lack a newer place event that the conversation already reflects.
  const isEventCurrent =
    event !== undefined &&
    (event.delivery.status === 'queued' ||
      event.createdAt > (conversation?.lastEventAt ?? 0) ||
      selectIsTimelineSynced(state, conversationId));

  return isEventCurrent
    ? toScenePlace(event.itemId ?? DEFAULT_PLACE_ID, event.night ?? false)
    : toScenePlace(conversation?.placeId ?? DEFAULT_PLACE_ID, conversation?.night ?? false);
}
