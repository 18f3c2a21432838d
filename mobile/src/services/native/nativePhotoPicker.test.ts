import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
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
  expect(await nativePhotoPicker.pickPhoto(source)).toEqual({
    status: 'picked',
    photo: { uri: 'file:///encoded.jpeg', mime: 'image/jpeg', width: 400, height: 300 },
  });
});

it.each([
  { size: { width: 4032, height: 3024 }, expected: { width: 1600, height: 1200 } },
  { size: { width: 3024, height: 4032 }, expected: { width: 1200, height: 1600 } },
  { size: { width: 9000, height: 2 }, expected: { width: 1600, height: 1 } },
])('resizes $size to $expected', async ({ size, expected }) => {
  ImageManipulator.manipulate.mockReturnValue(createContext(size));

  expect(await nativePhotoPicker.pickPhoto('library')).toMatchObject({ photo: expected });
});

it.each([
  { response: { didCancel: true }, status: 'canceled' },
  { response: { errorCode: 'permission' }, status: 'denied' },
])('reports $response as $status', async ({ response, status }) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await nativePhotoPicker.pickPhoto('library')).toEqual({ status });
});

it.each([
  { platform: 'ios', status: 'denied' },
  { platform: 'android', status: 'picked' },
])('reports $status on $platform without the camera permission', async ({ platform, status }) => {
  jest.replaceProperty(Platform, 'OS', platform);
  request.mockResolvedValue('blocked');

  expect(await nativePhotoPicker.pickPhoto('camera')).toMatchObject({ status });
});

it.each([
  { response: { errorCode: 'camera_unavailable' }, code: 'camera_unavailable' },
  { response: { errorCode: 'others' }, code: 'photo_unreadable' },
  { response: { assets: [] }, code: 'photo_unreadable' },
])('rejects $response with $code', async ({ response, code }) => {
  launchCamera.mockResolvedValue(response);

  await expect(nativePhotoPicker.pickPhoto('camera')).rejects.toMatchObject({ code });
});

it('rejects a file that cannot be decoded', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('corrupt image')),
  });

  const result = nativePhotoPicker.pickPhoto('library');

  await expect(result).rejects.toMatchObject({ code: 'photo_unreadable' });
});
