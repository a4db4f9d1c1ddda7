import { canShowPushedNudge, listOpenReminders, planNudges } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { format } from 'date-fns/format';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

const buildPerson = (localTime: string, overrides = {}) =>
  buildConnection(localTime, { metAt: new Date(localTime).toISOString(), ...overrides });

const planFromMarch10 = (input) =>
  planNudges({
    connections: [],
    openReminders: [],
    lastNudgeMs: 0,
    nowMs: Date.parse('2027-03-10T08:00'),
    ...input,
  });

const getLocalTimes = (nudges) => nudges.map(({ dueAt }) => format(dueAt, 'MMM d HH:mm'));

afterEach(() => void vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Australia/Melbourne'])('in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));

  it('repeats an unchanged nudge weekly at 11:00', () => {
    const nudges = planFromMarch10({ connections: [buildPerson('2027-01-01T12:00')] });
    expect(getLocalTimes(nudges).slice(0, 3)).toEqual([
      'Mar 10 11:00',
      'Mar 17 11:00',
      'Mar 24 11:00',
    ]);
  });

  it('nudges earlier when another person falls due, with the count of that day', () => {
    const nudges = planFromMarch10({
      connections: [buildPerson('2027-01-01T12:00'), buildPerson('2027-02-10T15:00')],
    });
    expect(getLocalTimes(nudges)[1]).toBe('Mar 13 11:00');
    expect(nudges[1].followUpCount).toBe(2);
  });

  it('counts a reminder as overdue from the day after it fired', () => {
    const person = buildPerson('2027-03-09T12:00');
    const openReminders = listOpenReminders(
      [buildReminder(person.id, Date.parse('2027-03-10T09:00'))],
      [person],
    );
    expect(planFromMarch10({ openReminders })[0]).toEqual({
      dueAt: new Date('2027-03-11T11:00').toISOString(),
      overdueCount: 1,
      followUpCount: 0,
    });
  });

  it('plans no second nudge on the day of the last one', () => {
    const nudges = planFromMarch10({
      connections: [buildPerson('2027-02-08T10:00')],
      lastNudgeMs: Date.parse('2027-03-10T03:00'),
    });
    expect(getLocalTimes(nudges)[0]).toBe('Mar 11 11:00');
  });

  it.each([
    ['at 09:00', '2027-03-10T09:00', true],
    ['at 08:59', '2027-03-10T08:59', false],
    ['at 20:00', '2027-03-10T20:00', false],
    ['a day late', '2027-03-11T12:00', false],
  ])('decides on a pushed nudge that arrives %s', (_title, localNow, expected) => {
    const nudge = {
      dueAt: new Date('2027-03-10T08:00').toISOString(),
      overdueCount: 1,
      followUpCount: 0,
    };
    expect(canShowPushedNudge(nudge, 0, Date.parse(localNow))).toBe(expected);
  });
});

it.each([{ isFollowUpMuted: true }, { creationSource: 'import' }])(
  'plans nothing for a person with %o',
  (overrides) => {
    expect(planFromMarch10({ connections: [buildPerson('2027-01-01T12:00', overrides)] })).toEqual(
      [],
    );
  },
);
