import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../deviceServices';

const STORE_DIRECTORY = `${DocumentDirectoryPath}/outbox`;

function getFilePath(fileName: string): string {
  return `${STORE_DIRECTORY}/${fileName}`;
}

async function deleteFile(fileName: string): Promise<void> {
  const path = getFilePath(fileName);
  if (await exists(path)) await unlink(path);
}

export const nativeFileStore: FileStore = {
  async saveFile(sourceUri, fileName) {
    await mkdir(STORE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    // On iOS, copyFile rejects if the destination exists.
    await deleteFile(fileName);
    await copyFile(sourceUri, getFilePath(fileName));
  },

  getFileUri: fileName => `file://${getFilePath(fileName)}`,
  deleteFile,
};
