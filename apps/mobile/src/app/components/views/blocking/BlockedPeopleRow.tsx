import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@wellmet/core';
import Ban from 'lucide-react-native/icons/ban';
import { useRecords } from '../../../hooks/use-records';
import { ListRow } from '../../ui/elements/ListRow';

export function BlockedPeopleRow() {
  const navigation = useNavigation();
  const blockCount = useRecords('blocks').length;
  return (
    <ListRow
      icon={Ban}
      title="Blocked people"
      subtitle={blockCount > 0 ? formatCount(blockCount, 'person', 'people') : undefined}
      hasChevron
      onPress={() => navigation.navigate('BlockedPeople')}
    />
  );
}
