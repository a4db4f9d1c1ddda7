export type SyncParams = {
  Sync: undefined;
  RecoveredRecords: undefined;
};
