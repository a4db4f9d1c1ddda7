import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { deflateSync, inflateSync } from 'fflate';

/** The most that a phone camera reliably reads from another phone's screen, at level L. */
export const MAX_QR_BYTES = 425;
const MAX_INFLATED_BYTES = 65_536;

/** JSON, deflated, in base64url: ASCII only, so no scanner has to guess a character set. */
export function encodeCompressedJson(value: unknown): string {
  return toBase64url(deflateSync(new TextEncoder().encode(JSON.stringify(value)), { level: 9 }));
}

/** Returns undefined when `text` is malformed or inflates past MAX_INFLATED_BYTES. */
export function decodeCompressedJson(text: string): unknown {
  try {
    // fflate truncates its output to the length of `out`.
    const bytes = inflateSync(fromBase64url(text), { out: new Uint8Array(MAX_INFLATED_BYTES + 1) });
    if (bytes.length > MAX_INFLATED_BYTES) return undefined;
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}
