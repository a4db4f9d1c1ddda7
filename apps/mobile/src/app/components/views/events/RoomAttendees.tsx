import { useNavigation } from '@react-navigation/native';
import {
  listRoomAttendees,
  searchRoomAttendees,
  type PresenceEntry,
  type RoomAttendee,
  type RoomDetails,
} from '@wellmet/core';
import LogOut from 'lucide-react-native/icons/log-out';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useRecords } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { Chip, ChipGroup } from '../../ui/controls/Chip';
import { EmptyState } from '../../ui/elements/EmptyState';
import { SearchField } from '../../ui/inputs/SearchField';
import { RowList } from '../../ui/layout/RowList';
import { SafetySheet } from '../blocking/SafetySheet';
import { AttendeeRow } from './AttendeeRow';
import { formatPeopleCount } from './describe-event';
import { useLeaveRoom } from './use-leave-room';

interface RoomAttendeesProps {
  room: RoomDetails;
  entries: readonly PresenceEntry[];
  query: string;
  onQueryChange(query: string): void;
}

function useAttendees(entries: readonly PresenceEntry[]): RoomAttendee[] {
  const { userId } = useAccount();
  const blocks = useRecords('blocks');
  const connections = useRecords('connections');
  const connectionsByUserId = useMemo(
    () => new Map(connections.map((connection) => [connection.peerUserId, connection])),
    [connections],
  );
  return useMemo(
    () => listRoomAttendees(entries, { userId, blocks, connectionsByUserId }),
    [entries, userId, blocks, connectionsByUserId],
  );
}

export function RoomAttendees({ room, entries, query, onQueryChange }: RoomAttendeesProps) {
  const navigation = useNavigation();
  const attendees = useAttendees(entries);
  const leaveRoom = useLeaveRoom();
  const [selectedAttendee, setSelectedAttendee] = useState<RoomAttendee>();
  const showRoomCode = () => navigation.navigate('RoomCode', { room });

  function selectAttendee(attendee: RoomAttendee) {
    Keyboard.dismiss();
    setSelectedAttendee(attendee);
  }

  return (
    <>
      {attendees.length === 0 && query === '' ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon={RadioTower}
            title="No one else is here yet"
            message="People appear as they join with the room’s code."
          />
          <Button icon={QrCodeIcon} label="Show room code" onPress={showRoomCode} />
          <Button variant="plain" label="Leave room" onPress={leaveRoom} />
        </ScrollView>
      ) : (
        <RowList
          data={searchRoomAttendees(attendees, query)}
          keyExtractor={(attendee) => attendee.userId}
          renderItem={({ item }) => (
            <AttendeeRow attendee={item} onPress={() => selectAttendee(item)} />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <SearchField
                label="Search room"
                placeholder={`Search ${formatPeopleCount(attendees.length)} here`}
                query={query}
                onQueryChange={onQueryChange}
              />
              {query === '' && (
                <ChipGroup>
                  <Chip icon={QrCodeIcon} label="Room code" onPress={showRoomCode} />
                  <Chip icon={LogOut} label="Leave room" onPress={leaveRoom} />
                </ChipGroup>
              )}
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No one found"
              message="Try another part of their name."
            />
          }
        />
      )}
      {selectedAttendee && (
        <SafetySheet
          peerUserId={selectedAttendee.userId}
          displayName={selectedAttendee.displayName}
          onClose={() => setSelectedAttendee(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  emptyContent: { flexGrow: 1, gap: spacing.xs, paddingBottom: spacing.xs },
});
