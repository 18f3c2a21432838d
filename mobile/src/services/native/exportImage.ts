import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  moveFile,
  read,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { ErrorReporter } from '../errorReporter';
import { downloadToPath } from './fileOperations';

// On Android, react-native-share's file provider covers the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/share`;
const FILE_RETENTION_MS = 24 * 60 * 60 * 1000;
const SIGNATURE_BYTE_COUNT = 3;
/** Maps the Base64 of the first SIGNATURE_BYTE_COUNT bytes to a format. The default is JPEG. */
const FORMATS_BY_SIGNATURE: Record<string, string> = { iVBO: 'png', R0lG: 'gif' };

/** The receiving app reads a file after the share sheet closes, so a later export deletes it. */
async function deleteExpiredFiles(errorReporter: ErrorReporter): Promise<void> {
  const files = await readDir(EXPORT_DIRECTORY);
  const expiredFiles = files.filter(({ mtime }) => Date.now() - Number(mtime) > FILE_RETENTION_MS);
  for (const { path } of expiredFiles) {
    await unlink(path).catch((error: unknown) =>
      errorReporter.reportError('deleteExpiredExport', error),
    );
  }
}

/** Copies or downloads an image to a file that other apps can read. */
export async function exportImage(
  imageUri: string,
  errorReporter: ErrorReporter,
): Promise<{ uri: string; mime: string }> {
  const path = `${EXPORT_DIRECTORY}/Poppet-${Date.now()}`;
  await mkdir(EXPORT_DIRECTORY);
  await deleteExpiredFiles(errorReporter);
  if (/^https?:/.test(imageUri)) await downloadToPath(imageUri, path);
  else await copyFile(imageUri, path);

  // Other apps take the format from the extension, which a MediaStore URL does not have.
  const signature = await read(path, SIGNATURE_BYTE_COUNT, 0, 'base64');
  const format = FORMATS_BY_SIGNATURE[signature] ?? 'jpeg';
  await moveFile(path, `${path}.${format}`);
  return { uri: `file://${path}.${format}`, mime: `image/${format}` };
}
