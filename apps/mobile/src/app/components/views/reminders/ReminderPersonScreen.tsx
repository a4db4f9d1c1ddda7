import type { ScreenProps } from '../../../navigation/route-params';
import { Screen } from '../../ui/layout/Screen';
import { ConnectionPicker } from '../connections/ConnectionPicker';
import { useVisibleConnections } from '../connections/use-visible-connections';

export function ReminderPersonScreen({ navigation }: ScreenProps<'ReminderPerson'>) {
  const connections = useVisibleConnections();

  return (
    <Screen title="Pick a person" isScrollable={false}>
      <ConnectionPicker
        connections={connections}
        onPick={({ id }) => navigation.replace('ReminderEditor', { connectionIds: [id] })}
      />
    </Screen>
  );
}
