import { RecoveredRecordsScreen } from './RecoveredRecordsScreen';
import { SyncScreen } from './SyncScreen';

export const SYNC_SCREENS = {
  Sync: SyncScreen,
  RecoveredRecords: RecoveredRecordsScreen,
};
