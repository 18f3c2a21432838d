import type {
  Avatar,
  ClosedReason,
  ConversationDocument,
  EventDocument,
  EventType,
  FriendshipDocument,
  NewEvent,
  NotificationDocument,
  NotificationType,
  OwnershipDocument,
  PushPlatform,
  UserBlockDocument,
  UserDocument,
} from '@poppet/core';
import * as v from 'valibot';

// These schemas only check a value. A field that they do not name is kept.

/** A string union to which the server of a later release can add values. */
export function createOpenEnumSchema<Value extends string>() {
  return v.custom<Value>(value => typeof value === 'string');
}

/** Checks the fields in `schema`, for a type whose other fields vary. */
function createPartialSchema<Value>(schema: v.GenericSchema) {
  return v.custom<Value>(value => v.is(schema, value));
}

const nullableString = v.nullable(v.string());
const nullableTime = v.nullable(v.number());
const optionalTime = v.optional(v.number());

export const avatarSchema = createPartialSchema<Avatar>(
  v.object({ slots: v.object({}), colors: v.object({}) }),
);
const profileSchema = v.object({
  displayName: v.string(),
  avatar: v.nullable(avatarSchema),
  mood: nullableString,
});

const pairEntries = {
  memberIds: v.tuple([v.string(), v.string()]),
  memberProfiles: v.record(v.string(), profileSchema),
  updatedAt: optionalTime,
};

const summaryEntries = {
  clientId: v.string(),
  senderId: v.string(),
  type: createOpenEnumSchema<EventType>(),
  body: nullableString,
  itemId: nullableString,
  giftTo: nullableString,
};

const newEventEntries = {
  ...summaryEntries,
  conversationId: v.string(),
  photoUrl: nullableString,
  photoAspectRatio: v.nullable(v.number()),
  night: v.nullable(v.boolean()),
};

export const newEventSchema = createPartialSchema<NewEvent>(v.object(newEventEntries));

export const eventSchema = createPartialSchema<EventDocument>(
  v.object({ ...newEventEntries, createdAt: v.number(), deletedAt: optionalTime }),
);

export const userSchema: v.GenericSchema<UserDocument> = v.object({
  email: v.string(),
  displayName: v.string(),
  avatar: v.nullable(v.intersect([avatarSchema, v.object({ updatedAt: v.number() })])),
  mood: nullableString,
  moodUpdatedAt: nullableTime,
  coins: v.number(),
  privateOnly: v.boolean(),
  adultConfirmedAt: nullableTime,
  pushToken: nullableString,
  pushPlatform: v.nullable(createOpenEnumSchema<PushPlatform>()),
  otherPushDevices: v.optional(
    v.array(v.object({ token: v.string(), platform: createOpenEnumSchema<PushPlatform>() })),
  ),
  notificationSettings: v.object({
    messages: v.boolean(),
    friendRequests: v.boolean(),
    matches: v.boolean(),
  }),
  mutedConversationIds: v.array(v.string()),
  timeZone: v.string(),
  lastDailyRewardDay: v.string(),
  rewardedInviteCount: v.number(),
  deletionStartedAt: nullableTime,
  createdAt: v.number(),
  lastActiveAt: v.number(),
});

export const conversationSchema: v.GenericSchema<ConversationDocument> = v.object({
  ...pairEntries,
  status: createOpenEnumSchema<ConversationDocument['status']>(),
  closedReason: v.nullable(createOpenEnumSchema<ClosedReason>()),
  isMatch: v.boolean(),
  placeId: v.string(),
  night: v.boolean(),
  lastEvent: v.nullable(v.object({ ...summaryEntries, createdAt: v.number() })),
  lastEventAt: v.number(),
  unread: v.record(v.string(), v.number()),
  lastReadAt: v.record(v.string(), v.number()),
  daysTogether: v.optional(
    v.object({ count: v.number(), lastSentDays: v.record(v.string(), v.number()) }),
  ),
});

export const friendshipSchema: v.GenericSchema<FriendshipDocument> = v.object({
  ...pairEntries,
  userA: v.string(),
  userB: v.string(),
  status: createOpenEnumSchema<FriendshipDocument['status']>(),
  requestedBy: v.string(),
  createdAt: v.number(),
  respondedAt: nullableTime,
});

export const blockSchema: v.GenericSchema<UserBlockDocument> = v.object({
  blockerId: v.string(),
  blockedId: v.string(),
  blockedProfile: profileSchema,
  createdAt: v.number(),
});

export const ownershipSchema: v.GenericSchema<OwnershipDocument> = v.object({
  userId: v.string(),
  itemId: v.string(),
  quantity: v.number(),
  readyQuantity: v.number(),
  appliedClientIds: v.array(v.string()),
  acquiredAt: v.number(),
  updatedAt: optionalTime,
});

export const notificationSchema: v.GenericSchema<NotificationDocument> = v.object({
  type: createOpenEnumSchema<NotificationType>(),
  actorId: v.string(),
  actorProfile: profileSchema,
  itemId: nullableString,
  target: createPartialSchema<NotificationDocument['target']>(v.object({ screen: v.string() })),
  readAt: nullableTime,
  createdAt: v.number(),
});
