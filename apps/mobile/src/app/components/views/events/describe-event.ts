import { formatCount, HOUR_MS, type EventFields, type EventStatus } from '@wellmet/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { formatDay, formatDayAndTime, formatTime } from '../../../formatting/dates';

/** "Today, 9:00 AM – 6:00 PM" */
export function formatEventRange({ startAt, endAt }: EventFields, nowMs: number): string {
  const end = isSameDay(startAt, endAt) ? formatTime(endAt) : formatDayAndTime(endAt, nowMs);
  return `${formatDayAndTime(startAt, nowMs)} – ${end}`;
}

/** "yesterday", "today", "tomorrow" or "Mar 12" */
function formatDayInSentence(date: string, nowMs: number): string {
  const day = formatDay(date, nowMs);
  return Math.abs(differenceInCalendarDays(date, nowMs)) <= 1 ? day.toLowerCase() : day;
}

/** The time for an end today or tonight, otherwise the day. */
function formatEnd(endAt: string, nowMs: number): string {
  const isSoon = isSameDay(endAt, nowMs) || Date.parse(endAt) - nowMs < 12 * HOUR_MS;
  return isSoon ? formatTime(endAt) : formatDayInSentence(endAt, nowMs);
}

export function describeEventTime(
  { startAt, endAt }: EventFields,
  status: EventStatus,
  nowMs: number,
): string {
  switch (status) {
    case 'running':
      return `On until ${formatEnd(endAt, nowMs)}`;
    case 'paused':
      return 'Paused for another event';
    case 'upcoming':
      return `Starts ${formatDayInSentence(startAt, nowMs)}, ${formatTime(startAt)}`;
    case 'ended':
      return `Ended ${formatDayInSentence(endAt, nowMs)}`;
  }
}

export function formatPeopleCount(count: number): string {
  return formatCount(count, 'person', 'people');
}
