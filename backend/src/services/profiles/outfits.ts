import {
  AppError,
  defineAvatar,
  getOutfitId,
  MAX_OUTFIT_COUNT,
  type EndpointRequest,
  type Outfit,
} from '@poppet/core';
import type { Database } from '../../database/database';
import { retryOnConflict } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { requireCaller } from '../users/users';
import { assertAvatarWearable } from './saveAvatar';

function updateOutfits(
  database: Database,
  userId: string,
  update: (outfits: Outfit[]) => Outfit[],
) {
  return retryOnConflict(async () => {
    const snapshot = await database.users.doc(userId).get();
    const { outfits = [] } = requireCaller(snapshot);
    await snapshot.ref.update(
      { outfits: update(outfits) },
      { lastUpdateTime: snapshot.updateTime },
    );
  });
}

export async function saveOutfit(
  { database }: ServiceContext,
  userId: string,
  { outfit }: EndpointRequest<'saveOutfit'>,
): Promise<void> {
  await assertAvatarWearable(database, userId, defineAvatar(outfit));
  await updateOutfits(database, userId, outfits => {
    if (outfits.map(getOutfitId).includes(getOutfitId(outfit))) return outfits;
    if (outfits.length >= MAX_OUTFIT_COUNT) {
      throw new AppError('outfit_limit_reached', `user ${userId} has ${outfits.length} outfits`);
    }
    return [...outfits, outfit];
  });
}

export function deleteOutfit(
  { database }: ServiceContext,
  userId: string,
  { outfit }: EndpointRequest<'deleteOutfit'>,
): Promise<void> {
  return updateOutfits(database, userId, outfits =>
    outfits.filter(savedOutfit => getOutfitId(savedOutfit) !== getOutfitId(outfit)),
  );
}
