import { useIsFocused } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { ConnectionDetail } from './ConnectionDetail';
import { useDeleteConnections } from './use-delete-connections';

export function ConnectionDetailScreen({ navigation, route }: ScreenProps<'ConnectionDetail'>) {
  const { connectionId, isNewExchange = false } = route.params;
  const connection = useRecord('connections', connectionId);
  const isFocused = useIsFocused();
  const deleteConnection = useDeleteConnections([connectionId], navigation.goBack);

  if (connection) {
    return (
      <ConnectionDetail
        key={connection.id}
        connection={connection}
        isNewExchange={isNewExchange}
        onDelete={deleteConnection.run}
      />
    );
  }
  // After the user's own deletion, the screen stays blank while it slides away.
  const isLeaving = deleteConnection.isRunning || !isFocused;
  return (
    <Screen title="Connection">
      {!isLeaving && (
        <EmptyState
          icon={UserRoundX}
          title="Not in your connections"
          message="This person was deleted, or merged with another card."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
