import { addReceivedGift, AppError, EMPTY_EVENT_CONTENT } from '@poppet/core';
import { FieldValue } from 'firebase-admin/firestore';
import { readOwnership, writeOwnership } from '../catalog/ownership';
import type { ServiceContext } from '../context';
import type { Membership } from '../conversations/membership';
import { buildNotification } from '../notifications/notificationDocuments';
import { findActiveUser, requireCaller } from '../users/users';
import { spendGift, type GiftEvent } from './giftQuantities';

/**
 * Moves the quantity and stores the event in one transaction, once for each `clientId`. The gift
 * of a blocked sender is spent but not delivered, because an unchanged count would reveal the block.
 */
export async function commitGift(
  context: ServiceContext,
  event: GiftEvent,
  { partnerId, blockStatus }: Membership,
): Promise<void> {
  const { database } = context;
  const { senderId, itemId, clientId } = event;
  const isDelivered = blockStatus === 'none';

  await database.firestore.runTransaction(async transaction => {
    // Reading both users orders the gift before the start of an account deletion, or refuses it.
    const [senderSnapshot, partnerSnapshot, senderOwnership] = await Promise.all([
      transaction.get(database.users.doc(senderId)),
      transaction.get(database.users.doc(partnerId)),
      readOwnership(context, transaction, { userId: senderId, itemId }),
    ]);
    const sender = requireCaller(senderSnapshot);
    if (senderOwnership.appliedClientIds.includes(clientId)) return;
    if (!findActiveUser(partnerSnapshot)) {
      throw new AppError('conversation_read_only', `user ${partnerId} has no active profile`);
    }
    const remainingOwnership = spendGift(senderOwnership, event);

    if (isDelivered && event.giftTo === partnerId) {
      const ownership = await readOwnership(context, transaction, { userId: partnerId, itemId });
      writeOwnership(database, transaction, {
        ...ownership,
        ...addReceivedGift(ownership, clientId),
      });
      transaction.create(database.getNotifications(partnerId).doc(), {
        ...buildNotification(context, { type: 'gift', recipientId: partnerId, actor: sender }),
        itemId,
      });
    }
    if (isDelivered) {
      transaction.create(database.getEvents(event.conversationId).doc(clientId), {
        ...EMPTY_EVENT_CONTENT,
        ...event,
        night: false,
        createdAt: FieldValue.serverTimestamp(),
      });
    }
    writeOwnership(database, transaction, remainingOwnership);
  });
}
