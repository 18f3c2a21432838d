import { getEventNotificationBody, getPartnerId } from '@poppet/core';
import type { StoredConversation, StoredEvent } from '../../database/documents';
import { findActiveUser, type User } from '../accounts/users';
import type { ServiceContext } from '../context';
import { hasBlocked } from '../safety/blockStatus';
import { sendPush } from './sendPush';

interface EventPush {
  event: StoredEvent;
  conversation: StoredConversation;
  sender: User;
}

/** Keeps the payload below the 4 KB limit of APNs and FCM in any script. */
const MAX_BODY_CODE_POINTS = 200;

function truncateBody(body: string): string {
  const codePoints = Array.from(body);
  if (codePoints.length <= MAX_BODY_CODE_POINTS) return body;
  return `${codePoints.slice(0, MAX_BODY_CODE_POINTS).join('')}…`;
}

export async function sendEventPush(
  context: ServiceContext,
  { event, conversation, sender }: EventPush,
): Promise<void> {
  const { conversationId } = event;
  const recipientId = getPartnerId(conversation.memberIds, sender.id);
  const recipient = findActiveUser(await context.database.users.doc(recipientId).get());
  if (!recipient?.notificationSettings.messages) return;
  if (recipient.mutedConversationIds.includes(conversationId)) return;
  // The rules checked for a block when the event was written, but the trigger runs later.
  if (await hasBlocked(context.database, recipientId, sender.id)) return;

  const body = getEventNotificationBody(event, {
    userId: recipientId,
    partnerName: sender.displayName,
    isMatch: conversation.isMatch,
  });
  await sendPush(context, recipient, {
    title: sender.displayName,
    body: truncateBody(body),
    target: { screen: 'chat', conversationId },
  });
}
