import {
  createTextContent,
  DELETED_EVENT_CONTENT,
  EDIT_REVISION_KEY,
  replaceReaction,
  type ErrorCode,
  type EventDocument,
  type EventKey,
} from '@poppet/core';

export type ChangeContent =
  | { type: 'edit'; body: string; revision: number }
  | { type: 'reaction'; emoji: string | null; revision: number }
  /** `cancel` deletes an event that the server may not have received. */
  | { type: 'unsend' | 'cancel' };

/** A change that the user made to an event, until the server confirms it. */
export type EventChange = ChangeContent &
  EventKey & {
    userId: string;
    /** The device time, which is displayed but not used for ordering. */
    queuedAt: number;
    /** Set if the server refused the change. */
    errorCode?: ErrorCode;
  };

export function isDeletion({ type }: EventChange): boolean {
  return type === 'unsend' || type === 'cancel';
}

/** Returns true if the message was unsent, or the gift has no note. Neither can be undone. */
export function isContentRemoved({
  type,
  body,
  deletedAt,
}: Pick<EventDocument, 'type' | 'body' | 'deletedAt'>): boolean {
  return type === 'gift' ? body === null : deletedAt !== undefined;
}

export function getRevisionKey({ type, userId }: Pick<EventChange, 'type' | 'userId'>): string {
  return type === 'edit' ? EDIT_REVISION_KEY : userId;
}

/** Returns `event` as the server stores it after `change`. */
export function applyChange<Event extends EventDocument>(event: Event, change: EventChange): Event {
  if (event.deletedAt) return event;
  if (change.type !== 'edit' && change.type !== 'reaction') {
    const clearedFields = { ...DELETED_EVENT_CONTENT, replyToId: undefined, reactions: undefined };
    // A gift loses only its note.
    if (event.type === 'gift') return { ...event, ...clearedFields };
    return { ...event, ...clearedFields, deletedAt: change.queuedAt };
  }

  const revisionKey = getRevisionKey(change);
  if (change.revision < (event.revisions?.[revisionKey] ?? 0)) return event;
  const revisions = { ...event.revisions, [revisionKey]: change.revision };
  return change.type === 'edit'
    ? { ...event, ...createTextContent(change.body), editedAt: change.queuedAt, revisions }
    : {
        ...event,
        reactions: replaceReaction(event.reactions, change.userId, change.emoji),
        revisions,
      };
}
