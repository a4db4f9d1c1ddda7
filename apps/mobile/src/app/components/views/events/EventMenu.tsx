import { useNavigation } from '@react-navigation/native';
import { toRoomDetails, type EventRecord } from '@wellmet/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { IconButton } from '../../ui/buttons/IconButton';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Sheet } from '../../ui/modals/Sheet';
import { ProBadge } from '../billing/ProBadge';
import { useProGate } from '../billing/use-pro-gate';
import { useLeaveRoom } from './use-leave-room';
import { useIsInRoom } from './use-room';

/** The header button of an event, and its sheet. */
export function EventMenu({ event, hasEnded }: { event: EventRecord; hasEnded: boolean }) {
  const navigation = useNavigation();
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const runWithPro = useProGate();
  const leaveRoom = useLeaveRoom();
  const [isOpen, setIsOpen] = useState(false);
  const room = event.roomId && !hasEnded ? toRoomDetails(event.roomId, event) : undefined;
  const isInRoom = useIsInRoom(room?.roomId);

  const closeBefore = (action: () => unknown) => () => {
    setIsOpen(false);
    action();
  };
  const editEvent = () =>
    runWithPro('events', () => navigation.navigate('EventEditor', { eventId: event.id }));
  const deleteEvent = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${event.name}?`,
      message: 'The people you met stay in Connections, with their tags.',
      confirmLabel: 'Delete event',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account.records.events.delete(event.id);
    navigation.goBack();
  });

  return (
    <>
      <IconButton icon={Ellipsis} label="Event options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={event.name} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <ListRow
              icon={Pencil}
              title="Edit event"
              aria-label="Edit event"
              trailing={<ProBadge />}
              onPress={closeBefore(editEvent)}
            />
            {room && (
              <ListRow
                icon={QrCodeIcon}
                title="Show room code"
                onPress={closeBefore(() => navigation.navigate('RoomCode', { room }))}
              />
            )}
            {isInRoom && (
              <ListRow icon={LogOut} title="Leave room" onPress={closeBefore(leaveRoom)} />
            )}
            <ListRow
              icon={Trash}
              title="Delete event"
              isDestructive
              onPress={closeBefore(deleteEvent.run)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
