import { EDIT_REVISION_KEY, type EventDocument } from '@poppet/core';
import { applyChange, isContentRemoved, type EventChange } from '../outbox/eventChange';

/** Returns the edit or the reaction that gave `event` its `revision` under `revisionKey`. */
function getAppliedChange(
  event: EventDocument,
  revisionKey: string,
  revision: number,
): EventChange {
  const { conversationId, clientId, senderId, body, editedAt, createdAt, reactions } = event;
  const fields = { conversationId, clientId, revision, queuedAt: editedAt ?? createdAt };
  return revisionKey === EDIT_REVISION_KEY
    ? { ...fields, type: 'edit', userId: senderId, body: body ?? '' }
    : { ...fields, type: 'reaction', userId: revisionKey, emoji: reactions?.[revisionKey] ?? null };
}

/**
 * Returns `update` with each confirmed change of `saved` that it lacks. An endpoint's response can
 * precede the snapshot, and a blocked user's change never reaches a snapshot.
 */
export function mergeEventVersions(saved: EventDocument, update: EventDocument): EventDocument {
  if (isContentRemoved(saved) && !isContentRemoved(update)) return saved;

  return Object.entries(saved.revisions ?? {})
    .filter(([key, revision]) => revision > (update.revisions?.[key] ?? 0))
    .map(([key, revision]) => getAppliedChange(saved, key, revision))
    .reduce(applyChange, update);
}
