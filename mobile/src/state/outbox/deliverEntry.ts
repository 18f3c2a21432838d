import type { NewEvent, EventDocument } from '@poppet/core';
import type { ForkedTaskAPI } from '@reduxjs/toolkit';
import type { FirebaseClient } from '../../api/firebaseClient';
import type { EffectApi } from '../store';
import { uploadProgressed } from './attemptsSlice';
import type { OutboxEntry } from './outboxEntry';
import { photoUploaded } from './outboxSlice';

/** Returns the entry's event, with the `photoUrl` of its photo if it has one. */
async function uploadPhoto(
  { event, photoFile }: OutboxEntry,
  { dispatch, extra }: EffectApi,
  { signal, pause }: ForkedTaskAPI,
): Promise<NewEvent> {
  if (event.type !== 'photo' || photoFile === null || event.photoUrl !== null) return event;

  const { clientId } = event;
  const onProgress = (fraction: number) => dispatch(uploadProgressed({ clientId, fraction }));
  const localUri = extra.fileStore.getFileUri(photoFile.name);
  onProgress(0);
  const upload = extra.mediaStore.upload(localUri, photoFile.mime, { signal, onProgress });
  const { url: photoUrl } = await pause(upload);
  dispatch(photoUploaded({ clientId, photoUrl }));
  return { ...event, photoUrl };
}

async function sendEvent(
  event: NewEvent,
  { callEndpoint, writes }: FirebaseClient,
  { pause }: ForkedTaskAPI,
): Promise<EventDocument> {
  const { conversationId, clientId, type, itemId, giftTo } = event;
  const reference = { conversationId, clientId };

  if (type === 'gift') {
    return { ...event, ...(await callEndpoint('sendGift', { ...reference, itemId, giftTo })) };
  }
  if (type === 'gift_use') {
    const request = { ...reference, itemId, giftId: event.giftId };
    return { ...event, ...(await callEndpoint('consumeGift', request)) };
  }

  const result = await pause(writes.createEvent(event));
  if (result.status === 'created') return { ...event, createdAt: result.createdAt };

  const moodItemId = type === 'mood' ? itemId : null;
  const receipt = await callEndpoint('resolveDeniedEvent', { ...reference, moodItemId });
  // No trigger decides `night` for a blocked sender's event.
  return { ...event, ...receipt, night: false };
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
