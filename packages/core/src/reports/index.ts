// SCAFFOLD
export {};
