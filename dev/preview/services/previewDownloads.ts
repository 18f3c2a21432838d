import { AppError } from '@poppet/core';
import type { DownloadCache, PhotoLibrary } from '@poppet/mobile/src/services/deviceServices';
import { requestPermission } from '../permissions';

const CACHE_NAME = 'preview.downloads';

async function downloadFile(url: string): Promise<Blob> {
  const response = await fetch(url, { cache: 'no-store' }).catch((error: unknown) => {
    throw new AppError('offline', `download failed: ${String(error)}`);
  });
  if (!response.ok) throw new AppError('media_not_found', `download returned ${response.status}`);
  return response.blob();
}

export const previewDownloadCache: DownloadCache = {
  async loadFile(url, fileName) {
    const cache = await caches.open(CACHE_NAME);
    const cachedResponse = await cache.match(fileName);
    const file = await (cachedResponse?.blob() ?? downloadFile(url));
    if (!cachedResponse) await cache.put(fileName, new Response(file));
    return URL.createObjectURL(file);
  },

  deleteFile: async fileName => void (await (await caches.open(CACHE_NAME)).delete(fileName)),
  clear: async () => void (await caches.delete(CACHE_NAME)),
};

/** The browser's downloads stand in for the photo library. */
export const previewPhotoLibrary: PhotoLibrary = {
  async savePhoto(imageUri) {
    if ((await requestPermission('photos')) === 'denied') return 'denied';

    const link = document.createElement('a');
    link.href = URL.createObjectURL(await downloadFile(imageUri));
    link.download = 'Poppet';
    link.click();
    return 'saved';
  },
};
