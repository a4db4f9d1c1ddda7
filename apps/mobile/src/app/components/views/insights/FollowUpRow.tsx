import { DAY_MS, formatCount, type Connection } from '@wellmet/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Coffee from 'lucide-react-native/icons/coffee';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { IconButton } from '../../ui/buttons/IconButton';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { Badge } from '../../ui/elements/Badge';
import { ActionRow } from '../reminders/ActionRow';

interface FollowUpRowProps {
  connection: Connection;
  hasReminder: boolean;
  nowMs: number;
  onOpen(): void;
  onLogMeetup(): void;
  onRemind(): void;
  onToggleMute(): void;
}

export function FollowUpRow({
  connection,
  hasReminder,
  nowMs,
  onOpen,
  onLogMeetup,
  onRemind,
  onToggleMute,
}: FollowUpRowProps) {
  const { cardSnapshot, isFollowUpMuted, lastInteractionAt } = connection;
  const elapsedDays = Math.floor((nowMs - Date.parse(lastInteractionAt)) / DAY_MS);
  const actions = [
    { label: 'Log meetup', icon: Coffee, onPress: onLogMeetup },
    { label: 'Remind', icon: BellPlus, onPress: onRemind },
  ];

  return (
    <ActionRow
      leading={<Avatar person={cardSnapshot} />}
      trailing={
        <IconButton
          icon={BellOff}
          label={`${isFollowUpMuted ? 'Unmute' : 'Mute'} ${cardSnapshot.displayName}`}
          isActive={isFollowUpMuted}
          onPress={onToggleMute}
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
      onPress={onOpen}
    >
      <AppText variant="bodyStrong" numberOfLines={2}>
        {cardSnapshot.displayName}
      </AppText>
      <AppText variant="small" tone="muted">
        Quiet for {formatCount(elapsedDays, 'day')}
      </AppText>
    </ActionRow>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', marginTop: spacing.xs } });
