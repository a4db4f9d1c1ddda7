// SCAFFOLD
import type { AccountContext } from '../account/account-context';

export interface ReportOutbox {
  stop(): void;
}

export function startReportOutbox(_account: AccountContext): ReportOutbox {
  return { stop() {} };
}
