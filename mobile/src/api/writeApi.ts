import { buildSearchIndex, getCachedValue, type EventDocument, type NewEvent } from '@poppet/core';
import { FirebaseError } from 'firebase/app';
import {
  doc,
  getDocFromCache,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import type { EventWriteResult, WriteApi } from './firebaseClient';
import { readDocument } from './readSnapshot';
import {
  getEventsReference,
  getNotificationsReference,
  getTypingReference,
  getUserReference,
} from './references';
import { runRequest } from './runRequest';

async function createEvent(firestore: Firestore, event: NewEvent): Promise<EventWriteResult> {
  const reference = doc(getEventsReference(firestore, event.conversationId), event.clientId);
  // Writing the index with the event saves the server a second write.
  const search = buildSearchIndex(event);
  try {
    await setDoc(reference, { ...event, ...(search && { search }), createdAt: serverTimestamp() });
  } catch (error) {
    const isDenied = error instanceof FirebaseError && error.code === 'permission-denied';
    if (isDenied) return { status: 'denied' };
    throw error;
  }

  // The cache keeps the committed document only while the conversation has a listener.
  const snapshot = await getDocFromCache(reference).catch(() => getDocFromServer(reference));
  return { status: 'created', createdAt: readDocument<EventDocument>(snapshot).createdAt };
}

export function createWriteApi(firestore: Firestore): WriteApi {
  // The SDK keeps a write until the server answers, so a retry waits for it instead of adding one.
  const pendingWrites = new Map<string, Promise<EventWriteResult>>();
  const createEventOnce = (event: NewEvent) =>
    getCachedValue(pendingWrites, event.clientId, () =>
      createEvent(firestore, event).finally(() => pendingWrites.delete(event.clientId)),
    );

  return {
    createEvent: event => runRequest(() => createEventOnce(event)),

    reportTyping: (conversationId, userId) =>
      runRequest(() =>
        setDoc(getTypingReference(firestore, conversationId, userId), {
          updatedAt: serverTimestamp(),
        }),
      ),

    setNotificationSetting: (userId, name, isEnabled) =>
      runRequest(() =>
        updateDoc(getUserReference(firestore, userId), `notificationSettings.${name}`, isEnabled),
      ),

    setPrivacySetting: (userId, name, isShared) =>
      runRequest(() =>
        updateDoc(getUserReference(firestore, userId), `privacySettings.${name}`, isShared),
      ),

    markNotificationsRead: (userId, notificationIds) =>
      runRequest(() => {
        const notifications = getNotificationsReference(firestore, userId);
        const batch = writeBatch(firestore);
        for (const id of notificationIds) {
          batch.update(doc(notifications, id), { readAt: serverTimestamp() });
        }
        return batch.commit();
      }),
  };
}
