import { useNavigation } from '@react-navigation/native';
import { getConnectionId } from '@wellmet/core';
import IdCard from 'lucide-react-native/icons/id-card';
import { useRecord } from '../../../hooks/use-records';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Sheet } from '../../ui/modals/Sheet';
import { SafetyRows } from './SafetyRows';

interface SafetySheetProps {
  peerUserId: string;
  displayName: string;
  onClose(): void;
}

/** The menu for one person, who need not be a connection. */
export function SafetySheet({ peerUserId, displayName, onClose }: SafetySheetProps) {
  const navigation = useNavigation();
  const connectionId = getConnectionId(peerUserId);
  const connection = useRecord('connections', connectionId);

  function openConnection() {
    onClose();
    navigation.navigate('ConnectionDetail', { connectionId });
  }

  return (
    <Sheet title={displayName} onClose={onClose}>
      <RowGroup>
        {connection && (
          <ListRow icon={IdCard} title="Card and notes" hasChevron onPress={openConnection} />
        )}
        <SafetyRows peerUserId={peerUserId} displayName={displayName} onAction={onClose} />
      </RowGroup>
    </Sheet>
  );
}
