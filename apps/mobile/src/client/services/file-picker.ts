// SCAFFOLD
export type FilePicker = object;
