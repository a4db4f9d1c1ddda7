import { smoothSignal, type PreviewResponse, type SmoothedSignal } from '@wellmet/core';
import type { Advertisement } from '../services/bluetooth-central';
import type { Clock } from '../services/clock';
import { DISCOVERABLE_DURATION_MS } from './discoverable-mode';

/** A bubble is removed this long after the last advertisement. */
const VISIBLE_MAX_AGE_MS = 15_000;
/** A connect to a phone that has left occupies the radio until its 8 s timeout. */
const CONNECTABLE_MAX_AGE_MS = 3_000;
const MAX_ADVERTISER_COUNT = 500;

/** What a discoverable phone shows to everyone nearby. */
export interface NearbyPeer extends Omit<PreviewResponse, 'type'> {
  /** The id that this person's connection has, or would have. */
  connectionId: string;
  thumbnailDataUri?: string;
}

/** What this phone knows about one `advertisementId`. */
export interface Advertiser {
  deviceId: string;
  signal: SmoothedSignal;
  firstSeenAtMs: number;
  lastSeenAtMs: number;
  /** Undefined until the preview is fetched. */
  peer?: NearbyPeer;
  isPreviewComplete: boolean;
  hasUnsupportedVersion: boolean;
  attemptCount: number;
  nextAttemptAtMs: number;
}

/** Outlives a scan, so bubbles return at once when the user takes the phone out again. */
export interface AdvertiserTable {
  recordAdvertisement(advertisement: Advertisement): void;
  /** Strongest signal first. */
  getVisible(): Advertiser[];
  /** Strongest signal first. */
  getConnectable(): Advertiser[];
}

export function createAdvertiserTable(clock: Clock): AdvertiserTable {
  const advertisersById = new Map<string, Advertiser>();
  const getAgeMs = (advertiser: Advertiser) => clock.getNowMs() - advertiser.lastSeenAtMs;

  function getRecent(maxAgeMs: number) {
    return [...advertisersById.values()]
      .filter((advertiser) => getAgeMs(advertiser) < maxAgeMs)
      .sort((first, second) => second.signal.rssi - first.signal.rssi);
  }

  function deleteOlderThan(maxAgeMs: number) {
    advertisersById.forEach((advertiser, advertisementId) => {
      if (getAgeMs(advertiser) >= maxAgeMs) advertisersById.delete(advertisementId);
    });
  }

  function addAdvertiser({ advertisementId, deviceId, rssi }: Advertisement) {
    const isFull = () => advertisersById.size >= MAX_ADVERTISER_COUNT;
    deleteOlderThan(isFull() ? VISIBLE_MAX_AGE_MS : DISCOVERABLE_DURATION_MS);
    if (isFull()) return;
    advertisersById.set(advertisementId, {
      deviceId,
      signal: smoothSignal(undefined, rssi),
      firstSeenAtMs: clock.getNowMs(),
      lastSeenAtMs: clock.getNowMs(),
      isPreviewComplete: false,
      hasUnsupportedVersion: false,
      attemptCount: 0,
      nextAttemptAtMs: 0,
    });
  }

  return {
    getVisible: () => getRecent(VISIBLE_MAX_AGE_MS),
    getConnectable: () => getRecent(CONNECTABLE_MAX_AGE_MS),
    recordAdvertisement(advertisement) {
      const advertiser = advertisersById.get(advertisement.advertisementId);
      if (!advertiser) return addAdvertiser(advertisement);
      const recentSignal =
        getAgeMs(advertiser) < VISIBLE_MAX_AGE_MS ? advertiser.signal : undefined;
      advertiser.signal = smoothSignal(recentSignal, advertisement.rssi);
      advertiser.deviceId = advertisement.deviceId;
      advertiser.lastSeenAtMs = clock.getNowMs();
    },
  };
}
