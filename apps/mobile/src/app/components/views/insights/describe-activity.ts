import { formatCount, type ActivityCounts } from '@wellmet/core';

/** "3 new people, 1 meetup", summed over `days`. */
export function describeActivity(days: readonly ActivityCounts[]): string {
  const newConnectionCount = days.reduce((sum, day) => sum + day.newConnectionCount, 0);
  const meetupCount = days.reduce((sum, day) => sum + day.meetupCount, 0);
  const parts: string[] = [];
  if (newConnectionCount > 0)
    parts.push(formatCount(newConnectionCount, 'new person', 'new people'));
  if (meetupCount > 0) parts.push(formatCount(meetupCount, 'meetup'));
  return parts.join(', ') || 'No activity';
}
