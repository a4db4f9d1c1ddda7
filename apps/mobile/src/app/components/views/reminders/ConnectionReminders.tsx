import { useNavigation } from '@react-navigation/native';
import type { Connection } from '@wellmet/core';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { Section } from '../../ui/layout/Section';
import { useProGate } from '../billing/use-pro-gate';
import { NotificationWarning } from './NotificationWarning';
import { ReminderRow } from './ReminderRow';
import { useOpenReminders, useReminderNowMs } from './use-open-reminders';

export function ConnectionReminders({ connection }: { connection: Connection }) {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const nowMs = useReminderNowMs();
  const openReminders = useOpenReminders().filter(
    ({ reminder }) => reminder.connectionId === connection.id,
  );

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
        <ReminderRow key={openReminder.reminder.id} openReminder={openReminder} nowMs={nowMs} />
      ))}
    </Section>
  );
}
