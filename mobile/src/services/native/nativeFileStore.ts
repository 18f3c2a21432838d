import { copyFile, DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../deviceServices';
import { deleteIfExists } from './fileOperations';

const STORE_DIRECTORY = `${DocumentDirectoryPath}/outbox`;

function getFilePath(fileName: string): string {
  return `${STORE_DIRECTORY}/${fileName}`;
}

export const nativeFileStore: FileStore = {
  async saveFile(sourceUri, fileName) {
    await mkdir(STORE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    // On iOS, copyFile rejects if the destination exists.
    await deleteIfExists(getFilePath(fileName));
    await copyFile(sourceUri, getFilePath(fileName));
  },

  getFileUri: fileName => `file://${getFilePath(fileName)}`,
  deleteFile: fileName => deleteIfExists(getFilePath(fileName)),
};
