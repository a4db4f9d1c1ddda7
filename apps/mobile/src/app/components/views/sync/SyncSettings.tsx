import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../ui/elements/ListRow';
import { Section } from '../../ui/layout/Section';
import { SYNC_STATUS_ICONS } from './sync-status-icons';
import { SyncStatusDetails } from './SyncStatusDetails';
import { useSyncStatus } from './use-sync-status';

export function SyncSettings() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  return (
    <Section title="Backup">
      <ListRow
        icon={SYNC_STATUS_ICONS[status.kind]}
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
