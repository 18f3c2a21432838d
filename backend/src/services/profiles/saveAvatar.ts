import { AppError, listWornSlots, type Avatar, type EndpointRequest } from '@poppet/core';
import type { Database } from '../../database/database';
import { assertItemsOwned, requireItem } from '../catalog/ownership';
import type { ServiceContext } from '../context';
import { consumeQuota } from '../quotas';
import { requireCaller } from '../users/users';

/** Checks that each item of `avatar` is in its own slot, and that the user owns it. */
export async function assertAvatarWearable(
  database: Database,
  userId: string,
  avatar: Avatar,
): Promise<void> {
  const items = listWornSlots(avatar).map(({ slot, itemId }) => {
    const item = requireItem(itemId);
    if (item.kind !== 'closet' || item.slot !== slot) {
      throw new AppError('item_wrong_slot', `item ${itemId} does not belong to slot ${slot}`);
    }
    return item;
  });
  await assertItemsOwned(database, userId, items);
}

export async function saveAvatar(
  context: ServiceContext,
  userId: string,
  { avatar }: EndpointRequest<'saveAvatar'>,
): Promise<void> {
  const { database, getTime } = context;
  const userRef = database.users.doc(userId);
  requireCaller(await userRef.get());
  await assertAvatarWearable(database, userId, avatar);
  await consumeQuota(context, { userId, quotaName: 'avatarChanges' });
  await userRef.update({ avatar: { ...avatar, updatedAt: getTime() } });
}
