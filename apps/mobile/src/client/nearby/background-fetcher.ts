import { getErrorCode, MINUTE_MS } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { needsCardRefresh, requestCardRefresh } from '../exchange/card-refresh';
import type { Advertiser, AdvertiserTable } from './advertiser-table';
import { connectSession } from './connect-session';
import { isLinkError, type MessageSession } from './message-session';
import type { OpenSessions } from './open-sessions';
import { requestPreview } from './previews';

const DELAY_PER_NEARER_PEER_MS = 750;
/** The noise of a new advertiser's first signal samples. */
const SIGNAL_MARGIN_DB = 6;
const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = MINUTE_MS;
/** These limit how long a slow peer delays all others. Both allow for the minimum MTU. */
const PREVIEW_TIMEOUT_MS = 5_000;
const REFRESH_TIMEOUT_MS = 20_000;

interface FetchJob {
  advertiser: Advertiser;
  /** Counted from the moment the link is open. */
  timeoutMs: number;
  run(session: MessageSession): Promise<void>;
}

/** Fetches previews, then newer cards: one link at a time, strongest signal first. */
interface BackgroundFetcher {
  /** Runs the fetches that are due. Does nothing while one is running. */
  fetchDue(): void;
  cancel(): void;
}

export function createBackgroundFetcher(
  account: AccountContext,
  advertisers: AdvertiserTable,
  sessions: OpenSessions,
  onPreview: () => void,
): BackgroundFetcher {
  const { clock } = account.services;
  let runningFetch: AbortController | undefined;

  const isBackoffOver = (advertiser: Advertiser) => clock.getNowMs() >= advertiser.nextAttemptAtMs;

  function findPreviewJob(candidates: Advertiser[]): FetchJob | undefined {
    const advertiser = candidates.find(
      (candidate) =>
        !candidate.isPreviewComplete &&
        isBackoffOver(candidate) &&
        clock.getNowMs() >= getFirstAttemptAtMs(candidate, candidates),
    );
    if (!advertiser) return undefined;
    return {
      advertiser,
      timeoutMs: PREVIEW_TIMEOUT_MS,
      async run(session) {
        await requestPreview(session, account.userId, (peer) => {
          advertiser.peer = peer;
          onPreview();
        });
        advertiser.isPreviewComplete = true;
        advertiser.attemptCount = 0;
      },
    };
  }

  function findRefreshJob(candidates: Advertiser[]): FetchJob | undefined {
    for (const advertiser of candidates.filter(isBackoffOver)) {
      const { peer } = advertiser;
      if (!peer || !needsCardRefresh(account, peer)) continue;
      // An exchange with this peer may be delivering the same photo.
      if (sessions.hasAny(({ peerUserId }) => peerUserId === peer.userId)) continue;
      return {
        advertiser,
        timeoutMs: REFRESH_TIMEOUT_MS,
        run: (session) => requestCardRefresh(account, session),
      };
    }
    return undefined;
  }

  async function runJob(job: FetchJob, { signal }: AbortController) {
    const session = await connectSession(account.services, job.advertiser.deviceId, signal);
    const cancelTimeout = clock.scheduleTimeout(session.close, job.timeoutMs);
    try {
      await job.run(session);
    } finally {
      cancelTimeout();
      session.close();
    }
  }

  /** Backs off after a success too: a peer can advertise a version that it never delivers. */
  async function runJobWithBackoff(job: FetchJob, controller: AbortController) {
    const { advertiser } = job;
    let isRefused = false;
    try {
      await runJob(job, controller);
    } catch (error) {
      isRefused = !isLinkError(error);
      advertiser.hasUnsupportedVersion = getErrorCode(error) === 'unsupportedVersion';
    }
    if (controller.signal.aborted) return;

    const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** advertiser.attemptCount, MAX_BACKOFF_MS);
    advertiser.nextAttemptAtMs = clock.getNowMs() + (isRefused ? MAX_BACKOFF_MS : backoffMs);
    advertiser.attemptCount += 1;
    runningFetch = undefined;
    fetchDue();
  }

  function fetchDue() {
    if (runningFetch) return;
    const candidates = advertisers.getConnectable();
    const job = findPreviewJob(candidates) ?? findRefreshJob(candidates);
    if (!job) return;
    runningFetch = new AbortController();
    void runJobWithBackoff(job, runningFetch);
  }

  return {
    fetchDue,
    cancel() {
      runningFetch?.abort();
      runningFetch = undefined;
    },
  };
}

/**
 * Phones far from a new advertiser wait longer than those next to it. Otherwise a whole hall would
 * connect to it at once, and use up its 7 links just when its user wants to exchange.
 */
function getFirstAttemptAtMs(advertiser: Advertiser, candidates: Advertiser[]): number {
  const minRssi = advertiser.signal.rssi - SIGNAL_MARGIN_DB;
  const nearerPeers = candidates.filter(
    ({ isPreviewComplete, signal }) => isPreviewComplete && signal.rssi >= minRssi,
  );
  return advertiser.firstSeenAtMs + nearerPeers.length * DELAY_PER_NEARER_PEER_MS;
}
