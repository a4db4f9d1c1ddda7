import { formatCount } from '@wellmet/core';
import type { SyncActivity } from '../../../../client/sync/sync-engine';
import type { SyncProgress } from '../../../../client/sync/sync-run';
import type { SyncState } from '../../../../client/sync/sync-state';
import { formatDayAndTime } from '../../../formatting/dates';

export interface SyncStatus {
  kind: 'off' | 'syncing' | 'waiting' | 'synced' | 'problem';
  title: string;
  /** The user's next step after a problem. */
  advice?: string;
  /** What is waiting, and the time of the last sync. */
  details: string[];
  /** From 0 to 1. */
  fraction?: number;
}

type Problem = Required<Pick<SyncStatus, 'title' | 'advice'>>;
type SyncStatusInput = SyncState & SyncActivity & { isOnline: boolean; nowMs: number };

const STEP_TITLES: Record<SyncProgress['step'], string> = {
  download: 'Fetched',
  upload: 'Sent',
  photos: 'Fetched',
};

function findProblem(input: SyncStatusInput): Problem | undefined {
  if (!input.isOnline) {
    return { title: 'You’re offline', advice: 'Sync continues when you’re back online.' };
  }
  if (input.hasOwnSession === false) {
    return { title: 'Sync is paused', advice: 'Sign in again to continue.' };
  }
  if (input.isSyncing || !input.errorCode) return undefined;
  return input.errorCode === 'storageFailed'
    ? { title: 'Your phone is full', advice: 'Free up some space, then try again.' }
    : { title: 'Couldn’t sync', advice: 'Nothing is lost. Wellmet will keep trying.' };
}

function describeProgress({ step, completedCount, totalCount }: SyncProgress) {
  const noun = step === 'photos' ? 'photo' : 'item';
  if (!totalCount)
    return { details: [`${STEP_TITLES[step]} ${formatCount(completedCount, noun)}`] };
  const count = `${completedCount.toLocaleString('en-US')} of ${formatCount(totalCount, noun)}`;
  return { details: [`${STEP_TITLES[step]} ${count}`], fraction: completedCount / totalCount };
}

export function describeSyncStatus(input: SyncStatusInput): SyncStatus {
  const { pendingCount, lastSyncedAt, progress } = input;
  if (!input.isEnabled) return { kind: 'off', title: 'Off', details: [] };

  const details: string[] = [];
  if (pendingCount > 0) details.push(`${formatCount(pendingCount, 'change')} waiting`);
  if (lastSyncedAt) details.push(`Last sync: ${formatDayAndTime(lastSyncedAt, input.nowMs)}`);

  const problem = findProblem(input);
  if (problem) return { kind: 'problem', ...problem, details };
  if (input.isSyncing) {
    return {
      kind: 'syncing',
      title: 'Syncing…',
      details,
      ...(progress && describeProgress(progress)),
    };
  }
  return pendingCount === 0 && lastSyncedAt && input.hasOwnSession
    ? { kind: 'synced', title: 'Up to date', details }
    : { kind: 'waiting', title: 'About to sync', details };
}
