import { AppError, type EventKey } from '@poppet/core';
import type { UpdateData } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { StoredEvent } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import { retryOnConflict } from '../../database/writeConflicts';
import { assertCanSend, type Membership } from './membership';

interface Revision extends EventKey {
  /** The key in the event's `revisions`. */
  revisionKey: string;
  /** Defaults to the next number. */
  revision: number | null | undefined;
  /** Returns the fields to update, or null if the event already has the requested value. */
  getChanges(event: StoredEvent): Promise<UpdateData<StoredEvent> | null>;
}

/**
 * Applies an edit or a reaction with a compare-and-set, so that it cannot overwrite a concurrent
 * unsend. Returns the event as it was read, or undefined if the request has no effect.
 */
export async function reviseEvent(
  database: Database,
  membership: Membership,
  { conversationId, clientId, revisionKey, revision, getChanges }: Revision,
): Promise<StoredEvent | undefined> {
  assertCanSend(membership);
  // An error would reveal the block.
  if (membership.blockStatus === 'blocked_by_partner') return undefined;

  return retryOnConflict(async () => {
    const snapshot = await database.getEvents(conversationId).doc(clientId).get();
    const event = snapshot.data();
    if (!event) throw new AppError('event_not_found', `event ${clientId} does not exist`);

    const storedRevision = event.revisions?.[revisionKey] ?? 0;
    const newRevision = revision ?? storedRevision + 1;
    if (event.deletedAt || newRevision < storedRevision) return undefined;

    const changes = await getChanges(event);
    // The revision is stored even without changes, so that older requests in flight are ignored.
    if (changes || (revision ?? 0) > storedRevision) {
      const revisions = { ...event.revisions, [revisionKey]: newRevision };
      await snapshot.ref.update(withUpdateTime({ ...changes, revisions }), {
        lastUpdateTime: snapshot.updateTime,
      });
    }
    return event;
  });
}
