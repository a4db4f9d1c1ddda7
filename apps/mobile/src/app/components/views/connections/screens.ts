import { ConnectionDetailScreen } from './ConnectionDetailScreen';

export const CONNECTIONS_SCREENS = {
  ConnectionDetail: ConnectionDetailScreen,
};
