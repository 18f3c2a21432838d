import type { EventDocument } from '@poppet/core';
import type { FirebaseClient, NewEvent } from '../../api/firebaseClient';
import type { ForkedTaskAPI } from '@reduxjs/toolkit';
import type { EffectApi } from '../store';
import type { OutboxEntry } from './outboxEntry';
import { photoUploaded } from './outboxSlice';
import { uploadEnded, uploadProgressed } from './uploadProgressSlice';

/** Returns the entry's event, with the `photoUrl` of its photo if it has one. */
async function uploadPhoto(
  { event, photoFile }: OutboxEntry,
  { dispatch, extra }: EffectApi,
  { signal, pause }: ForkedTaskAPI,
): Promise<NewEvent> {
  if (photoFile === null || event.photoUrl !== null) return event;

  const { clientId } = event;
  const onProgress = (fraction: number) => dispatch(uploadProgressed({ clientId, fraction }));
  const localUri = extra.fileStore.getFileUri(photoFile.name);
  try {
    onProgress(0);
    const upload = extra.mediaStore.upload(localUri, photoFile.mime, { signal, onProgress });
    const { url: photoUrl } = await pause(upload);
    dispatch(photoUploaded({ clientId, photoUrl }));
    return { ...event, photoUrl };
  } finally {
    dispatch(uploadEnded(clientId));
  }
}

async function sendEvent(
  event: NewEvent,
  { callEndpoint, writes }: FirebaseClient,
  { pause }: ForkedTaskAPI,
): Promise<EventDocument> {
  const { conversationId, clientId, type, itemId, giftTo } = event;
  const reference = { conversationId, clientId };

  if (type === 'gift' && itemId !== null && giftTo !== null) {
    return { ...event, ...(await callEndpoint('sendGift', { ...reference, itemId, giftTo })) };
  }
  if (type === 'gift_use' && itemId !== null) {
    return { ...event, ...(await callEndpoint('consumeGift', { ...reference, itemId })) };
  }

  const result = await pause(writes.createEvent(event));
  if (result.status === 'created') return { ...event, createdAt: result.createdAt };

  // The server never decides `night` for a blocked sender. The listener corrects a duplicate.
  return { ...event, night: false, ...(await callEndpoint('resolveDeniedEvent', reference)) };
}

/** Makes one attempt, and returns the event with the server's time. Rejects with an `AppError`. */
export async function deliverEntry(
  entry: OutboxEntry,
  api: EffectApi,
  task: ForkedTaskAPI,
): Promise<EventDocument> {
  await task.pause(api.extra.saveOutbox());
  const event = await task.pause(uploadPhoto(entry, api, task));
  return sendEvent(event, api.extra.firebaseClient, task);
}
