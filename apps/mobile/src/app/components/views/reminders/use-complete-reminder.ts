import type { Reminder } from '@wellmet/core';
import {
  completeReminder,
  undoCompletion,
  type Completion,
} from '../../../../client/reminders/complete-reminder';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { formatReminderTime } from './format-reminder-time';

/** Returns the Done action, which confirms with a toast that offers Undo. */
export function useCompleteReminder(): (reminder: Reminder) => Promise<void> {
  const account = useAccount();
  const showToast = useToast();
  const undoAction = useAsyncAction((completion: Completion) =>
    undoCompletion(account, completion),
  );

  return useAsyncAction(async (reminder: Reminder) => {
    const completion = await completeReminder(account, reminder);
    const updated = account.records.reminders.get(reminder.id);
    const nowMs = account.services.clock.getNowMs();
    showToast({
      message:
        updated?.state === 'scheduled'
          ? `Done. The next one is ${formatReminderTime(Date.parse(updated.dueAt), nowMs)}.`
          : 'Reminder done',
      action: { label: 'Undo', onPress: () => undoAction.run(completion) },
    });
  }).run;
}
