export type ConnectionsParams = {
  ConnectionDetail: { connectionId: string; isNewExchange?: boolean };
};
