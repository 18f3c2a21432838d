import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildConversation, buildEvent } from '../../../state/testing/documents';
import { holdNextCall } from '../../../state/testing/holdNextCall';
import { enterText, getButton, pressButton, queryButton } from '../../../testing/controls';
import { advanceTime, installFakeTimers } from '../../../testing/fakeTimers';
import { renderScreen } from '../../../testing/renderScreen';
import { SECOND_TAP_TIMEOUT_MS } from '../../../theme/tokens';
import { renderChat } from '../testing/renderChat';

beforeEach(installFakeTimers);

const PHOTO_URL = 'https://functions.example.com/media/photo';
const PHOTO_EVENT = buildEvent({ type: 'photo', photoUrl: PHOTO_URL, photoAspectRatio: 1 });
const UNSENT_EVENT = { ...PHOTO_EVENT, photoUrl: null, deletedAt: 5000, updatedAt: 5000 };

const ALBUM_URLS = [1, 2, 3, 4, 5, 6].map(number => `${PHOTO_URL}${number}`);
const ALBUM_EVENT = {
  ...PHOTO_EVENT,
  photoUrl: ALBUM_URLS[0],
  extraPhotoUrls: ALBUM_URLS.slice(1),
};

async function renderPhotoPreview(photoCount = 1, pickResult = {}) {
  const session = await renderChat();
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///cache/${index}.jpg`,
    mime: 'image/jpeg',
    width: 1600,
    height: 800,
  }));
  session.services.photoPicker.pickPhotos.mockResolvedValue({
    status: 'picked',
    photos,
    ...pickResult,
  });
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  return session;
}

async function openPhoto(label) {
  await pressButton(label);
  await advanceTime(SECOND_TAP_TIMEOUT_MS);
}

function getPhotoImages() {
  return screen
    .UNSAFE_getAllByType(Image)
    .filter(({ props }) => props.source?.uri?.startsWith('https:'));
}

const getLoadedUrls = () => getPhotoImages().map(({ props }) => props.source.uri);

describe('sending', () => {
  it('sends the previewed photo', async () => {
    const { backend } = await renderPhotoPreview();

    await pressButton('Send photo');

    expect(backend.data.events).toMatchObject([{ photoUrl: PHOTO_URL, photoAspectRatio: 2 }]);
  });

  it('sends the remaining photos and the caption as one event', async () => {
    const { backend } = await renderPhotoPreview(3);
    await pressButton('Remove this photo');
    await enterText('Caption', ' our hike ');

    await pressButton('Send 2 photos');

    expect(backend.data.events).toMatchObject([{ body: 'our hike', extraPhotoUrls: [PHOTO_URL] }]);
    expect(screen.getByLabelText('Message', { hidden: true })).toHaveDisplayValue('');
  });

  it('keeps the caption as the draft when the sheet closes', async () => {
    await renderPhotoPreview();
    await enterText('Caption', 'our hike');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Message', { hidden: true })).toHaveDisplayValue('our hike');
  });

  it('limits the picker to the remaining photo count', async () => {
    const { services } = await renderPhotoPreview(4);

    await pressButton('Add more photos');

    expect(services.photoPicker.pickPhotos).toHaveBeenLastCalledWith('library', 6);
  });

  it('says that photos over the limit were left out', async () => {
    await renderPhotoPreview(10, { excessCount: 2 });

    expect(screen.getByText('You can send 10 photos at once.', { hidden: true })).toBeOnTheScreen();
    expect(queryButton('Add more photos')).toBeNull();
  });

  it('shows the progress of the upload', async () => {
    const { services } = await renderPhotoPreview();
    holdNextCall(services.mediaStore.upload);
    await pressButton('Send photo');
    const { onProgress } = services.mediaStore.upload.mock.lastCall[2];

    await act(async () => onProgress(0.4));

    expect(screen.getByText('Sending 40%')).toBeOnTheScreen();
  });

  it('offers Settings when the permission is denied', async () => {
    const { services } = await renderChat();
    services.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });
    await pressButton('Add a photo');
    await pressButton('Take a photo');

    await pressButton('Open Settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe('receiving', () => {
  it('shares a photo from the viewer', async () => {
    const { services } = await renderChat({ events: [PHOTO_EVENT] });
    await openPhoto('Photo from Theo');

    await pressButton('Share photo');

    expect(services.shareService.shareImage).toHaveBeenCalledWith(PHOTO_URL);
  });

  it('reacts with a heart on a double tap, and opens no viewer', async () => {
    const { backend } = await renderChat({ events: [PHOTO_EVENT] });

    await pressButton('Photo from Theo');
    await pressButton('Photo from Theo');
    await advanceTime(SECOND_TAP_TIMEOUT_MS);

    expect(backend.data.events).toMatchObject([{ reactions: { ann: '❤️' } }]);
    expect(queryButton('Close photo')).toBeNull();
  });

  it('shows four photos of an album and counts the rest', async () => {
    await renderChat({ events: [ALBUM_EVENT] });

    expect(getLoadedUrls()).toEqual(ALBUM_URLS.slice(0, 4));
    expect(screen.getByText('+2')).toBeOnTheScreen();
  });

  it('saves the photo that the viewer shows', async () => {
    const { services } = await renderChat({ events: [ALBUM_EVENT] });
    await openPhoto('Photo 2 of 6 from Theo');
    await pressButton('Show photo 6 of 6');

    await pressButton('Save photo');

    expect(services.photoLibrary.savePhoto).toHaveBeenCalledWith(ALBUM_URLS[5]);
  });

  it('offers Settings when saving is denied', async () => {
    const { services } = await renderChat({ events: [PHOTO_EVENT] });
    services.photoLibrary.savePhoto.mockResolvedValue('denied');
    await openPhoto('Photo from Theo');

    await pressButton('Save photo');

    expect(getButton('Open Settings')).toBeOnTheScreen();
  });

  it('closes the viewer when the photo is unsent', async () => {
    const { backend } = await renderChat({ events: [PHOTO_EVENT] });
    await openPhoto('Photo from Theo');

    await act(async () => backend.update({ events: [UNSENT_EVENT] }));

    expect(queryButton('Close photo')).toBeNull();
    expect(getLoadedUrls()).toEqual([]);
  });

  it('keeps a chat that covers the viewer when the photo is unsent', async () => {
    const { backend, services } = await renderScreen({
      route: { name: 'PhotoViewer', params: { event: PHOTO_EVENT, index: 0 } },
      conversations: [buildConversation(), buildConversation({ partnerId: 'mika' })],
      events: [PHOTO_EVENT],
    });
    const target = { screen: 'chat', conversationId: 'ann_mika' };
    await act(async () => services.pushService.onOpen.emit(target));

    await act(async () => backend.update({ events: [UNSENT_EVENT] }));

    expect(queryButton('Search this chat')).toBeOnTheScreen();
  });

  it('loads a failed photo again on a tap', async () => {
    await renderChat({ events: [PHOTO_EVENT] });
    await act(async () => getPhotoImages()[0].props.onError());

    await pressButton("Couldn't load this photo. Try again");

    expect(getLoadedUrls()).toEqual([PHOTO_URL]);
  });

  it('masks the caption of a match', async () => {
    const event = { ...PHOTO_EVENT, body: 'holy shit' };

    await renderChat({ conversation: { isMatch: true }, events: [event] });

    expect(getButton('Theo: holy ****')).toBeOnTheScreen();
  });

  it('masks the quoted caption of a match', async () => {
    const original = { ...PHOTO_EVENT, body: 'holy shit' };
    const reply = buildEvent({ createdAt: original.createdAt + 1, replyToId: original.clientId });

    await renderChat({ conversation: { isMatch: true }, events: [original, reply] });

    expect(getButton('Reply to: Theo: Photo: holy ****')).toBeOnTheScreen();
  });

  it('loads no photo from another host', async () => {
    await renderChat({ events: [{ ...PHOTO_EVENT, photoUrl: 'https://other.example.com/photo' }] });

    expect(getLoadedUrls()).toEqual([]);
  });

  it('does not load the photo of a match before a tap', async () => {
    await renderChat({ conversation: { isMatch: true }, events: [PHOTO_EVENT] });

    expect(getLoadedUrls()).toEqual([]);
  });

  it('loads the photo of a match after a tap', async () => {
    await renderChat({ conversation: { isMatch: true }, events: [PHOTO_EVENT] });

    await pressButton('Show covered photo');

    expect(getLoadedUrls()).toEqual([PHOTO_URL]);
  });
});
