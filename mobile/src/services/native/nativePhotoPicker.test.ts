import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { nativePhotoPicker } from './nativePhotoPicker';
import { addFile } from './testing/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./testing/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

function createContext(size) {
  const saveAsync = async ({ format }) => ({ uri: `file:///encoded.${format}`, ...size });
  return {
    resize: createContext,
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

beforeEach(() => {
  const response = { assets: [{ uri: 'file:///original.heic' }] };
  launchImageLibrary.mockResolvedValue(response);
  launchCamera.mockResolvedValue(response);
  request.mockResolvedValue('granted');
  ImageManipulator.manipulate.mockReturnValue(createContext({ width: 400, height: 300 }));
});

it.each(['library', 'camera'])('re-encodes even a small photo from the %s', async source => {
  expect(await nativePhotoPicker.pickPhotos(source, 10)).toEqual({
    status: 'picked',
    photos: [{ uri: 'file:///encoded.jpeg', mime: 'image/jpeg', width: 400, height: 300 }],
    unreadableCount: 0,
    excessCount: 0,
  });
});

it.each([
  { size: { width: 4032, height: 3024 }, expected: { width: 1600, height: 1200 } },
  { size: { width: 3024, height: 4032 }, expected: { width: 1200, height: 1600 } },
  { size: { width: 9000, height: 2 }, expected: { width: 1600, height: 1 } },
])('resizes $size to $expected', async ({ size, expected }) => {
  ImageManipulator.manipulate.mockReturnValue(createContext(size));

  expect(await nativePhotoPicker.pickPhotos('library', 10)).toMatchObject({ photos: [expected] });
});

it.each([
  { response: { didCancel: true }, status: 'canceled' },
  { response: { errorCode: 'permission' }, status: 'denied' },
])('reports $response as $status', async ({ response, status }) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await nativePhotoPicker.pickPhotos('library', 10)).toEqual({ status });
});

it.each([
  { platform: 'ios', status: 'denied' },
  { platform: 'android', status: 'picked' },
])('reports $status on $platform without the camera permission', async ({ platform, status }) => {
  jest.replaceProperty(Platform, 'OS', platform);
  request.mockResolvedValue('blocked');

  expect(await nativePhotoPicker.pickPhotos('camera', 10)).toMatchObject({ status });
});

it.each([
  { response: { errorCode: 'camera_unavailable' }, code: 'camera_unavailable' },
  { response: { errorCode: 'others' }, code: 'photo_unreadable' },
  { response: { assets: [] }, code: 'photo_unreadable' },
])('rejects $response with $code', async ({ response, code }) => {
  launchCamera.mockResolvedValue(response);

  await expect(nativePhotoPicker.pickPhotos('camera', 10)).rejects.toMatchObject({ code });
});

it('rejects a file that cannot be decoded', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('corrupt image')),
  });

  const result = nativePhotoPicker.pickPhotos('library', 10);

  await expect(result).rejects.toMatchObject({ code: 'photo_unreadable' });
});

it.each([
  { byteCount: 1000, mime: 'image/png' },
  { byteCount: 6_000_000, mime: 'image/jpeg' },
])('encodes a PNG that takes $byteCount bytes as $mime', async ({ byteCount, mime }) => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.png', type: 'image/png' }] });
  addFile('/encoded.png', 'x'.repeat(byteCount));

  expect(await nativePhotoPicker.pickPhotos('library', 10)).toMatchObject({ photos: [{ mime }] });
});

describe('with three files selected', () => {
  beforeEach(() => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });
  });

  it('leaves out the files over the limit', async () => {
    const result = await nativePhotoPicker.pickPhotos('library', 2);

    expect(result).toMatchObject({ photos: { length: 2 }, excessCount: 1 });
  });

  it('keeps the other photos if one cannot be decoded', async () => {
    ImageManipulator.manipulate.mockReturnValueOnce({
      renderAsync: () => Promise.reject(new Error('corrupt image')),
    });

    const result = await nativePhotoPicker.pickPhotos('library', 10);

    expect(result).toMatchObject({ photos: { length: 2 }, unreadableCount: 1 });
  });
});
