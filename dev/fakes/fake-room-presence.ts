// SCAFFOLD
import type { FakeEnvironment } from './fake-environment';
import type { FakeRoomServer } from './fake-room-server';
import type { RoomPresence } from '@wellmet/mobile/src/client/services/room-presence';

export function createFakeRoomPresence(
  _server: FakeRoomServer,
  _environment: FakeEnvironment,
): RoomPresence {
  return {} as RoomPresence;
}
