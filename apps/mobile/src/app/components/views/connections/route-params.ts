export type ConnectionsParams = {
  ConnectionDetail: { connectionId: string; isNewExchange?: boolean };
  /** Without params, adds a person. */
  PersonEditor: { connectionId: string } | undefined;
  EveningNotes: undefined;
};
