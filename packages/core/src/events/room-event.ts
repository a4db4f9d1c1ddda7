import { v5 as createUuidV5 } from 'uuid';
import { toIsoDateTime } from '../common';
import { getTagKey } from '../connections/tags';
import type { EventRecord } from './event';
import { filterOverlappingEvents, findActiveEvent, getEventStatus } from './event-status';
import type { RoomDetails } from './room-payload';

/** The id of a joined event derives from its room, so two phones of one account agree on it. */
const ROOM_EVENT_ID_NAMESPACE = '2b6f3c84-91d5-4e07-a3c8-5f1e7d20b94a';

/** The event that has this room, or else one that the user created for the same occasion. */
function findRoomEvent(events: readonly EventRecord[], room: RoomDetails, nowMs: number) {
  return (
    events.find((event) => event.roomId === room.roomId) ??
    filterOverlappingEvents(events, room, nowMs).find(
      (event) => !event.roomId && getTagKey(event.name) === getTagKey(room.name),
    )
  );
}

/** The event to save when the user accepts `room`. If it has started, it becomes the active one. */
export function buildRoomEvent(
  events: readonly EventRecord[],
  room: RoomDetails,
  nowMs: number,
): EventRecord {
  const baseEvent = findRoomEvent(events, room, nowMs) ?? {
    id: createUuidV5(room.roomId, ROOM_EVENT_ID_NAMESPACE),
    name: room.name,
    startAt: room.startAt,
    endAt: room.endAt,
  };
  const event: EventRecord = {
    ...baseEvent,
    startAt: toIsoDateTime(Math.min(Date.parse(baseEvent.startAt), Date.parse(room.startAt))),
    endAt: toIsoDateTime(Math.max(Date.parse(baseEvent.endAt), Date.parse(room.endAt))),
    active: true,
    roomId: room.roomId,
  };
  const otherEvents = events.filter(({ id }) => id !== event.id);
  const activeEvent = findActiveEvent([...otherEvents, event], nowMs);
  const isPaused = getEventStatus(event, activeEvent, nowMs) === 'paused';
  return isPaused ? { ...event, startAt: toIsoDateTime(nowMs) } : event;
}
