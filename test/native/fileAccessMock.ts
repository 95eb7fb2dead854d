/** In-memory mock of react-native-file-access. */
import { fileURLToPath } from 'node:url';
import type { FileSystem as NativeFileSystem } from 'react-native-file-access';

type MockedMethod =
  'cp' | 'exists' | 'mkdir' | 'readFile' | 'stat' | 'unlink' | 'writeFile';

/** File contents by path or content URI. */
export const files = new Map<string, Buffer>();

export const Dirs = { CacheDir: '/cache' };

export function listFiles(directory: string): string[] {
  return [...files.keys()].filter(path => path.startsWith(`${directory}/`));
}

export function getFile(pathOrUri: string): Buffer {
  const path = pathOrUri.startsWith('file://')
    ? fileURLToPath(pathOrUri)
    : pathOrUri;
  const content = files.get(path);
  if (!content) {
    throw new Error(`'${path}' does not exist.`);
  }
  return content;
}

export const FileSystem: Pick<typeof NativeFileSystem, MockedMethod> = {
  async cp(source, target) {
    files.set(target, getFile(source));
  },
  exists: async directory => listFiles(directory).length > 0,
  mkdir: async directory => directory,
  readFile: async (path, encoding) => getFile(path).toString(encoding),
  stat: async path => ({
    path,
    filename: path,
    lastModified: 0,
    size: getFile(path).length,
    type: 'file',
  }),
  async unlink(directory) {
    listFiles(directory).forEach(path => files.delete(path));
  },
  async writeFile(path, data, encoding) {
    files.set(path, Buffer.from(data, encoding));
  },
};
