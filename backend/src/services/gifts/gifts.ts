import {
  AppError,
  assertGiftNoteLength,
  type EndpointRequest,
  type EventReceipt,
} from '@poppet/core';
import { requireItemOfKind } from '../catalog/ownership';
import type { ServiceContext } from '../context';
import { acknowledgeBlockedEvent } from '../conversations/blockedEvents';
import { findEventReceipt } from '../conversations/eventReceipts';
import { assertCanSend, requireMembership } from '../conversations/membership';
import { assertSendWindowNotFull } from '../conversations/sendRate';
import { commitGift } from './commitGift';
import type { GiftEvent } from './giftQuantities';

async function submitGiftEvent(context: ServiceContext, event: GiftEvent): Promise<EventReceipt> {
  const { database } = context;
  const { senderId, giftTo } = event;
  requireItemOfKind('gift', event.itemId);
  const membership = await requireMembership(database, senderId, event.conversationId);
  if (giftTo !== null && !membership.conversation.memberIds.includes(giftTo)) {
    throw new AppError('invalid_request', `giftTo ${giftTo} is not a member of the conversation`);
  }

  const previousReceipt = await findEventReceipt(database, senderId, event);
  if (previousReceipt) return previousReceipt;

  assertCanSend(membership);
  assertSendWindowNotFull(membership.conversation, senderId, context.getTime().toMillis());
  await commitGift(context, event, membership);
  const receipt = await findEventReceipt(database, senderId, event);
  return receipt ?? acknowledgeBlockedEvent(context, senderId, event);
}

export async function sendGift(
  context: ServiceContext,
  senderId: string,
  request: EndpointRequest<'sendGift'>,
): Promise<EventReceipt> {
  const body = request.body?.trim() || null;
  if (body !== null) assertGiftNoteLength(body);
  return submitGiftEvent(context, { ...request, type: 'gift', senderId, body });
}

export function consumeGift(
  context: ServiceContext,
  senderId: string,
  { giftId, ...request }: EndpointRequest<'consumeGift'>,
): Promise<EventReceipt> {
  return submitGiftEvent(context, {
    ...request,
    ...(giftId && { giftId }),
    type: 'gift_use',
    senderId,
    giftTo: null,
  });
}
