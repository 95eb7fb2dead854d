import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

/** Detection costs about 10 ms per KB without a JIT compiler, so it reads a sample. */
const SAMPLE_BYTES = 8192;
/** A list has too little prose to tell Latin code pages apart: chardet reads "£" as Polish "Ł". */
const SUPPORTED_ENCODING = /^(?:UTF-8|windows-125[123]|ISO-8859-[17])$/;

/** A byte order mark, which UTF-16 needs, overrides the detected encoding. */
export function decodeText(bytes: Uint8Array): string {
  const firstNonAscii = bytes.findIndex(byte => byte > 0x7f);
  const start = Math.max(firstNonAscii - SAMPLE_BYTES / 8, 0);
  const match = analyse(bytes.subarray(start, start + SAMPLE_BYTES)).find(
    ({ name }) => SUPPORTED_ENCODING.test(name),
  );
  return legacyHookDecode(bytes, match?.name ?? 'windows-1252');
}
