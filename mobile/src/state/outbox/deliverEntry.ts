import { getErrorCode, getMediaUrls, type EventDocument, type NewEvent } from '@poppet/core';
import type { ForkedTaskAPI } from '@reduxjs/toolkit';
import type { FirebaseClient } from '../../api/firebaseClient';
import type { EffectApi } from '../store';
import { uploadProgressed } from './attemptsSlice';
import { addMediaUrl, type OutboxEntry } from './outboxEntry';
import { fileUploaded } from './outboxSlice';

/** Returns the entry's event with the URLs of all its files. */
async function uploadFiles(
  entry: OutboxEntry,
  { dispatch, extra }: EffectApi,
  { signal, pause }: ForkedTaskAPI,
): Promise<NewEvent> {
  const { files } = entry;
  let { event } = entry;
  const { clientId } = event;

  for (const [index, { name, mime }] of files.entries()) {
    if (index < getMediaUrls(event).length) continue;
    const onProgress = (fraction: number) =>
      dispatch(uploadProgressed({ clientId, fraction: (index + fraction) / files.length }));
    onProgress(0);
    const localUri = extra.fileStore.getFileUri(name);
    const { url } = await pause(extra.mediaStore.upload(localUri, mime, { signal, onProgress }));
    event = addMediaUrl(event, url);
    dispatch(fileUploaded(event));
  }
  return event;
}

async function writeEvent(
  event: NewEvent,
  { callEndpoint, writes }: FirebaseClient,
  { pause }: ForkedTaskAPI,
): Promise<EventDocument> {
  const { conversationId, clientId, type, itemId } = event;
  const result = await pause(writes.createEvent(event));
  if (result.status === 'created') return { ...event, createdAt: result.createdAt };

  const moodItemId = type === 'mood' ? itemId : null;
  const receipt = await callEndpoint('resolveDeniedEvent', {
    conversationId,
    clientId,
    moodItemId,
  });
  // No trigger decides `night` for a blocked sender's event.
  return { ...event, ...receipt, night: false };
}

async function sendEvent(
  event: NewEvent,
  client: FirebaseClient,
  task: ForkedTaskAPI,
): Promise<EventDocument> {
  const { callEndpoint } = client;
  const { conversationId, clientId, type, itemId, giftTo } = event;
  const reference = { conversationId, clientId };

  if (type === 'gift') {
    const request = { ...reference, itemId, giftTo, body: event.body ?? undefined };
    return { ...event, ...(await callEndpoint('sendGift', request)) };
  }
  if (type === 'gift_use') {
    const request = { ...reference, itemId, giftId: event.giftId };
    return { ...event, ...(await callEndpoint('consumeGift', request)) };
  }

  return writeEvent(event, client, task).catch((error: unknown) => {
    if (getErrorCode(error) !== 'event_refused') throw error;
    // The cause of a denial, such as the send rate or a block, can end before the server looks for it.
    return writeEvent(event, client, task);
  });
}

/** Makes one attempt, and returns the event with the server's time. Rejects with an `AppError`. */
export async function deliverEntry(
  entry: OutboxEntry,
  api: EffectApi,
  task: ForkedTaskAPI,
): Promise<EventDocument> {
  await task.pause(api.extra.saveOutbox());
  const event = await task.pause(uploadFiles(entry, api, task));
  return sendEvent(event, api.extra.firebaseClient, task);
}
