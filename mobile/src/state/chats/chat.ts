import {
  DELETED_USER_PROFILE,
  getPartnerId,
  type ConversationDocument,
  type LastEvent,
  type LimitedProfile,
} from '@poppet/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { WithId } from '../../api/firebaseClient';
import type { TimelineEvent } from '../timeline/timelineEvent';

/** A conversation as the signed-in user sees it. */
export interface Chat extends Pick<ConversationDocument, 'status' | 'closedReason' | 'isMatch'> {
  id: string;
  partnerId: string;
  partner: LimitedProfile;
  /** Can be an event in the outbox. */
  lastEvent: LastEvent | null;
  lastEventStatus: TimelineEvent['delivery']['status'];
  lastEventAt: number;
  unreadCount: number;
  isMuted: boolean;
}

/**
 * `localEvent` is the conversation's newest event on this device, and `readUntil` the time of the
 * newest event that was read on it. The parameters are separate because they are the cache key.
 */
export const toChat = weakMapMemoize(
  (
    conversation: WithId<ConversationDocument>,
    localEvent: TimelineEvent | undefined,
    userId: string,
    readUntil: number,
    isMuted: boolean,
  ): Chat => {
    const partnerId = getPartnerId(conversation.memberIds, userId);
    const isLocalEventNewer =
      localEvent !== undefined &&
      (localEvent.delivery.status === 'queued' || localEvent.createdAt > conversation.lastEventAt);

    return {
      id: conversation.id,
      status: conversation.status,
      closedReason: conversation.closedReason,
      isMatch: conversation.isMatch,
      partnerId,
      partner: conversation.memberProfiles[partnerId] ?? DELETED_USER_PROFILE,
      lastEvent: isLocalEventNewer ? localEvent : conversation.lastEvent,
      lastEventStatus: isLocalEventNewer ? localEvent.delivery.status : 'sent',
      lastEventAt: Math.max(localEvent?.createdAt ?? 0, conversation.lastEventAt),
      unreadCount: readUntil >= conversation.lastEventAt ? 0 : (conversation.unread[userId] ?? 0),
      isMuted,
    };
  },
);
