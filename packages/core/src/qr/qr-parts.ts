import {
  decodeWellmetPayload,
  type QrPart,
  type UnreadablePayload,
  type WellmetPayload,
} from './wellmet-qr';

export interface QrPartProgress {
  type: 'progress';
  receivedCount: number;
  partCount: number;
}

export interface QrPartAssembler {
  /** Accepts parts in any order, repeated, and interleaved with those of other payloads. */
  addPart(part: QrPart): QrPartProgress | WellmetPayload | UnreadablePayload;
}

export function createQrPartAssembler(): QrPartAssembler {
  const chunksByPayloadKey = new Map<string, string[]>();
  return {
    addPart({ checksum, partNumber, partCount, chunk }) {
      const payloadKey = `${checksum}:${partCount}`;
      const chunks = chunksByPayloadKey.get(payloadKey) ?? new Array<string>(partCount).fill('');
      chunks[partNumber - 1] = chunk;
      chunksByPayloadKey.set(payloadKey, chunks);

      const receivedCount = chunks.filter(Boolean).length;
      if (receivedCount < partCount) return { type: 'progress', receivedCount, partCount };
      return decodeWellmetPayload(chunks.join(''), checksum);
    },
  };
}
