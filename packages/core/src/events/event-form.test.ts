import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, toIsoDateTime } from '../common';
import { createEventFormSchema } from './event-form';

const NOW_MS = Date.parse('2027-03-10T12:00:00Z');
const VALUES = { name: 'Expo Day', startMs: NOW_MS, endMs: NOW_MS + HOUR_MS };
const schema = createEventFormSchema(() => NOW_MS);

it('normalizes the name as a tag and converts the times', () => {
  expect(schema.parse({ ...VALUES, name: ' Expo \n Day ' })).toEqual({
    name: 'Expo Day',
    startAt: '2027-03-10T12:00:00.000Z',
    endAt: '2027-03-10T13:00:00.000Z',
  });
});

it('accepts a name of 50 emoji', () => {
  expect(schema.safeParse({ ...VALUES, name: '🚀'.repeat(50) }).success).toBe(true);
});

it.each([
  ['name', 'Give the event a name.', { name: '  ' }],
  ['name', 'Use 50 characters or fewer. This has 51.', { name: 'x'.repeat(51) }],
  ['endMs', 'Pick an end that is after the start.', { endMs: NOW_MS }],
  ['endMs', 'That time has passed. Pick a later one.', { startMs: NOW_MS - 1, endMs: NOW_MS }],
  ['endMs', 'An event can last up to 31 days.', { endMs: NOW_MS + 31 * DAY_MS + 1 }],
])('rejects %s with "%s"', (field, message, changes) => {
  expect(schema.safeParse({ ...VALUES, ...changes }).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});

it('reports an invalid name and an invalid end together', () => {
  expect(schema.safeParse({ ...VALUES, name: '', endMs: 0 }).error?.issues).toHaveLength(2);
});

it('accepts the unchanged end of a past event', () => {
  const editedEvent = { endAt: toIsoDateTime(VALUES.endMs) };
  const editSchema = createEventFormSchema(() => NOW_MS + DAY_MS, editedEvent);
  expect(editSchema.safeParse(VALUES).success).toBe(true);
});
