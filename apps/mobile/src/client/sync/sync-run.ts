import type { AccountContext } from '../account/account-context';
import type { CloudCard, CloudRecords, SyncTarget } from '../services/cloud-records';

export interface SyncProgress {
  step: 'download' | 'upload' | 'photos';
  completedCount: number;
  /** Unknown for `download`. */
  totalCount?: number;
}

/** What earlier runs since launch have checked, so that later runs make fewer requests. */
interface SyncCache {
  hasRetriedUnreadableRecords: boolean;
  /** By record key, the `serverRevision` at which the record's photo was last checked. */
  checkedPhotoRevisions: Map<string, number>;
  publishedCard?: CloudCard;
}

export function createSyncCache(): SyncCache {
  return { hasRetriedUnreadableRecords: false, checkedPhotoRevisions: new Map() };
}

/** The first parameter of every step of one sync. */
export interface SyncRun {
  account: AccountContext;
  target: SyncTarget;
  cache: SyncCache;
  /** Call it for each request: it throws `syncStopped` once sync is off or the account is closed. */
  getCloud(): CloudRecords;
  reportProgress(progress: SyncProgress): void;
}
