import { SAMPLE_RATE_HZ } from './synthesis';

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const SAMPLE_BYTES = 2;
const MAX_SAMPLE_VALUE = 32_767;

/** 16-bit PCM, which both platforms loop without the gap that MP3 and AAC padding causes. */
export function encodeWavFile(channels: Float32Array[]): Buffer {
  const frameBytes = channels.length * SAMPLE_BYTES;
  const dataBytes = (channels[0]?.length ?? 0) * frameBytes;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);

  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  file.writeUInt16LE(PCM_FORMAT, 20);
  file.writeUInt16LE(channels.length, 22);
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * frameBytes, 28);
  file.writeUInt16LE(frameBytes, 32);
  file.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);

  channels.forEach((samples, channelIndex) =>
    samples.forEach((sample, frameIndex) => {
      const offset = HEADER_BYTES + frameIndex * frameBytes + channelIndex * SAMPLE_BYTES;
      file.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
    }),
  );
  return file;
}
