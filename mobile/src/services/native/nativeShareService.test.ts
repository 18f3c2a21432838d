import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import Share from 'react-native-share';
import { createNativeShareService } from './nativeShareService';
import {
  addFile,
  downloadFile,
  files,
  PNG_CONTENT,
  serveDownload,
  unlink,
} from './testing/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./testing/fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.useFakeTimers({ now: 100_000_000 });

const errorReporter = { reportError: jest.fn() };
const nativeShareService = createNativeShareService(errorReporter);
const MEDIA_URL = 'https://example.com/media/1';
const LINK = { message: 'Join me', url: 'https://example.com/get' };

function dismissShareSheet() {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
  });
}

beforeEach(() => {
  Share.open.mockReset();
  files.clear();
  addFile('/capture.png', PNG_CONTENT);
});

it.each(['/capture.png', 'file:///capture.png'])('shares a cached copy of %s', async uri => {
  await nativeShareService.shareImage(uri);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///caches/share/Poppet-100000000.png',
    type: 'image/png',
  });
});

it('keeps the copy after the share sheet closes', async () => {
  await nativeShareService.shareImage('/capture.png');

  expect(files.get('/caches/share/Poppet-100000000.png').content).toBe(PNG_CONTENT);
});

it('deletes only the copies that are older than a day', async () => {
  addFile('/caches/share/expired.png', '', new Date(0));
  addFile('/caches/share/recent.png', '', new Date(99_000_000));

  await nativeShareService.shareImage('/capture.png');

  expect(files.has('/caches/share/expired.png')).toBe(false);
  expect(files.has('/caches/share/recent.png')).toBe(true);
});

it('shares the image and reports the failure when an expired copy cannot be deleted', async () => {
  const error = new Error('EACCES');
  addFile('/caches/share/expired.png', '', new Date(0));
  unlink.mockRejectedValueOnce(error);

  await nativeShareService.shareImage('/capture.png');

  expect(Share.open).toHaveBeenCalledTimes(1);
  expect(errorReporter.reportError).toHaveBeenCalledWith('deleteExpiredExport', error);
});

it.each([
  { content: 'photo', format: 'jpeg' },
  { content: 'GIF89a', format: 'gif' },
  { content: PNG_CONTENT, format: 'png' },
])('shares a remote photo as a downloaded $format file', async ({ content, format }) => {
  serveDownload(content);

  await nativeShareService.shareImage(MEDIA_URL);

  expect(downloadFile.mock.lastCall[0].fromUrl).toBe(MEDIA_URL);
  expect(Share.open.mock.lastCall[0].url).toBe(`file:///caches/share/Poppet-100000000.${format}`);
});

it('rejects when the server no longer has the photo', async () => {
  serveDownload('', 404);

  const result = nativeShareService.shareImage(MEDIA_URL);

  await expect(result).rejects.toMatchObject({ code: 'media_not_found' });
});

it('reports a failed connection as offline', async () => {
  downloadFile.mockImplementation(() => ({ promise: Promise.reject(new Error('ECONNRESET')) }));

  const result = nativeShareService.shareImage(MEDIA_URL);

  await expect(result).rejects.toMatchObject({ code: 'offline' });
});

it('shares a link with its message', async () => {
  await nativeShareService.shareLink(LINK);

  expect(Share.open.mock.lastCall[0]).toMatchObject(LINK);
});

it('resolves when the user dismisses an image share', async () => {
  dismissShareSheet();

  await expect(nativeShareService.shareImage('/capture.png')).resolves.toBeUndefined();
});

it('resolves when the user dismisses a link share', async () => {
  dismissShareSheet();

  await expect(nativeShareService.shareLink(LINK)).resolves.toBeUndefined();
});

it('opens the composer for a text message', async () => {
  isAvailableAsync.mockResolvedValue(true);

  await nativeShareService.composeTextMessage('555 0101', 'Join me');

  expect(sendSMSAsync).toHaveBeenCalledWith('555 0101', 'Join me');
});

it('shares a text message on a device that cannot send one', async () => {
  isAvailableAsync.mockResolvedValue(false);

  await nativeShareService.composeTextMessage('555 0101', 'Join me');

  expect(Share.open.mock.lastCall[0]).toMatchObject({ message: 'Join me' });
});
