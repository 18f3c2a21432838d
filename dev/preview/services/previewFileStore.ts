import type { FileStore } from '@poppet/mobile/src/services/deviceServices';

function getCacheUrl(fileName: string): string {
  return `${location.origin}/files/${encodeURIComponent(fileName)}`;
}

/** Keeps files in Cache Storage. `getFileUri` is synchronous, so saved files are loaded first. */
export async function loadPreviewFileStore(): Promise<FileStore> {
  const cache = await caches.open('preview.files');
  const objectUrls = new Map<string, string>();

  async function loadFile(cacheUrl: string): Promise<void> {
    const response = await cache.match(cacheUrl);
    if (response) objectUrls.set(cacheUrl, URL.createObjectURL(await response.blob()));
  }

  await Promise.all((await cache.keys()).map(request => loadFile(request.url)));

  return {
    async saveFile(sourceUri, fileName) {
      await cache.put(getCacheUrl(fileName), await fetch(sourceUri));
      await loadFile(getCacheUrl(fileName));
    },

    // The dev server answers every path with the page, so a missing file needs a URI that fails.
    getFileUri: fileName => objectUrls.get(getCacheUrl(fileName)) ?? `blob:${fileName}`,

    async deleteFile(fileName) {
      objectUrls.delete(getCacheUrl(fileName));
      await cache.delete(getCacheUrl(fileName));
    },
  };
}
