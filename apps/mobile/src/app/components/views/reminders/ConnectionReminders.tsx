import { useNavigation } from '@react-navigation/native';
import { listOpenReminders, type Connection } from '@wellmet/core';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useRecords } from '../../../hooks/use-records';
import { Section } from '../../ui/layout/Section';
import { useProGate } from '../billing/use-pro-gate';
import { NotificationWarning } from './NotificationWarning';
import { ReminderRow } from './ReminderRow';
import { useReminderNowMs } from './use-open-reminders';

export function ConnectionReminders({ connection }: { connection: Connection }) {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const openReminders = listOpenReminders(useRecords('reminders'), [connection]);
  const nowMs = useReminderNowMs(openReminders);

  function openEditor() {
    runWithPro('reminders', () =>
      navigation.navigate('ReminderEditor', { connectionIds: [connection.id] }),
    );
  }

  if (connection.blocked) return null;
  return (
    <Section
      title="Reminders"
      action={{ label: 'Set reminder', icon: BellPlus, onPress: openEditor }}
    >
      {openReminders.length > 0 && <NotificationWarning topic="reminders" />}
      {openReminders.map((openReminder) => (
        <ReminderRow key={openReminder.reminder.id} {...openReminder} nowMs={nowMs} />
      ))}
    </Section>
  );
}
