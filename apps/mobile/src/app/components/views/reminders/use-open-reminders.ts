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

/** The current time, which also advances at the moment that a reminder falls due. */
export function useReminderNowMs(): number {
  const reconciledAtMs = useStore(
    useAccount().reminderScheduler.store,
    (state) => state.reconciledAtMs,
  );
  return Math.max(useNowMs(), reconciledAtMs);
}
