import { existsSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createFakeMediaStore } from './fakeMediaStore';

const mediaStore = createFakeMediaStore();

function uploadPhoto(content: string) {
  const path = join(mkdtempSync(join(tmpdir(), 'poppet-photo-')), 'photo.jpg');
  writeFileSync(path, content);
  return mediaStore.upload(pathToFileURL(path).href, 'image/jpeg');
}

it('stores an upload under a file URL', async () => {
  const { url } = await uploadPhoto('pixels');

  expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('pixels');
});

it('recognizes only its own URLs', async () => {
  const { url } = await uploadPhoto('pixels');

  expect(mediaStore.isOwnUrl(url)).toBe(true);
  expect(mediaStore.isOwnUrl('file:///photo.jpg')).toBe(false);
});

it('deletes the file of a removed upload', async () => {
  const { url } = await uploadPhoto('pixels');

  await mediaStore.remove(url);

  expect(existsSync(fileURLToPath(url))).toBe(false);
});

it('rejects a photo above 5 MB', async () => {
  await expect(uploadPhoto('x'.repeat(5_242_881))).rejects.toMatchObject({
    code: 'photo_too_large',
  });
});
