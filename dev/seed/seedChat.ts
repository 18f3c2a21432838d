import type { ServiceContext } from '@poppet/backend/src/services/context';
import { markConversationRead } from '@poppet/backend/src/services/conversations/markConversationRead';
import { processEvent } from '@poppet/backend/src/services/conversations/processEvent';
import { acceptFriendRequest } from '@poppet/backend/src/services/friendships/pendingRequests';
import { sendFriendRequest } from '@poppet/backend/src/services/friendships/sendFriendRequest';
import { consumeGift, sendGift } from '@poppet/backend/src/services/gifts/gifts';
import { EMPTY_EVENT_CONTENT, getPairId, getPartnerId } from '@poppet/core';
import { backdateContext } from './backdatedContext';
import type { DemoChat, DemoEvent } from './demoChats';
import { seedMedia } from './seedMedia';

const FRIENDSHIP_AGE = { days: 9 };

function getClientId({ memberIds }: DemoChat, eventIndex: number): string {
  return `${memberIds.join('-')}-${eventIndex}`;
}

async function seedFriendship(context: ServiceContext, { memberIds }: DemoChat): Promise<void> {
  const [requesterId, recipientId] = memberIds;
  await sendFriendRequest(context, requesterId, { userId: recipientId });
  await acceptFriendRequest(context, recipientId, { userId: requesterId });

  for (const userId of memberIds) {
    const notifications = context.database.getNotifications(userId);
    const { docs } = await notifications
      .where('actorId', '==', getPartnerId(memberIds, userId))
      .get();
    await Promise.all(docs.map(({ ref }) => ref.update({ readAt: context.getTime() })));
  }
}

async function seedEvent(
  context: ServiceContext,
  chat: DemoChat,
  { replyToIndex, ...demoEvent }: DemoEvent & { clientId: string },
): Promise<void> {
  const { memberIds } = chat;
  const { senderId, clientId } = demoEvent;
  const conversationId = getPairId(...memberIds);
  const partnerId = getPartnerId(memberIds, senderId);
  if (demoEvent.type === 'gift') {
    const { itemId } = demoEvent;
    await sendGift(context, senderId, { conversationId, clientId, itemId, giftTo: partnerId });
  } else if (demoEvent.type === 'gift_use') {
    await consumeGift(context, senderId, { conversationId, clientId, itemId: demoEvent.itemId });
  }

  // For a gift, this replaces the event that its service stored with the current server time.
  const event = {
    ...EMPTY_EVENT_CONTENT,
    conversationId,
    night: false,
    createdAt: context.getTime(),
    ...(replyToIndex !== undefined && { replyToId: getClientId(chat, replyToIndex) }),
    ...(demoEvent.type === 'gift'
      ? { ...demoEvent, giftTo: partnerId }
      : await seedMedia(context, demoEvent)),
    clientId,
  };
  await context.database.getEvents(conversationId).doc(clientId).set(event);
  await processEvent(context, event);
}

export async function seedChat(context: ServiceContext, chat: DemoChat): Promise<void> {
  const lastEventContext = backdateContext(context, chat.lastEventAge);
  await seedFriendship(backdateContext(lastEventContext, FRIENDSHIP_AGE), chat);

  const lastIndex = chat.events.length - 1;
  for (const [index, event] of chat.events.entries()) {
    const eventContext = backdateContext(lastEventContext, { minutes: lastIndex - index });
    await seedEvent(eventContext, chat, { ...event, clientId: getClientId(chat, index) });
  }

  const [firstId, secondId] = chat.memberIds;
  const markRead = (userId: string, index: number) =>
    markConversationRead(context, userId, {
      conversationId: getPairId(firstId, secondId),
      lastReadEventId: getClientId(chat, index),
    });
  await markRead(firstId, lastIndex - chat.unreadCount);
  await markRead(secondId, lastIndex);
}
