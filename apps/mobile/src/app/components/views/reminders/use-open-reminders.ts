import { listOpenReminders, type OpenReminder } from '@wellmet/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useNowMs } from '../../../hooks/use-now-ms';
import { useRecords } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { useVisibleConnections } from '../connections/use-visible-connections';

/** Earliest first. */
export function useOpenReminders(): OpenReminder[] {
  const reminders = useRecords('reminders');
  const connections = useVisibleConnections();
  return useMemo(() => listOpenReminders(reminders, connections), [reminders, connections]);
}

/** The current time, which also advances at the moment that one of `openReminders` falls due. */
export function useReminderNowMs(openReminders: readonly OpenReminder[]): number {
  const lastAlertMs = useStore(
    useAccount().reminderScheduler.store,
    ({ reconciledAtMs }) =>
      openReminders.findLast(({ alertMs }) => alertMs <= reconciledAtMs)?.alertMs,
  );
  return Math.max(useNowMs(), lastAlertMs ?? 0);
}
