import {
  DELETED_USER_PROFILE,
  getPartnerId,
  type Avatar,
  type ConversationDocument,
  type EventViewer,
  type LimitedProfile,
} from '@poppet/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { WithId } from '../../api/firebaseClient';

/** A conversation as the signed-in user sees it. A new event leaves it unchanged. */
export interface Chat extends Pick<ConversationDocument, 'status' | 'closedReason' | 'isMatch'> {
  id: string;
  userId: string;
  userAvatar: Avatar | null;
  partnerId: string;
  partner: LimitedProfile;
}

type UserFields = Pick<Chat, 'userId' | 'userAvatar'>;

/** The parameters are separate because they are the cache key. */
const createChat = weakMapMemoize(
  (
    id: string,
    status: Chat['status'],
    closedReason: Chat['closedReason'],
    isMatch: boolean,
    userId: string,
    userAvatar: Avatar | null,
    partnerId: string,
    partner: LimitedProfile,
  ): Chat => ({
    id,
    status,
    closedReason,
    isMatch,
    userId,
    userAvatar,
    partnerId,
    partner,
  }),
);

/** Returns the same object for as long as its fields are unchanged. */
export function toChat(
  { id, status, closedReason, isMatch, memberIds, memberProfiles }: WithId<ConversationDocument>,
  { userId, userAvatar }: UserFields,
): Chat {
  const partnerId = getPartnerId(memberIds, userId);
  const partner = memberProfiles[partnerId] ?? DELETED_USER_PROFILE;
  return createChat(id, status, closedReason, isMatch, userId, userAvatar, partnerId, partner);
}

export function getViewer({ userId, partner }: Chat): EventViewer {
  return { userId, partnerName: partner.displayName };
}
