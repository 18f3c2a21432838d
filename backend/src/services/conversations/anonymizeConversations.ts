import { DELETED_USER_PROFILE } from '@poppet/core';
import { writeInBatches } from '../../database/batches';
import type { Database } from '../../database/database';
import { getClosedFields } from './lifecycle';

export async function anonymizeConversations(database: Database, userId: string): Promise<void> {
  const query = database.conversations.where('memberIds', 'array-contains', userId);
  const { docs } = await query.select().get();
  await writeInBatches(database.firestore, docs, (batch, { id, ref }) => {
    batch.update(ref, {
      ...getClosedFields('account_deleted'),
      [`memberProfiles.${userId}`]: DELETED_USER_PROFILE,
    });
    batch.delete(database.getTypingIndicators(id).doc(userId));
  });
}
