import { useNavigation } from '@react-navigation/native';
import { isReminderDue } from '@wellmet/core';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '../../ui/buttons/IconButton';
import { useOpenReminders, useReminderNowMs } from './use-open-reminders';

/** Not gated: a user whose Pro has lapsed still has reminders to finish. */
export function RemindersButton() {
  const navigation = useNavigation();
  const openReminders = useOpenReminders();
  const nowMs = useReminderNowMs(openReminders);
  const dueCount = openReminders.filter(({ reminder }) => isReminderDue(reminder, nowMs)).length;

  return (
    <IconButton
      icon={Bell}
      label={dueCount > 0 ? `Reminders, ${dueCount} due` : 'Reminders'}
      hasIndicator={dueCount > 0}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
