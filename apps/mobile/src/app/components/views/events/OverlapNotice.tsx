import { filterOverlappingEvents, toIsoDateTime } from '@wellmet/core';
import { Banner } from '../../ui/elements/Banner';
import { useEventTime } from './use-event-time';

interface OverlapNoticeProps {
  editedEventId: string | undefined;
  startMs: number;
  endMs: number;
}

export function OverlapNotice({ editedEventId, startMs, endMs }: OverlapNoticeProps) {
  const { events, nowMs } = useEventTime();
  const range = { startAt: toIsoDateTime(startMs), endAt: toIsoDateTime(endMs) };
  const otherEvent = filterOverlappingEvents(events, range, nowMs).find(
    ({ id }) => id !== editedEventId,
  );
  if (!otherEvent) return null;

  return (
    <Banner
      title={`Overlaps ${otherEvent.name}`}
      message="One event is on at a time: the one that starts later. The other pauses."
    />
  );
}
