import type { Connection } from '../connections/connection';
import type { Meetup } from '../connections/meetup';
import { getTagUsage } from '../connections/tag-usage';
import { findFollowUps } from './follow-ups';
import { computeHeatmap } from './heatmap';

const TOP_TAG_COUNT = 5;

/** Everything on the Insights screen. `connections` must exclude blocked people. */
export function computeInsights(
  connections: readonly Connection[],
  meetups: readonly Meetup[],
  nowMs: number,
) {
  const followUps = findFollowUps(connections, nowMs);
  return {
    heatmapWeeks: computeHeatmap(connections, meetups, nowMs),
    topTags: getTagUsage(connections).slice(0, TOP_TAG_COUNT),
    followUps: followUps.filter((connection) => !connection.isFollowUpMuted),
    mutedFollowUps: followUps.filter((connection) => connection.isFollowUpMuted),
  };
}
