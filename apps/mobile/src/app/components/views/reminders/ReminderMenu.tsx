import { useNavigation } from '@react-navigation/native';
import type { OpenReminder } from '@wellmet/core';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Sheet } from '../../ui/modals/Sheet';
import { useProGate } from '../billing/use-pro-gate';
import { useCompleteReminder } from './use-complete-reminder';

interface ReminderMenuProps {
  openReminder: OpenReminder;
  onClose(): void;
}

/** Only Edit needs Pro, so a user whose Pro has lapsed can still finish every reminder. */
export function ReminderMenu({
  openReminder: { reminder, connection },
  onClose,
}: ReminderMenuProps) {
  const account = useAccount();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const runWithPro = useProGate();
  const completeReminder = useCompleteReminder();

  function markDone() {
    onClose();
    void completeReminder(reminder);
  }

  function openEditor() {
    onClose();
    runWithPro('reminders', () =>
      navigation.navigate('ReminderEditor', {
        connectionIds: [connection.id],
        reminderId: reminder.id,
      }),
    );
  }

  const deleteReminder = useAsyncAction(async () => {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reminder?',
      message: reminder.repeat === 'none' ? undefined : 'It will stop repeating too.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await account.records.reminders.delete(reminder.id);
  });

  return (
    <Sheet title={connection.cardSnapshot.displayName} onClose={onClose}>
      <RowGroup>
        <ListRow icon={Check} title="Mark as done" onPress={markDone} />
        <ListRow icon={Pencil} title="Edit reminder" onPress={openEditor} />
        <ListRow icon={Trash} title="Delete reminder" isDestructive onPress={deleteReminder.run} />
      </RowGroup>
    </Sheet>
  );
}
