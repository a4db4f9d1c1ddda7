import { expect, it } from 'vitest';
import { buildRoomEvent } from './room-event';

const toTime = (hour: number) => `2027-03-10T${hour}:00:00.000Z`;

const NOW_MS = Date.parse(toTime(12));
const ROOM = { roomId: '7GQ4MX2KD9', name: 'Expo Day', startAt: toTime(10), endAt: toTime(18) };
const OWN_EVENT = {
  id: 'own',
  name: 'expo day',
  startAt: toTime(11),
  endAt: toTime(15),
  active: true,
};

it('creates an event with the name and times of the room', () => {
  expect(buildRoomEvent([], ROOM, NOW_MS)).toEqual({
    ...ROOM,
    id: expect.any(String),
    active: true,
  });
});

it('derives the same event id on every phone', () => {
  expect(buildRoomEvent([], ROOM, NOW_MS + 1).id).toBe(buildRoomEvent([], ROOM, NOW_MS).id);
});

it('attaches the room to a concurrent event of the same name', () => {
  expect(buildRoomEvent([OWN_EVENT], ROOM, NOW_MS)).toEqual({
    ...ROOM,
    id: 'own',
    name: 'expo day',
    active: true,
  });
});

it('does not attach the room to a past event of the same name', () => {
  expect(buildRoomEvent([{ ...OWN_EVENT, endAt: toTime(12) }], ROOM, NOW_MS).id).not.toBe('own');
});

it('restarts the stopped event of that room', () => {
  const stoppedEvent = { ...OWN_EVENT, roomId: ROOM.roomId, endAt: toTime(12), active: false };
  expect(buildRoomEvent([stoppedEvent], ROOM, NOW_MS)).toMatchObject({
    id: 'own',
    endAt: toTime(18),
    active: true,
  });
});

it('starts now when a running event would otherwise take precedence', () => {
  expect(buildRoomEvent([{ ...OWN_EVENT, name: 'Lunch' }], ROOM, NOW_MS).startAt).toBe(toTime(12));
});
