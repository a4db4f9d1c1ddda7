import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { KEY_CHANGES } from '../../../../client/exchange/card-notices';
import { useLocalValue, useRecord } from '../../../hooks/use-records';
import { ListRow } from '../../ui/elements/ListRow';

/** Leads to the oldest card that awaits consent, for a user who missed its toast. */
export function KeyChangeReminder() {
  const navigation = useNavigation();
  const [keyChange] = useLocalValue(KEY_CHANGES);
  const connection = useRecord('connections', keyChange?.connectionId);
  if (!connection) return null;
  return (
    <ListRow
      icon={ShieldAlert}
      title="Review a new card"
      subtitle={`Sent as ${connection.cardSnapshot.displayName}`}
      maxLineCount={2}
      hasChevron
      onPress={() => navigation.navigate('ConnectionDetail', { connectionId: connection.id })}
    />
  );
}
