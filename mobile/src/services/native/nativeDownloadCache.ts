import { CachesDirectoryPath, exists, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { Image } from 'expo-image';
import { v4 as createUuid } from 'uuid';
import type { DownloadCache } from '../deviceServices';
import { deleteIfExists, downloadToPath } from './fileOperations';

const CACHE_DIRECTORY = `${CachesDirectoryPath}/downloads`;

function getFilePath(fileName: string): string {
  return `${CACHE_DIRECTORY}/${fileName}`;
}

/** Downloads to a temporary path, so that `path` never holds part of a file. */
async function downloadAtomically(url: string, path: string): Promise<void> {
  const temporaryPath = getFilePath(createUuid());
  await mkdir(CACHE_DIRECTORY);
  try {
    await downloadToPath(url, temporaryPath);
    // On iOS, moveFile rejects if a concurrent download has created the destination.
    if (!(await exists(path))) await moveFile(temporaryPath, path);
  } finally {
    await deleteIfExists(temporaryPath);
  }
}

export const nativeDownloadCache: DownloadCache = {
  async loadFile(url, fileName) {
    const path = getFilePath(fileName);
    if (!(await exists(path))) await downloadAtomically(url, path);
    return `file://${path}`;
  },

  deleteFile: fileName => deleteIfExists(getFilePath(fileName)),

  async clear() {
    // expo-image keeps each displayed photo in its own directory.
    await Promise.all([deleteIfExists(CACHE_DIRECTORY), Image.clearDiskCache()]);
  },
};
