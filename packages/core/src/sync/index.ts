export * from './account-requests';
export * from './card-access';
export * from './cloud-record';
export * from './merge-edit';
export * from './merge-values';
export * from './reconcile-record';
export * from './record-upload';
export * from './recovered-record';
export { hasNewContent, isSameJson, type SyncValue } from './sync-value';
