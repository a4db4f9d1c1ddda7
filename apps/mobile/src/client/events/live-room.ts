// SCAFFOLD
import type { AccountContext } from '../account/account-context';
import type { ProAccess } from '../billing/pro-access';

export interface LiveRoom {
  stop(): void;
}

export function startLiveRoom(_account: AccountContext, _proAccess: ProAccess): LiveRoom {
  return { stop() {} };
}
