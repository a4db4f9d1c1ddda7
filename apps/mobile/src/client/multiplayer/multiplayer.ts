// SCAFFOLD
import type { AccountContext } from '../account/account-context';
import type { Nearby } from '../nearby/nearby';

export interface Multiplayer {
  stop(): void;
}

export function startMultiplayer(_account: AccountContext, _nearby: Nearby): Multiplayer {
  return { stop() {} };
}
