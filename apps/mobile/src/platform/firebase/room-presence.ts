// SCAFFOLD
import type { FirebaseClients } from './firebase-clients';
import type { RoomPresence } from '../../client/services/room-presence';

export function createRoomPresence(_firebase: FirebaseClients): RoomPresence {
  return {} as RoomPresence;
}
