import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  moveFile,
  read,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { downloadToPath } from './fileOperations';

// On Android, react-native-share's file provider covers the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/share`;
const FILE_RETENTION_MS = 24 * 60 * 60 * 1000;
const PNG_SIGNATURE = { byteCount: 3, base64: 'iVBO' };

/** The receiving app reads a file after the share sheet closes, so a later export deletes it. */
async function deleteExpiredFiles(): Promise<void> {
  const files = await readDir(EXPORT_DIRECTORY);
  const expiredFiles = files.filter(({ mtime }) => Date.now() - Number(mtime) > FILE_RETENTION_MS);
  await Promise.allSettled(expiredFiles.map(({ path }) => unlink(path)));
}

/** Copies or downloads an image to a file that other apps can read. */
export async function exportImage(imageUri: string): Promise<{ uri: string; mime: string }> {
  const path = `${EXPORT_DIRECTORY}/Poppet-${Date.now()}`;
  await mkdir(EXPORT_DIRECTORY);
  await deleteExpiredFiles();
  if (/^https?:/.test(imageUri)) await downloadToPath(imageUri, path);
  else await copyFile(imageUri, path);

  // Other apps take the format from the extension, which a MediaStore URL does not have.
  const signature = await read(path, PNG_SIGNATURE.byteCount, 0, 'base64');
  const format = signature === PNG_SIGNATURE.base64 ? 'png' : 'jpeg';
  await moveFile(path, `${path}.${format}`);
  return { uri: `file://${path}.${format}`, mime: `image/${format}` };
}
