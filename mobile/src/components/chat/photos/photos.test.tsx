import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildEvent } from '../../../state/testing/documents';
import { holdNextCall } from '../../../state/testing/holdNextCall';
import { pressButton } from '../../../testing/controls';
import { installFakeTimers } from '../../../testing/fakeTimers';
import { renderChat } from '../testing/renderChat';

beforeEach(installFakeTimers);

const PHOTO_URL = 'https://functions.example.com/media/photo';
const PHOTO_EVENT = buildEvent({ type: 'photo', photoUrl: PHOTO_URL, photoAspectRatio: 1 });

async function renderPhotoPreview() {
  const session = await renderChat();
  const photo = { uri: 'file:///cache/photo.jpg', mime: 'image/jpeg', width: 1600, height: 800 };
  session.services.photoPicker.pickPhotos.mockResolvedValue({ status: 'picked', photos: [photo] });
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  return session;
}

function getLoadedUrls() {
  return screen
    .UNSAFE_getAllByType(Image)
    .map(image => image.props.source?.uri)
    .filter(uri => uri?.startsWith('https:'));
}

describe('sending', () => {
  it('sends the previewed photo', async () => {
    const { backend } = await renderPhotoPreview();

    await pressButton('Send photo');

    expect(backend.data.events).toMatchObject([{ photoUrl: PHOTO_URL, photoAspectRatio: 2 }]);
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
    await pressButton('Photo from Theo');

    await pressButton('Share photo');

    expect(services.shareService.shareImage).toHaveBeenCalledWith(PHOTO_URL);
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
