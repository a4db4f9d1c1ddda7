import { startProAccess, type ProAccess } from '../billing/pro-access';
import { startLiveRoom, type LiveRoom } from '../events/live-room';
import { startMultiplayer, type Multiplayer } from '../multiplayer/multiplayer';
import { startNearby, type Nearby } from '../nearby/nearby';
import { startReminderScheduler, type ReminderScheduler } from '../reminders/reminder-scheduler';
import { startReportOutbox, type ReportOutbox } from '../reports/report-outbox';
import { startSyncEngine, type SyncEngine } from '../sync/sync-engine';
import type { AccountContext } from './account-context';

/** A user's data and the background tasks that run while that user is signed in. */
export interface Account extends AccountContext {
  proAccess: ProAccess;
  nearby: Nearby;
  multiplayer: Multiplayer;
  reminderScheduler: ReminderScheduler;
  liveRoom: LiveRoom;
  reportOutbox: ReportOutbox;
  syncEngine: SyncEngine;
  /** Stops every task and rejects later writes. */
  close(): void;
}

export function startAccount(context: AccountContext): Account {
  const proAccess = startProAccess(context);
  const nearby = startNearby(context);
  const tasks = {
    proAccess,
    nearby,
    multiplayer: startMultiplayer(context, nearby),
    reminderScheduler: startReminderScheduler(context, proAccess),
    liveRoom: startLiveRoom(context, proAccess),
    reportOutbox: startReportOutbox(context),
    syncEngine: startSyncEngine(context),
  };
  return {
    ...context,
    ...tasks,
    close() {
      for (const task of Object.values(tasks).reverse()) task.stop();
      context.storage.close();
      context.photos.close();
    },
  };
}
