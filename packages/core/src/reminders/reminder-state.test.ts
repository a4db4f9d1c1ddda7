import { expect, it } from 'vitest';
import { DAY_MS, toIsoDateTime } from '../common';
import type { Reminder } from './reminder';
import { applyReminderEvent } from './reminder-state';

const DUE_MS = Date.parse('2027-01-04T09:00:00.000Z');
const SCHEDULED: Reminder = {
  id: 'reminder',
  connectionId: 'ines',
  dueAt: toIsoDateTime(DUE_MS),
  repeat: 'none',
  note: '',
  state: 'scheduled',
};
const WEEKLY: Reminder = { ...SCHEDULED, repeat: 'weekly' };

const FIRE = { type: 'fire', nowMs: DUE_MS };
const SNOOZE = { type: 'snooze', untilMs: DUE_MS + 2 * DAY_MS };
const COMPLETE = { type: 'complete', nowMs: DUE_MS + 3 * DAY_MS };

const applyEvents = (reminder: Reminder, ...events) => events.reduce(applyReminderEvent, reminder);
const createEdit = (fields) => ({
  type: 'edit',
  fields: { dueAt: SCHEDULED.dueAt, repeat: 'none', note: '', ...fields },
});

it('fires at dueAt', () => {
  expect(applyEvents(SCHEDULED, FIRE).state).toBe('fired');
});

it('does not fire before dueAt', () => {
  expect(applyEvents(SCHEDULED, { type: 'fire', nowMs: DUE_MS - 1 })).toBe(SCHEDULED);
});

it('does not fire while snoozed', () => {
  expect(applyEvents(SCHEDULED, FIRE, SNOOZE, FIRE).state).toBe('snoozed');
});

it('fires when the snooze ends', () => {
  expect(applyEvents(SCHEDULED, FIRE, SNOOZE, { type: 'fire', nowMs: SNOOZE.untilMs }).state).toBe(
    'fired',
  );
});

it('completes a single reminder', () => {
  expect(applyEvents(SCHEDULED, FIRE, COMPLETE).state).toBe('done');
});

it.each([FIRE, SNOOZE, COMPLETE])('ignores $type once done', (event) => {
  const done = applyEvents(SCHEDULED, COMPLETE);
  expect(applyEvents(done, event)).toBe(done);
});

it('schedules the next occurrence of a series on completion', () => {
  expect(applyEvents(WEEKLY, FIRE, COMPLETE)).toEqual({
    ...WEEKLY,
    dueAt: '2027-01-11T09:00:00.000Z',
    seriesStartAt: '2027-01-04T09:00:00.000Z',
  });
});

it('does not move the series on a snooze', () => {
  expect(applyEvents(WEEKLY, FIRE, SNOOZE, COMPLETE)).toMatchObject({
    dueAt: '2027-01-11T09:00:00.000Z',
    snoozedUntil: undefined,
  });
});

it('stays snoozed when only the note is edited', () => {
  expect(applyEvents(SCHEDULED, FIRE, SNOOZE, createEdit({ note: 'Call' }))).toMatchObject({
    state: 'snoozed',
    note: 'Call',
  });
});

it('starts a new series when dueAt is edited', () => {
  const fields = { dueAt: '2027-02-02T09:00:00.000Z', repeat: 'weekly' };
  expect(applyEvents(WEEKLY, COMPLETE, SNOOZE, createEdit(fields))).toEqual({
    ...WEEKLY,
    ...fields,
    timeZoneOffsetMinutes: new Date(fields.dueAt).getTimezoneOffset(),
  });
});
