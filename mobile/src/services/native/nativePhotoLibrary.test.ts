import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { createNativePhotoLibrary } from './nativePhotoLibrary';
import { files, serveDownload } from './testing/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./testing/fakeFileSystem'));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const errorReporter = { reportError: jest.fn() };
const nativePhotoLibrary = createNativePhotoLibrary(errorReporter);
const MEDIA_URL = 'https://example.com/media/1';

beforeEach(() => {
  files.clear();
  serveDownload('photo');
});

it('adds a downloaded copy to the library with write-only access', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await nativePhotoLibrary.savePhoto(MEDIA_URL);

  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true);
  expect(Asset.create.mock.lastCall[0]).toMatch(/^file:.*\.jpeg$/);
});

it.each([
  { platform: 'ios', version: '18.0', result: 'denied' },
  { platform: 'android', version: 29, result: 'denied' },
  { platform: 'android', version: 30, result: 'saved' },
])('reports $result on $platform $version without the permission', async options => {
  jest.replaceProperty(Platform, 'OS', options.platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(options.version);
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotoLibrary.savePhoto(MEDIA_URL)).toBe(options.result);
});
