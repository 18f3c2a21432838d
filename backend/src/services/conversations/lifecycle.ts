import { DEFAULT_PLACE_ID, type ClosedReason } from '@poppet/core';
import { FieldValue, Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { AtomicWriter } from '../../database/batches';
import type { StoredConversation } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import { getMemberFields, type User } from '../users/users';

interface OpenOptions {
  members: [User, User];
  isMatch: boolean;
  now: Timestamp;
}

const NEVER_READ = Timestamp.fromMillis(0);

/** Creates the conversation or reopens it with its history. Fails if `snapshot` is outdated. */
export function openConversation(
  writer: AtomicWriter,
  snapshot: DocumentSnapshot<StoredConversation>,
  { members: [first, second], isMatch, now }: OpenOptions,
): void {
  const openFields = withUpdateTime({
    ...getMemberFields(first, second),
    status: 'active',
    closedReason: null,
    isMatch,
  } as const);

  if (snapshot.exists) {
    writer.update(snapshot.ref, openFields, { lastUpdateTime: snapshot.updateTime });
    return;
  }
  writer.create(snapshot.ref, {
    ...openFields,
    placeId: DEFAULT_PLACE_ID,
    night: false,
    lastEvent: null,
    lastEventAt: now,
    unread: { [first.id]: 0, [second.id]: 0 },
    lastReadAt: { [first.id]: NEVER_READ, [second.id]: NEVER_READ },
  });
}

export function getClosedFields(closedReason: ClosedReason) {
  return withUpdateTime({
    status: 'read_only',
    closedReason,
    companions: FieldValue.delete(),
  } as const);
}
