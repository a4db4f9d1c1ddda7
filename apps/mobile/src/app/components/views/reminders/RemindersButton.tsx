import { useNavigation } from '@react-navigation/native';
import { isReminderDue } from '@wellmet/core';
import Bell from 'lucide-react-native/icons/bell';
import { useStore } from 'zustand';
import { useAccount } from '../../../providers/contexts';
import { IconButton } from '../../ui/buttons/IconButton';
import { useOpenReminders } from './use-open-reminders';

/** Not gated: a user whose Pro has lapsed still has reminders to finish. */
export function RemindersButton() {
  const navigation = useNavigation();
  const { reconciledAtMs } = useStore(useAccount().reminderScheduler.store);
  const dueCount = useOpenReminders().filter(({ reminder }) =>
    isReminderDue(reminder, reconciledAtMs),
  ).length;

  return (
    <IconButton
      icon={Bell}
      label={dueCount > 0 ? `Reminders, ${dueCount} due` : 'Reminders'}
      hasIndicator={dueCount > 0}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
