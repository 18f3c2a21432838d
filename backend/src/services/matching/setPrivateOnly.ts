import type { EndpointRequest } from '@poppet/core';
import { writeInBatches } from '../../database/batches';
import type { Database } from '../../database/database';
import { retryOnConflict } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { getClosedFields } from '../conversations/lifecycle';
import { requireCaller } from '../users/users';
import { leaveMatchQueue } from './matchQueue';

function closeMatches(database: Database, userId: string): Promise<void> {
  return retryOnConflict(async () => {
    const { docs } = await database.conversations
      .where('memberIds', 'array-contains', userId)
      .where('isMatch', '==', true)
      .where('status', '==', 'active')
      .select()
      .get();
    // The precondition keeps a chat open if its members become friends after the query.
    await writeInBatches(database.firestore, docs, (batch, { ref, updateTime }) =>
      batch.update(ref, getClosedFields('private_mode'), { lastUpdateTime: updateTime }),
    );
  });
}

export async function setPrivateOnly(
  context: ServiceContext,
  userId: string,
  { privateOnly }: EndpointRequest<'setPrivateOnly'>,
): Promise<void> {
  const userRef = context.database.users.doc(userId);
  const { adultConfirmedAt } = requireCaller(await userRef.get());
  if (!privateOnly) {
    await userRef.update({ privateOnly, adultConfirmedAt: adultConfirmedAt ?? context.getTime() });
    return;
  }

  // In this order, a concurrent pairing either fails or is among the matches that get closed.
  await userRef.update({ privateOnly });
  await leaveMatchQueue(context, userId);
  await closeMatches(context.database, userId);
}
