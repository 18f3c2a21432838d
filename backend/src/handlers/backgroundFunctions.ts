import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import type { StoredEvent, StoredUser } from '../database/documents';
import { resumeAccountDeletions } from '../services/accounts/deleteAccount';
import { deleteExpiredData } from '../services/accounts/deleteExpiredData';
import type { ServiceContext } from '../services/context';
import { processEvent } from '../services/conversations/processEvent';
import { expireMatchQueue } from '../services/matching/matchQueue';
import { propagateProfileChange } from '../services/profiles/profileCopies';
import { FULL_CPU_OPTIONS } from './functionOptions';

/** The long timeout lets a run complete a deletion that exceeded the timeout of `deleteAccount`. */
const DELETION_SCHEDULE = { schedule: 'every 1 hours', timeoutSeconds: 540 };

export function createBackgroundFunctions(getContext: () => ServiceContext) {
  return {
    onEventCreate: onDocumentCreated(
      {
        ...FULL_CPU_OPTIONS,
        document: 'conversations/{conversationId}/events/{clientId}',
        retry: true,
      },
      async ({ data: snapshot }) => {
        if (snapshot) await processEvent(getContext(), snapshot.data() as StoredEvent);
      },
    ),
    onUserUpdate: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data: change, params }) => {
        if (!change) return;
        await propagateProfileChange(getContext(), params.userId, {
          before: change.before.data() as StoredUser,
          after: change.after.data() as StoredUser,
        });
      },
    ),
    expireMatchQueue: onSchedule('every 1 minutes', () => expireMatchQueue(getContext())),
    deleteExpiredData: onSchedule(DELETION_SCHEDULE, () => deleteExpiredData(getContext())),
    resumeAccountDeletions: onSchedule(DELETION_SCHEDULE, () =>
      resumeAccountDeletions(getContext()),
    ),
  };
}
