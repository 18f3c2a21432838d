import { downloadFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import { AppError } from '@poppet/core';

const HTTP_STATUS = { ok: 200, notFound: 404 };

export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export async function downloadToPath(url: string, path: string): Promise<void> {
  const download = downloadFile({ fromUrl: url, toFile: path });
  const { statusCode } = await download.promise.catch((error: unknown) => {
    throw new AppError('offline', `download failed: ${String(error)}`);
  });
  if (statusCode !== HTTP_STATUS.ok) {
    const code = statusCode === HTTP_STATUS.notFound ? 'media_not_found' : 'unknown';
    throw new AppError(code, `download returned status ${statusCode}`);
  }
}
