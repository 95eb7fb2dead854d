import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';

/** Detection costs about 10 ms per KB without a JIT compiler, so it reads a sample. */
const SAMPLE_BYTES = 8192;

/** @throws For the multi-byte encodings of East Asia, whose tables are not bundled. */
export function decodeText(bytes: Uint8Array): string {
  const firstNonAscii = bytes.findIndex(byte => byte > 0x7f);
  const start = Math.max(firstNonAscii - SAMPLE_BYTES / 8, 0);
  const sample = bytes.subarray(start, start + SAMPLE_BYTES);
  return legacyHookDecode(bytes, detect(sample) ?? undefined);
}
