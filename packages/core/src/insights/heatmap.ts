import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { DAY_MS } from '../common';
import type { Connection } from '../connections/connection';
import type { Meetup } from '../connections/meetup';

const WEEK_COUNT = 26;
const DAYS_PER_WEEK = 7;

export const HEATMAP_BUCKETS = ['0', '1–2', '3–5', '6+'] as const;
export type HeatmapBucket = (typeof HEATMAP_BUCKETS)[number];

export interface ActivityCounts {
  newConnectionCount: number;
  meetupCount: number;
}

export interface HeatmapDay extends ActivityCounts {
  /** The start of the day in the device's time zone. */
  startMs: number;
  /** Everyone whom the user met on this day. */
  connections: Set<Connection>;
}

export function getHeatmapBucket({
  newConnectionCount,
  meetupCount,
}: ActivityCounts): HeatmapBucket {
  const activityCount = newConnectionCount + meetupCount;
  if (activityCount >= 6) return '6+';
  if (activityCount >= 3) return '3–5';
  return activityCount >= 1 ? '1–2' : '0';
}

/** 26 weeks of 7 days, Monday first. The last week contains `nowMs`. */
export function computeHeatmap(
  connections: readonly Connection[],
  meetups: readonly Meetup[],
  nowMs: number,
): HeatmapDay[][] {
  const firstMonday = startOfISOWeek(subWeeks(nowMs, WEEK_COUNT - 1));
  const getDayStartMs = (dayIndex: number) => startOfDay(addDays(firstMonday, dayIndex)).getTime();
  const days = Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, dayIndex): HeatmapDay => ({
    startMs: getDayStartMs(dayIndex),
    newConnectionCount: 0,
    meetupCount: 0,
    connections: new Set(),
  }));
  const midnightsMs = [...days.map((day) => day.startMs), getDayStartMs(days.length)];
  const firstMidnightMs = getDayStartMs(0);

  /** A local day can last 23 or 25 hours, so division finds only the nearest midnight. */
  function findDay(dateTime: string): HeatmapDay | undefined {
    const timeMs = Date.parse(dateTime);
    const nearestIndex = Math.round((timeMs - firstMidnightMs) / DAY_MS);
    const midnightMs = midnightsMs[nearestIndex];
    if (midnightMs === undefined) return undefined;
    return days[timeMs < midnightMs ? nearestIndex - 1 : nearestIndex];
  }

  const connectionsById = new Map<string, Connection>();
  for (const connection of connections) {
    connectionsById.set(connection.id, connection);
    const day = findDay(connection.metAt);
    // An import adds hundreds of people whom the user did not meet on that day.
    if (!day || connection.creationSource === 'import') continue;
    day.newConnectionCount += 1;
    day.connections.add(connection);
  }
  for (const meetup of meetups) {
    const day = findDay(meetup.date);
    const connection = connectionsById.get(meetup.connectionId);
    if (!day || !connection) continue;
    day.meetupCount += 1;
    day.connections.add(connection);
  }

  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}
