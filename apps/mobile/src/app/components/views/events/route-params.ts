import type { QrPayload } from '@wellmet/core';

export type EventsParams = {
  Events: undefined;
  EventDetail: { eventId: string };
  ScannedRoom: { payload: Extract<QrPayload, { type: 'room' }> };
};
