// SCAFFOLD
export type Push = object;
