import { useNavigation } from '@react-navigation/native';
import type { EventRecord } from '@wellmet/core';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { ScrollView, StyleSheet, View } from 'react-native';
import { joinEventRoom } from '../../../../client/events/room-membership';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { useProGate } from '../billing/use-pro-gate';
import { VisibilityNotice } from './VisibilityNotice';

/** The room tab before the user has chosen to join. */
export function RoomJoinPrompt({ event }: { event: EventRecord }) {
  const navigation = useNavigation();
  const account = useAccount();
  const runWithPro = useProGate();
  const join = useAsyncAction(() => joinEventRoom(account, event.id));

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText role="heading" variant="heading" isCentered style={styles.heading}>
        See who else is here
      </AppText>
      <VisibilityNotice roomId={event.roomId} />
      <View style={styles.actions}>
        <Button
          icon={RadioTower}
          label={event.roomId ? 'Join room' : 'Open a live room'}
          isLoading={join.isRunning}
          onPress={() => runWithPro('events', join.run)}
        />
        {!event.roomId && (
          <Button
            variant="plain"
            label="Join with a room code"
            onPress={() => runWithPro('events', () => navigation.navigate('RoomCodeEntry'))}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.xs },
  heading: { marginTop: 'auto' },
  actions: { marginTop: 'auto', gap: spacing.xs },
});
