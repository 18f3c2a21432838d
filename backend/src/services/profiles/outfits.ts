import {
  AppError,
  defineAvatar,
  getOutfitId,
  MAX_OUTFIT_COUNT,
  type EndpointRequest,
} from '@poppet/core';
import type { ServiceContext } from '../context';
import { updateCaller } from '../users/updateCaller';
import { assertAvatarWearable } from './saveAvatar';

export async function saveOutfit(
  { database }: ServiceContext,
  userId: string,
  { outfit }: EndpointRequest<'saveOutfit'>,
): Promise<void> {
  await assertAvatarWearable(database, userId, defineAvatar(outfit));
  await updateCaller(database, userId, ({ outfits = [] }) => {
    if (outfits.map(getOutfitId).includes(getOutfitId(outfit))) return { outfits };
    if (outfits.length >= MAX_OUTFIT_COUNT) {
      throw new AppError('outfit_limit_reached', `user ${userId} has ${outfits.length} outfits`);
    }
    return { outfits: [...outfits, outfit] };
  });
}

export function deleteOutfit(
  { database }: ServiceContext,
  userId: string,
  { outfit }: EndpointRequest<'deleteOutfit'>,
): Promise<void> {
  return updateCaller(database, userId, ({ outfits = [] }) => ({
    outfits: outfits.filter(savedOutfit => getOutfitId(savedOutfit) !== getOutfitId(outfit)),
  }));
}
