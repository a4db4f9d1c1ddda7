// SCAFFOLD
export type CloudRecords = object;
