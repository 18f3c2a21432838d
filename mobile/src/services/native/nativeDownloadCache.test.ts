import { Image } from 'expo-image';
import { nativeDownloadCache } from './nativeDownloadCache';
import { downloadFile, files, serveDownload } from './testing/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./testing/fakeFileSystem'));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

const loadFile = () => nativeDownloadCache.loadFile('https://example.com/media/1', 'voice.m4a');

beforeEach(() => {
  files.clear();
  downloadFile.mockReset();
  serveDownload('audio');
});

it('returns the URI of the downloaded file', async () => {
  expect(await loadFile()).toBe('file:///caches/downloads/voice.m4a');
  expect(files.get('/caches/downloads/voice.m4a').content).toBe('audio');
});

it('downloads a file only once', async () => {
  await loadFile();

  await loadFile();

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('keeps nothing of a failed download', async () => {
  serveDownload('Not Found', 404);

  await expect(loadFile()).rejects.toMatchObject({ code: 'media_not_found' });
  expect(files.size).toBe(0);
});

it('clears the cached photos too', async () => {
  await nativeDownloadCache.clear();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
