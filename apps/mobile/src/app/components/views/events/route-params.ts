import type { RoomDetails } from '@wellmet/core';

export type EventTab = 'directory' | 'room';

export type EventsParams = {
  Events: undefined;
  EventEditor: { eventId: string } | undefined;
  EventDetail: { eventId: string; tab?: EventTab };
  RoomCode: { room: RoomDetails };
  RoomCodeEntry: undefined;
  /** Also follows a typed code. */
  ScannedRoom: { payload: RoomDetails };
};
