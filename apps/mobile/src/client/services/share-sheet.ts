// SCAFFOLD
export type ShareSheet = object;
