import {
  createTextContent,
  EDIT_REVISION_KEY,
  replaceReaction,
  type EventDocument,
} from '@poppet/core';

/** Returns true if the message was unsent, or the gift's note removed. Neither can be undone. */
function isContentRemoved({ type, body, deletedAt }: EventDocument): boolean {
  return type === 'gift' ? body === null : deletedAt !== undefined;
}

function copyEdit(event: EventDocument, { body, editedAt }: EventDocument): EventDocument {
  return body === null ? event : { ...event, ...createTextContent(body), editedAt };
}

function copyReaction(event: EventDocument, source: EventDocument, userId: string): EventDocument {
  const emoji = source.reactions?.[userId] ?? null;
  return { ...event, reactions: replaceReaction(event.reactions, userId, emoji) };
}

/**
 * Returns `update` with each confirmed change of `saved` that it lacks. An endpoint's response can
 * precede the snapshot, and a blocked user's change never reaches a snapshot.
 */
export function mergeEventVersions(saved: EventDocument, update: EventDocument): EventDocument {
  if (isContentRemoved(saved) && !isContentRemoved(update)) return saved;
  if (update.deletedAt) return update;

  let event = update;
  for (const [key, revision] of Object.entries(saved.revisions ?? {})) {
    if (revision <= (update.revisions?.[key] ?? 0)) continue;
    event = key === EDIT_REVISION_KEY ? copyEdit(event, saved) : copyReaction(event, saved, key);
    event = { ...event, revisions: { ...event.revisions, [key]: revision } };
  }
  return event;
}
