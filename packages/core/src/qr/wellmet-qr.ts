import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { roomPayloadSchema } from '../events/room-payload';
import { exchangePayloadSchema } from '../exchange/exchange-payload';
import { placePayloadSchema } from '../places/place-payload';
import { recommendationPayloadSchema } from '../recommendations/recommendation-payload';
import { decodeCompressedJson, encodeCompressedJson, MAX_QR_BYTES } from './compressed-json';

// A code is "wellmet:<version>:<checksum>:<partNumber>:<partCount>:<chunk>". The chunks joined in
// order are the payload's compressed JSON. The checksum covers all of it and identifies the payload.
const QR_VERSION = 1;
const VERSION_PATTERN = /^wellmet:(\d+):/;
const PART_PATTERN = /^wellmet:1:([0-9a-f]{8}):([1-9]\d?):([1-9]\d?):([\w-]{1,425})$/;
const CHUNK_BYTES = 250;
const MAX_PART_COUNT = 99;

const wellmetPayloadSchema = z.discriminatedUnion('type', [
  exchangePayloadSchema,
  roomPayloadSchema,
  placePayloadSchema,
  recommendationPayloadSchema,
]);
const typedPayloadSchema = z.object({ type: z.string() });
const KNOWN_TYPES: string[] = wellmetPayloadSchema.options.map(({ shape }) => shape.type.value);

export type WellmetPayload = z.infer<typeof wellmetPayloadSchema>;
export type UnreadablePayload = { type: 'damaged' } | { type: 'newerVersion' };

/** One of several codes that together hold a payload. */
export interface QrPart {
  type: 'part';
  checksum: string;
  /** From 1 to `partCount`. */
  partNumber: number;
  partCount: number;
  chunk: string;
}

/** Returns one code of at most MAX_QR_BYTES, or several smaller ones to show in rotation. */
export function encodeWellmetQr(payload: WellmetPayload): string[] {
  const data = encodeCompressedJson(payload);
  const header = `wellmet:${QR_VERSION}:${computeChecksum(data)}`;
  const singleCode = `${header}:1:1:${data}`;
  if (singleCode.length <= MAX_QR_BYTES) return [singleCode];

  const partCount = Math.ceil(data.length / CHUNK_BYTES);
  if (partCount > MAX_PART_COUNT) {
    throw new Error(`partCount ${partCount} exceeds MAX_PART_COUNT ${MAX_PART_COUNT}`);
  }
  return Array.from({ length: partCount }, (_, index) => {
    const chunk = data.slice(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    return `${header}:${index + 1}:${partCount}:${chunk}`;
  });
}

/** Returns undefined when `text` is not one of Wellmet's own codes. */
export function parseWellmetQr(
  text: string,
): WellmetPayload | UnreadablePayload | QrPart | undefined {
  const version = VERSION_PATTERN.exec(text)?.[1];
  if (version === undefined) return undefined;
  if (Number(version) > QR_VERSION) return { type: 'newerVersion' };

  const [, checksum, partNumberText, partCountText, chunk] = PART_PATTERN.exec(text) ?? [];
  const partNumber = Number(partNumberText);
  const partCount = Number(partCountText);
  if (!checksum || !chunk || partNumber > partCount) return { type: 'damaged' };
  if (partCount === 1) return decodeWellmetPayload(chunk, checksum);
  return { type: 'part', checksum, partNumber, partCount, chunk };
}

export function decodeWellmetPayload(
  data: string,
  checksum: string,
): WellmetPayload | UnreadablePayload {
  if (computeChecksum(data) !== checksum) return { type: 'damaged' };
  const json = decodeCompressedJson(data);
  const result = wellmetPayloadSchema.safeParse(json);
  if (result.success) return result.data;
  const type = typedPayloadSchema.safeParse(json).data?.type;
  return type === undefined || KNOWN_TYPES.includes(type)
    ? { type: 'damaged' }
    : { type: 'newerVersion' };
}

function computeChecksum(data: string): string {
  return bytesToHex(sha256(utf8ToBytes(data))).slice(0, 8);
}
