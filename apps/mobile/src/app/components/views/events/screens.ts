import { EventDetailScreen } from './EventDetailScreen';
import { EventEditorScreen } from './EventEditorScreen';
import { EventsScreen } from './EventsScreen';
import { RoomCodeEntryScreen } from './RoomCodeEntryScreen';
import { RoomCodeScreen } from './RoomCodeScreen';
import { ScannedRoomScreen } from './ScannedRoomScreen';

export const EVENTS_SCREENS = {
  Events: EventsScreen,
  EventEditor: EventEditorScreen,
  EventDetail: EventDetailScreen,
  RoomCode: RoomCodeScreen,
  RoomCodeEntry: RoomCodeEntryScreen,
  ScannedRoom: ScannedRoomScreen,
};
