import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getNextDueAt, getReminderPresetMs } from './reminder-dates';

/** Lord Howe shifts by 30 minutes, and Santiago at midnight. */
const TIME_ZONES = [
  'UTC',
  'America/New_York',
  'America/Santiago',
  'Europe/Lisbon',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

const toUtc = (localTime: string) => new Date(localTime).toISOString();

function getNextAfter(repeat, localDueTime: string, localNow = localDueTime, localStart?: string) {
  const seriesStartAt = localStart && toUtc(localStart);
  return getNextDueAt({ repeat, dueAt: toUtc(localDueTime), seriesStartAt }, new Date(localNow));
}

afterEach(() => void vi.unstubAllEnvs());

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));

  it('sets Tomorrow to 09:00 on the next local day', () => {
    expect(getReminderPresetMs('tomorrow', Date.parse('2027-03-13T23:59'))).toBe(
      Date.parse('2027-03-14T09:00'),
    );
  });

  it('sets Next week to 09:00 seven local days later', () => {
    expect(getReminderPresetMs('nextWeek', Date.parse('2027-03-31T00:10'))).toBe(
      Date.parse('2027-04-07T09:00'),
    );
  });

  it('keeps the local weekday and time of a weekly series for a year', () => {
    let dueAt = toUtc('2027-01-04T09:00');
    for (let weekIndex = 1; weekIndex <= 52; weekIndex += 1) {
      dueAt = getNextDueAt({ repeat: 'weekly', dueAt }, new Date(dueAt));
      expect(dueAt).toBe(new Date(2027, 0, 4 + 7 * weekIndex, 9).toISOString());
    }
  });

  it('follows 31 January with 28 February', () => {
    expect(getNextAfter('monthly', '2027-01-31T09:00')).toBe(toUtc('2027-02-28T09:00'));
  });

  it('follows 31 January with 29 February in a leap year', () => {
    expect(getNextAfter('monthly', '2028-01-31T09:00')).toBe(toUtc('2028-02-29T09:00'));
  });

  it('returns to the 31st after February', () => {
    expect(
      getNextAfter('monthly', '2027-02-28T09:00', '2027-02-28T10:00', '2027-01-31T09:00'),
    ).toBe(toUtc('2027-03-31T09:00'));
  });

  it('skips the occurrences that have passed', () => {
    expect(getNextAfter('weekly', '2027-01-04T09:00', '2027-06-09T12:00')).toBe(
      toUtc('2027-06-14T09:00'),
    );
  });

  it('skips an occurrence at exactly now', () => {
    expect(getNextAfter('weekly', '2027-01-04T09:00', '2027-01-11T09:00')).toBe(
      toUtc('2027-01-18T09:00'),
    );
  });

  it('advances past dueAt when now is earlier', () => {
    expect(getNextAfter('monthly', '2027-05-15T18:30', '2027-01-01T09:00')).toBe(
      toUtc('2027-06-15T18:30'),
    );
  });
});

it('has no next occurrence when repeat is none', () => {
  expect(getNextAfter('none', '2027-01-04T09:00')).toBeUndefined();
});

describe('across daylight saving changes in New York', () => {
  beforeEach(() => void vi.stubEnv('TZ', 'America/New_York'));

  it('moves the UTC time by an hour', () => {
    expect(getNextAfter('weekly', '2027-03-08T14:00Z')).toBe('2027-03-15T13:00:00.000Z');
  });

  it('moves an occurrence in the skipped hour to 03:30', () => {
    expect(getNextAfter('weekly', '2027-03-07T02:30')).toBe('2027-03-14T07:30:00.000Z');
  });

  it('returns to 02:30 in the week after the skipped hour', () => {
    expect(getNextAfter('weekly', '2027-03-14T03:30', '2027-03-14T04:00', '2027-03-07T02:30')).toBe(
      '2027-03-21T06:30:00.000Z',
    );
  });

  it('snoozes for 60 minutes into the repeated hour', () => {
    expect(getReminderPresetMs('inOneHour', Date.parse('2027-11-07T05:30:20Z'))).toBe(
      Date.parse('2027-11-07T06:30:00Z'),
    );
  });

  it('does not repeat an occurrence that was computed in a zone without daylight saving', () => {
    expect(
      getNextAfter('weekly', '2027-11-08T13:00Z', '2027-11-08T13:05Z', '2027-11-01T13:00Z'),
    ).toBe('2027-11-15T14:00:00.000Z');
  });
});
