import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFrameAssembler, splitIntoFrames } from './framing';
import { NearbyProtocolError } from './protocol-error';

const SEEDED = { seed: 1, numRuns: 500 };

function assembleFrames(frames: Uint8Array[]) {
  const assembler = createFrameAssembler();
  return frames.map((frame) => assembler.addFrame(frame)).filter(Boolean);
}

describe('splitIntoFrames', () => {
  it('prefixes every frame with 1, and the last with 0', () => {
    expect(splitIntoFrames(Uint8Array.of(7, 8, 9), 3)).toEqual([
      Uint8Array.of(1, 7, 8),
      Uint8Array.of(0, 9),
    ]);
  });

  it('adds no empty frame when the message fills its last frame', () => {
    expect(splitIntoFrames(new Uint8Array(38), 20).map((frame) => frame.length)).toEqual([20, 20]);
  });

  it('refuses a message over 64 KB', () => {
    expect(() => splitIntoFrames(new Uint8Array(65_537), 182)).toThrow('message length 65537');
  });
});

describe('createFrameAssembler', () => {
  it('restores any sequence of messages at any frame size', () => {
    const messages = fc.array(fc.uint8Array({ minLength: 1, maxLength: 1_200, size: 'max' }), {
      maxLength: 3,
    });
    fc.assert(
      fc.property(messages, fc.integer({ min: 20, max: 512 }), (sent, maxFrameBytes) => {
        const frames = sent.flatMap((message) => splitIntoFrames(message, maxFrameBytes));
        expect(frames.every((frame) => frame.length <= maxFrameBytes)).toBe(true);
        expect(assembleFrames(frames)).toEqual(sent);
      }),
      SEEDED,
    );
  });

  it('gives messages or a typed error for any frames', () => {
    const frame = fc.oneof(fc.uint8Array(), fc.uint8Array({ max: 1 }));
    fc.assert(
      fc.property(fc.array(frame), (frames) => {
        try {
          return assembleFrames(frames).every((message) => message.length > 0);
        } catch (error) {
          return error instanceof NearbyProtocolError;
        }
      }),
      SEEDED,
    );
  });

  it('accepts a message of exactly 64 KB', () => {
    expect(assembleFrames(splitIntoFrames(new Uint8Array(65_536), 512))[0]).toHaveLength(65_536);
  });

  it('buffers at most 64 KB of a message that never ends', () => {
    const assembler = createFrameAssembler();
    for (let count = 0; count < 65_536; count += 1) assembler.addFrame(Uint8Array.of(1, 0));
    expect(() => assembler.addFrame(Uint8Array.of(1, 0))).toThrow('message length 65537');
  });

  it('refuses a frame without content, which could be repeated without limit', () => {
    expect(() => assembleFrames([Uint8Array.of(1)])).toThrow('frame has prefix 1 and length 1');
  });
});
