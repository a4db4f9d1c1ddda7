import { NearbyProtocolError } from './protocol-error';

const MAX_NEARBY_MESSAGE_BYTES = 65_536;

const PREFIX_MORE = 1;
const PREFIX_LAST = 0;

/** Each frame is a one-byte prefix followed by at least one byte of `message`. */
export function splitIntoFrames(message: Uint8Array, maxFrameBytes: number): Uint8Array[] {
  if (maxFrameBytes < 2) throw new RangeError(`maxFrameBytes ${maxFrameBytes} is below 2`);
  assertMessageLength(message.length);

  const chunkLength = maxFrameBytes - 1;
  const frames: Uint8Array[] = [];
  for (let offset = 0; offset < message.length; offset += chunkLength) {
    const chunk = message.subarray(offset, offset + chunkLength);
    const frame = new Uint8Array(1 + chunk.length);
    frame[0] = offset + chunkLength < message.length ? PREFIX_MORE : PREFIX_LAST;
    frame.set(chunk, 1);
    frames.push(frame);
  }
  return frames;
}

interface FrameAssembler {
  /** Returns the message that `frame` completes. After a throw, discard the assembler. */
  addFrame(frame: Uint8Array): Uint8Array | undefined;
}

export function createFrameAssembler(): FrameAssembler {
  let messageBytes: number[] = [];
  return {
    addFrame(frame) {
      const prefix = frame[0];
      const chunk = frame.subarray(1);
      if (chunk.length === 0 || (prefix !== PREFIX_MORE && prefix !== PREFIX_LAST)) {
        throw new NearbyProtocolError(
          'malformedMessage',
          `frame has prefix ${prefix} and length ${frame.length}`,
        );
      }
      assertMessageLength(messageBytes.length + chunk.length);
      chunk.forEach((byte) => messageBytes.push(byte));
      if (prefix === PREFIX_MORE) return undefined;

      const message = Uint8Array.from(messageBytes);
      messageBytes = [];
      return message;
    },
  };
}

function assertMessageLength(byteCount: number) {
  if (byteCount <= MAX_NEARBY_MESSAGE_BYTES) return;
  throw new NearbyProtocolError(
    'messageTooLarge',
    `message length ${byteCount} exceeds MAX_NEARBY_MESSAGE_BYTES ${MAX_NEARBY_MESSAGE_BYTES}`,
  );
}
