export type EventType =
  'text' | 'emoji' | 'photo' | 'action' | 'gift' | 'gift_use' | 'mood' | 'place';

/** The fields that the sender chooses. Fields that `type` does not use are null. */
export interface EventContent {
  type: EventType;
  body: string | null;
  itemId: string | null;
  /** User id of a gift's recipient, which can be the sender. */
  giftTo: string | null;
  photoUrl: string | null;
  /** Width divided by height, so that the timeline reserves the space before the photo loads. */
  photoAspectRatio: number | null;
}

/** What deleting a text, emoji or photo event clears. */
export const DELETED_EVENT_CONTENT = { body: null, photoUrl: null, photoAspectRatio: null };

export const EMPTY_EVENT_CONTENT = {
  ...DELETED_EVENT_CONTENT,
  itemId: null,
  giftTo: null,
} satisfies Omit<EventContent, 'type'>;

/** `conversations/{pairId}/events/{clientId}` */
export interface EventDocument<Time = number> extends EventContent {
  conversationId: string;
  senderId: string;
  clientId: string;
  /** Null on a place event until the server decides. False on every other type. */
  night: boolean | null;
  createdAt: Time;
  /** Set by the server when the sender unsends the event, which also clears its content. */
  deletedAt?: Time;
}
