import { EventDetailScreen } from './EventDetailScreen';
import { EventsScreen } from './EventsScreen';
import { ScannedRoomScreen } from './ScannedRoomScreen';

export const EVENTS_SCREENS = {
  Events: EventsScreen,
  EventDetail: EventDetailScreen,
  ScannedRoom: ScannedRoomScreen,
};
