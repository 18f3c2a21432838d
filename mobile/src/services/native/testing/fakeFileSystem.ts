// An in-memory @dr.pogodin/react-native-fs that rejects where the native modules do.

export const files = new Map<string, { content: string; mtime: Date }>();
export const PNG_CONTENT = '\x89PNG scene';
export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const downloadFile = jest.fn();
export const mkdir = jest.fn();

export function addFile(path: string, content: string, mtime = new Date()) {
  files.set(path, { content, mtime });
}

export async function exists(path: string) {
  return files.has(path);
}

export const unlink = jest.fn(async (path: string) => {
  if (!files.delete(path)) throw new Error(`ENOENT: ${path}`);
});

export async function copyFile(source: string, destination: string) {
  const file = files.get(source.replace('file://', ''));
  if (!file) throw new Error(`ENOENT: ${source}`);
  if (files.has(destination)) throw new Error(`EEXIST: ${destination}`);
  addFile(destination, file.content);
}

export async function moveFile(source: string, destination: string) {
  await copyFile(source, destination);
  await unlink(source);
}

export async function read(path: string, byteCount: number) {
  return Buffer.from(files.get(path).content.slice(0, byteCount), 'latin1').toString('base64');
}

export async function stat(uri: string) {
  return { size: files.get(uri.replace('file://', '')).content.length };
}

export function serveDownload(content: string, statusCode = 200) {
  downloadFile.mockImplementation(({ toFile }) => {
    addFile(toFile, content);
    return { promise: Promise.resolve({ statusCode }) };
  });
}

export async function readDir(directory: string) {
  return [...files]
    .filter(([path]) => path.startsWith(`${directory}/`))
    .map(([path, { mtime }]) => ({ path, mtime }));
}
