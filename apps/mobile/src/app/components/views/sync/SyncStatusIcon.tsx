import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { IconBadge } from '../../ui/elements/IconBadge';
import type { SyncStatus } from './describe-sync-status';

const BADGES = {
  off: { icon: CloudOff },
  syncing: { icon: RefreshCw },
  waiting: { icon: CloudUpload },
  synced: { icon: CloudCheck, tone: 'success' },
  problem: { icon: CloudAlert, tone: 'warning' },
} as const;

export function SyncStatusIcon({ status }: { status: SyncStatus }) {
  return <IconBadge {...BADGES[status.kind]} />;
}
