import { createFriends, JPEG_BYTES, sendEvent, storeEvent } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { context, getSentPushes } from '../../testing/testContext';
import { uploadMedia } from '../media/uploadMedia';
import { cancelEvent } from './cancelEvent';
import { deleteEvent } from './deleteEvent';
import { processEvent } from './processEvent';

function unsendEvent() {
  return deleteEvent(context, 'ann', { conversationId: 'ann_bob', clientId: 'event-1' });
}

async function sendPhotoUploadedBy(ownerId) {
  const { mediaId } = await uploadMedia(context, ownerId, JPEG_BYTES);
  await sendEvent({ type: 'photo', photoUrl: `https://poppet.test/media/${mediaId}` });
  return mediaId;
}

beforeEach(() => createFriends('ann', 'bob'));

it('clears the text from the event and from the summary', async () => {
  await sendEvent({ body: 'oops' });

  await unsendEvent();

  const unsentFields = { body: null, deletedAt: context.getTime() };
  expect(await getDocument('conversations/ann_bob/events/event-1')).toMatchObject(unsentFields);
  expect(await getDocument('conversations/ann_bob')).toMatchObject({ lastEvent: unsentFields });
});

it('keeps the text out of the summary when the trigger is redelivered', async () => {
  const event = await sendEvent({ body: 'oops' });
  await unsendEvent();

  await processEvent(context, event);

  expect(await getDocument('conversations/ann_bob')).toMatchObject({ lastEvent: { body: null } });
});

it('stamps the event, so that an app finds the change at its next visit', async () => {
  await sendEvent();

  await unsendEvent();

  expect(await getDocument('conversations/ann_bob/events/event-1')).toHaveProperty('updatedAt');
});

it('stops counting the event as unread', async () => {
  await sendEvent();
  await sendEvent({ clientId: 'event-2' });

  await unsendEvent();

  expect(await getDocument('conversations/ann_bob')).toMatchObject({ unread: { bob: 1 } });
});

it('neither counts nor pushes an event that is deleted before its trigger runs', async () => {
  const event = await storeEvent({ body: 'oops' });
  await unsendEvent();

  await processEvent(context, event);

  expect(await getDocument('conversations/ann_bob')).toMatchObject({ unread: { bob: 0 } });
  expect(JSON.stringify(getSentPushes())).not.toContain('oops');
});

describe('cancelEvent', () => {
  const cancel = (userId = 'ann') =>
    cancelEvent(context, userId, { conversationId: 'ann_bob', clientId: 'event-1' });
  const getBody = async () => (await getDocument('conversations/ann_bob/events/event-1')).body;

  it('deletes a message that is already stored', async () => {
    await sendEvent();

    await cancel();

    expect(await getBody()).toBeNull();
  });

  it('deletes a message that arrives later, without pushing it', async () => {
    await cancel();

    await sendEvent({ body: 'oops' });

    expect(await getBody()).toBeNull();
    expect(JSON.stringify(getSentPushes())).not.toContain('oops');
  });

  it('deletes a message that arrives at the same time', async () => {
    await Promise.all([cancel(), sendEvent()]);

    expect(await getBody()).toBeNull();
  });

  it('shows the partner nothing if the message never arrives', async () => {
    await cancel();

    expect(await getDocuments('conversations/ann_bob/events')).toEqual([]);
  });

  it("leaves the partner's message", async () => {
    await cancel('bob');

    await sendEvent();

    expect(await getBody()).toBe('hello');
  });
});

it('deletes the bytes of a photo', async () => {
  const mediaId = await sendPhotoUploadedBy('ann');

  await unsendEvent();

  expect(await getDocuments(`mediaFiles/${mediaId}/chunks`)).toEqual([]);
});

it.each([
  [
    'an album',
    (url, extraUrl) => ({ type: 'photo', photoUrl: url, extraPhotoUrls: [extraUrl] }),
    0,
  ],
  [
    'a voice message',
    url => ({ type: 'voice', voice: { url, durationMs: 100, loudness: '9' } }),
    1,
  ],
])('deletes the files of %s', async (_name, buildContent, otherFileCount) => {
  const uploads = await Promise.all([1, 2].map(() => uploadMedia(context, 'ann', JPEG_BYTES)));
  await sendEvent(buildContent(...uploads.map(({ mediaId }) => `/media/${mediaId}`)));

  await unsendEvent();

  expect((await context.database.mediaFiles.get()).size).toBe(otherFileCount);
});

it('keeps the bytes of a photo that another user uploaded', async () => {
  const mediaId = await sendPhotoUploadedBy('bob');

  await unsendEvent();

  expect(await getDocuments(`mediaFiles/${mediaId}/chunks`)).toHaveLength(1);
});

it.each([
  ["the partner's text", { senderId: 'bob' }],
  ['an action', { type: 'action', itemId: 'action_poke' }],
])('refuses %s', async (_description, event) => {
  await storeEvent(event);

  await expect(unsendEvent()).rejects.toMatchObject({ code: 'event_not_deletable' });
});

it('refuses an unknown event', async () => {
  await expect(unsendEvent()).rejects.toMatchObject({ code: 'event_not_found' });
});
