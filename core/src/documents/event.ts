/** The value of each content field in an event whose type does not use it. */
export const EMPTY_EVENT_CONTENT = {
  body: null,
  itemId: null,
  giftTo: null,
  photoUrl: null,
  photoAspectRatio: null,
};

/** The content fields of a deleted message. */
export const DELETED_EVENT_CONTENT = {
  body: null,
  photoUrl: null,
  photoAspectRatio: null,
  extraPhotoUrls: null,
  voice: null,
};

export const LOUDNESS_INTERVAL_MS = 100;

export interface VoiceContent {
  /** Null before the upload. */
  url: string | null;
  durationMs: number;
  /** One digit for each LOUDNESS_INTERVAL_MS, from 0 (silence) to 9 (the loudest level). */
  loudness: string;
}

interface TextFields {
  type: 'text' | 'emoji';
  /** Null after the event is deleted. */
  body: string | null;
}

interface PhotoFields {
  type: 'photo';
  /** Null before the upload and after the event is deleted. */
  photoUrl: string | null;
  /** Width divided by height, so that the timeline reserves the space before the photo loads. */
  photoAspectRatio: number | null;
  /** The photos after the first. */
  extraPhotoUrls?: string[] | null;
  /** The caption. */
  body: string | null;
}

interface VoiceFields {
  type: 'voice';
  /** Null after the event is deleted. */
  voice: VoiceContent | null;
}

interface ItemFields {
  type: 'action' | 'mood' | 'place';
  itemId: string;
}

interface GiftUseFields {
  type: 'gift_use';
  itemId: string;
  /** The `clientId` of the gift event whose gift is used. Absent for a use from the Inventory. */
  giftId?: string;
}

interface GiftFields {
  type: 'gift';
  itemId: string;
  /** User id of the recipient, which can be the sender. */
  giftTo: string;
  /** The note. Its sender can remove it, and the gift remains. */
  body: string | null;
}

/**
 * The fields that the sender chooses, for each type that this release knows. A later release can
 * store other types, so a switch on `type` ends with a `default` case that handles them, and that
 * asserts `satisfies never` to stay exhaustive.
 */
export type EventFields =
  TextFields | PhotoFields | VoiceFields | ItemFields | GiftFields | GiftUseFields;

export type EventType = EventFields['type'];

/** Distributes over the union `Fields`. */
type WithEmptyFields<Fields> = Fields extends unknown
  ? Fields &
      Omit<typeof EMPTY_EVENT_CONTENT & { extraPhotoUrls?: null; voice?: null }, keyof Fields>
  : never;

export type EventContent = WithEmptyFields<EventFields>;

export interface EventKey {
  conversationId: string;
  clientId: string;
}

/** An event as its sender writes it. */
export type NewEvent = EventContent &
  EventKey & {
    senderId: string;
    /** Null on a place event until the server decides. False on every other type. */
    night: boolean | null;
    /** The `clientId` of the quoted event. Its content is never copied. */
    replyToId?: string;
  };

/** The `search` field of an event with a `body`. Only the server reads it. */
export interface EventSearchIndex {
  /** With `senderId`, this lets one query search all chats of a user. */
  recipientId: string;
  terms: string[];
}

/**
 * The key of the edit revision in `revisions`. It cannot equal a user id, which has no underscore.
 */
export const EDIT_REVISION_KEY = '_body';

interface ServerFields<Time> {
  createdAt: Time;
  /** Set when the sender unsends the event, which also clears its content. */
  deletedAt?: Time;
  /** Set with `deletedAt` when the operator, not the sender, removed the content. */
  isModerated?: true;
  editedAt?: Time;
  /** The emoji by user id. */
  reactions?: Record<string, string>;
  /**
   * The revision of the last applied edit, under EDIT_REVISION_KEY, and of each user's last applied
   * reaction, under the user id. A request with a lower one is outdated and has no effect. The app
   * uses the time of the change in milliseconds.
   */
  revisions?: Record<string, number>;
  /** The commit time of the last edit, reaction or deletion. The app queries changes by it. */
  updatedAt?: Time;
}

/** `conversations/{pairId}/events/{clientId}` */
export type EventDocument<Time = number> = NewEvent & ServerFields<Time>;

const MESSAGE_TYPES: EventType[] = ['text', 'emoji', 'photo', 'voice'];

/**
 * Returns true for the types that can be unsent. The others transfer an item or change the scene.
 */
export function isMessageType(type: EventType): boolean {
  return MESSAGE_TYPES.includes(type);
}

/** A null `emoji` removes the reaction of `userId`. */
export function replaceReaction(
  reactions: EventDocument['reactions'],
  userId: string,
  emoji: string | null,
): Record<string, string> {
  const { [userId]: _previousEmoji, ...otherReactions } = reactions ?? {};
  return emoji === null ? otherReactions : { ...otherReactions, [userId]: emoji };
}

/** Returns the URL of each uploaded file of an event: its photos in order, or its recording. */
export function getMediaUrls({ photoUrl, extraPhotoUrls, voice }: EventContent): string[] {
  return [photoUrl, ...(extraPhotoUrls ?? []), voice?.url].filter(url => typeof url === 'string');
}
