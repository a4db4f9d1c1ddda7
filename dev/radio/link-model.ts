import type { SeededRandom } from '../fakes/seeded-random';

// A model, not measurements on phones. docs/exchange-protocol.md gives the basis of each figure.
export const CONNECT_MS = 900;
export const CONNECT_TIMEOUT_MS = 8_000;
export const MTU_EXCHANGE_MS = 60;
export const SERVICE_DISCOVERY_MS = 600;
export const SUBSCRIBE_MS = 60;
export const ADVERTISING_INTERVAL_MS = 200;
export const DEFAULT_MTU = 185;
export const MAX_OPEN_LINKS = 7;
/** `sendFrame` resolves once its frame is among this many at the head of the transmit queue. */
export const TRANSMIT_BUFFER_FRAMES = 4;

const PACKET_MS = 7.5;
const PACKET_BYTES = 251;
const ATT_AND_L2CAP_HEADER_BYTES = 7;
const RSSI_AT_ONE_METER = -59;
const RSSI_STANDARD_DEVIATION = 6;

export function getAirtimeMs(frameBytes: number): number {
  return Math.ceil((frameBytes + ATT_AND_L2CAP_HEADER_BYTES) / PACKET_BYTES) * PACKET_MS;
}

/** 58% under 1 s, 89% under 2 s, 96% under 3 s and the rest under 8 s; uniform within each range. */
export function sampleConnectMs(random: SeededRandom): number {
  const sampleRange = (minMs: number, maxMs: number) => minMs + random.getIndex(maxMs - minMs);
  const quantile = random.getFraction();
  if (quantile < 0.58) return sampleRange(ADVERTISING_INTERVAL_MS, 1_000);
  if (quantile < 0.89) return sampleRange(1_000, 2_000);
  if (quantile < 0.96) return sampleRange(2_000, 3_000);
  return sampleRange(3_000, CONNECT_TIMEOUT_MS);
}

/** Free-space path loss plus Gaussian noise (Box-Muller transform), in dBm. */
export function sampleRssi(random: SeededRandom, distanceMeters: number): number {
  const noise =
    Math.sqrt(-2 * Math.log(1 - random.getFraction())) *
    Math.cos(2 * Math.PI * random.getFraction());
  const pathLoss = 20 * Math.log10(distanceMeters);
  return Math.round(RSSI_AT_ONE_METER - pathLoss + RSSI_STANDARD_DEVIATION * noise);
}
