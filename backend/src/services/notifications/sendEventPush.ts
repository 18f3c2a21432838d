import {
  DELETED_USER_PROFILE,
  getEventNotificationBody,
  getPartnerId,
  isConversationMuted,
  type EndpointRequest,
  type LastEvent,
} from '@poppet/core';
import type { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { StoredConversation, StoredEvent } from '../../database/documents';
import type { ServiceContext } from '../context';
import { listBlockedUserIds } from '../users/blockStatus';
import { findActiveUser, requireCaller, type User } from '../users/users';
import { sendPush } from './sendPush';

interface ConversationEvent {
  /** Its summary already includes the change to `event`. */
  conversation: StoredConversation;
  event: StoredEvent;
}

/** Keeps the payload below the 4 KB limit of APNs and FCM in any script. */
const MAX_BODY_CODE_POINTS = 200;

function truncateBody(body: string): string {
  const codePoints = Array.from(body);
  if (codePoints.length <= MAX_BODY_CODE_POINTS) return body;
  return `${codePoints.slice(0, MAX_BODY_CODE_POINTS).join('')}…`;
}

/** Returns undefined if the recipient has read `event`, is deleted or has blocked its sender. */
async function findRecipient(database: Database, { conversation, event }: ConversationEvent) {
  const recipientId = getPartnerId(conversation.memberIds, event.senderId);
  const readAt = conversation.lastReadAt[recipientId];
  if (readAt && readAt >= event.createdAt) return undefined;

  const recipient = findActiveUser(await database.users.doc(recipientId).get());
  if (!recipient?.pushToken) return undefined;
  const privateMark = recipient.privateReadMarks?.[event.conversationId];
  if (privateMark && privateMark.readAt >= event.createdAt.toMillis()) return undefined;
  // The rules checked for a block when the event was written, but this runs later.
  const blockedIds = await listBlockedUserIds(database, recipient);
  return blockedIds.includes(event.senderId) ? undefined : recipient;
}

function isSilenced({ getTime }: ServiceContext, recipient: User, conversationId: string): boolean {
  return (
    recipient.suspension !== undefined ||
    !recipient.notificationSettings.messages ||
    isConversationMuted(recipient, conversationId, getTime().toMillis())
  );
}

function describeEvent(
  recipient: User,
  event: LastEvent<Timestamp>,
  { isMatch, memberProfiles }: StoredConversation,
) {
  // `memberProfiles` has the name that the recipient's app shows.
  const partnerName = (memberProfiles[event.senderId] ?? DELETED_USER_PROFILE).displayName;
  const settings = recipient.notificationSettings;
  const viewer = { userId: recipient.id, partnerName, isMatch, settings };
  return {
    eventTime: event.createdAt.toMillis(),
    title: partnerName,
    body: truncateBody(getEventNotificationBody(event, viewer)),
  };
}

/**
 * A trigger runs late and in any order, so its snapshot can be unsent, edited or superseded.
 * Returns the sender's newest event, or else the current version of `event`.
 */
async function findCurrentEvent(database: Database, { conversation, event }: ConversationEvent) {
  const { lastEvent } = conversation;
  if (lastEvent?.senderId === event.senderId && !lastEvent.deletedAt) return lastEvent;
  return (await database.getEvents(event.conversationId).doc(event.clientId).get()).data();
}

export async function sendEventPush(
  context: ServiceContext,
  change: ConversationEvent,
): Promise<void> {
  const { conversationId } = change.event;
  const recipient = await findRecipient(context.database, change);
  if (!recipient || isSilenced(context, recipient, conversationId)) return;
  const event = await findCurrentEvent(context.database, change);
  if (!event || event.deletedAt) return;

  await sendPush(
    context,
    recipient,
    {
      kind: 'show',
      target: { screen: 'chat', conversationId },
      ...describeEvent(recipient, event, change.conversation),
    },
    change.conversation.unread[recipient.id],
  );
}

async function findNewestSenderEvent(
  database: Database,
  { conversation, event }: ConversationEvent,
) {
  if (conversation.lastEvent?.senderId === event.senderId) return conversation.lastEvent;
  const senderEvents = database
    .getEvents(event.conversationId)
    .where('senderId', '==', event.senderId);
  return (await senderEvents.orderBy('createdAt', 'desc').limit(1).get()).docs[0]?.data();
}

/** Updates the recipient's notification, without a sound, after an edit or an unsend of `event`. */
export async function replaceEventPush(
  context: ServiceContext,
  change: ConversationEvent,
): Promise<void> {
  const { conversationId } = change.event;
  const recipient = await findRecipient(context.database, change);
  if (!recipient) return;

  const newestEvent = await findNewestSenderEvent(context.database, change);
  if (!newestEvent) return;

  const target = { screen: 'chat', conversationId } as const;
  const description = describeEvent(recipient, newestEvent, change.conversation);
  // A notification from before the mute can still be displayed.
  await sendPush(
    context,
    recipient,
    isSilenced(context, recipient, conversationId)
      ? { kind: 'clear', target, eventTime: description.eventTime }
      : { kind: 'replace', target, ...description },
  );
}

export async function clearNotification(
  context: ServiceContext,
  userId: string,
  { conversationId, readUntil }: EndpointRequest<'clearNotification'>,
): Promise<void> {
  const user = requireCaller(await context.database.users.doc(userId).get());
  const target = { screen: 'chat', conversationId } as const;
  await sendPush(context, user, { kind: 'clear', target, eventTime: readUntil });
}
