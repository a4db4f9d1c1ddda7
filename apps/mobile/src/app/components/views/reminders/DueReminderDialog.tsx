import type { Reminder } from '@wellmet/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import { useRecord } from '../../../hooks/use-records';
import { Button } from '../../ui/buttons/Button';
import { Avatar } from '../../ui/elements/Avatar';
import { Dialog } from '../../ui/modals/Dialog';

interface DueReminderDialogProps {
  reminder: Reminder;
  onDone(): void;
  onSnooze(): void;
  onClose(): void;
}

/** Shown over the connection that a notification opened. */
export function DueReminderDialog({ reminder, onDone, onSnooze, onClose }: DueReminderDialogProps) {
  const card = useRecord('connections', reminder.connectionId)?.cardSnapshot;
  if (!card) return null;

  return (
    <Dialog
      illustration={<Avatar person={card} size={56} />}
      title={`Follow up with ${card.displayName}`}
      message={reminder.note}
      onClose={onClose}
    >
      <Button icon={Check} label="Done" onPress={onDone} />
      <Button variant="secondary" icon={AlarmClock} label="Snooze" onPress={onSnooze} />
      <Button variant="plain" label="View card first" onPress={onClose} />
    </Dialog>
  );
}
