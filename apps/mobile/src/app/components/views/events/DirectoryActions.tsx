import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { Button } from '../../ui/buttons/Button';
import { useProGate } from '../billing/use-pro-gate';
import { SelectionActions } from '../connections/SelectionActions';
import type { ConnectionSelection } from '../connections/use-connection-selection';

/** The footer of a directory in selection mode. */
export function DirectoryActions({ selection }: { selection: ConnectionSelection }) {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const connectionIds = [...(selection.selectedIds ?? [])];

  return (
    <>
      <SelectionActions selection={selection} />
      <Button
        icon={BellPlus}
        label="Set reminder"
        isDisabled={connectionIds.length === 0}
        onPress={() =>
          runWithPro('reminders', () => navigation.navigate('ReminderEditor', { connectionIds }))
        }
      />
    </>
  );
}
