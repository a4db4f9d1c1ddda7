import { useNavigation } from '@react-navigation/native';
import { DAY_MS, formatCount, type Connection } from '@wellmet/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Coffee from 'lucide-react-native/icons/coffee';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { IconButton } from '../../ui/buttons/IconButton';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { Badge } from '../../ui/elements/Badge';
import { useProGate } from '../billing/use-pro-gate';
import { ActionRow } from '../reminders/ActionRow';
import { useToggleMute } from './use-toggle-mute';

interface FollowUpRowProps {
  connection: Connection;
  hasReminder: boolean;
  nowMs: number;
  onLogMeetup(connectionId: string): void;
}

export const FollowUpRow = memo(function FollowUpRow({
  connection,
  hasReminder,
  nowMs,
  onLogMeetup,
}: FollowUpRowProps) {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const toggleMute = useToggleMute(connection);
  const { id, cardSnapshot, isFollowUpMuted, lastInteractionAt } = connection;
  const elapsedDays = Math.floor((nowMs - Date.parse(lastInteractionAt)) / DAY_MS);
  const openReminderEditor = () => navigation.navigate('ReminderEditor', { connectionIds: [id] });
  const actions = [
    { label: 'Log meetup', icon: Coffee, onPress: () => onLogMeetup(id) },
    { label: 'Remind', icon: BellPlus, onPress: () => runWithPro('reminders', openReminderEditor) },
  ];

  return (
    <ActionRow
      leading={<Avatar person={cardSnapshot} />}
      trailing={
        <IconButton
          icon={BellOff}
          label={`${isFollowUpMuted ? 'Unmute' : 'Mute'} ${cardSnapshot.displayName}`}
          isActive={isFollowUpMuted}
          onPress={toggleMute}
        />
      }
      details={
        hasReminder && (
          <View style={styles.badges}>
            <Badge icon={Bell} label="Reminder set" />
          </View>
        )
      }
      actions={isFollowUpMuted ? [] : actions}
      onPress={() => navigation.navigate('ConnectionDetail', { connectionId: id })}
    >
      <AppText variant="bodyStrong" numberOfLines={2}>
        {cardSnapshot.displayName}
      </AppText>
      <AppText variant="small" tone="muted">
        Quiet for {formatCount(elapsedDays, 'day')}
      </AppText>
    </ActionRow>
  );
});

const styles = StyleSheet.create({ badges: { flexDirection: 'row', marginTop: spacing.xs } });
