import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../ui/elements/ListRow';
import { Section } from '../../ui/layout/Section';
import { SyncStatusDetails } from './SyncStatusDetails';
import { SyncStatusIcon } from './SyncStatusIcon';
import { useSyncStatus } from './use-sync-status';

export function SyncSettings() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  return (
    <Section title="Backup">
      <ListRow
        leading={<SyncStatusIcon status={status} />}
        title="Cloud sync"
        subtitle={status.title}
        hasChevron
        onPress={() => navigation.navigate('Sync')}
      >
        <SyncStatusDetails status={status} />
      </ListRow>
    </Section>
  );
}
