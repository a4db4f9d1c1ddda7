import { useNavigation } from '@react-navigation/native';
import type { Reminder } from '@wellmet/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { getNotificationTarget } from '../../../../client/reminders/get-notification-target';
import type {
  NotificationAction,
  NotificationResponse,
} from '../../../../client/services/local-notifications';
import { useAccount } from '../../../providers/contexts';
import { useProGate } from '../billing/use-pro-gate';
import { DueReminderDialog } from './DueReminderDialog';
import { SnoozeSheet } from './SnoozeSheet';
import { useCompleteReminder } from './use-complete-reminder';

/** Opens what a tapped notification is about, also when the tap launched the app. */
export function NotificationListener() {
  const account = useAccount();
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const completeReminder = useCompleteReminder();
  const [prompt, setPrompt] = useState<{ reminder: Reminder; action: 'open' | 'snooze' }>();
  const closePrompt = () => setPrompt(undefined);

  function applyAction(reminder: Reminder, action: NotificationAction) {
    if (action !== 'done') return setPrompt({ reminder, action });
    closePrompt();
    void completeReminder(reminder);
  }

  const handleResponse = useEffectEvent(({ notification, action }: NotificationResponse) => {
    const target = getNotificationTarget(account, notification);
    if (!target) return;
    closePrompt();
    if (target.type === 'reminders') return navigation.navigate('Reminders');
    if (target.type === 'insights')
      return runWithPro('insights', () => navigation.navigate('Insights'));
    navigation.navigate('ConnectionDetail', { connectionId: target.connectionId });
    if (target.dueReminder) applyAction(target.dueReminder, action);
  });

  useEffect(
    () => account.services.localNotifications.onResponse((response) => handleResponse(response)),
    [account],
  );

  if (!prompt) return null;
  const { reminder, action } = prompt;
  if (action === 'snooze') return <SnoozeSheet reminderId={reminder.id} onClose={closePrompt} />;
  return (
    <DueReminderDialog
      reminder={reminder}
      onDone={() => applyAction(reminder, 'done')}
      onSnooze={() => applyAction(reminder, 'snooze')}
      onClose={closePrompt}
    />
  );
}
