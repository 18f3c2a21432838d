import { MUTE_OPTIONS, type ErrorCode, type MediaMimeType } from '@poppet/core';
import * as v from 'valibot';
import type { EventChange } from '../outbox/eventChange';
import type { OutboxEntry } from '../outbox/outboxEntry';
import type { RootState } from '../store';
import { trimTimeline, type Timeline } from '../timeline/timeline';
import {
  blockSchema,
  conversationSchema,
  createOpenEnumSchema,
  eventSchema,
  friendshipSchema,
  newEventSchema,
  notificationSchema,
  ownershipSchema,
  userSchema,
} from './documentSchemas';
import {
  createCollectionFormat,
  createListFormat,
  createRecordFormat,
  createValueFormat,
  filterValidEntries,
  filterValidItems,
  ROOT_ID,
  type SliceFormat,
} from './sliceFormats';

const outboxEntrySchema: v.GenericSchema<OutboxEntry> = v.object({
  event: newEventSchema,
  files: v.array(v.object({ name: v.string(), mime: createOpenEnumSchema<MediaMimeType>() })),
  queuedAt: v.number(),
  delivery: v.variant('status', [
    v.object({ status: v.literal('queued'), failureCount: v.number() }),
    v.object({
      status: v.literal('failed'),
      errorCode: createOpenEnumSchema<ErrorCode>(),
      isRefused: v.boolean(),
    }),
  ]),
});

const outboxFormat: SliceFormat<RootState['outbox']> = {
  toValues: outbox => ({ [ROOT_ID]: outbox }),
  fromValues: ({ [ROOT_ID]: outbox }, validate) =>
    validate(v.record(v.string(), v.unknown()), outbox)
      ? {
          entries: filterValidItems(outboxEntrySchema, outbox.entries, validate),
          sentGifts: filterValidItems(newEventSchema, outbox.sentGifts, validate),
          offlineClientIds: filterValidItems(v.string(), outbox.offlineClientIds, validate),
        }
      : undefined,
};

const changeEntries = {
  conversationId: v.string(),
  clientId: v.string(),
  userId: v.string(),
  queuedAt: v.number(),
  errorCode: v.optional(createOpenEnumSchema<ErrorCode>()),
};

const eventChangeSchema: v.GenericSchema<EventChange> = v.variant('type', [
  v.object({ ...changeEntries, type: v.literal('edit'), body: v.string(), revision: v.number() }),
  v.object({
    ...changeEntries,
    type: v.literal('reaction'),
    emoji: v.nullable(v.string()),
    revision: v.number(),
  }),
  v.object({ ...changeEntries, type: v.picklist(['unsend', 'cancel']) }),
]);

const composerModeSchema = v.variant('type', [
  v.object({ type: v.literal('reply'), clientId: v.string() }),
  v.object({ type: v.literal('edit'), clientId: v.string(), text: v.string() }),
]);

const timelineSchema: v.GenericSchema<Timeline> = v.object({
  conversationId: v.string(),
  events: v.array(eventSchema),
  syncedUntilId: v.nullable(v.string()),
  changesSyncedUntil: v.optional(v.number()),
  quotedEvents: v.optional(v.array(eventSchema)),
  cancellations: v.optional(v.array(eventChangeSchema)),
  hasOlder: v.boolean(),
});

/** The root value lists the conversation ids in the order of use. */
const timelinesFormat: SliceFormat<Timeline[]> = {
  toValues: timelines => ({
    ...Object.fromEntries(timelines.map(each => [each.conversationId, trimTimeline(each)])),
    [ROOT_ID]: timelines.map(({ conversationId }) => conversationId),
  }),
  fromValues({ [ROOT_ID]: conversationIds, ...values }, validate) {
    const timelines = filterValidEntries(timelineSchema, values, validate);
    return filterValidItems(v.string(), conversationIds, validate).flatMap(
      id => timelines[id] ?? [],
    );
  },
};

/** docs/storage.md says how to add a slice or a field. */
const FORMATS = {
  outbox: outboxFormat,
  eventChanges: createListFormat(eventChangeSchema),
  drafts: createRecordFormat(v.string()),
  voiceDrafts: createRecordFormat(
    v.object({ fileName: v.string(), durationMs: v.number(), loudness: v.string() }),
  ),
  composerModes: createRecordFormat(v.nullable(composerModeSchema)),
  pendingMood: createValueFormat(
    v.nullable(v.object({ itemId: v.nullable(v.string()), isSent: v.boolean() })),
  ),
  chatSettingsChanges: createListFormat(
    v.object({
      change: v.object({
        conversationId: v.string(),
        isPinned: v.optional(v.boolean()),
        isArchived: v.optional(v.boolean()),
        clearedUntil: v.optional(v.number()),
        mute: v.optional(v.picklist(MUTE_OPTIONS)),
      }),
      queuedAt: v.number(),
    }),
  ),
  purchaseRequests: createListFormat(v.object({ itemId: v.string(), requestId: v.string() })),
  readMarks: createRecordFormat(
    v.object({
      conversationId: v.string(),
      clientId: v.string(),
      createdAt: v.number(),
      isReported: v.boolean(),
    }),
  ),
  preferences: createValueFormat(v.object({ hasSoundEffects: v.boolean() })),
  announcements: createValueFormat(
    v.object({
      hasSignUpCoinsCard: v.boolean(),
      hasSoughtPartner: v.boolean(),
      celebratedDayCounts: v.record(v.string(), v.number()),
    }),
  ),
  recents: createValueFormat(
    v.object({ itemIds: v.array(v.string()), emojis: v.array(v.string()) }),
  ),
  user: createValueFormat(v.object({ isLoaded: v.boolean(), document: v.nullable(userSchema) })),
  ownership: createCollectionFormat(ownershipSchema),
  blocks: createCollectionFormat(blockSchema),
  friendships: createCollectionFormat(friendshipSchema),
  conversations: createCollectionFormat(conversationSchema),
  notifications: createCollectionFormat(notificationSchema),
  timelines: timelinesFormat,
};

export type StoredSliceName = keyof typeof FORMATS;

export const SLICE_FORMATS: { [Name in StoredSliceName]: SliceFormat<RootState[Name]> } = FORMATS;

export const STORED_SLICE_NAMES = Object.keys(FORMATS) as StoredSliceName[];

/** What the user entered and the server does not have yet. Every other slice is a cache. */
export const UNSENT_SLICE_NAMES: StoredSliceName[] = [
  'outbox',
  'eventChanges',
  'chatSettingsChanges',
  'drafts',
  'voiceDrafts',
  'composerModes',
  'pendingMood',
  'purchaseRequests',
];
