import { AppError, listWornSlots, type Avatar, type EndpointRequest } from '@poppet/core';
import { assertItemsOwned, requireItem } from '../catalog/ownership';
import type { ServiceContext } from '../context';
import { requireCaller } from '../users/users';

function requireWornItems(avatar: Avatar) {
  return listWornSlots(avatar).map(({ slot, itemId }) => {
    const item = requireItem(itemId);
    if (item.kind !== 'closet' || item.slot !== slot) {
      throw new AppError('item_wrong_slot', `item ${itemId} does not belong to slot ${slot}`);
    }
    return item;
  });
}

export async function saveAvatar(
  { database, getTime }: ServiceContext,
  userId: string,
  { avatar }: EndpointRequest<'saveAvatar'>,
): Promise<void> {
  const userRef = database.users.doc(userId);
  requireCaller(await userRef.get());
  await assertItemsOwned(database, userId, requireWornItems(avatar));
  await userRef.update({ avatar: { ...avatar, updatedAt: getTime() } });
}
