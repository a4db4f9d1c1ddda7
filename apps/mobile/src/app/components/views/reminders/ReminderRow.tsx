import { isReminderDue, type OpenReminder } from '@wellmet/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime } from '../../../formatting/dates';
import { spacing } from '../../../theme';
import { IconButton } from '../../ui/buttons/IconButton';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { Badge } from '../../ui/elements/Badge';
import { IconBadge } from '../../ui/elements/IconBadge';
import { ActionRow } from './ActionRow';
import { ReminderMenu } from './ReminderMenu';
import { SnoozeSheet } from './SnoozeSheet';
import { useCompleteReminder } from './use-complete-reminder';

interface ReminderRowProps extends OpenReminder {
  nowMs: number;
  /** Omit on the person's own screen: the row then leads with the time, not the name. */
  onOpenConnection?(connectionId: string): void;
}

export const ReminderRow = memo(function ReminderRow({
  nowMs,
  onOpenConnection,
  ...openReminder
}: ReminderRowProps) {
  const { reminder, connection, alertMs } = openReminder;
  const completeReminder = useCompleteReminder();
  const [openSheet, setOpenSheet] = useState<'menu' | 'snooze'>();
  const openMenu = () => setOpenSheet('menu');
  const closeSheet = () => setOpenSheet(undefined);

  const hasName = onOpenConnection !== undefined;
  const isDue = isReminderDue(reminder, nowMs);
  const isSnoozed = reminder.state === 'snoozed' && !isDue;
  const tone = isDue ? 'warning' : 'default';
  const dueActions = [
    { label: 'Done', icon: Check, onPress: () => completeReminder(reminder) },
    { label: 'Snooze', icon: AlarmClock, onPress: () => setOpenSheet('snooze') },
  ];
  const details = (
    <>
      {reminder.note ? (
        <AppText variant="small" tone="muted" numberOfLines={hasName ? 2 : undefined}>
          {reminder.note}
        </AppText>
      ) : null}
      {(isSnoozed || reminder.repeat !== 'none') && (
        <View style={styles.badges}>
          {isSnoozed && <Badge icon={AlarmClock} label="Snoozed" />}
          {reminder.repeat === 'weekly' && <Badge icon={Repeat} label="Weekly" />}
          {reminder.repeat === 'monthly' && <Badge icon={Repeat} label="Monthly" />}
        </View>
      )}
    </>
  );

  return (
    <>
      <ActionRow
        leading={
          hasName ? (
            <Avatar person={connection.cardSnapshot} />
          ) : (
            <IconBadge icon={isDue ? BellRing : Bell} tone={tone} />
          )
        }
        trailing={<IconButton icon={Ellipsis} label="Reminder options" onPress={openMenu} />}
        details={details}
        actions={isDue ? dueActions : []}
        onPress={hasName ? () => onOpenConnection(connection.id) : openMenu}
      >
        {hasName && (
          <AppText variant="bodyStrong" numberOfLines={2}>
            {connection.cardSnapshot.displayName}
          </AppText>
        )}
        <AppText variant={hasName ? 'small' : 'smallStrong'} tone={tone}>
          {formatDayAndTime(alertMs, nowMs)}
        </AppText>
      </ActionRow>
      {openSheet === 'menu' && <ReminderMenu openReminder={openReminder} onClose={closeSheet} />}
      {openSheet === 'snooze' && <SnoozeSheet reminderId={reminder.id} onClose={closeSheet} />}
    </>
  );
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
