import { describe, expect, it } from 'vitest';
import { toIsoDateTime } from '../common';
import {
  filterOverlappingEvents,
  findActiveEvent,
  getEventStatus,
  getNextEventBoundaryMs,
  sortEvents,
} from './event-status';

function buildEvent(id: string, startMs: number, endMs: number, active = true) {
  return { id, name: id, startAt: toIsoDateTime(startMs), endAt: toIsoDateTime(endMs), active };
}

const EXPO = buildEvent('expo', 100, 900);
const PARTY = buildEvent('party', 400, 500);
const STOPPED = buildEvent('stopped', 200, 900, false);

describe('findActiveEvent', () => {
  it.each([
    [99, undefined],
    [100, 'expo'],
    [400, 'party'],
    [500, 'expo'],
    [899, 'expo'],
    [900, undefined],
  ])('at nowMs %i returns %s', (nowMs, expectedId) => {
    expect(findActiveEvent([EXPO, PARTY], nowMs)?.id).toBe(expectedId);
  });

  it('ignores a stopped event', () => {
    expect(findActiveEvent([STOPPED], 300)).toBeUndefined();
  });

  it('prefers the shorter of two events with the same start', () => {
    expect(findActiveEvent([EXPO, buildEvent('keynote', 100, 400)], 300)?.id).toBe('keynote');
  });

  it('breaks a tie independently of record order', () => {
    const fair = buildEvent('fair', 100, 900);
    expect(findActiveEvent([EXPO, fair], 300)).toBe(EXPO);
    expect(findActiveEvent([fair, EXPO], 300)).toBe(EXPO);
  });
});

it.each([
  ['upcoming', 0, undefined],
  ['running', 100, EXPO],
  ['paused', 400, PARTY],
  ['ended', 900, undefined],
])('getEventStatus returns %s at nowMs %i', (expectedStatus, nowMs, activeEvent) => {
  expect(getEventStatus(EXPO, activeEvent, nowMs)).toBe(expectedStatus);
});

it('sortEvents lists running, paused, upcoming and past events, each nearest first', () => {
  const events = [
    buildEvent('oldest', 0, 10),
    buildEvent('later', 800, 850),
    EXPO,
    buildEvent('recent', 20, 30),
    buildEvent('soon', 600, 650),
    PARTY,
  ];
  expect(sortEvents(events, 450).map(({ id }) => id)).toEqual([
    'party',
    'expo',
    'soon',
    'later',
    'recent',
    'oldest',
  ]);
});

it.each([
  [0, 100],
  [100, 400],
  [500, 900],
  [900, undefined],
])('getNextEventBoundaryMs after nowMs %i is %s', (nowMs, expectedMs) => {
  expect(getNextEventBoundaryMs([EXPO, PARTY, STOPPED], nowMs)).toBe(expectedMs);
});

describe('filterOverlappingEvents', () => {
  it.each([
    ['an adjacent event', PARTY],
    ['a stopped event', STOPPED],
  ])('excludes %s', (_name, event) => {
    const range = buildEvent('new', 500, 600);
    expect(filterOverlappingEvents([EXPO, event], range, 0)).toEqual([EXPO]);
  });

  it('excludes an overlap that is in the past', () => {
    expect(filterOverlappingEvents([PARTY], EXPO, 500)).toEqual([]);
  });
});
