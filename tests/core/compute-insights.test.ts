import {
  DAY_MS,
  computeHeatmap,
  computeInsights,
  getHeatmapBucket,
  toIsoDateTime,
} from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { format } from 'date-fns/format';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

const NOW_MS = Date.parse('2027-04-14T12:00:00Z');

const toUtc = (localTime: string) => new Date(localTime).toISOString();
const getPastTime = (dayCount: number) => toIsoDateTime(NOW_MS - dayCount * DAY_MS);
const buildMeetup = (connectionId: string, localTime: string) => ({
  id: localTime,
  connectionId,
  date: toUtc(localTime),
  note: '',
});
const getFollowUpIds = (connections) =>
  computeInsights(connections, [], NOW_MS).followUps.map(({ id }) => id);

function countByLocalDay(connections, meetups, localNow = '2027-04-14T12:00') {
  const activeDays = computeHeatmap(connections, meetups, Date.parse(localNow))
    .flat()
    .filter((day) => getHeatmapBucket(day) !== '0');
  return Object.fromEntries(
    activeDays.map((day) => [
      format(day.startMs, 'MMM d'),
      day.newConnectionCount + day.meetupCount,
    ]),
  );
}

afterEach(() => void vi.unstubAllEnvs());

describe.each([
  'UTC',
  'Australia/Melbourne',
  'America/Los_Angeles',
  'America/Havana',
  'Asia/Kathmandu',
])('the heatmap in %s', (timeZone) => {
  const ines = buildConnection('Ines', { metAt: '2020-01-01T00:00:00.000Z' });
  beforeEach(() => void vi.stubEnv('TZ', timeZone));

  it('has 26 weeks of 7 days, from a Monday to the Sunday of this week', () => {
    const weeks = computeHeatmap([], [], Date.parse('2027-04-14T12:00'));
    expect(weeks.map((days) => days.length)).toEqual(Array(26).fill(7));
    expect([weeks[0][0].startMs, weeks[25][6].startMs]).toEqual([
      Date.parse('2026-10-19T00:00'),
      Date.parse('2027-04-18T00:00'),
    ]);
  });

  it('counts a meetup at 08:00 on 8 February on 8 February', () => {
    expect(countByLocalDay([ines], [buildMeetup('ines', '2027-02-08T08:00')])).toEqual({
      'Feb 8': 1,
    });
  });

  it('splits days at local midnight around daylight saving changes', () => {
    const localTimes = [
      '2027-03-14T23:59',
      '2027-03-15T00:00',
      '2027-04-04T23:59',
      '2027-04-05T00:00',
    ];
    const meetups = localTimes.map((localTime) => buildMeetup('ines', localTime));
    expect(countByLocalDay([ines], meetups)).toEqual({
      'Mar 14': 1,
      'Mar 15': 1,
      'Apr 4': 1,
      'Apr 5': 1,
    });
  });

  it('omits activity outside the 26 weeks', () => {
    const localTimes = ['2026-10-18T23:59', '2026-10-19T00:00', '2027-04-19T00:00'];
    const meetups = localTimes.map((localTime) => buildMeetup('ines', localTime));
    expect(countByLocalDay([ines], meetups)).toEqual({ 'Oct 19': 1 });
  });
});

it('adds the connections and meetups of a day', () => {
  const ines = buildConnection('Ines', { metAt: toUtc('2027-04-01T10:00') });
  expect(countByLocalDay([ines], [buildMeetup('ines', '2027-04-01T18:00')])).toEqual({
    'Apr 1': 2,
  });
});

it('counts the meetups of an imported person, but not the import', () => {
  const ines = buildConnection('Ines', {
    metAt: toUtc('2027-04-01T10:00'),
    creationSource: 'import',
  });
  expect(countByLocalDay([ines], [buildMeetup('ines', '2027-04-02T18:00')])).toEqual({
    'Apr 2': 1,
  });
});

it.each([
  [0, '0'],
  [1, '1–2'],
  [2, '1–2'],
  [3, '3–5'],
  [5, '3–5'],
  [6, '6+'],
])('puts a count of %i in bucket %s', (meetupCount, expected) => {
  expect(getHeatmapBucket({ newConnectionCount: 0, meetupCount })).toBe(expected);
});

it('lists the 5 most used tags', () => {
  const tagLists = [['A', 'B', 'C', 'D', 'E', 'F'], ['B', 'C', 'D', 'E', 'F'], ['f ']];
  const connections = tagLists.map((tags) => buildConnection(tags.join(), { tags }));
  const { topTags } = computeInsights(connections, [], NOW_MS);
  expect(topTags.map(({ tag, count }) => `${tag} ${count}`)).toEqual([
    'F 3',
    'B 2',
    'C 2',
    'D 2',
    'E 2',
  ]);
});

describe('Follow up', () => {
  it('starts at exactly 30 days', () => {
    const due = buildConnection('Due', { metAt: getPastTime(30) });
    const recent = buildConnection('Recent', { metAt: toIsoDateTime(NOW_MS - 30 * DAY_MS + 1) });
    expect(getFollowUpIds([due, recent])).toEqual(['due']);
  });

  it('lists the oldest interaction first', () => {
    const connections = [40, 90, 31].map((dayCount) =>
      buildConnection(String(dayCount), { lastInteractionAt: getPastTime(dayCount) }),
    );
    expect(getFollowUpIds(connections)).toEqual(['90', '40', '31']);
  });

  it('lists a muted person separately', () => {
    const ines = buildConnection('Ines', { isFollowUpMuted: true });
    expect(computeInsights([ines], [], NOW_MS)).toMatchObject({
      followUps: [],
      mutedFollowUps: [ines],
    });
  });

  it('lists an imported person only after an interaction since the import', () => {
    const imported = { creationSource: 'import', metAt: getPastTime(90) };
    const contacted = buildConnection('Contacted', {
      ...imported,
      lastInteractionAt: getPastTime(60),
    });
    expect(getFollowUpIds([buildConnection('Untouched', imported), contacted])).toEqual([
      'contacted',
    ]);
  });
});
