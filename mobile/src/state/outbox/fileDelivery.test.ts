import { AppError } from '@poppet/core';
import { signOut } from '../account/accountThunks';
import { sendPhotos } from '../composer/sendThunks';
import { saveVoiceDraft, sendVoiceDraft } from '../composer/voiceThunks';
import {
  createChatSession,
  getServerBodies,
  getTimeline,
  sendText,
} from '../testing/createChatSession';
import { CONVERSATION_ID } from '../testing/documents';
import { flushPromises } from '../testing/flushPromises';
import { holdNextCall } from '../testing/holdNextCall';
import { selectUploadProgress } from './attemptsSlice';
import { cancelEvent } from './retryThunks';

const PHOTO = { uri: 'file:///cache/picked.jpg', mime: 'image/jpeg', width: 1600, height: 800 };
const PHOTO_URL = 'https://functions.example.com/media/photo';

let session, mediaStore, fileStore;

beforeEach(async () => {
  jest.useFakeTimers();
  session = await createChatSession();
  ({ mediaStore, fileStore } = session.services);
});

it('uploads the saved copy', async () => {
  await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));

  const [, fileName] = fileStore.saveFile.mock.calls[0];
  expect(mediaStore.upload.mock.calls[0][0]).toBe(`file:///documents/${fileName}`);
});

it('sends an event that describes the uploaded photo', async () => {
  await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));

  expect(session.backend.data.events).toMatchObject([{ photoUrl: PHOTO_URL, photoAspectRatio: 2 }]);
});

it('deletes the saved copy once the event is sent', async () => {
  await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));

  const [, fileName] = fileStore.saveFile.mock.calls[0];
  expect(fileStore.deleteFile.mock.calls).toEqual([[fileName]]);
});

it('reports the upload progress', async () => {
  holdNextCall(mediaStore.upload);
  await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));

  mediaStore.upload.mock.calls[0][2].onProgress(0.4);

  expect(session.select(selectUploadProgress, getTimeline(session)[0].clientId)).toBe(0.4);
});

it('keeps a later text behind the upload', async () => {
  const upload = holdNextCall(mediaStore.upload);
  await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));
  await sendText(session, 'caption');

  await upload.release();

  expect(getServerBodies(session)).toEqual(['photo', 'caption']);
});

it('aborts the upload when the connection is lost', async () => {
  holdNextCall(mediaStore.upload);
  await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));

  session.environment.setOnline(false);
  await flushPromises();

  expect(mediaStore.upload.mock.calls[0][2].signal.aborted).toBe(true);
});

it('retries a failed upload', async () => {
  mediaStore.upload.mockRejectedValueOnce(new AppError('offline', 'no response'));
  await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));

  await jest.advanceTimersByTimeAsync(1000);

  expect(getServerBodies(session)).toEqual(['photo']);
});

it('resends a failed photo by itself, before the text that followed it', async () => {
  await mediaStore.upload.withImplementation(
    () => Promise.reject(new AppError('offline', 'no route')),
    async () => {
      await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));
      await sendText(session, 'caption');
      await jest.advanceTimersByTimeAsync(60_000);
    },
  );
  const { status } = getTimeline(session)[1].delivery;

  await jest.advanceTimersByTimeAsync(8000);

  expect(status).toBe('failed');
  expect(getServerBodies(session)).toEqual(['photo', 'caption']);
});

it('does not upload again after a restart', async () => {
  holdNextCall(session.writes.createEvent);
  await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));

  const restarted = await session.restart();

  expect(restarted.services.mediaStore.upload).not.toHaveBeenCalled();
  expect(restarted.backend.data.events).toMatchObject([{ photoUrl: PHOTO_URL }]);
});

it('removes the uploaded bytes of a discarded photo', async () => {
  session.writes.createEvent.mockResolvedValue({ status: 'denied' });
  await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));

  await session.dispatch(cancelEvent(getTimeline(session)[0].clientId));

  expect(mediaStore.remove).toHaveBeenCalledWith(PHOTO_URL);
});

it('queues nothing if the photo cannot be copied', async () => {
  fileStore.saveFile.mockRejectedValue(new Error('disk full'));

  const result = session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO]));

  await expect(result).rejects.toMatchObject({ code: 'photo_unreadable' });
  expect(getTimeline(session)).toEqual([]);
});

describe('an album whose second upload is interrupted', () => {
  beforeEach(async () => {
    mediaStore.upload.mockResolvedValueOnce({ url: 'first' });
    mediaStore.upload.mockReturnValueOnce(new Promise(() => undefined));
    await session.dispatch(sendPhotos(CONVERSATION_ID, [PHOTO, PHOTO]));
    await flushPromises();
  });

  it('reports the progress of the whole album', () => {
    mediaStore.upload.mock.lastCall[2].onProgress(0.5);

    expect(session.select(selectUploadProgress, getTimeline(session)[0].clientId)).toBe(0.75);
  });

  it('uploads only the rest after a restart', async () => {
    const restarted = await session.restart();

    expect(restarted.services.mediaStore.upload).toHaveBeenCalledTimes(1);
    expect(restarted.backend.data.events).toMatchObject([
      { photoUrl: 'first', extraPhotoUrls: [PHOTO_URL] },
    ]);
  });

  it('leaves no file behind when it is canceled', async () => {
    await session.dispatch(cancelEvent(getTimeline(session)[0].clientId));

    expect(mediaStore.remove.mock.calls).toEqual([['first']]);
    expect(fileStore.deleteFile).toHaveBeenCalledTimes(2);
  });
});

describe('a voice draft', () => {
  const RECORDING = { durationMs: 300, loudness: '090' };

  beforeEach(() =>
    session.dispatch(saveVoiceDraft(CONVERSATION_ID, { uri: 'file:///a.m4a', ...RECORDING })),
  );

  it('can be sent after a restart', async () => {
    await jest.advanceTimersByTimeAsync(2000);
    const restarted = await session.restart();

    await restarted.dispatch(sendVoiceDraft(CONVERSATION_ID));

    expect(restarted.services.mediaStore.upload.mock.lastCall[1]).toBe('audio/mp4');
    expect(restarted.backend.data.events).toMatchObject([
      { voice: { url: PHOTO_URL, ...RECORDING } },
    ]);
  });

  it('is sent once on a double tap', async () => {
    const sendDraft = () => session.dispatch(sendVoiceDraft(CONVERSATION_ID));

    await Promise.all([sendDraft(), sendDraft()]);

    expect(getServerBodies(session)).toEqual(['voice']);
  });

  it('is deleted at sign-out, with the downloads', async () => {
    await session.dispatch(signOut());

    expect(fileStore.deleteFile).toHaveBeenCalledWith(fileStore.saveFile.mock.lastCall[1]);
    expect(session.services.downloadCache.clear).toHaveBeenCalledTimes(1);
  });
});
