import { assignPeerGridCells } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AccountContext } from '../account/account-context';
import { isUserBlocked } from '../blocking/is-user-blocked';
import type { Unsubscribe } from '../services/subscription';
import { createAdvertiserTable, type Advertiser, type NearbyPeer } from './advertiser-table';
import { createBackgroundFetcher } from './background-fetcher';
import { isOutgoing, type OpenSessions } from './open-sessions';
import type { RadioStatus } from './radio-status';
import { createSharedScan, type SharedScan } from './shared-scan';

/** A new scan samples signals for this long before it ranks them. */
const SAMPLING_DURATION_MS = 1_000;
const UPDATE_INTERVAL_MS = 500;

interface DiscoveryState {
  /** One entry per unblocked user, in grid order: nearest first at the time they appeared. */
  peers: readonly NearbyPeer[];
  /** `peers` with null where a bubble has left, so that the others keep their positions. */
  grid: readonly (NearbyPeer | null)[];
  /** A phone nearby uses another version of the protocol. */
  isUpdateNeeded: boolean;
}

export interface Discovery {
  store: StoreApi<DiscoveryState>;
  scan: SharedScan;
  /** Closes the grid's gaps and orders it by current signal strength. */
  sortPeers(): void;
  /** Undefined unless the user's phone is advertising now. */
  findDeviceId(peerUserId: string): string | undefined;
  stop(): void;
}

export function startDiscovery(
  account: AccountContext,
  radio: RadioStatus,
  sessions: OpenSessions,
): Discovery {
  const { clock } = account.services;
  const store = createStore<DiscoveryState>(() => ({ peers: [], grid: [], isUpdateNeeded: false }));
  const advertisers = createAdvertiserTable(clock);
  const scan = createSharedScan(account.services, radio, advertisers.recordAdvertisement);
  const fetcher = createBackgroundFetcher(account, advertisers, sessions, publishPeers);
  let cancelUpdate: Unsubscribe | undefined;

  /** Keeps the order of `candidates`. Of a user's several advertisement ids, keeps the latest. */
  function indexByUserId(candidates: Advertiser[]): Map<string, Advertiser> {
    const advertisersByUserId = new Map<string, Advertiser>();
    for (const advertiser of candidates) {
      const userId = advertiser.peer?.userId;
      if (!userId || userId === account.userId || isUserBlocked(account, userId)) continue;
      const otherSeenAtMs = advertisersByUserId.get(userId)?.lastSeenAtMs ?? -Infinity;
      if (advertiser.lastSeenAtMs > otherSeenAtMs) advertisersByUserId.set(userId, advertiser);
    }
    return advertisersByUserId;
  }

  function publishPeers(previousGrid = store.getState().grid) {
    const visible = scan.store.getState().isActive ? advertisers.getVisible() : [];
    const advertisersByUserId = indexByUserId(visible);
    const grid = assignPeerGridCells(
      previousGrid.map((peer) => peer?.userId ?? null),
      [...advertisersByUserId.keys()],
    ).map((userId) => (userId && advertisersByUserId.get(userId)?.peer) || null);
    const isUpdateNeeded = visible.some((advertiser) => advertiser.hasUnsupportedVersion);

    const state = store.getState();
    if (shallow(grid, state.grid) && isUpdateNeeded === state.isUpdateNeeded) return;
    store.setState({ grid, peers: grid.filter((peer) => peer !== null), isUpdateNeeded });
  }

  function updatePeers() {
    cancelUpdate = clock.scheduleTimeout(updatePeers, UPDATE_INTERVAL_MS);
    publishPeers();
    if (!sessions.hasAny(isOutgoing)) fetcher.fetchDue();
  }

  const subscriptions = [
    account.records.blocks.store.subscribe(() => publishPeers()),
    // A session that the user waits for preempts background fetches.
    sessions.store.subscribe(() => {
      if (sessions.hasAny(isOutgoing)) fetcher.cancel();
    }),
    scan.store.subscribe(({ isActive }, previous) => {
      if (isActive === previous.isActive) return;
      if (isActive) {
        cancelUpdate = clock.scheduleTimeout(updatePeers, SAMPLING_DURATION_MS);
        return;
      }
      cancelUpdate?.();
      fetcher.cancel();
      publishPeers();
    }),
  ];

  return {
    store,
    scan,
    sortPeers: () => publishPeers([]),
    findDeviceId: (peerUserId) =>
      indexByUserId(advertisers.getConnectable()).get(peerUserId)?.deviceId,
    stop() {
      scan.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
