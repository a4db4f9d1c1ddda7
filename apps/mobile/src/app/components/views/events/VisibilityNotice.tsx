import { StyleSheet, View } from 'react-native';
import { ROOM_MEMBERSHIP } from '../../../../client/events/room-membership';
import { useLocalValue, useOwnProfile } from '../../../hooks/use-records';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { GlassCard } from '../../ui/elements/GlassCard';

/** What joining a room discloses. `roomId` is undefined for a room that does not exist yet. */
export function VisibilityNotice({ roomId }: { roomId: string | undefined }) {
  const profile = useOwnProfile();
  const { joinedRoomId } = useLocalValue(ROOM_MEMBERSHIP);

  return (
    <GlassCard style={styles.card}>
      <View style={styles.row}>
        <Avatar person={profile} />
        <AppText variant="smallStrong" style={styles.title}>
          Your name and photo become visible
        </AppText>
      </View>
      <AppText variant="small" tone="muted">
        People with the room’s code see them until you leave. Your card and who you meet stay
        private.
      </AppText>
      {joinedRoomId !== undefined && joinedRoomId !== roomId && (
        <AppText variant="small" tone="warning">
          You’ll leave the room you’re in now.
        </AppText>
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
