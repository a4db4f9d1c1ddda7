import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { Icon } from '../../ui/elements/icon';
import type { SyncStatus } from './describe-sync-status';

export const SYNC_STATUS_ICONS: Record<SyncStatus['kind'], Icon> = {
  off: CloudOff,
  syncing: CloudSync,
  waiting: CloudUpload,
  synced: CloudCheck,
  problem: CloudAlert,
};
