import { AppError, MAX_PHOTO_BYTES } from '@poppet/core';
import type { MediaStore } from '@poppet/mobile/src/services/deviceServices';
import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'audio/mp4': 'm4a' };

/** A `MediaStore` for Node clients. It keeps files in a temporary directory under `file://` URLs. */
export function createFakeMediaStore(): MediaStore {
  const directoryUrl = pathToFileURL(mkdtempSync(join(tmpdir(), 'poppet-media-'))).href;
  const uploadedUrls = new Set<string>();

  return {
    async upload(localUri, mime, options) {
      const bytes = await readFile(fileURLToPath(localUri)).catch((error: unknown) => {
        throw new AppError('photo_unreadable', `cannot read ${localUri}: ${String(error)}`);
      });
      if (bytes.length > MAX_PHOTO_BYTES) {
        throw new AppError('photo_too_large', `${bytes.length} bytes exceed ${MAX_PHOTO_BYTES}`);
      }
      const url = `${directoryUrl}/${randomUUID()}.${FILE_EXTENSIONS[mime]}`;
      await writeFile(fileURLToPath(url), bytes);
      uploadedUrls.add(url);
      options?.onProgress?.(1);
      return { url };
    },

    async remove(url) {
      if (uploadedUrls.has(url)) await rm(fileURLToPath(url), { force: true });
    },

    isOwnUrl: url => uploadedUrls.has(url),
  };
}
