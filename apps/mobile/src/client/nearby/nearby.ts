// SCAFFOLD
import type { AccountContext } from '../account/account-context';

export interface Nearby {
  stop(): void;
}

export function startNearby(_account: AccountContext): Nearby {
  return { stop() {} };
}
