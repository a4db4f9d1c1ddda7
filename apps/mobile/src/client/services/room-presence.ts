// SCAFFOLD
export type RoomPresence = object;
