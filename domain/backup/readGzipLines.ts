import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Inflate, Z_BUF_ERROR } from 'pako';
import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_CHARACTERS,
  MAX_LINE_CHARACTERS,
} from './format';
import type { ReportProgress } from '../progress';
import { BackupError } from './BackupError';

const SLICE_BYTES = 64 * 1024;
const GZIP_MAGIC = [0x1f, 0x8b];

/**
 * Decompresses `bytes` slice by slice and passes each line to `onLine`.
 * @throws {BackupError} If the file is not gzip, is truncated or corrupt, or exceeds a limit.
 */
export async function readGzipLines(
  bytes: Uint8Array,
  onLine: (line: string) => void,
  reportProgress: ReportProgress,
): Promise<void> {
  if (bytes.length > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge');
  }
  if (!GZIP_MAGIC.every((byte, index) => bytes[index] === byte)) {
    throw new BackupError('foreign');
  }
  const decoder = new TextDecoder();
  const inflate = new Inflate();
  let partialLine = '';
  let characterCount = 0;
  inflate.onData = chunk => {
    const text = decoder.decode(chunk, { stream: true });
    characterCount += text.length;
    if (
      characterCount > MAX_BACKUP_CHARACTERS ||
      partialLine.length > MAX_LINE_CHARACTERS
    ) {
      throw new BackupError('tooLarge');
    }
    const [continuation, ...newLines] = text.split('\n');
    partialLine += continuation;
    for (const newLine of newLines) {
      onLine(partialLine);
      partialLine = newLine;
    }
  };

  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    const end = start + SLICE_BYTES;
    if (!inflate.push(bytes.subarray(start, end), end >= bytes.length)) {
      throw new BackupError(
        inflate.err === Z_BUF_ERROR ? 'truncated' : 'damaged',
      );
    }
    await reportProgress(start / bytes.length);
  }
  if (partialLine !== '') {
    onLine(partialLine);
  }
}
