import {
  AppError,
  DEFAULT_PLACE_ID,
  findItem,
  findItemOfKind,
  WAVE_ACTION_ID,
  type EndpointRequest,
  type EndpointResponse,
  type EventExport,
  type ItemExport,
} from '@poppet/core';
import type { ServiceContext } from '../context';
import {
  assertCanSend,
  assertMissingEventIsExpected,
  requireMembership,
} from '../conversations/membership';
import type { ScenePicture } from '../picture';
import { consumeQuota, refundQuota } from '../quotas';
import { getLimitedProfile, requireCaller } from '../users/users';
import { getWebUrl } from '../webUrls';
import { getPictureId, isPictureCached, renderIntoCache, type PictureEntry } from './pictureCache';

const FROM_USER = { from: 'user', sentence: '' } as const;

async function describeItem(
  { database }: ServiceContext,
  callerId: string,
  { itemId, placeId = DEFAULT_PLACE_ID, night = false, isHandOver }: ItemExport,
): Promise<PictureEntry> {
  const { avatar } = getLimitedProfile(requireCaller(await database.users.doc(callerId).get()));
  if (!findItemOfKind('place', placeId))
    throw new AppError('item_not_found', `placeId ${placeId} is not a place`);

  const userIds = [callerId];
  const scene = {
    type: 'scene',
    user: avatar,
    partner: 'mascot',
    placeId,
    isNight: night,
  } as const;
  switch (findItem(itemId)?.kind) {
    case 'mood':
      return { userIds, picture: { type: 'sticker', avatar, moodId: itemId } };
    case 'action':
      return { userIds, picture: { ...scene, request: { ...FROM_USER, type: 'action', itemId } } };
    case 'gift': {
      const staging = isHandOver
        ? ({ type: 'gift', to: 'partner' } as const)
        : ({ type: 'giftUse' } as const);
      return { userIds, picture: { ...scene, request: { ...FROM_USER, ...staging, itemId } } };
    }
    case 'place': {
      const request = { ...FROM_USER, type: 'action', itemId: WAVE_ACTION_ID } as const;
      return { userIds, picture: { ...scene, placeId: itemId, request } };
    }
    default:
      throw new AppError('item_not_found', `item ${itemId} has no animation`);
  }
}

async function describeEvent(
  { database }: ServiceContext,
  callerId: string,
  { conversationId, clientId, itemId: claimedItemId = '' }: EventExport,
): Promise<PictureEntry> {
  const membership = await requireMembership(database, callerId, conversationId);
  const { conversation, partnerId } = membership;
  assertCanSend(membership);
  if (conversation.isMatch)
    throw new AppError('not_friends', `conversation ${conversationId} is a match`);

  const storedEvent = (await database.getEvents(conversationId).doc(clientId).get()).data();
  if (!storedEvent) assertMissingEventIsExpected(membership, clientId);
  const event = storedEvent ?? {
    type: findItem(claimedItemId)?.kind,
    itemId: claimedItemId,
    senderId: callerId,
    giftTo: partnerId,
  };

  // Uses `memberProfiles`, as the chat does, because a block stops the updates to that copy.
  const getAvatar = (userId: string) => conversation.memberProfiles[userId]?.avatar ?? null;
  const getSide = (userId: string | null) => (userId === callerId ? 'user' : 'partner');
  const itemId = event.itemId ?? '';
  const base = { from: getSide(event.senderId), sentence: '', itemId } as const;
  const createScene = (request: ScenePicture['request']): PictureEntry => ({
    userIds: [callerId, partnerId],
    picture: {
      type: 'scene',
      request,
      user: getAvatar(callerId),
      partner: getAvatar(partnerId),
      placeId: conversation.placeId,
      isNight: conversation.night,
    },
  });

  switch (event.type) {
    case 'action':
      return createScene({ ...base, type: 'action' });
    case 'gift':
      return createScene({ ...base, type: 'gift', to: getSide(event.giftTo) });
    case 'gift_use':
      return createScene({ ...base, type: 'giftUse' });
    case 'mood':
      return {
        userIds: [event.senderId],
        picture: { type: 'sticker', avatar: getAvatar(event.senderId), moodId: itemId },
      };
    default:
      throw new AppError('event_not_found', `event ${clientId} has no animation to export`);
  }
}

/** Only a finished rendering counts toward the quota. A cached file is free. */
export async function exportClip(
  context: ServiceContext,
  callerId: string,
  request: EndpointRequest<'exportClip'>,
): Promise<EndpointResponse<'exportClip'>> {
  const entry = await ('conversationId' in request
    ? describeEvent(context, callerId, request)
    : describeItem(context, callerId, request));
  const pictureId = getPictureId(entry);

  if (!(await isPictureCached(context, pictureId))) {
    const usage = { userId: callerId, quotaName: 'clipExports' } as const;
    await consumeQuota(context, usage);
    try {
      await renderIntoCache(context, entry);
    } catch (error) {
      const batch = context.database.firestore.batch();
      refundQuota(context.database, batch, usage);
      await batch.commit();
      throw error;
    }
  }
  return { url: getWebUrl(context, `clips/${pictureId}.gif`) };
}
