import { addReceivedGift, AppError, EMPTY_EVENT_CONTENT } from '@poppet/core';
import { FieldValue } from 'firebase-admin/firestore';
import { runOptimisticTransaction } from '../../database/writeConflicts';
import { readOwnership, writeOwnership } from '../catalog/ownership';
import type { ServiceContext } from '../context';
import type { Membership } from '../conversations/membership';
import { buildNotification } from '../notifications/notificationDocuments';
import { addUserPrecondition, findActiveUser, requireCaller } from '../users/users';
import { spendGift, type GiftEvent } from './giftQuantities';

/**
 * Moves the quantity and stores the event atomically, once for each `clientId`. The gift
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

  await runOptimisticTransaction(database.firestore, async (reader, batch) => {
    const [senderSnapshot, partnerSnapshot, senderGifts] = await Promise.all([
      reader.get(database.users.doc(senderId)),
      reader.get(database.users.doc(partnerId)),
      readOwnership(context, reader, { userId: senderId, itemId }),
    ]);
    const sender = requireCaller(senderSnapshot);
    if (senderGifts.ownership.appliedClientIds.includes(clientId)) return;
    if (!findActiveUser(partnerSnapshot)) {
      throw new AppError('conversation_read_only', `user ${partnerId} has no active profile`);
    }

    // These order the gift before the start of an account deletion, or refuse it.
    addUserPrecondition(batch, senderSnapshot);
    addUserPrecondition(batch, partnerSnapshot);
    writeOwnership(batch, senderGifts.snapshot, spendGift(senderGifts.ownership, event));

    if (isDelivered && event.giftTo === partnerId) {
      const { snapshot, ownership } = await readOwnership(context, reader, {
        userId: partnerId,
        itemId,
      });
      writeOwnership(batch, snapshot, { ...ownership, ...addReceivedGift(ownership, clientId) });
      batch.create(database.getNotifications(partnerId).doc(), {
        ...buildNotification(context, { type: 'gift', recipientId: partnerId, actor: sender }),
        itemId,
      });
    }
    if (isDelivered) {
      batch.create(database.getEvents(event.conversationId).doc(clientId), {
        ...EMPTY_EVENT_CONTENT,
        ...event,
        night: false,
        createdAt: FieldValue.serverTimestamp(),
      });
    }
  });
}
