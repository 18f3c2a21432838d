import type { EventDocument } from '@poppet/core';
import { createAction } from '@reduxjs/toolkit';
import type { Page } from '../../api/firebaseClient';

interface ReceivedPage {
  conversationId: string;
  page: Page<EventDocument>;
}

/** Starts the listeners of the conversation with this id, and marks what they report as read. */
export const chatOpened = createAction<string>('timeline/chatOpened');

/** Has no effect if another conversation is open by now. */
export const chatClosed = createAction<string>('timeline/chatClosed');

export const latestEventsReceived = createAction<ReceivedPage>('timeline/latestEventsReceived');

export const olderEventsReceived = createAction<ReceivedPage & { cursorId: string }>(
  'timeline/olderEventsReceived',
);

interface ReceivedEvents {
  conversationId: string;
  events: EventDocument[];
}

/** Events that were unsent, edited or reacted to. They can be older than any loaded page. */
export const changedEventsReceived = createAction<ReceivedEvents>('timeline/changedEventsReceived');

export const quotedEventsReceived = createAction<ReceivedEvents>('timeline/quotedEventsReceived');

/** The pages around an old event have reached the timeline, and become its older part. */
export const historyWindowJoined = createAction<ReceivedEvents & { hasOlder: boolean }>(
  'timeline/historyWindowJoined',
);
