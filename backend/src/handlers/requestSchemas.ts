import {
  AVATAR_COLOR_IDS,
  ERROR_CODES,
  INVITE_CHANNELS,
  MAX_REPORTED_STACK_FRAME_COUNT,
  MAX_EMAIL_LENGTH,
  REPORT_REASONS,
  type EndpointName,
  type EndpointRequest,
} from '@poppet/core';
import { z } from 'zod';

const MAX_PUSH_TOKEN_LENGTH = 1024;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

// Ids become parts of document paths. A user id has no "_", which separates those parts.
const userId = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
const conversationId = z.string().regex(/^[A-Za-z0-9-]{1,128}_[A-Za-z0-9-]{1,128}$/);
const identifier = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
const itemId = identifier;

const timeZone = z.string().refine(isTimeZone, 'Invalid IANA time zone');
const token = z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH);
const userReference = z.object({ userId });
const eventReference = z.object({ conversationId, clientId: identifier });

const avatar = z.object({
  slots: z.object({
    skin: itemId,
    eyes: itemId,
    nose: itemId,
    mouth: itemId,
    hair: itemId,
    top: itemId,
    bottom: itemId,
    headwear: itemId.nullable(),
    facialHair: itemId.nullable(),
    glasses: itemId.nullable(),
  }),
  colors: z.object({
    hair: z.enum(AVATAR_COLOR_IDS.hair),
    eyes: z.enum(AVATAR_COLOR_IDS.eyes),
    top: z.enum(AVATAR_COLOR_IDS.top),
    bottom: z.enum(AVATAR_COLOR_IDS.bottom),
  }),
});

/** Checks structure only. The services validate typed text, and give a specific error code. */
export const REQUEST_SCHEMAS: { [Name in EndpointName]: z.ZodType<EndpointRequest<Name>> } = {
  checkDisplayName: z.object({ displayName: z.string() }),
  createProfile: z.object({
    displayName: z.string(),
    timeZone,
    // The callable protocol encodes an undefined property as null.
    inviterName: z.preprocess(value => value ?? undefined, z.string().optional()),
  }),
  updateDisplayName: z.object({ displayName: z.string() }),
  saveAvatar: z.object({ avatar }),
  setMood: z.object({ itemId: itemId.nullable() }),
  setPrivateOnly: z.object({ privateOnly: z.boolean() }),
  registerPushToken: z.object({ token, platform: z.enum(['ios', 'android']) }),
  unregisterPushToken: z.object({ token }),
  releasePushToken: userReference.extend({ token }),
  clearNotification: z.object({ conversationId, readUntil: z.number() }),
  syncAccount: z.object({}),
  getAccountStatus: userReference,
  reportError: z.object({
    operation: identifier,
    errorName: identifier,
    errorCode: z.enum(ERROR_CODES),
    stackFrames: z
      .array(z.string().regex(/^[\w$]{0,64}:\d{1,10}:\d{1,10}$/))
      .max(MAX_REPORTED_STACK_FRAME_COUNT),
  }),
  deleteAccount: z.object({}),

  searchUsers: z.object({ searchText: z.string().max(MAX_EMAIL_LENGTH) }),
  findContacts: z.object({ emails: z.array(z.string()) }),
  getFriendProfile: userReference,
  sendFriendRequest: userReference,
  cancelFriendRequest: userReference,
  acceptFriendRequest: userReference,
  declineFriendRequest: userReference,
  removeFriend: userReference,
  blockUser: userReference,
  unblockUser: userReference,
  reportUser: userReference.extend({ reason: z.enum(REPORT_REASONS) }),
  sendInvite: z.object({ channel: z.enum(INVITE_CHANNELS), target: z.string() }),

  markConversationRead: z.object({ conversationId, lastReadEventId: identifier }),
  resolveDeniedEvent: eventReference.extend({ moodItemId: itemId.nullish() }),
  deleteEvent: eventReference,

  purchase: z.object({ itemId, requestId: identifier }),
  sendGift: eventReference.extend({ itemId, giftTo: userId }),
  consumeGift: eventReference.extend({ itemId }),
  dailyLogin: z.object({ timeZone }),

  joinMatchQueue: z.object({ requestId: identifier }),
  leaveMatchQueue: z.object({}),
  leaveMatch: z.object({ conversationId }),
};
