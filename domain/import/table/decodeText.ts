import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

/** Detection costs about 10 ms per KB without a JIT compiler, so it reads a sample. */
const SAMPLE_BYTES = 8192;

/**
 * Decodes UTF-8, UTF-16 with a byte order mark, or Windows-1252. A list of names has
 * too little prose for chardet to rank other code pages: it reads "£" as Polish "Ł".
 */
export function decodeText(bytes: Uint8Array): string {
  const start = Math.max(
    bytes.findIndex(byte => byte > 0x7f),
    0,
  );
  const candidates = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  const isUtf8 = candidates.some(({ name }) => name === 'UTF-8');
  return legacyHookDecode(bytes, isUtf8 ? 'utf-8' : 'windows-1252');
}
