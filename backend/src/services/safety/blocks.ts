import type { EndpointRequest } from '@poppet/core';
import { deleteQueryResults } from '../../database/batches';
import { commitUnlessDuplicate } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { copyProfileToPartner } from '../profiles/profileCopies';
import { getBlockRef } from '../users/blockStatus';
import { getLimitedProfile, requireCaller, requireTargetUser } from '../users/users';

/** Changes no document that the blocked user can read. */
export async function blockUser(
  { database, getTime }: ServiceContext,
  blockerId: string,
  { userId: blockedId }: EndpointRequest<'blockUser'>,
): Promise<void> {
  const blocker = requireCaller(await database.users.doc(blockerId).get());
  const blockedUser = requireTargetUser(await database.users.doc(blockedId).get(), blockerId);

  await commitUnlessDuplicate(
    database.firestore.batch().create(getBlockRef(database, blockerId, blockedId), {
      blockerId,
      blockedId,
      blockedProfile: getLimitedProfile(blockedUser),
      blockerProfile: getLimitedProfile(blocker),
      blockerLastActiveAt: blocker.lastActiveAt,
      createdAt: getTime(),
    }),
  );
  await deleteQueryResults(database.getNotifications(blockerId).where('actorId', '==', blockedId));
}

export async function unblockUser(
  { database }: ServiceContext,
  blockerId: string,
  { userId: blockedId }: EndpointRequest<'unblockUser'>,
): Promise<void> {
  await getBlockRef(database, blockerId, blockedId).delete();
  await copyProfileToPartner(database, blockerId, blockedId);
}
