import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { detect } from 'chardet';
import type { IncrementalTask } from './incremental-task';

const SEARCH_CHUNK_BYTES = 65_536;
const SAMPLE_RADIUS_BYTES = 512;
const MAX_SAMPLE_BYTES = 16_384;
/** chardet ranks Latin-1 above UTF-8 for English text with fewer than four non-ASCII characters. */
const SAMPLE_REPEAT_COUNT = 4;

/** Returns undefined for an encoding outside the WHATWG standard, such as UTF-32. */
export function* decodeText(bytes: Uint8Array): IncrementalTask<string | undefined> {
  const sample = getSample(bytes, yield* findNonAsciiIndex(bytes));
  const encoding = normalizeEncoding(detect(sample) ?? '');
  return encoding ? legacyHookDecode(bytes, encoding) : undefined;
}

/** chardet takes over 10 s a megabyte without a JIT, so it gets only the bytes around `index`. */
function getSample(bytes: Uint8Array, index: number): Uint8Array {
  // An even start keeps UTF-16 aligned, and an ASCII byte at the end keeps UTF-8 sequences whole.
  const startIndex = Math.max(0, index - (index % 2) - SAMPLE_RADIUS_BYTES);
  const region = bytes.subarray(startIndex, startIndex + MAX_SAMPLE_BYTES);
  const endIndex = region.findIndex(
    (byte, offset) => offset > 2 * SAMPLE_RADIUS_BYTES && byte < 0x80,
  );
  const excerpt = endIndex === -1 ? region : region.subarray(0, endIndex + 1);
  return concatBytes(...Array.from({ length: SAMPLE_REPEAT_COUNT }, () => excerpt));
}

/** Returns 0 when every byte is ASCII. */
function* findNonAsciiIndex(bytes: Uint8Array): IncrementalTask<number> {
  for (let offset = 0; offset < bytes.length; offset += SEARCH_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + SEARCH_CHUNK_BYTES);
    const index = chunk.findIndex((byte) => byte >= 0x80);
    if (index !== -1) return offset + index;
    yield offset / bytes.length;
  }
  return 0;
}
