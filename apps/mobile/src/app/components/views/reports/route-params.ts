export type ReportsParams = {
  Report: { peerUserId: string; displayName: string };
};
