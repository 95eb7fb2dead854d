import { fromBase64 } from '@exodus/bytes/base64.js';
import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import type { PickFileResult } from '../device';
import { isCancellation } from './isCancellation';
import { withTemporaryDirectory } from './temporaryFiles';

interface SourceFile {
  uri: string;
  name: string;
  /** Null when the document provider does not report a size. */
  size: number | null;
}

async function readFileWithinLimit(
  { uri, name, size }: SourceFile,
  maxBytes: number,
): Promise<PickFileResult> {
  if (size === null) {
    // A streamed copy gives the size without loading the file into memory.
    return withTemporaryDirectory(async directory => {
      const copyPath = `${directory}/copy`;
      await FileSystem.cp(uri, copyPath);
      const copy = await FileSystem.stat(copyPath);
      return readFileWithinLimit(
        { uri: copyPath, name, size: copy.size },
        maxBytes,
      );
    });
  }
  if (size > maxBytes) {
    return { status: 'tooLarge', name };
  }
  const bytes = fromBase64(await FileSystem.readFile(uri, 'base64'));
  // A cloud provider can report an outdated size.
  return bytes.length > maxBytes
    ? { status: 'tooLarge', name }
    : { status: 'picked', name, bytes };
}

export async function pickFile(maxBytes: number): Promise<PickFileResult> {
  try {
    // Mode "open" reads in place; the default mode leaves a copy in the iOS sandbox.
    // There is no type filter, because providers disagree on the MIME type of CSV.
    const [{ uri, name, size }] = await pick({ mode: 'open' });
    try {
      return await readFileWithinLimit(
        { uri, name: name ?? 'Selected file', size },
        maxBytes,
      );
    } finally {
      await releaseSecureAccess([uri]);
    }
  } catch (error) {
    if (isCancellation(error)) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}
