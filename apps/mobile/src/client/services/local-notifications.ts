// SCAFFOLD
export type LocalNotifications = object;
