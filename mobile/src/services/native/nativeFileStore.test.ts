import { nativeFileStore } from './nativeFileStore';
import { addFile, files } from './testing/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./testing/fakeFileSystem'));

beforeEach(() => files.clear());

it('copies a file out of the cache directory', async () => {
  addFile('/caches/photo.jpg', 'pixels');

  await nativeFileStore.saveFile('file:///caches/photo.jpg', 'a.jpg');

  expect(files.get('/documents/outbox/a.jpg').content).toBe('pixels');
});

it('replaces a file of the same name', async () => {
  addFile('/documents/outbox/a.jpg', 'old');
  addFile('/caches/photo.jpg', 'new');

  await nativeFileStore.saveFile('file:///caches/photo.jpg', 'a.jpg');

  expect(files.get('/documents/outbox/a.jpg').content).toBe('new');
});

it('rejects when the source is missing', async () => {
  await expect(nativeFileStore.saveFile('file:///missing.jpg', 'a.jpg')).rejects.toThrow('ENOENT');
});

it('resolves a name to a file URI', () => {
  expect(nativeFileStore.getFileUri('a.jpg')).toBe('file:///documents/outbox/a.jpg');
});

it('deletes a saved file', async () => {
  addFile('/documents/outbox/a.jpg', 'pixels');

  await nativeFileStore.deleteFile('a.jpg');

  expect(files.size).toBe(0);
});

it('resolves when the file to delete is missing', async () => {
  await expect(nativeFileStore.deleteFile('a.jpg')).resolves.toBeUndefined();
});
