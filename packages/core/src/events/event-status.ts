import type { EventFields, EventRecord } from './event';

/** In list order. An event is `paused` while one that started later is running. */
const EVENT_STATUSES = ['running', 'paused', 'upcoming', 'ended'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

type TimeRange = Pick<EventFields, 'startAt' | 'endAt'>;

export function hasEventEnded(event: EventRecord, nowMs: number): boolean {
  return !event.active || nowMs >= Date.parse(event.endAt);
}

/** A tie goes to the shorter event, and then by id, so that all phones of an account agree. */
function compareLatestStartFirst(first: EventRecord, second: EventRecord): number {
  return (
    Date.parse(second.startAt) - Date.parse(first.startAt) ||
    Date.parse(first.endAt) - Date.parse(second.endAt) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Of several events that contain `nowMs`, the one that started last is active. */
export function findActiveEvent(
  events: readonly EventRecord[],
  nowMs: number,
): EventRecord | undefined {
  return events
    .filter((event) => Date.parse(event.startAt) <= nowMs && !hasEventEnded(event, nowMs))
    .sort(compareLatestStartFirst)[0];
}

export function getEventStatus(
  event: EventRecord,
  activeEvent: EventRecord | undefined,
  nowMs: number,
): EventStatus {
  if (hasEventEnded(event, nowMs)) return 'ended';
  if (nowMs < Date.parse(event.startAt)) return 'upcoming';
  return event.id === activeEvent?.id ? 'running' : 'paused';
}

/** The running event, then paused ones, upcoming ones from the soonest, and past ones from the latest. */
export function sortEvents(events: readonly EventRecord[], nowMs: number): EventRecord[] {
  const activeEvent = findActiveEvent(events, nowMs);
  return EVENT_STATUSES.flatMap((status) => {
    const group = events
      .filter((event) => getEventStatus(event, activeEvent, nowMs) === status)
      .sort(compareLatestStartFirst);
    return status === 'upcoming' ? group.reverse() : group;
  });
}

/** The next time after `nowMs` at which an event starts or ends. */
export function getNextEventBoundaryMs(
  events: readonly EventRecord[],
  nowMs: number,
): number | undefined {
  const boundariesMs = events
    .filter((event) => event.active)
    .flatMap((event) => [Date.parse(event.startAt), Date.parse(event.endAt)])
    .filter((boundaryMs) => boundaryMs > nowMs);
  return boundariesMs.length > 0 ? Math.min(...boundariesMs) : undefined;
}

/** The events that share time with `range` after `nowMs`. */
export function filterOverlappingEvents(
  events: readonly EventRecord[],
  range: TimeRange,
  nowMs: number,
): EventRecord[] {
  return events.filter(
    (event) =>
      event.active &&
      Math.max(nowMs, Date.parse(event.startAt), Date.parse(range.startAt)) <
        Math.min(Date.parse(event.endAt), Date.parse(range.endAt)),
  );
}
