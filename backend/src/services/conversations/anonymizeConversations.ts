import { DELETED_USER_PROFILE } from '@poppet/core';
import { writeInBatches } from '../../database/batches';
import type { Database } from '../../database/database';
import { retryOnConflict } from '../../database/writeConflicts';
import { getClosedFields } from './lifecycle';

/** Retries, because the concurrent deletion of a partner's account can delete a conversation. */
export function anonymizeConversations(database: Database, userId: string): Promise<void> {
  return retryOnConflict(async () => {
    const query = database.conversations.where('memberIds', 'array-contains', userId);
    const { docs } = await query.select().get();
    await writeInBatches(database.firestore, docs, (batch, { id, ref }) => {
      batch.update(ref, {
        ...getClosedFields('account_deleted'),
        [`memberProfiles.${userId}`]: DELETED_USER_PROFILE,
      });
      batch.delete(database.getTypingIndicators(id).doc(userId));
    });
  });
}
