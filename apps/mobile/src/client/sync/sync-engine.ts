// SCAFFOLD
import type { AccountContext } from '../account/account-context';

export interface SyncEngine {
  stop(): void;
}

export function startSyncEngine(_account: AccountContext): SyncEngine {
  return { stop() {} };
}
