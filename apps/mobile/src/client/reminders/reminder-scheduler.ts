// SCAFFOLD
import type { AccountContext } from '../account/account-context';
import type { ProAccess } from '../billing/pro-access';

export interface ReminderScheduler {
  stop(): void;
}

export function startReminderScheduler(
  _account: AccountContext,
  _proAccess: ProAccess,
): ReminderScheduler {
  return { stop() {} };
}
