import {
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { AppError } from '@poppet/core';
import Share from 'react-native-share';
import type { ShareService } from '../deviceServices';

// On Android, react-native-share's file provider covers the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;
const FILE_RETENTION_MS = 24 * 60 * 60 * 1000;
const HTTP_OK = 200;

/** The receiving app reads a file after the share sheet closes, so a later share deletes it. */
async function deleteExpiredFiles(): Promise<void> {
  const files = await readDir(SHARE_DIRECTORY);
  const expiredFiles = files.filter(({ mtime }) => Date.now() - Number(mtime) > FILE_RETENTION_MS);
  await Promise.allSettled(expiredFiles.map(({ path }) => unlink(path)));
}

async function downloadImage(url: string, path: string): Promise<void> {
  const download = downloadFile({ fromUrl: url, toFile: path });
  const { statusCode } = await download.promise.catch((error: unknown) => {
    throw new AppError('offline', `image download failed: ${String(error)}`);
  });
  if (statusCode !== HTTP_OK) {
    throw new AppError('photo_unreadable', `image download returned status ${statusCode}`);
  }
}

export const nativeShareService: ShareService = {
  async shareImage(imageUri) {
    // A MediaStore URL has no extension, and the app uploads only JPEG.
    const format = imageUri.endsWith('.png') ? 'png' : 'jpeg';
    const path = `${SHARE_DIRECTORY}/Poppet-${Date.now()}.${format}`;

    await mkdir(SHARE_DIRECTORY);
    await deleteExpiredFiles();
    if (/^https?:/.test(imageUri)) await downloadImage(imageUri, path);
    else await copyFile(imageUri, path);

    await Share.open({ url: `file://${path}`, type: `image/${format}`, failOnCancel: false });
  },

  async shareLink({ message, url }) {
    await Share.open({ message, url, failOnCancel: false });
  },
};
