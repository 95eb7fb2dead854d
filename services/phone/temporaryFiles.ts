import { Dirs, FileSystem } from 'react-native-file-access';

const TEMPORARY_ROOT = `${Dirs.CacheDir}/file-transfers`;

let directoryCount = 0;

/** Never rejects: a failed cleanup must not replace the result of the transfer. */
async function deleteDirectory(directory: string): Promise<void> {
  try {
    if (await FileSystem.exists(directory)) {
      await FileSystem.unlink(directory);
    }
  } catch (error) {
    console.warn(`Failed to delete temporary directory ${directory}`, error);
  }
}

export function deleteTemporaryFiles(): Promise<void> {
  return deleteDirectory(TEMPORARY_ROOT);
}

/** Runs `operation` with a new directory, which is deleted when it settles. */
export async function withTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  directoryCount += 1;
  const directory = `${TEMPORARY_ROOT}/${Date.now()}-${directoryCount}`;
  try {
    await FileSystem.mkdir(directory);
    return await operation(directory);
  } finally {
    await deleteDirectory(directory);
  }
}
