import { toBase64 } from '@exodus/bytes/base64.js';
import { saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import type { OutputFile } from '../device';
import { isCancellation } from './isCancellation';
import { withTemporaryDirectory } from './temporaryFiles';

function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function exportFile(
  { name, mimeType, bytes }: OutputFile,
  temporaryDirectory: string,
): Promise<void> {
  // iOS suggests the name of the source file, so the name must be one path segment.
  const fileName = name.replace(/\//g, '-');
  const sourcePath = `${temporaryDirectory}/${fileName}`;
  await FileSystem.writeFile(sourcePath, toBase64(bytes), 'base64');

  const [{ error }] = await saveDocuments({
    sourceUris: [toFileUri(sourcePath)],
    fileName,
    mimeType,
    copy: true,
  });
  // Android reports some write failures in the response instead of rejecting.
  if (error) {
    throw new Error(`Failed to save "${fileName}": ${error}`);
  }
}

export async function saveFile(
  file: OutputFile,
): Promise<'saved' | 'cancelled'> {
  try {
    await withTemporaryDirectory(directory => exportFile(file, directory));
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) {
      return 'cancelled';
    }
    throw error;
  }
}
